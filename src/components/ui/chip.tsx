import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { Touchable } from './touchable';

type Props = { label: string; role: 'tab' | 'checkbox'; selected: boolean; disabled?: boolean; onPress: () => void };

export function Chip({ label, role, selected, disabled, onPress }: Props): ReactNode {
  const state = role === 'tab' ? { 'aria-selected': selected } : { 'aria-checked': selected };
  const resting = role === 'tab' ? 'bg-tile' : 'bg-well';
  const opacity = disabled ? 'opacity-40' : 'active:opacity-60';
  return (
    <Touchable role={role} {...state} disabled={disabled} onPress={onPress} className={`min-h-11 max-w-full justify-center ${opacity}`}>
      <View className={`min-h-9.5 justify-center rounded-full px-4 ${selected ? 'bg-ink' : resting}`}>
        <Text type={selected ? 'name' : 'label'} tone={selected ? 'onInk' : 'muted'} numberOfLines={1}>{label}</Text>
      </View>
    </Touchable>
  );
}
