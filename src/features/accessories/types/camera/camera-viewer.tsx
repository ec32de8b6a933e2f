import type { ReactNode } from 'react';
import type { ControlProps } from '../../common/look';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { DiscButton, Text, Touchable, useAnnouncement, useDialogFocus, usePageMetrics } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { displayName } from '@/stores/layout/customization';
import { takeSnapshot, useLiveAccessory, useSnapshots } from '@/stores/live';
import { joined } from '../../common/look';
import { CameraPicture } from './camera-picture';
import { useCamera } from './use-camera';
import { closeCameraViewer, useViewedCamera } from './viewer-store';

const ready = { kind: 'primary', glyph: 'refresh' } as const;
const waiting = { kind: 'secondary', glyph: 'timer-sand' } as const;

/** Busy from a press until the camera answers. The requests that go out by themselves pass in silence. */
function useRefresh(id: string): { busy: boolean; refresh: () => void } {
  const asking = useSnapshots(cameras => cameras[id]?.asking ?? false);
  const [pressed, setPressed] = useState(false);
  if (pressed && !asking)
    setPressed(false);

  function refresh(): void {
    void takeSnapshot(id);
    setPressed(true);
  }

  return { busy: pressed, refresh };
}

function EnlargedCamera({ accessory }: ControlProps): ReactNode {
  const { t } = useWording();
  const { side, bottom } = usePageMetrics();
  const { snapshot, status } = useCamera(accessory, true);
  const { busy, refresh } = useRefresh(accessory.id);
  const name = displayName(accessory);
  const ref = useDialogFocus(closeCameraViewer);
  useAnnouncement(busy && t('camera.refreshing'));
  return (
    <View
      ref={ref}
      role="dialog"
      aria-label={name}
      tabIndex={-1}
      collapsable={false}
      onAccessibilityEscape={closeCameraViewer}
      className="absolute inset-0 web:outline-none"
    >
      <CameraPicture id={accessory.id} snapshot={snapshot} fit="contain" />
      <Touchable role="button" aria-label={t('common.dismiss')} onPress={closeCameraViewer} className="absolute inset-0 web:-outline-offset-2" />
      <View pointerEvents="box-none" className="flex-1 flex-row items-end justify-between gap-3" style={{ paddingBottom: bottom, paddingHorizontal: side }}>
        <View className="pointer-events-none shrink rounded-2xl bg-picture/80 px-4 py-2">
          <Text type="subtitle" tone="onPicture">{name}</Text>
          <Text tone="onPicture">{joined(status, busy && t('camera.refreshing'))}</Text>
        </View>
        <DiscButton big {...busy ? waiting : ready} label={t('camera.refresh')} aria-busy={busy} onPress={refresh} />
      </View>
    </View>
  );
}

/** Fills its parent with a snapshot, which any tap closes. It belongs after `SheetHost`, which hides what lies beneath from screen readers. */
export function CameraViewer(): ReactNode {
  const id = useViewedCamera();
  const accessory = useLiveAccessory(id ?? undefined);
  const removed = id !== null && !accessory;

  useEffect(() => {
    if (removed)
      closeCameraViewer();
  }, [removed]);

  return accessory && <EnlargedCamera key={accessory.id} accessory={accessory} />;
}
