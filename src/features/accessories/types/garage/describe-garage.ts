import type { Look } from '../../common/look';
import type { Wording } from '@/lib/i18n';
import type { LiveAccessory } from '@/types/accessory';
import { accents } from '@/components/ui';
import { joined, unsureLook } from '../../common/look';

export function describeGarage({ characteristics: { doorState, doorTarget, obstructed }, limits, travelling }: LiveAccessory, { t }: Wording): Look {
  const state = !travelling ? doorState : doorTarget === 'open' ? 'opening' : 'closing';
  const status = t(`state.${state ?? 'unknown'}`);
  if (obstructed) {
    const where = state !== undefined && state !== 'stopped' && status;
    return { status: joined(t('state.obstructed'), where), tone: 'danger', accent: accents.alert, glyph: 'alert-circle', security: 'unsure' };
  }
  if (state === undefined)
    return unsureLook(status);
  if (state === 'open')
    return { status, tone: 'danger', accent: accents.alert, glyph: 'garage-open', security: 'open' };
  if (state !== 'closed')
    return { status, accent: accents.amber, glyph: state === 'stopped' ? 'pause-circle' : 'progress-clock', security: 'unsure' };

  // Only a closed door acts on a tap, since one that closes unseen can hurt.
  const action: Look['action'] = limits.doorTarget?.writable ? { changes: { doorTarget: 'open' }, label: t('action.open'), glyph: 'arrow-up' } : undefined;
  return { status, tone: 'good', accent: accents.green, active: false, glyph: 'garage', security: 'secure', action };
}
