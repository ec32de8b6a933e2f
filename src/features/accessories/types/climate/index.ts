import type { AccessoryType } from '../../common/look';
import { accents } from '@/components/ui';
import { sensorRules, thermostatRules } from './climate-rules';
import { describeSensor, describeThermostat } from './describe-climate';
import { Readings } from './readings';
import { activeSetpoints } from './setpoints';
import { QuickSteps } from './step-button';
import { ThermostatDetails } from './thermostat-details';

export const sensorType: AccessoryType = {
  rules: sensorRules,
  describe: describeSensor,
  emblem: { glyph: 'thermometer', accent: accents.orange },
  icons: () => ['thermometer', 'humidity', 'indoor-temperature', 'outdoor-temperature', 'water-temperature', 'frost', 'gauge', 'water-drop'],
  Details: Readings,
  samples: [{}],
};

export const thermostatType: AccessoryType = {
  rules: thermostatRules,
  describe: describeThermostat,
  emblem: { glyph: 'thermostat', accent: accents.orange },
  icons: () => ['thermostat', 'radiator', 'air-conditioner', 'floor-heating', 'heat-pump', 'flame', 'snowflake', 'wall-thermostat', 'boiler', 'fireplace'],
  Details: ThermostatDetails,
  quick: { applies: accessory => activeSetpoints(accessory).length === 1, Controls: QuickSteps },
  samples: [{ on: true, mode: 'heat', activity: 'heating' }, { on: false, mode: 'off' }],
};
