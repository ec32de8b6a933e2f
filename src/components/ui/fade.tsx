import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useEffect } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, useAnimatedValue } from 'react-native';
import { createStore } from 'zustand';

const reducedMotion = createStore<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener('reduceMotionChanged', set);
  return false;
});

export type FadeProps = Pick<ViewProps, 'style' | 'children'> & { opacity: number };

/** A layer over its whole parent that takes no touches, and moves to each new opacity in 300 ms. */
export function Fade({ opacity, style, children }: FadeProps): ReactNode {
  const shown = useAnimatedValue(opacity);
  useEffect(() => {
    const animation = Animated.timing(shown, { toValue: opacity, duration: reducedMotion.getState() ? 0 : 300, useNativeDriver: true });
    animation.start();
    return animation.stop;
  }, [shown, opacity]);
  return <Animated.View style={[StyleSheet.absoluteFill, style, { opacity: shown, pointerEvents: 'none' }]}>{children}</Animated.View>;
}
