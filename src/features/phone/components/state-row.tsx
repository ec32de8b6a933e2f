import type { ReactNode } from 'react';
import type { RowProps } from '@/components/ui';
import type { Look } from '@/features/accessories/common/look';
import type { Values } from '@/types/accessory';
import { useWindowDimensions, View } from 'react-native';
import { DiscButton, Row } from '@/components/ui';
import { joined } from '@/features/accessories/common/look';
import { spokenLabel } from '@/features/accessories/look-of';
import { tick } from '@/lib/haptics';

/** Below this width, at the usual text size, three buttons leave a name no room. */
const ROOMY_WIDTH = 380;

type Props = RowProps & {
  look: Look;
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
  return <DiscButton kind={action.lit ? 'primary' : 'secondary'} glyph={action.glyph} label={`${action.label}, ${name}`} onPress={act} />;
}

/** A row that shows a state, and ends in the controls that act on it. */
export function StateRow({ look, note, onAct, quickControls, trailing, testID, ...props }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { action } = look;
  const controls = quickControls || (action && onAct && <ActionButton action={action} name={props.title} onAct={onAct} />);
  const stacked = Boolean(quickControls && trailing) && width / fontScale < ROOMY_WIDTH;

  return (
    <View testID={testID}>
      <Row
        aria-label={joined(spokenLabel(props.title, look), note)}
        detail={joined(look.status, note)}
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
