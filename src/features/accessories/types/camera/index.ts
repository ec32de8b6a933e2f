import type { AccessoryType } from '../../common/look';
import { accents } from '@/components/ui';
import { CameraDetails } from './camera-details';
import { CameraTile } from './camera-tile';

export const cameraType: AccessoryType = {
  describe: (_accessory, { t }) => ({ status: t('category.camera'), glyph: 'cctv' }),
  emblem: { glyph: 'cctv', accent: accents.ice },
  Details: CameraDetails,
  WideTile: CameraTile,
  samples: [{}],
};
