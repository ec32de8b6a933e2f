import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph } from './glyph';

// Pictures of a state. The row or button around them takes the touch and speaks it.

export function CheckMark({ checked }: { checked: boolean }): ReactNode {
  return (
    <View className={`size-7 items-center justify-center rounded-full ${checked ? 'bg-lime' : 'border-2 border-outline'}`}>
      {checked && <Glyph name="check" size={18} tone="onAccent" />}
    </View>
  );
}

export function SwitchMark({ checked }: { checked: boolean }): ReactNode {
  return (
    <View className={`h-7 w-12 justify-center rounded-full px-0.5 ${checked ? 'items-end bg-lime' : 'bg-outline'}`}>
      <View className="size-6 rounded-full bg-white shadow-sm" />
    </View>
  );
}
