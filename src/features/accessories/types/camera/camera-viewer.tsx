import type { ReactNode } from 'react';
import type { ControlProps } from '../../common/look';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscButton, Text, Touchable, usePageMetrics } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { displayName } from '@/stores/layout/customization';
import { takeSnapshot, useLiveAccessory } from '@/stores/live';
import { CameraPicture } from './camera-picture';
import { useCamera } from './use-camera';
import { useViewedCamera, viewCamera } from './viewer-store';

const close = (): void => viewCamera(null);

function FullScreen({ accessory }: ControlProps): ReactNode {
  const { t } = useWording();
  const { top } = useSafeAreaInsets();
  const { side, bottom } = usePageMetrics();
  const { snapshot, status } = useCamera(accessory, true);
  const name = displayName(accessory);
  return (
    <Modal aria-label={name} onRequestClose={close} supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}>
      <CameraPicture id={accessory.id} snapshot={snapshot} fit="contain" />
      <Touchable role="button" aria-label={t('common.dismiss')} onPress={close} className="absolute inset-0" />
      <View pointerEvents="box-none" className="flex-1 flex-row items-end justify-between gap-3" style={{ paddingTop: top, paddingBottom: bottom, paddingHorizontal: side }}>
        <View className="pointer-events-none shrink rounded-2xl bg-picture/80 px-4 py-2">
          <Text type="subtitle" tone="onPicture">{name}</Text>
          <Text tone="onPicture">{status}</Text>
        </View>
        <DiscButton big kind="primary" glyph="refresh" label={t('camera.refresh')} onPress={() => void takeSnapshot(accessory.id)} />
      </View>
    </Modal>
  );
}

/** A snapshot on the whole screen, which any tap closes. */
export function CameraViewer(): ReactNode {
  const accessory = useLiveAccessory(useViewedCamera() ?? undefined);
  return accessory && <FullScreen accessory={accessory} />;
}
