import type { AccessoryType } from '../../common/look';
import { accents } from '@/components/ui';
import { describeLock } from './describe-lock';
import { LockDetails } from './lock-details';

export const lockType: AccessoryType = {
  describe: describeLock,
  emblem: { glyph: 'key-variant', accent: accents.violet },
  Details: LockDetails,
  samples: [{ lockState: 'unlocked' }, { lockState: 'locked' }],
};
