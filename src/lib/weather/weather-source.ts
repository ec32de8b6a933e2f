import type { Place, WeatherCache } from '@/types/weather';
import { sunAt } from './daylight';
import { HOUR_MS } from './rain';

export type WeatherSource = {
  /** Its readings are made up, and the tiles say so. */
  isSample: boolean;
  fetch: (place: Place) => Promise<WeatherCache>;
};

const RAIN_BY_HOUR = [10, 10, 20, 40, 60, 70, 50, 30, 20, 10, 0, 0];

// Counted in elapsed time, because daylight saving skips or repeats an hour of the wall clock.
function startOfHour(date: Date): number {
  return date.getTime() - (date.getMinutes() * 60 + date.getSeconds()) * 1000 - date.getMilliseconds();
}

async function sampleFor({ lat, lon }: Place): Promise<WeatherCache> {
  const now = new Date();
  const { sunrise, sunset } = sunAt({ lat, lon }, now.getTime());
  const hourlyRainProb = RAIN_BY_HOUR.map((pct, ahead) => ({ time: new Date(startOfHour(now) + ahead * HOUR_MS).toISOString(), pct }));
  return { lat, lon, fetchedAt: now.toISOString(), tempC: 12, weatherCode: 2, hourlyRainProb, sunrise, sunset };
}

/** Fixed readings, stamped for today and for the place, with the place's real sunrise and sunset. */
export const localWeatherSource: WeatherSource = { isSample: true, fetch: sampleFor };
