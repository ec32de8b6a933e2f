import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { Fade } from './fade';
import { gradient } from './gradient';

export type WashedViewProps = ViewProps & { wash: string | undefined };

/** A tile's surface, with a colour that runs out from its top and fades in and out. */
export function WashedView({ wash, className = '', children, ...props }: WashedViewProps): ReactNode {
  // The last colour stays while it fades out.
  const [last, setLast] = useState(wash);
  if (wash && wash !== last)
    setLast(wash);
  return (
    <View className={`overflow-hidden bg-tile ${className}`} {...props}>
      <Fade opacity={wash ? 1 : 0} style={last ? gradient(`linear-gradient(to bottom, ${last}42, ${last}00)`) : undefined} />
      {children}
    </View>
  );
}
