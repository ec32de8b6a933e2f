import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import type { WashedViewProps } from './washed-view';
import { View } from 'react-native';

// In a browser the wash is the view's own background. A layer per tile would slow every frame.
export function WashedView({ wash, className = '', ...props }: WashedViewProps): ReactNode {
  return (
    <View
      className={`bg-linear-to-b from-transparent to-tile transition-[background-color] duration-300 motion-reduce:transition-none web:**:z-auto web:bg-[color-mix(in_srgb,var(--wash,var(--color-tile))_26%,var(--color-tile))] ${className}`}
      style={{ '--wash': wash } as ViewStyle}
      {...props}
    />
  );
}
