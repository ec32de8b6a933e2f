import type { ReactNode } from 'react';
import type { Background } from './palette';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { gradient } from './gradient';

/** A page colour under two soft glows. It fills its parent. */
export function Backdrop({ background: { page, glows: [left, right] } }: { background: Background }): ReactNode {
  const glow = (colour: string, at: string): string => `radial-gradient(70% 65% at ${at}, ${colour}, ${colour}00)`;
  return (
    <LinearGradient colors={[`${right}40`, `${right}00`]} style={[StyleSheet.absoluteFill, { backgroundColor: page }]}>
      <View className="flex-1" style={gradient(`${glow(left, '22% 0%')}, ${glow(right, '80% 12%')}`)} />
    </LinearGradient>
  );
}
