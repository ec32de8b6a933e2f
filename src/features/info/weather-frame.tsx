import type { ReactNode } from 'react';
import type { PlainTileProps } from '@/features/accessories/common/plain-tile';
import type { WeatherCache } from '@/types/weather';
import { View } from 'react-native';
import { IconSquare, openSheet, Text } from '@/components/ui';
import { joined } from '@/features/accessories/common/look';
import { TileFrame } from '@/features/accessories/common/tile-frame';
import { useTileMode } from '@/features/accessories/common/tile-mode';
import { useWording } from '@/lib/i18n';
import { formatTime } from '@/lib/time/format';
import { useMinute } from '@/lib/time/minute';
import { useWeather, useWeatherCache } from '@/stores/weather-store';
import { CitySheet } from './city-sheet';
import { InfoCaption } from './info-caption';

type Props = PlainTileProps & { ownName?: string; children: (weather: WeatherCache) => ReactNode };

/** What the weather and rain tiles share: the "Sample" mark, the stamp, and the states without a reading. */
export function WeatherFrame({ widget, testID, customize, ownName, children }: Props): ReactNode {
  const { t, locale } = useWording();
  const moment = useMinute();
  const { status, source } = useWeather();
  const weather = useWeatherCache();
  const arranging = useTileMode() === 'arranging';
  const needsCity = status === 'needsCity';
  const stamp = weather && status === 'stale' && t('weather.updated', { time: formatTime(Date.parse(weather.fetchedAt), locale, moment) });

  if (!weather || needsCity) {
    return (
      <TileFrame testID={testID} onPress={needsCity ? () => openSheet(<CitySheet />) : undefined} hold={customize}>
        <IconSquare glyph={needsCity ? 'map-marker-outline' : 'cloud-off-outline'} />
        <View className="gap-0.5">
          <InfoCaption widget={widget} ownName={t(widget.kind === 'rain' ? 'widget.rain' : 'widget.weather')} />
          <Text type="name" tone={needsCity ? 'go' : 'ink'}>{t(needsCity ? 'weather.chooseCity' : status === 'loading' ? 'common.loading' : 'weather.unavailable')}</Text>
        </View>
      </TileFrame>
    );
  }
  return (
    <TileFrame testID={testID} hold={customize}>
      <View className={`flex-row flex-wrap items-center gap-x-2 ${arranging ? 'pr-24' : 'justify-between'}`}>
        <InfoCaption widget={widget} ownName={ownName} />
        <Text type="caption" tone="muted">{joined(source?.isSample && t('weather.sample'), stamp || undefined)}</Text>
      </View>
      {children(weather)}
    </TileFrame>
  );
}
