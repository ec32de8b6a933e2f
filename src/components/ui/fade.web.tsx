import type { ReactNode } from 'react';
import type { FadeProps } from './fade';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { fadeDuration } from './motion';

// Animated has no native driver in a browser, whose own animations likewise run off the main thread.
export function Fade({ opacity, from = opacity, style, children }: FadeProps): ReactNode {
  const ref = useRef<View & HTMLElement>(null);
  const targetRef = useRef(from);
  const animationRef = useRef<Animation>(undefined);

  useLayoutEffect(() => {
    const element = ref.current;
    if (!element || targetRef.current === opacity)
      return;
    const interrupted = animationRef.current?.playState === 'running';
    const start = interrupted ? getComputedStyle(element).opacity : targetRef.current;
    animationRef.current = element.animate({ opacity: [String(start), String(opacity)] }, { duration: fadeDuration(), easing: 'ease-in-out' });
    targetRef.current = opacity;
  }, [opacity]);

  return <View ref={ref} className="pointer-events-none absolute inset-0" style={[style, { opacity }]}>{children}</View>;
}
