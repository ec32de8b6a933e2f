import type { ReactNode } from 'react';
import type { PlainTileProps } from '@/features/accessories/common/plain-tile';
import { View } from 'react-native';
import { IconSquare, Text } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { WeatherFrame } from './weather-frame';

// WMO weather codes, by the last code of each band.
const skies = [
  { upTo: 1, word: 'clear', glyph: 'weather-sunny' },
  { upTo: 2, word: 'partlyCloudy', glyph: 'weather-partly-cloudy' },
  { upTo: 39, word: 'cloudy', glyph: 'weather-cloudy' },
  { upTo: 49, word: 'fog', glyph: 'weather-fog' },
  { upTo: 69, word: 'rain', glyph: 'weather-rainy' },
  { upTo: 79, word: 'snow', glyph: 'weather-snowy' },
  { upTo: 84, word: 'rain', glyph: 'weather-pouring' },
  { upTo: 90, word: 'snow', glyph: 'weather-snowy' },
  { upTo: 99, word: 'storm', glyph: 'weather-lightning' },
] as const;

export function WeatherTile(props: PlainTileProps): ReactNode {
  const { t, degrees } = useWording();
  return (
    <WeatherFrame {...props}>
      {({ tempC, weatherCode }) => {
        const sky = skies.find(({ upTo }) => weatherCode <= upTo);
        return (
          <View className="gap-1.5">
            <View className="flex-row items-center gap-3">
              <IconSquare glyph={sky?.glyph ?? 'thermometer'} />
              <Text type="display">{degrees(tempC, true)}</Text>
            </View>
            {sky && <Text type="small" tone="muted">{t(`weather.sky.${sky.word}`)}</Text>}
          </View>
        );
      }}
    </WeatherFrame>
  );
}
