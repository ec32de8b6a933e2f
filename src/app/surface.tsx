import type { ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import { Backdrop, backgrounds, Fade } from '@/components/ui';
import { useBackground } from './use-background';

/** A screen on the chosen background. A change of background blends the old one into the new. */
export function Surface({ children }: { children: ReactNode }): ReactNode {
  const key = useBackground();
  // The upper layer fades in for one change and out for the next, so that one of the two is always the old colour.
  const [layers, setLayers] = useState({ lower: key, upper: key, showsUpper: false });
  if (key !== (layers.showsUpper ? layers.upper : layers.lower))
    setLayers(layers.showsUpper ? { ...layers, lower: key, showsUpper: false } : { ...layers, upper: key, showsUpper: true });

  return (
    <View testID={`background:${key}`} className="flex-1" style={{ backgroundColor: backgrounds[key].page }}>
      <Backdrop background={backgrounds[layers.lower]} />
      <Fade opacity={layers.showsUpper ? 1 : 0}>{layers.upper !== layers.lower && <Backdrop background={backgrounds[layers.upper]} />}</Fade>
      {children}
    </View>
  );
}
