import type { ReactNode } from 'react';
import type { PlainTileProps } from '@/features/accessories/common/plain-tile';
import type { WeatherCache } from '@/types/weather';
import { View } from 'react-native';
import { accents, Text } from '@/components/ui';
import { percent } from '@/features/accessories/common/look';
import { useWording } from '@/lib/i18n';
import { formatInstant, hourCycleOf } from '@/lib/time/format';
import { useMinute } from '@/lib/time/minute';
import { WeatherFrame } from './weather-frame';

const HOURS_SHOWN = 6;
const HOUR_MS = 3_600_000;

function RainBars({ weather }: { weather: WeatherCache }): ReactNode {
  const { t, locale } = useWording();
  const moment = useMinute();
  const coming = weather.hourlyRainProb.filter(({ time }) => Date.parse(time) + HOUR_MS > moment.now).slice(0, HOURS_SHOWN);
  if (coming.length === 0)
    return <Text type="name">{t('weather.unavailable')}</Text>;
  return (
    <View className="flex-row items-end gap-2">
      {coming.map(({ time, pct }) => (
        <View key={time} className="flex-1 items-center gap-0.5">
          <Text type="smallStrong">{percent(pct)}</Text>
          <View className="w-full rounded-md" style={{ height: 4 + pct * 0.52, backgroundColor: accents.blue }} />
          <Text type="caption" tone="muted" numberOfLines={1}>{formatInstant(Date.parse(time), locale, { timeZone: moment.timeZone, hourCycle: hourCycleOf(moment), hour: 'numeric' })}</Text>
        </View>
      ))}
    </View>
  );
}

export function RainTile(props: PlainTileProps): ReactNode {
  const { t } = useWording();
  return <WeatherFrame {...props} ownName={t('widget.rain')}>{weather => <RainBars weather={weather} />}</WeatherFrame>;
}
