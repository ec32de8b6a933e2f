import type { ReactNode } from 'react';
import type { FadeProps } from './fade';
import { View } from 'react-native';

// Animated has no native driver in a browser, where a CSS transition runs off the main thread.
export function Fade({ opacity, style, children }: FadeProps): ReactNode {
  return <View className="pointer-events-none absolute inset-0 transition-opacity duration-300 motion-reduce:transition-none" style={[style, { opacity }]}>{children}</View>;
}
