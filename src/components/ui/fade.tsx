import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useEffect } from 'react';
import { Animated, StyleSheet, useAnimatedValue } from 'react-native';
import { fadeDuration } from './motion';

export type FadeProps = Pick<ViewProps, 'style' | 'children'> & {
  opacity: number;
  /** The opacity that it appears with. */
  from?: number;
};

/** A layer over its whole parent that takes no touches, and fades to each new opacity. */
export function Fade({ opacity, from = opacity, style, children }: FadeProps): ReactNode {
  const shown = useAnimatedValue(from);
  useEffect(() => {
    const animation = Animated.timing(shown, { toValue: opacity, duration: fadeDuration(), useNativeDriver: true });
    animation.start();
    return animation.stop;
  }, [shown, opacity]);
  return <Animated.View style={[StyleSheet.absoluteFill, style, { opacity: shown, pointerEvents: 'none' }]}>{children}</Animated.View>;
}
