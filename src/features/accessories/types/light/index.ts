import type { AccessoryType } from '../../common/look';
import { accents } from '@/components/ui';
import { powerLook } from '../../common/power-look';
import { lampColour } from './lamp-colour';
import { LightDetails } from './light-details';

export const lightType: AccessoryType = {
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
