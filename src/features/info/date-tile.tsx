import type { ReactNode } from 'react';
import type { PlainTileProps } from '@/features/accessories/common/plain-tile';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { joined } from '@/features/accessories/common/look';
import { TileFrame } from '@/features/accessories/common/tile-frame';
import { useWording } from '@/lib/i18n';
import { formatInstant } from '@/lib/time/format';
import { useMinute } from '@/lib/time/minute';
import { InfoCaption } from './info-caption';

export function DateTile({ widget, testID, customize }: PlainTileProps): ReactNode {
  const { t, locale } = useWording();
  const { now, timeZone } = useMinute();
  const part = (options: Intl.DateTimeFormatOptions): string => formatInstant(now, locale, { timeZone, ...options });
  return (
    <TileFrame testID={testID} label={joined(widget.customName || t('widget.date'), part({ dateStyle: 'full' }))} hold={customize}>
      <InfoCaption widget={widget} />
      <View>
        <Text type="name" tone="good">{part({ weekday: 'long' })}</Text>
        <Text type="display">{part({ day: 'numeric' })}</Text>
        <Text type="small" tone="muted">{part({ month: 'long', year: 'numeric' })}</Text>
      </View>
    </TileFrame>
  );
}
