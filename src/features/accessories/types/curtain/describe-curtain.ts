import type { Look } from '../../common/look';
import type { Wording } from '@/lib/i18n';
import type { LiveAccessory } from '@/types/accessory';
import { accents } from '@/components/ui';

export function headingOf({ travelling, pending, characteristics: { movement, position, targetPosition } }: LiveAccessory): 'opening' | 'closing' | undefined {
  if (!travelling)
    return undefined;
  // A curtain moved by its own remote may not report its target, and one that we just told hasn't turned yet.
  if (!pending && (movement === 'opening' || movement === 'closing'))
    return movement;
  if (targetPosition === undefined || targetPosition === position)
    return undefined;
  return targetPosition > (position ?? 0) ? 'opening' : 'closing';
}

export function describeCurtain(accessory: LiveAccessory, { t }: Wording): Look {
  const { characteristics: { position }, limits, variant } = accessory;
  const isWindow = variant === 'window';
  const open = { accent: accents.blue, glyph: isWindow ? 'window-open-variant' : 'curtains' } as const;
  const closed = { glyph: isWindow ? 'window-closed-variant' : 'curtains-closed' } as const;

  const heading = headingOf(accessory);
  if (heading)
    return { ...open, status: t(`state.${heading}`) };
  if (position === undefined)
    return { ...closed, status: t('state.unknown') };

  // A stray tap must not open a window to the rain.
  const tappable = !isWindow && limits.targetPosition?.writable;
  if (position === 0)
    return { ...closed, status: t('state.closed'), action: tappable ? { changes: { targetPosition: 100 }, label: t('action.open'), glyph: 'arrow-expand-horizontal' } : undefined };
  return {
    ...open,
    status: position === 100 ? t('state.open') : t('state.partlyOpen', { percent: Math.round(position) }),
    action: tappable ? { changes: { targetPosition: 0 }, label: t('action.close'), glyph: 'arrow-collapse-horizontal' } : undefined,
  };
}
