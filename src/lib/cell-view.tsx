import type { ReactNode, Ref } from 'react';
import type { ViewProps } from 'react-native';
import { View } from 'react-native';

/** What FlashList gives its `CellRendererComponent`. */
export type CellProps = ViewProps & { index: number; ref?: Ref<unknown> };

/** FlashList reuses its cells in any order. iOS sorts sibling views by `zIndex`, which keeps them in reading order for VoiceOver. */
export function CellView({ index, style, ref, ...props }: CellProps): ReactNode {
  return <View {...props} ref={ref as Ref<View>} style={[style, { zIndex: index }]} />;
}
