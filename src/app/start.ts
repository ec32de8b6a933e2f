import { closeAllSheets } from '@/components/ui';
import { homeRules } from '@/features/accessories/accessory-types';
import { presentConfirmations } from '@/features/accessories/common/present-confirmations';
import { presentOutcome } from '@/features/accessories/present-outcome';
import { followForeground } from '@/lib/foreground';
import { createHomeGateway } from '@/lib/home/home-gateway';
import { useWording } from '@/lib/i18n';
import { systemClock } from '@/lib/time/timers';
import { localWeatherSource } from '@/lib/weather/weather-source';
import { startConnection, useConnection } from '@/stores/connection-store';
import { useWeather } from '@/stores/weather-store';
import { pickDriver } from './pick-driver';

/** Starts what runs outside React. The result stops it. */
export function start(): (() => void) | undefined {
  const driver = pickDriver();
  if (!driver) {
    useConnection.setState({ status: 'noDriver' });
    return undefined;
  }
  useWeather.setState({ source: localWeatherSource });
  const gateway = createHomeGateway(driver, homeRules, category => useWording.getState().t(`category.${category}`));

  const stops = [
    followForeground(),
    startConnection({ gateway, rules: homeRules, clock: systemClock, onOutcome: presentOutcome }),
    presentConfirmations(),
    closeAllSheets,
  ];
  return () => stops.forEach(stop => stop());
}
