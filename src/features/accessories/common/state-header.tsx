import type { ReactNode } from 'react';
import type { IconSquareProps, Tone } from '@/components/ui';
import { View } from 'react-native';
import { IconSquare, Text } from '@/components/ui';

type Props = { name: string; status: string; tone?: Tone; icon: IconSquareProps };

/** The top of a sheet about one device or group. */
export function StateHeader({ name, status, tone = 'muted', icon }: Props): ReactNode {
  return (
    <View className="flex-1 flex-row items-center gap-3 py-2">
      <IconSquare {...icon} />
      <View className="flex-1">
        <Text role="heading" aria-level={2} type="headline">{name}</Text>
        <Text aria-live="polite" type="small" tone={tone}>{status}</Text>
      </View>
    </View>
  );
}
