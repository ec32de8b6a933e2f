import type { Fix } from '@/lib/weather/locate';
import type { WeatherSource } from '@/lib/weather/weather-source';
import type { Settings } from '@/types/settings';
import type { Place, WeatherCache } from '@/types/weather';
import { getNetworkStateAsync } from 'expo-network';
import * as z from 'zod/mini';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { recordFault } from '@/lib/faults';
import { homeKey, openRecord } from '@/lib/storage/record';
import { isLocationDenied, locateDevice } from '@/lib/weather/locate';
import { weatherSchema } from '@/types/weather';
import { createPersisted } from './persisted';
import { updateSettings, useSettings } from './settings-store';

export const WEATHER_REFRESH_MS = 30 * 60_000;

type WeatherStatus = 'loading' | 'fresh' | 'stale' | 'needsCity';

type WeatherState = { status: WeatherStatus; locationDenied: boolean; source?: WeatherSource };

const cache = createPersisted<WeatherCache | null>(null);

// React Compiler knows a hook by its name, and would memoize a call of `cache.use`.
const useStoredWeather = cache.use;

export const useWeather = create<WeatherState>(() => ({ status: 'loading', locationDenied: false }));

let latestRequest = 0;
let lastFix: { fix: Promise<Fix>; at: number } | undefined;

const isRecent = (instant: number): boolean => Math.abs(Date.now() - instant) < WEATHER_REFRESH_MS;
const isSamePlace = (one: Place, other: Place): boolean => one.lat === other.lat && one.lon === other.lon;

function cityOf({ locationMode, manualLat: lat, manualLon: lon }: Settings): Place | undefined {
  return locationMode === 'manual' && lat !== undefined && lon !== undefined ? { lat, lon } : undefined;
}

/** The chosen city. Without one, the weather follows the device. */
export function useCity(): Place | undefined {
  return useSettings(useShallow(cityOf));
}

/** The last reading, unless it is another place's. */
export function useWeatherCache(): WeatherCache | undefined {
  const city = useCity();
  return useStoredWeather(cached => cached && (!city || isSamePlace(cached, city)) ? cached : undefined);
}

/** An answer that is still on its way no longer counts. */
function startOver(): void {
  latestRequest++;
  useWeather.setState({ status: 'loading' });
}

export function openWeather(homeId: string): void {
  // A cache is no loss, so its damage isn't reported.
  cache.open({ ...openRecord(homeKey(homeId, 'weather'), z.nullable(weatherSchema), null), problem: undefined });
  startOver();
}

export function chooseCity({ name, lat, lon }: Place & { name: string }): void {
  const previous = cityOf(useSettings.getState());
  if (!previous || !isSamePlace(previous, { lat, lon }))
    startOver();
  updateSettings({ locationMode: 'manual', manualCityName: name, manualLat: lat, manualLon: lon });
}

export function chooseDeviceLocation(): void {
  if (useSettings.getState().locationMode === 'device')
    return;
  // Offline, nothing could tell the city's reading from one for the device's place.
  cache.update(() => null);
  startOver();
  updateSettings({ locationMode: 'device' });
}

/** Learns, without a prompt, what the user has answered in the system's Settings. */
export async function checkLocationAccess(): Promise<void> {
  const locationDenied = await isLocationDenied();
  if (locationDenied !== undefined)
    useWeather.setState({ locationDenied });
}

async function devicePlace(): Promise<Place | undefined> {
  // A denial is asked about again each time, so that allowing it in Settings takes effect.
  if (!lastFix || !isRecent(lastFix.at) || !(await lastFix.fix).place)
    lastFix = { fix: locateDevice(), at: Date.now() };
  const { place, denied } = await lastFix.fix;
  useWeather.setState({ locationDenied: denied });
  return place;
}

function noteFault(error: unknown): undefined {
  recordFault('weather', error);
}

/** Without `weather`, the cache stays as it is. */
type Outcome = { status: WeatherStatus; weather?: WeatherCache | null };

async function lookUpWeather(): Promise<Outcome> {
  // The state can be unknown, and only `false` means offline.
  const network = await getNetworkStateAsync().catch(noteFault);
  if (network?.isConnected === false)
    return { status: 'stale' };
  const place = cityOf(useSettings.getState()) ?? await devicePlace();
  if (!place)
    return { status: 'needsCity' };

  const cached = useStoredWeather.getState();
  const usable = cached && isSamePlace(cached, place) ? cached : null;
  if (usable && isRecent(Date.parse(usable.fetchedAt)))
    return { status: 'fresh' };
  const fetched = await useWeather.getState().source?.fetch(place).catch(noteFault);
  return fetched ? { status: 'fresh', weather: fetched } : { status: 'stale', weather: usable };
}

/** Fetches only when the cache is half an hour old, or for another place. */
export async function refreshWeather(): Promise<void> {
  const request = ++latestRequest;
  const { status, weather } = await lookUpWeather();
  if (request !== latestRequest)
    return;
  if (weather !== undefined)
    cache.update(() => weather);
  useWeather.setState({ status });
}
