import type { AccessoryType } from '../../common/look';
import { accents } from '@/components/ui';
import { powerLook } from '../../common/power-look';
import { speedPercent } from '../../common/speed';
import { FanDetails } from './fan-details';
import { fanRules } from './fan-rules';

export const fanType: AccessoryType = {
  rules: fanRules,
  describe: (accessory, wording) => powerLook(accessory, wording, { accent: accents.green, on: 'fan', off: 'fan', level: speedPercent(accessory) }),
  emblem: { glyph: 'fan', accent: accents.green },
  icons: () => ['fan', 'ceiling-fan', 'ceiling-fan-light', 'vent', 'air-purifier', 'air-conditioner', 'wind', 'air-filter'],
  Details: FanDetails,
  samples: [{ on: true }, { on: false }],
};
