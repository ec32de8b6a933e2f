import type { ReactNode } from 'react';
import type { Action } from '@/components/ui';
import { use } from 'react';
import { View } from 'react-native';
import { Touchable, WashedView } from '@/components/ui';
import { tick } from '@/lib/haptics';
import { useTileMode } from './tile-mode';
import { TileWidthContext } from './tile-width';

const surfaces = {
  normal: 'border-tile-edge bg-tile',
  dormant: 'border-dashed border-outline bg-dormant',
  open: 'border-ink bg-ink',
  emergency: 'border-emergency bg-emergency',
  picture: 'overflow-hidden border-picture bg-picture',
};

type Props = {
  testID?: string;
  /** What a screen reader says for the tile. */
  label?: string;
  surface?: keyof typeof surfaces;
  wash?: string;
  onPress?: () => void;
  /** A quick second tap counts too. */
  repeats?: boolean;
  /** A long-press, which screen readers offer as an action. A tile with nothing else to do does it on a tap too. */
  hold?: Action;
  /** Buttons over the tile. They are its siblings, because a button can't hold buttons. */
  buttons?: ReactNode;
  /** How the children share its height. */
  className?: string;
  children: ReactNode;
};

export function TileFrame({ testID, label, surface = 'normal', wash, onPress, repeats, hold, buttons, className = 'justify-between gap-1', children }: Props): ReactNode {
  const live = useTileMode() === 'live';
  const width = use(TileWidthContext);
  const layout = `min-h-11 grow p-3 select-none ${className}`;

  function onHold(): void {
    tick();
    hold?.onPress();
  }

  return (
    <WashedView testID={testID} wash={wash} className={`min-h-36 grow rounded-xl border ${surfaces[surface]}`} style={{ width, maxWidth: width }}>
      {live && (onPress || hold)
        ? (
            <Touchable
              role="button"
              aria-label={label}
              accessibilityActions={hold && [{ name: 'hold', label: hold.label }]}
              onAccessibilityAction={onHold}
              onPress={onPress ?? hold?.onPress}
              repeats={repeats}
              onLongPress={onHold}
              className={`${layout} rounded-xl ${surface === 'open' ? 'active:opacity-60' : 'active:bg-press'} web:-outline-offset-2`}
            >
              {children}
            </Touchable>
          )
        : <View className={layout}>{children}</View>}
      {buttons}
    </WashedView>
  );
}
