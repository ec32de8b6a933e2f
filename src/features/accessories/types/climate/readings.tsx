import type { ReactNode } from 'react';
import type { ControlProps } from '../../common/look';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { percent } from '../../common/look';

export function Readings({ accessory: { category, characteristics, limits } }: ControlProps): ReactNode {
  const { t, degrees } = useWording();
  const readings = [
    limits.temperature && { label: t('control.temperature'), value: degrees(characteristics.temperature) },
    limits.humidity && { label: t('control.humidity'), value: percent(characteristics.humidity) },
  ];
  return (
    <View className="flex-row gap-3">
      {readings.map(reading => reading && (
        <View key={reading.label} accessible className="flex-1 items-center gap-1 rounded-2xl bg-well p-3">
          <Text type="small" tone="muted">{reading.label}</Text>
          <Text type={category === 'sensor' ? 'display' : 'subtitle'}>{reading.value}</Text>
        </View>
      ))}
    </View>
  );
}
