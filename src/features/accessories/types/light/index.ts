import type { AccessoryType } from '../../common/look';
import { accents } from '@/components/ui';
import { powerLook } from '../../common/power-look';
import { lampColour } from './lamp-colour';
import { LightDetails } from './light-details';
import { lightRules } from './light-rules';

export const lightType: AccessoryType = {
  rules: lightRules,
  describe: (accessory, wording) => powerLook(accessory, wording, {
    accent: lampColour(accessory.characteristics),
    on: 'lightbulb-on',
    off: 'lightbulb-outline',
    level: accessory.characteristics.brightness,
  }),
  emblem: { glyph: 'lightbulb', accent: accents.amber },
  icons: () => ['light-bulb', 'ceiling-light', 'floor-lamp', 'table-lamp', 'desk-lamp', 'wall-light', 'light-strip', 'downlight', 'pendant-lights', 'spotlight', 'string-lights', 'chandelier', 'night-light', 'porch-light', 'outdoor-light', 'post-light', 'floodlight', 'vanity-light', 'tube-light'],
  Details: LightDetails,
  samples: [{ on: true }, { on: false }],
};
