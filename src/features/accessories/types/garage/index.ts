import type { AccessoryType } from '../../common/look';
import { accents } from '@/components/ui';
import { describeGarage } from './describe-garage';
import { GarageDetails } from './garage-details';
import { garageRules } from './garage-rules';

export const garageType: AccessoryType = {
  rules: garageRules,
  describe: describeGarage,
  emblem: { glyph: 'car', accent: accents.violet },
  icons: () => ['garage', 'double-garage', 'gate', 'barrier', 'door', 'car', 'driveway', 'shed'],
  Details: GarageDetails,
  samples: [{ doorState: 'open', obstructed: false }, { doorState: 'closed', obstructed: false }],
};
