import type { ReactNode } from 'react';
import type { ControlProps } from '../../common/look';
import { View } from 'react-native';
import { useCustomization } from '@/stores/layout/customization';
import { CameraTile } from './camera-tile';

export function CameraDetails({ accessory }: ControlProps): ReactNode {
  const customization = useCustomization(accessory.id);
  const name = customization?.customName || accessory.name;
  return <View className="aspect-video"><CameraTile accessory={accessory} name={name} iconKey={customization?.iconKey} /></View>;
}
