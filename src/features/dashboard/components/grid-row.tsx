import type { ReactNode, Ref } from 'react';
import type { ViewProps } from 'react-native';
import { View } from 'react-native';

export type GridRowProps = ViewProps & { index: number; ref?: Ref<View> };

/** FlashList reuses its rows in any order. iOS sorts sibling views by `zIndex`, which keeps them in reading order for VoiceOver. */
export function GridRow({ index, style, ...props }: GridRowProps): ReactNode {
  return <View {...props} style={[style, { zIndex: index }]} />;
}
