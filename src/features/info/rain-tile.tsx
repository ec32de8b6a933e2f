import type { ReactNode } from 'react';
import type { PlainTileProps } from '@/features/accessories/common/plain-tile';
import type { WeatherCache } from '@/types/weather';
import { View } from 'react-native';
import { accents, Text } from '@/components/ui';
import { percent } from '@/features/accessories/common/look';
import { useWording } from '@/lib/i18n';
import { formatInstant, hourCycleOf } from '@/lib/time/format';
import { useMinute } from '@/lib/time/minute';
import { comingRain } from '@/lib/weather/rain';
import { WeatherFrame } from './weather-frame';

function RainBars({ weather }: { weather: WeatherCache }): ReactNode {
  const { t, locale } = useWording();
  const moment = useMinute();
  const hourOf = (instant: number): string => formatInstant(instant, locale, { timeZone: moment.timeZone, hourCycle: hourCycleOf(moment), hour: 'numeric' });
  const coming = comingRain(weather, moment.now);
  if (coming.length === 0)
    return <Text type="name">{t('weather.unavailable')}</Text>;
  // The gaps belong to the bars, so that "20 Uhr" has its column's whole width.
  return (
    <View className="-mx-1 flex-row items-end">
      {coming.map(({ start, pct }) => (
        <View key={start} testID="rain-hour" className="flex-1 gap-0.5">
          <Text type="smallStrong" className="text-center">{percent(pct)}</Text>
          <View className="mx-1 rounded-md" style={{ height: 4 + pct * 0.52, backgroundColor: accents.blue }} />
          <Text type="caption" tone="muted" className="text-center">{hourOf(start)}</Text>
        </View>
      ))}
    </View>
  );
}

export function RainTile(props: PlainTileProps): ReactNode {
  const { t } = useWording();
  return <WeatherFrame {...props} ownName={t('widget.rain')}>{weather => <RainBars weather={weather} />}</WeatherFrame>;
}
