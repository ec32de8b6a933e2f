import type { ReactNode } from 'react';
import type { PlainTileProps } from '@/features/accessories/common/plain-tile';
import type { WeatherCache } from '@/types/weather';
import { View } from 'react-native';
import { IconSquare, openSheet, Text } from '@/components/ui';
import { joined } from '@/features/accessories/common/look';
import { TileFrame } from '@/features/accessories/common/tile-frame';
import { useWording } from '@/lib/i18n';
import { useMinute } from '@/lib/time/minute';
import { formatStamp } from '@/lib/time/stamp';
import { useWeather, useWeatherCache, WEATHER_REFRESH_MS } from '@/stores/weather-store';
import { CitySheet } from './city-sheet';
import { InfoCaption } from './info-caption';

/** A reading this old is stamped even online, as when the device never finds its place. */
const OVERDUE_MS = WEATHER_REFRESH_MS + 5 * 60_000;

const withoutReading = { loading: 'common.loading', needsCity: 'weather.chooseCity', fresh: 'weather.unavailable', stale: 'weather.unavailable' } as const;

type Props = PlainTileProps & { ownName?: string; children: (weather: WeatherCache) => ReactNode };

/** What the weather and rain tiles share: the "Sample" mark, the stamp, and the states without a reading. */
export function WeatherFrame({ widget, testID, customize, ownName, children }: Props): ReactNode {
  const { t, locale } = useWording();
  const moment = useMinute();
  const { status, source } = useWeather();
  const weather = useWeatherCache();
  const needsCity = status === 'needsCity';

  if (!weather || needsCity) {
    return (
      <TileFrame testID={testID} onPress={needsCity ? () => openSheet(<CitySheet />) : undefined} hold={customize}>
        <IconSquare glyph={needsCity ? 'map-marker-outline' : 'cloud-off-outline'} />
        <View className="gap-0.5">
          <InfoCaption widget={widget} ownName={t(widget.kind === 'rain' ? 'widget.rain' : 'widget.weather')} />
          <Text type="name" tone={needsCity ? 'go' : 'ink'}>{t(withoutReading[status])}</Text>
        </View>
      </TileFrame>
    );
  }

  const fetchedAt = Date.parse(weather.fetchedAt);
  const old = status === 'stale' || moment.now - fetchedAt > OVERDUE_MS;
  const stamp = old && t('weather.updated', { time: formatStamp(fetchedAt, locale, moment) });
  return (
    <TileFrame testID={testID} hold={customize}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <InfoCaption widget={widget} ownName={ownName} />
        <Text type="caption" tone="muted" className="shrink">{joined(source?.isSample && t('weather.sample'), stamp)}</Text>
      </View>
      {children(weather)}
    </TileFrame>
  );
}
