import type { AccessoryType } from '../../common/look';
import { accents } from '@/components/ui';
import { powerLook } from '../../common/power-look';
import { PowerRow } from '../../common/power-row';

export const switchType: AccessoryType = {
  describe: (accessory, wording) => powerLook(accessory, wording, accessory.variant === 'outlet'
    ? { accent: accents.lime, on: 'power-plug', off: 'power-plug-outline' }
    : { accent: accents.lime, on: 'toggle-switch', off: 'toggle-switch-off-outline' }),
  emblem: { glyph: 'power', accent: accents.lime },
  Details: PowerRow,
  samples: [{ on: true }, { on: false }],
};
