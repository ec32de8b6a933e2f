import type { Moment } from '../time/minute';
import type { Place, WeatherCache } from '@/types/weather';
import { getTimes } from 'suncalc';
import { minuteOfDay } from '../time/format';

const DAY_MS = 24 * 3_600_000;
const USUAL_DAY = { from: 7 * 60, to: 19 * 60 };

type Sun = Pick<WeatherCache, 'sunrise' | 'sunset'>;

/** The place's sunrise and sunset on the day of `instant`. A polar day or night has neither. */
export function sunAt({ lat, lon }: Place, instant: number): Sun & { alwaysUp: boolean } {
  const { sunrise, sunset, alwaysUp = false } = getTimes(new Date(instant), lat, lon);
  return { sunrise: sunrise?.toISOString(), sunset: sunset?.toISOString(), alwaysUp };
}

const withinDay = (span: number): number => (span % DAY_MS + DAY_MS) % DAY_MS;

/** Compares times of day, so that an old cache can't leave it night for good. */
function isBetween(now: number, { sunrise, sunset }: Sun): boolean | undefined {
  if (!sunrise || !sunset)
    return undefined;
  const dayLength = Date.parse(sunset) - Date.parse(sunrise);
  return withinDay(now - Date.parse(sunrise)) < (dayLength > 0 ? dayLength : withinDay(dayLength));
}

function isSunUp(place: Place, now: number): boolean {
  const sun = sunAt(place, now);
  return isBetween(now, sun) ?? sun.alwaysUp;
}

/** By the cached sunrise and sunset, else by the sun over the chosen city or the cache's place, else from 07:00 to 19:00. */
export function isDaytime(moment: Moment, cache: WeatherCache | undefined, city: Place | undefined): boolean {
  const { now } = moment;
  // Only a weather or rain widget renews the cache, and a city needs none.
  if (city && (!cache || Math.abs(now - Date.parse(cache.fetchedAt)) > DAY_MS))
    return isSunUp(city, now);
  if (cache)
    return isBetween(now, cache) ?? isSunUp(cache, now);
  const minute = minuteOfDay(now, moment);
  return minute >= USUAL_DAY.from && minute < USUAL_DAY.to;
}
