import type { Look } from '../../common/look';
import type { Wording } from '@/lib/i18n';
import type { Accessory } from '@/types/accessory';
import { accents } from '@/components/ui';
import { joined, percent } from '../../common/look';
import { activeSetpoints, modeOf } from './setpoints';

export function describeSensor({ characteristics: { temperature, humidity }, limits }: Accessory, { t, degrees }: Wording): Look {
  const status = joined(limits.temperature && degrees(temperature), limits.humidity && percent(humidity)) || '—';
  if (!limits.temperature)
    return { status, glyph: 'water-percent', figure: { value: status, note: t('control.humidity'), place: 'corner' } };
  const note = limits.humidity ? t('state.humid', { share: percent(humidity) }) : t('control.temperature');
  return { status, glyph: 'thermometer', figure: { value: degrees(temperature), note, place: 'corner' } };
}

/** It glows only while it works. */
export function describeThermostat(accessory: Accessory, { t, degrees }: Wording): Look {
  const { characteristics, variant } = accessory;
  const mode = modeOf(accessory);
  const room = degrees(characteristics.temperature);
  const look = (words: string, note = words): Look =>
    ({ status: joined(room, words), glyph: variant === 'heaterCooler' ? 'air-conditioner' : 'thermostat', figure: { value: room, note, place: 'line' } });
  if (mode === 'off' || (mode === undefined && accessory.limits.mode))
    return look(t(mode ? 'state.off' : 'state.unknown'));

  const targets = activeSetpoints(accessory).map(setpoint => degrees(characteristics[setpoint]));
  // The activity lags behind a change of mode.
  const { activity } = characteristics;
  if ((activity === 'heating' && mode !== 'cool') || (activity === 'cooling' && mode !== 'heat')) {
    const target = activity === 'heating' ? targets[0] : targets.at(-1);
    const working = target ? look(t(`state.${activity}To`, { target }), t('state.towards', { target })) : look(t(`state.${activity}`));
    return activity === 'heating' ? { ...working, tone: 'heat', accent: accents.orange } : { ...working, tone: 'cool', accent: accents.blue };
  }

  const [target] = targets;
  if (!target)
    return look(t(mode ? `mode.${mode}` : 'state.on'));
  return targets.length > 1 ? look(targets.join('–')) : look(t('state.setTo', { target }), t('state.setAt', { target }));
}
