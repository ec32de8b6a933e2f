import { getCalendars } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { useForeground } from '../foreground';

const MINUTE_MS = 60_000;

export type Moment = { now: number; timeZone?: string; hour12?: boolean };

const listeners = new Set<() => void>();
let latest: Moment | undefined;
let stopTicking: (() => void) | undefined;

// The zone is asked for each time, because a JavaScript engine may keep the one that it started with.
function readClock(): Moment {
  const { timeZone, uses24hourClock } = getCalendars()[0];
  return { now: Date.now(), timeZone: timeZone ?? undefined, hour12: uses24hourClock === null ? undefined : !uses24hourClock };
}

const isThisMinute = (instant: number): boolean => Math.floor(instant / MINUTE_MS) === Math.floor(Date.now() / MINUTE_MS);

function currentMoment(): Moment {
  // With nobody listening, no timer has kept it up to date.
  if (!latest || (!stopTicking && !isThisMinute(latest.now)))
    latest = readClock();
  return latest;
}

function startTicking(): () => void {
  const waitForNextMinute = (): ReturnType<typeof setTimeout> => setTimeout(tick, MINUTE_MS - Date.now() % MINUTE_MS);
  let timer = waitForNextMinute();
  const stopListening = useForeground.subscribe(tick);

  function tick(): void {
    clearTimeout(timer);
    timer = waitForNextMinute();
    latest = readClock();
    listeners.forEach(listener => listener());
  }

  return () => {
    clearTimeout(timer);
    stopListening();
  };
}

function subscribe(listener: () => void): () => void {
  // A minute may have begun between the first reader's render and now.
  currentMoment();
  stopTicking ??= startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0)
      return;
    stopTicking?.();
    stopTicking = undefined;
  };
}

/** The present, renewed on each full minute and on return to the foreground. One timer serves every clock, while there is one. */
export function useMinute(): Moment {
  return useSyncExternalStore(subscribe, currentMoment);
}

/** Whether something holds at present. The caller renders again only when the answer changes. */
export function useHoldsNow(holds: (moment: Moment) => boolean): boolean {
  return useSyncExternalStore(subscribe, () => holds(currentMoment()));
}
