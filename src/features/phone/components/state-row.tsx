import type { ReactNode } from 'react';
import type { RowProps } from '@/components/ui';
import type { Look } from '@/features/accessories/common/look';
import type { Values } from '@/types/accessory';
import { DiscButton, Row } from '@/components/ui';
import { joined } from '@/features/accessories/common/look';
import { spokenLabel } from '@/features/accessories/look-of';
import { tick } from '@/lib/haptics';

type Props = RowProps & { look: Look; note?: string; onAct?: (changes: Values) => void };

/** A row that shows a state, and ends in the control that acts on it. */
export function StateRow({ look, note, onAct, trailing, ...props }: Props): ReactNode {
  const { action } = look;

  function act(changes: Values): void {
    tick();
    onAct?.(changes);
  }

  const control = action && onAct && <DiscButton kind={action.lit ? 'primary' : 'secondary'} glyph={action.glyph} label={`${action.label}, ${props.title}`} onPress={() => act(action.changes)} />;
  return (
    <Row
      aria-label={joined(spokenLabel(props.title, look), note)}
      detail={joined(look.status, note)}
      detailTone={look.tone}
      icon={{ glyph: look.glyph, accent: look.accent }}
      trailing={(control || trailing) && (
        <>
          {control}
          {trailing}
        </>
      )}
      {...props}
    />
  );
}
