import type { AccessoryType } from '../../common/look';
import { accents } from '@/components/ui';
import { describeLock } from './describe-lock';
import { LockDetails } from './lock-details';

export const lockType: AccessoryType = {
  describe: describeLock,
  emblem: { glyph: 'key-variant', accent: accents.violet },
  icons: () => ['padlock', 'door-lock', 'smart-lock', 'door', 'key', 'house-lock', 'gate', 'sliding-door-lock', 'garage-lock'],
  Details: LockDetails,
  samples: [{ lockState: 'unlocked' }, { lockState: 'locked' }],
};
