import type { ReactNode } from 'react';
import type { IconSquareProps } from '@/components/ui';
import type { Look } from '@/features/accessories/common/look';
import { View } from 'react-native';
import { RowGroup } from '@/components/ui';
import { StateRow } from '@/features/accessories/state-row';

/** The editor's preview on the phone: the row in each of its states. */
export function RowPreview({ name, looks }: { name: string; looks: (Look & { icon?: IconSquareProps })[] }): ReactNode {
  return (
    <View className="flex-1">
      <RowGroup>
        {looks.map(look => <StateRow key={look.status} title={name} look={look} {...look.icon && { icon: look.icon }} />)}
      </RowGroup>
    </View>
  );
}
