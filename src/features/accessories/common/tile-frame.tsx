import type { ReactNode } from 'react';
import type { Action } from '@/components/ui';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Fade, gradient } from '@/components/ui';
import { tick } from '@/lib/haptics';
import { useTileMode } from './tile-mode';

const surfaces = {
  normal: 'border-tile-edge bg-tile',
  dormant: 'border-dashed border-outline bg-dormant',
  loud: 'border-danger bg-tile',
  picture: 'border-picture bg-picture',
};

type Props = {
  testID?: string;
  /** What a screen reader says for the tile. */
  label?: string;
  surface?: keyof typeof surfaces;
  wash?: string;
  onPress?: () => void;
  /** A long-press, which screen readers offer as an action. */
  hold?: Action;
  /** Buttons over the tile. They are its siblings, because a button can't hold buttons. */
  buttons?: ReactNode;
  children: ReactNode;
};

function Wash({ colour }: { colour: string | undefined }): ReactNode {
  // The last colour stays while it fades out.
  const [last, setLast] = useState(colour);
  if (colour && colour !== last)
    setLast(colour);
  return <Fade opacity={colour ? 1 : 0} style={last ? gradient(`linear-gradient(to bottom, ${last}42, ${last}00)`) : undefined} />;
}

export function TileFrame({ testID, label, surface = 'normal', wash, onPress, hold, buttons, children }: Props): ReactNode {
  const live = useTileMode() === 'live';
  const layout = 'grow justify-between gap-1 p-3 select-none';

  function onHold(): void {
    tick();
    hold?.onPress();
  }

  return (
    <View testID={testID} className={`min-h-36 grow overflow-hidden rounded-xl border ${surfaces[surface]}`}>
      <Wash colour={wash} />
      {live && (onPress || hold)
        ? (
            <Pressable
              role="button"
              aria-label={label}
              accessibilityActions={hold && [{ name: 'hold', label: hold.label }]}
              onAccessibilityAction={onHold}
              onPress={onPress}
              onLongPress={onHold}
              className={`${layout} active:opacity-60 web:-outline-offset-2`}
            >
              {children}
            </Pressable>
          )
        : <View className={layout}>{children}</View>}
      {buttons}
    </View>
  );
}
