import type { ReactNode } from 'react';
import type { PlainTileProps } from '@/features/accessories/common/plain-tile';
import { View } from 'react-native';
import { useCSSVariable } from 'uniwind';
import { Drawing, Text } from '@/components/ui';
import { joined } from '@/features/accessories/common/look';
import { TileFrame } from '@/features/accessories/common/tile-frame';
import { useWording } from '@/lib/i18n';
import { formatInstant, formatTime, minuteOfDay } from '@/lib/time/format';
import { useMinute } from '@/lib/time/minute';
import { InfoCaption } from './info-caption';

function AnalogueFace({ size, time }: { size: number; time: string }): ReactNode {
  const moment = useMinute();
  const [ink, faint] = useCSSVariable(['--color-ink', '--color-outline']).map(String) as [string, string];
  return (
    <View testID="clock-face" className="grow items-center justify-center">
      <Drawing kind="clock" size={size} minuteOfDay={minuteOfDay(moment.now, moment)} ink={ink} faint={faint} fallback={<Text type="title">{time}</Text>} />
    </View>
  );
}

export function ClockTile({ widget, testID, customize }: PlainTileProps): ReactNode {
  const { t, locale } = useWording();
  const moment = useMinute();
  const time = formatTime(moment.now, locale, moment);
  const day = formatInstant(moment.now, locale, { timeZone: moment.timeZone, weekday: 'long', day: 'numeric', month: 'long' });
  return (
    <TileFrame testID={testID} label={joined(widget.customName || t('widget.clock'), time)} hold={customize}>
      <InfoCaption widget={widget} />
      {widget.clockStyle === 'analogue'
        ? <AnalogueFace size={widget.customName || widget.iconKey ? 94 : 114} time={time} />
        : (
            <View>
              <Text type="numeral" numberOfLines={1} adjustsFontSizeToFit>{time}</Text>
              <Text type="label" tone="muted">{day}</Text>
            </View>
          )}
    </TileFrame>
  );
}
