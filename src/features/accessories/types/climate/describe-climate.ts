import type { Look } from '../../common/look';
import type { Wording } from '@/lib/i18n';
import type { Accessory } from '@/types/accessory';
import { accents } from '@/components/ui';
import { joined, percent } from '../../common/look';
import { activeSetpoints, modeOf } from './setpoints';

export function describeSensor({ characteristics: { temperature, humidity }, limits }: Accessory, { degrees }: Wording): Look {
  return {
    status: joined(limits.temperature && degrees(temperature), limits.humidity && percent(humidity)) || '—',
    glyph: limits.temperature ? 'thermometer' : 'water-percent',
  };
}

export function describeThermostat(accessory: Accessory, { t, degrees }: Wording): Look {
  const { characteristics, variant } = accessory;
  const mode = modeOf(accessory);
  const glyph = variant === 'heaterCooler' ? 'air-conditioner' : 'thermostat';
  const room = degrees(characteristics.temperature);
  if (mode === 'off' || (mode === undefined && accessory.limits.mode))
    return { status: joined(room, t(mode ? 'state.off' : 'state.unknown')), glyph };

  // The activity lags behind a change of mode.
  const { activity } = characteristics;
  const working = (activity === 'heating' && mode !== 'cool') || (activity === 'cooling' && mode !== 'heat') ? activity : undefined;
  const targets = activeSetpoints(accessory).map(setpoint => degrees(characteristics[setpoint]));
  const target = working === 'cooling' ? targets.at(-1) : working ? targets[0] : targets.join('–');
  const doing = working ? t(`state.${working}`) : t(mode ? `mode.${mode}` : 'state.on');

  return {
    status: joined(room, !target ? doing : targets.length > 1 && !working ? target : t(`state.${working ?? 'set'}To`, { target })),
    tone: working && (working === 'heating' ? 'danger' : 'cool'),
    accent: working === 'cooling' || mode === 'cool' ? accents.blue : working || mode === 'heat' ? accents.orange : accents.green,
    glyph,
  };
}
