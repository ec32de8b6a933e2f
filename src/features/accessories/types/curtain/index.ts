import type { AccessoryType } from '../../common/look';
import { accents } from '@/components/ui';
import { CurtainDetails, QuickStop } from './curtain-details';
import { curtainRules } from './curtain-rules';
import { describeCurtain, directionOf } from './describe-curtain';

export const curtainType: AccessoryType = {
  rules: curtainRules,
  describe: describeCurtain,
  emblem: { glyph: 'blinds-horizontal', accent: accents.blue },
  icons: variant => variant === 'window'
    ? ['window', 'sash-window', 'shutter', 'sliding-door', 'attic', 'wind', 'balcony', 'greenhouse']
    : ['curtains', 'roller-blind', 'venetian-blinds', 'vertical-blinds', 'pull-blind', 'shutter', 'awning', 'window'],
  Details: CurtainDetails,
  quick: { applies: accessory => accessory.limits.hold?.writable === true && directionOf(accessory) !== undefined, Controls: QuickStop },
  samples: [{ position: 100 }, { position: 0 }],
};
