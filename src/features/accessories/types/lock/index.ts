import type { AccessoryType } from '../../common/look';
import { accents } from '@/components/ui';
import { describeLock } from './describe-lock';
import { LockDetails } from './lock-details';
import { lockRules } from './lock-rules';

export const lockType: AccessoryType = {
  rules: lockRules,
  keepsStateInTrouble: true,
  describe: describeLock,
  emblem: { glyph: 'key-variant', accent: accents.violet },
  icons: () => ['padlock', 'door-lock', 'smart-lock', 'door', 'key', 'house-lock', 'gate', 'sliding-door-lock', 'garage-lock'],
  Details: LockDetails,
  samples: [{ lockState: 'unlocked' }, { lockState: 'locked' }],
};
