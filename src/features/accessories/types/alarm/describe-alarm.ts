import type { Look } from '../../common/look';
import type { Wording } from '@/lib/i18n';
import type { LiveAccessory } from '@/types/accessory';
import { accents } from '@/components/ui';
import { joined, unsureLook } from '../../common/look';

export const alarmGlyphs = { home: 'shield-home', away: 'shield-check', night: 'shield-moon', disarmed: 'shield-off-outline' } as const;

// "Armed" appears only when the alarm itself says so.
export function describeAlarm({ characteristics: { alarmState, alarmTarget }, travelling }: LiveAccessory, { t }: Wording): Look {
  const underWay = travelling && t(alarmTarget === 'disarmed' ? 'state.disarming' : 'state.arming');
  if (alarmState === 'triggered')
    return { status: joined(t('state.triggered'), underWay), tone: 'danger', accent: accents.alert, glyph: 'alarm-light', security: 'unsure' };
  if (underWay)
    return { status: underWay, accent: accents.amber, glyph: 'shield-sync', security: 'unsure' };
  if (alarmState === undefined)
    return unsureLook(t('state.unknown'));
  return alarmState === 'disarmed'
    ? { status: t('state.disarmed'), glyph: alarmGlyphs.disarmed, security: 'open' }
    : { status: joined(t('state.armed'), t(`alarm.${alarmState}`)), tone: 'good', accent: accents.green, glyph: alarmGlyphs[alarmState], security: 'secure' };
}
