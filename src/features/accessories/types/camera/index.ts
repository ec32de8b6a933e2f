import type { AccessoryType } from '../../common/look';
import { accents } from '@/components/ui';
import { CameraDetails } from './camera-details';
import { cameraRules } from './camera-rules';
import { CameraTile } from './camera-tile';

export const cameraType: AccessoryType = {
  rules: cameraRules,
  describe: (_accessory, { t }) => ({ status: t('category.camera'), glyph: 'cctv' }),
  emblem: { glyph: 'cctv', accent: accents.ice },
  icons: () => ['security-camera', 'video-camera', 'webcam', 'video-doorbell', 'eye', 'door', 'car', 'tree', 'baby'],
  Details: CameraDetails,
  WideTile: CameraTile,
  samples: [{}],
};
