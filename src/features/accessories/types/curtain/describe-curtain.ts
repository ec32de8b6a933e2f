import type { Look } from '../../common/look';
import type { Wording } from '@/lib/i18n';
import type { LiveAccessory } from '@/types/accessory';
import { accents } from '@/components/ui';
import { POSITION_TOLERANCE } from './curtain-rules';

export function directionOf({ travelling, characteristics: { position, targetPosition } }: LiveAccessory): 'opening' | 'closing' | undefined {
  if (!travelling || targetPosition === undefined || targetPosition === position)
    return undefined;
  return targetPosition > (position ?? 0) ? 'opening' : 'closing';
}

export function describeCurtain(accessory: LiveAccessory, { t }: Wording): Look {
  const { characteristics: { position }, limits, variant } = accessory;
  const isWindow = variant === 'window';
  const open = { accent: accents.blue, glyph: isWindow ? 'window-open-variant' : 'curtains' } as const;
  const closed = { glyph: isWindow ? 'window-closed-variant' : 'curtains-closed' } as const;

  const direction = directionOf(accessory);
  if (direction)
    return { ...open, status: t(`state.${direction}`) };
  if (position === undefined)
    return { glyph: 'progress-question', status: t('state.unknown') };

  // A stray tap must not open a window to the rain.
  const tappable = !isWindow && limits.targetPosition?.writable;
  const action: Look['action'] = position <= POSITION_TOLERANCE
    ? { changes: { targetPosition: 100 }, label: t('action.open'), glyph: 'arrow-expand-horizontal' }
    : { changes: { targetPosition: 0 }, label: t('action.close'), glyph: 'arrow-collapse-horizontal' };
  const status = position === 0 ? t('state.closed') : position === 100 ? t('state.open') : t('state.partlyOpen', { percent: Math.round(position) });
  return { ...position === 0 ? closed : open, status, action: tappable ? action : undefined };
}
