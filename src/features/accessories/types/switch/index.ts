import type { AccessoryType } from '../../common/look';
import { accents } from '@/components/ui';
import { powerLook } from '../../common/power-look';
import { PowerRow } from '../../common/power-row';
import { switchRules } from './switch-rules';

export const switchType: AccessoryType = {
  rules: switchRules,
  describe: (accessory, wording) => powerLook(accessory, wording, accessory.variant === 'outlet'
    ? { accent: accents.lime, on: 'power-plug', off: 'power-plug-outline' }
    : { accent: accents.lime, on: 'toggle-switch', off: 'toggle-switch-off-outline' }),
  emblem: { glyph: 'power', accent: accents.lime },
  icons: variant => variant === 'outlet'
    ? ['plug', 'socket-us', 'socket-uk', 'socket-eu', 'table-lamp', 'television', 'charger', 'fan', 'coffee-maker', 'kettle', 'toaster', 'computer', 'washing-machine', 'tumble-dryer', 'string-lights', 'hair-dryer', 'car-charger']
    : ['light-switch', 'toggle', 'power', 'plug', 'light-bulb', 'fan', 'radiator', 'electricity', 'vent', 'boiler', 'sprinkler', 'fountain'],
  Details: PowerRow,
  samples: [{ on: true }, { on: false }],
};
