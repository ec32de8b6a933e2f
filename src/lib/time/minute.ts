import { getCalendars } from 'expo-localization';
import { create } from 'zustand';
import { useForeground } from '../foreground';

const MINUTE_MS = 60_000;

export type Moment = { now: number; timeZone?: string; hour12?: boolean };

// The zone is asked for each time, because a JavaScript engine may keep the one that it started with.
function currentMoment(): Moment {
  const { timeZone, uses24hourClock } = getCalendars()[0];
  return { now: Date.now(), timeZone: timeZone ?? undefined, hour12: uses24hourClock === null ? undefined : !uses24hourClock };
}

/** The present, renewed on each full minute and on return to the foreground. One timer serves every clock. */
export const useMinute = create<Moment>((set) => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function schedule(): Moment {
    clearTimeout(timer);
    timer = setTimeout(() => set(schedule()), MINUTE_MS - Date.now() % MINUTE_MS);
    return currentMoment();
  }
  useForeground.subscribe(() => set(schedule()));
  return schedule();
});
