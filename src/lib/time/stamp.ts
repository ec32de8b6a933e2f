import type { Moment } from './minute';
import { formatInstant, formatTime } from './format';

const TWO_DAYS_MS = 48 * 3_600_000;

/** The time of a reading or picture, and its day unless that is today: yesterday's must not pass for today's. */
export function formatStamp(instant: number, locale: string, moment: Moment, timeStyle?: 'short' | 'medium'): string {
  const dayOf = (time: number): string => formatInstant(time, locale, { timeZone: moment.timeZone, weekday: 'short', day: 'numeric', month: 'short' });
  const day = dayOf(instant);
  const time = formatTime(instant, locale, moment, timeStyle);
  const today = day === dayOf(moment.now) && Math.abs(moment.now - instant) < TWO_DAYS_MS;
  return today ? time : `${day}, ${time}`;
}
