import type { ReactNode } from 'react';
import type { RowProps } from '@/components/ui';
import type { Look } from './common/look';
import type { Values } from '@/types/accessory';
import { useWindowDimensions, View } from 'react-native';
import { Button, DiscButton, Row } from '@/components/ui';
import { tick } from '@/lib/haptics';
import { joined } from './common/look';
import { spokenLabel } from './look-of';

/** Below this width, at the usual text size, wide controls and a further button leave a name no room. */
const ROOMY_WIDTH = 380;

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

/** A row that shows a state, and ends in the controls that act on it. */
export function StateRow({ look, note, onAct, quickControls, trailing, testID, ...props }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { action } = look;
  const controls = quickControls || (action && onAct && <ActionButton action={action} name={props.title} onAct={onAct} />);
  const wideControls = Boolean(quickControls || (controls && !action?.glyph));
  const stacked = wideControls && Boolean(trailing) && width / fontScale < ROOMY_WIDTH;

  return (
    <View testID={testID}>
      <Row
        aria-label={joined(spokenLabel(props.title, look), note)}
        detail={joined(look.status, look.flag, note)}
        detailTone={look.tone}
        icon={{ glyph: look.glyph, accent: look.accent }}
        trailing={(controls || trailing) && (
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
