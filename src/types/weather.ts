import * as z from 'zod/mini';

const instant = z.string().check(z.refine(text => !Number.isNaN(Date.parse(text))));

export const weatherSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  fetchedAt: instant,
  tempC: z.number(),
  /** A WMO weather code. */
  weatherCode: z.number(),
  hourlyRainProb: z.array(z.object({ time: instant, pct: z.number() })),
  /** A polar day or night has neither. */
  sunrise: z.optional(instant),
  sunset: z.optional(instant),
});

export type WeatherCache = z.infer<typeof weatherSchema>;
export type Place = Pick<WeatherCache, 'lat' | 'lon'>;
