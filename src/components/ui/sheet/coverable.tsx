import type { ComponentProps, ReactNode, Ref } from 'react';
import { View } from 'react-native';

/** A view that screen readers and the keyboard skip while it is `covered`. */
export function Coverable({ covered, ...props }: ComponentProps<typeof View> & { covered: boolean; ref?: Ref<View> }): ReactNode {
  // Were it flattened, iOS would move all its children to another parent at each change. Only a browser knows `inert`.
  return <View collapsable={false} aria-hidden={covered} {...{ inert: covered }} {...props} />;
}
