import { useEffect } from 'react';
import { useForeground } from '@/lib/foreground';
import { checkLocationAccess, useWeather } from '@/stores/weather-store';

/** Whether the app may not use the device's location. It is checked again on return from the system's Settings. */
export function useLocationDenied(): boolean {
  const foreground = useForeground();
  useEffect(() => void checkLocationAccess(), [foreground]);
  return useWeather(({ locationDenied }) => locationDenied);
}
