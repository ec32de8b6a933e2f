import type { WeatherCache } from '@/types/weather';

export const HOUR_MS = 3_600_000;

const HOURS_SHOWN = 6;

/** The chance of rain in this hour and the next five, each hour once. */
export function comingRain({ hourlyRainProb }: Pick<WeatherCache, 'hourlyRainProb'>, now: number): { start: number; pct: number }[] {
  const byStart = new Map(hourlyRainProb.map(({ time, pct }) => [Date.parse(time), pct]));
  return [...byStart].filter(([start]) => start + HOUR_MS > now).slice(0, HOURS_SHOWN).map(([start, pct]) => ({ start, pct }));
}
