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
  Details: LightDetails,
  samples: [{ on: true }, { on: false }],
};
