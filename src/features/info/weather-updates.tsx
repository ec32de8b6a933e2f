import type { ReactNode } from 'react';
import { useNetworkState } from 'expo-network';
import { useEffect } from 'react';
import { useMinute } from '@/lib/time/minute';
import { useSettings } from '@/stores/settings-store';
import { refreshWeather, useWeather } from '@/stores/weather-store';

/** Keeps the weather fresh while it is mounted. It is what first asks for the device's location. */
export function WeatherUpdates(): ReactNode {
  const { isConnected } = useNetworkState();
  const { now } = useMinute();
  const { locationMode, manualCityName } = useSettings();
  const locationDenied = useWeather(weather => weather.locationDenied);
  useEffect(() => void refreshWeather(), [isConnected, now, locationMode, manualCityName, locationDenied]);
  return null;
}
