import type { AccessoryType } from '../../common/look';
import { accents } from '@/components/ui';
import { describeSensor, describeThermostat } from './describe-climate';
import { Readings } from './readings';
import { activeSetpoints } from './setpoints';
import { QuickSteps } from './step-button';
import { ThermostatDetails } from './thermostat-details';

export const sensorType: AccessoryType = {
  describe: describeSensor,
  emblem: { glyph: 'thermometer', accent: accents.orange },
  Details: Readings,
  samples: [{}],
};

export const thermostatType: AccessoryType = {
  describe: describeThermostat,
  emblem: { glyph: 'thermostat', accent: accents.orange },
  Details: ThermostatDetails,
  quick: { applies: accessory => activeSetpoints(accessory).length === 1, Controls: QuickSteps },
  samples: [{ on: true, mode: 'heat', activity: 'heating' }, { on: false, mode: 'off' }],
};
