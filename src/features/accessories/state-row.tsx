import type { ReactNode } from 'react';
import type { Look } from './common/look';
import type { RowProps } from '@/components/ui';
import type { Values } from '@/types/accessory';
import { useWindowDimensions, View } from 'react-native';
import { Button, DiscButton, Row } from '@/components/ui';
import { tick } from '@/lib/haptics';
import { joined } from './common/look';
import { spokenLabel } from './look-of';

// In points, at the usual text size. They are estimates, so that a row has its final height when it is first drawn.
const MARGINS_AND_ICON = 120;
const DISC_WIDTH = 48;
const LETTER_WIDTH = 8;
const BUTTON_PADDING = 28;
const LONG_WORD_WIDTH = 102;

type Props = RowProps & {
  look: Look & { flag?: string };
  note?: string;
  onAct?: (changes: Values) => void;
  /** Such as a thermostat's − and +. */
  quickControls?: ReactNode;
};

function ActionButton({ action, name, onAct }: { action: NonNullable<Look['action']>; name: string; onAct: (changes: Values) => void }): ReactNode {
  function act(): void {
    tick();
    onAct(action.changes);
  }
  const spoken = `${action.label}, ${name}`;
  const shared = { kind: action.lit ? 'primary' : 'secondary', repeats: action.repeats, onPress: act } as const;
  return action.glyph ? <DiscButton {...shared} glyph={action.glyph} label={spoken} /> : <Button {...shared} tight label={action.label} aria-label={spoken} />;
}

function actionWidth({ action }: Look, fontScale: number): number {
  return !action || action.glyph ? DISC_WIDTH : BUTTON_PADDING + action.label.length * LETTER_WIDTH * fontScale;
}

/** A row that shows a state, and ends in the controls that act on it. They go beneath where they would make words break. */
export function StateRow({ look, note, onAct, quickControls, trailing, testID, ...props }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { action } = look;
  const controls = quickControls || (action && onAct && <ActionButton action={action} name={props.title} onAct={onAct} />);
  const buttonsWidth = (quickControls ? 2 * DISC_WIDTH : actionWidth(look, fontScale)) + (trailing ? DISC_WIDTH : 0);
  const stacked = Boolean(controls) && width - MARGINS_AND_ICON - buttonsWidth < LONG_WORD_WIDTH * fontScale;

  return (
    <View testID={testID}>
      <Row
        aria-label={joined(spokenLabel(props.title, look), note)}
        detail={joined(look.status, look.flag, note)}
        detailTone={look.tone}
        icon={{ glyph: look.glyph, accent: look.accent }}
        trailing={((controls && !stacked) || trailing) && (
          <>
            {!stacked && controls}
            {trailing}
          </>
        )}
        {...props}
      />
      {stacked && <View className="flex-row gap-2 pb-3 pl-16">{controls}</View>}
    </View>
  );
}
