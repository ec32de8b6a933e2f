import type { Look } from '../../common/look';
import type { Wording } from '@/lib/i18n';
import type { LiveAccessory } from '@/types/accessory';
import { accents } from '@/components/ui';
import { joined } from '../../common/look';

// "Locked" and the closed padlock appear only when the lock itself says so.
export function describeLock({ characteristics: { lockState, lockTarget }, limits, travelling, updating, reachable }: LiveAccessory, { t }: Wording): Look {
  const underWay = travelling && t(lockTarget === 'locked' ? 'state.locking' : 'state.unlocking');
  if (lockState === 'jammed')
    return { status: joined(t('state.jammed'), underWay), tone: 'danger', accent: accents.red, glyph: 'lock-alert', security: 'unsure', loud: true };
  if (underWay)
    return { status: underWay, accent: accents.amber, glyph: 'progress-clock', security: 'unsure' };

  const controllable = limits.lockTarget?.writable;
  const unlock = controllable ? { changes: { lockTarget: 'unlocked' }, label: t('action.unlock'), glyph: 'lock-open-variant-outline' } as const : undefined;
  const lock = controllable ? { changes: { lockTarget: 'locked' }, label: t('action.lock'), glyph: 'key-variant' } as const : undefined;
  const action = lockState === 'locked' ? unlock : lockState === 'unlocked' ? lock : undefined;

  if (updating || (lockState !== 'locked' && lockState !== 'unlocked'))
    return { status: t(updating ? 'state.updating' : 'state.unknown'), glyph: 'progress-question', security: 'unsure', action: reachable ? undefined : action };
  return lockState === 'locked'
    ? { status: t('state.locked'), tone: 'good', glyph: 'lock', security: 'secure', action }
    : { status: t('state.unlocked'), tone: 'danger', accent: accents.orange, glyph: 'lock-open-variant', security: 'open', action };
}
