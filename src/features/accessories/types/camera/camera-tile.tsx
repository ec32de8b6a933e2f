import type { ReactNode } from 'react';
import type { TileProps } from '../../common/look';
import { View } from 'react-native';
import { gradient, Text, useOnScreen } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { glyphFor, joined } from '../../common/look';
import { TileCaption } from '../../common/tile-caption';
import { TileFrame } from '../../common/tile-frame';
import { useTileMode } from '../../common/tile-mode';
import { CameraPicture } from './camera-picture';
import { useCamera } from './use-camera';
import { useViewedCamera, viewCamera } from './viewer-store';

const scrim = gradient('linear-gradient(to bottom, #00000000, #000000b3)');

export function CameraTile({ accessory, name, iconKey, testID, onCustomize }: TileProps): ReactNode {
  const { t } = useWording();
  const { id } = accessory;
  const [ref, onScreen] = useOnScreen();
  const covered = useViewedCamera() !== null;
  const { snapshot, silent, status } = useCamera(accessory, useTileMode() === 'live' && onScreen && !covered);
  const hold = onCustomize && { label: t('editor.title'), onPress: onCustomize };
  return (
    <TileFrame testID={testID} surface="picture" label={joined(name, status)} onPress={() => viewCamera(id)} hold={hold}>
      <View ref={ref} collapsable={false} className={`absolute inset-0 ${silent ? 'opacity-50' : ''}`}>
        <CameraPicture id={id} snapshot={snapshot} fit="cover" />
      </View>
      <View className="absolute inset-x-0 bottom-0 flex-row flex-wrap items-end justify-between gap-x-3 px-3 pt-8 pb-3" style={scrim}>
        <TileCaption name={name} glyph={glyphFor(iconKey, !silent, 'cctv')} tone="onPicture" />
        <Text type="small" tone="onPicture">{status}</Text>
      </View>
    </TileFrame>
  );
}
