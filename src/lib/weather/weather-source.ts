import type { Place, WeatherCache } from '@/types/weather';

export type WeatherSource = {
  /** Its readings are made up, and the tiles say so. */
  isSample: boolean;
  fetch: (place: Place) => Promise<WeatherCache>;
};

const RAIN_BY_HOUR = [10, 10, 20, 40, 60, 70, 50, 30, 20, 10, 0, 0];

function todayAt(hour: number): string {
  const date = new Date();
  date.setHours(hour, 0, 0, 0);
  return date.toISOString();
}

/** Fixed readings, stamped for today and for the place. */
export const localWeatherSource: WeatherSource = {
  isSample: true,
  fetch: async ({ lat, lon }) => ({
    lat,
    lon,
    fetchedAt: new Date().toISOString(),
    tempC: 12,
    weatherCode: 2,
    hourlyRainProb: RAIN_BY_HOUR.map((pct, ahead) => ({ time: todayAt(new Date().getHours() + ahead), pct })),
    sunrise: todayAt(7),
    sunset: todayAt(19),
  }),
};
