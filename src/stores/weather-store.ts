import type { WeatherSource } from '@/lib/weather/weather-source';
import type { Place, WeatherCache } from '@/types/weather';
import { getNetworkStateAsync } from 'expo-network';
import * as z from 'zod/mini';
import { create } from 'zustand';
import { homeKey, openRecord } from '@/lib/storage/record';
import { locateDevice } from '@/lib/weather/locate';
import { weatherSchema } from '@/types/weather';
import { createPersisted } from './persisted';
import { useSettings } from './settings-store';

const WEATHER_REFRESH_MS = 30 * 60_000;

type WeatherStatus = 'loading' | 'fresh' | 'stale' | 'needsCity';

const cache = createPersisted<WeatherCache | null>(null);

export const useWeatherCache = cache.use;
export const useWeather = create<{ status: WeatherStatus; source?: WeatherSource }>(() => ({ status: 'loading' }));

let latestRequest = 0;

export function openWeather(homeId: string): void {
  latestRequest++;
  // A cache is no loss, so its damage isn't reported.
  cache.open({ ...openRecord(homeKey(homeId, 'weather'), z.nullable(weatherSchema), null), problem: undefined });
  useWeather.setState({ status: 'loading' });
}

let lastFix: { place: Promise<Place | undefined>; at: number } | undefined;

const isRecent = (instant: number): boolean => Math.abs(Date.now() - instant) < WEATHER_REFRESH_MS;

async function chosenPlace(): Promise<Place | undefined> {
  const { locationMode, manualLat: lat, manualLon: lon } = useSettings.getState();
  if (locationMode === 'manual' && lat !== undefined && lon !== undefined)
    return { lat, lon };
  // A denial is asked about again each time, so that allowing it in Settings takes effect.
  if (!lastFix || !isRecent(lastFix.at) || !await lastFix.place)
    lastFix = { place: locateDevice(), at: Date.now() };
  return lastFix.place;
}

async function currentWeather(): Promise<WeatherCache | WeatherStatus> {
  // The state can be unknown, and only `false` means offline.
  if ((await getNetworkStateAsync()).isConnected === false)
    return 'stale';
  const place = await chosenPlace();
  if (!place)
    return 'needsCity';
  const cached = useWeatherCache.getState();
  if (cached?.lat === place.lat && cached.lon === place.lon && isRecent(Date.parse(cached.fetchedAt)))
    return cached;
  return await useWeather.getState().source?.fetch(place) ?? 'stale';
}

/** Fetches only when the cache is half an hour old, or for another place. */
export async function refreshWeather(): Promise<void> {
  const request = ++latestRequest;
  const result = await currentWeather().catch((): WeatherStatus => 'stale');
  if (request !== latestRequest)
    return;
  if (typeof result !== 'string')
    cache.update(() => result);
  useWeather.setState({ status: typeof result === 'string' ? result : 'fresh' });
}
