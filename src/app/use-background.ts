import type { BackgroundKey } from '@/components/ui';
import { backgroundKeys } from '@/components/ui';
import { useHoldsNow } from '@/lib/time/minute';
import { isDaytime } from '@/lib/weather/daylight';
import { useSettings } from '@/stores/settings-store';
import { useCity, useWeatherCache } from '@/stores/weather-store';

/** The background that the settings call for at this time of day. */
export function useBackground(): BackgroundKey {
  const { backgroundMode, backgroundColor, dayColor, nightColor } = useSettings();
  const weather = useWeatherCache();
  const city = useCity();
  const night = useHoldsNow(moment => backgroundMode === 'auto' && !isDaytime(moment, weather, city));
  const chosen = backgroundMode === 'fixed' ? backgroundColor : night ? nightColor : dayColor;
  return backgroundKeys.find(key => key === chosen) ?? (night ? 'olive' : 'meadow');
}
