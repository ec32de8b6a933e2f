import type { ReactNode } from 'react';
import { View } from 'react-native';
import { accents, gradient } from '@/components/ui';

const daylight = gradient('linear-gradient(to bottom, #dbf3fa, #fdf6dc)');
const PLEATS = [0, 1, 2, 3, 4];

/** A window whose two curtains stand where the real ones do. */
export function CurtainPicture({ position }: { position: number }): ReactNode {
  const panel = (
    <View className="flex-row web:motion-safe:transition-all web:motion-safe:duration-500" style={{ width: `${50 - position * 0.44}%`, backgroundColor: accents.blue }}>
      {PLEATS.map(pleat => <View key={pleat} className={`flex-1 ${pleat % 2 ? 'bg-black/10' : ''}`} />)}
    </View>
  );
  return (
    <View aria-hidden className="w-64 max-w-full items-center self-center">
      <View className="h-1.5 w-full rounded-full bg-outline" />
      <View className="h-32 w-11/12 flex-row justify-between overflow-hidden rounded-b-xl" style={daylight}>
        {panel}
        {panel}
      </View>
    </View>
  );
}
