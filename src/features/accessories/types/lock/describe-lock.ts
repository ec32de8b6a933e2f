import type { Look } from '../../common/look';
import type { Wording } from '@/lib/i18n';
import type { LiveAccessory } from '@/types/accessory';
import { accents } from '@/components/ui';
import { joined, unsureLook } from '../../common/look';

// "Locked" and the closed padlock appear only when the lock itself says so. Its button has words, as a padlock there would claim the opposite.
export function describeLock({ characteristics: { lockState, lockTarget }, limits, travelling }: LiveAccessory, { t }: Wording): Look {
  const underWay = travelling && t(lockTarget === 'locked' ? 'state.locking' : 'state.unlocking');
  if (lockState === 'jammed')
    return { status: joined(t('state.jammed'), underWay), tone: 'danger', accent: accents.alert, glyph: 'alert-circle', security: 'unsure' };
  if (underWay)
    return { status: underWay, accent: accents.amber, glyph: 'progress-clock', security: 'unsure' };

  const sendTo = (target: 'locked' | 'unlocked'): Look['action'] =>
    limits.lockTarget?.writable ? { changes: { lockTarget: target }, label: t(target === 'locked' ? 'action.lock' : 'action.unlock') } : undefined;
  if (lockState === 'locked')
    return { status: t('state.locked'), tone: 'good', accent: accents.green, active: false, glyph: 'lock', security: 'secure', action: sendTo('unlocked') };
  if (lockState === 'unlocked')
    return { status: t('state.unlocked'), tone: 'danger', accent: accents.alert, glyph: 'lock-open-variant', security: 'open', action: sendTo('locked') };
  return unsureLook(t('state.unknown'));
}
