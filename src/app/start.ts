import { loadAsync } from 'expo-font';
import { fonts, loadDeferredParts } from '@/components/ui';
import { presentConfirmations } from '@/features/accessories/common/present-confirmations';
import { loadIconLibrary } from '@/features/widget-editor/icon-library';
import { createHomeGateway } from '@/lib/home/home-gateway';
import { localWeatherSource } from '@/lib/weather/weather-source';
import { startConnection } from '@/stores/connection-store';
import { useWeather } from '@/stores/weather-store';
import { pickDriver } from './pick-driver';

/** Starts what runs outside React. False where this build has no way to reach a home. */
export function start(): boolean {
  // Asked for first, so that they arrive while the rest starts.
  loadAsync(fonts).catch(console.error);
  const driver = pickDriver();
  if (!driver)
    return false;
  useWeather.setState({ source: localWeatherSource });
  presentConfirmations();
  startConnection(createHomeGateway(driver));

  // Kept off the way to the first tiles, yet ready before the first long-press.
  setTimeout(loadDeferredParts, 800);
  setTimeout(loadIconLibrary, 1200);
  return true;
}
