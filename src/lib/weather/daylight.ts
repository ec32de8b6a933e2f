import type { Moment } from '../time/minute';
import type { WeatherCache } from '@/types/weather';
import { minuteOfDay } from '../time/format';

/** Compares times of day, so that an old cache can't leave it night for good. */
export function isDaytime(moment: Moment, sun: Pick<WeatherCache, 'sunrise' | 'sunset'> | undefined): boolean {
  const now = minuteOfDay(moment.now, moment);
  const rise = sun ? minuteOfDay(Date.parse(sun.sunrise), moment) : 7 * 60;
  const set = sun ? minuteOfDay(Date.parse(sun.sunset), moment) : 19 * 60;
  // Far north, or for a city in another zone, the sun sets after midnight.
  return rise <= set ? now >= rise && now < set : now >= rise || now < set;
}
