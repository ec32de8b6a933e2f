import type { ReactNode } from 'react';
import type { Snapshot } from '@/types/home';
import { useState } from 'react';
import { View } from 'react-native';
import { Glyph } from '@/components/ui';
import { useConnection } from '@/stores/connection-store';

type Props = { id: string; snapshot: Snapshot | undefined; fit: 'cover' | 'contain' };

/** Fills its parent, and keeps the picture's shape. A tile that is reused for another camera gets a new native view. */
export function CameraPicture({ id, snapshot, fit }: Props): ReactNode {
  const [box, setBox] = useState({ width: 0, height: 0 });
  const { Picture } = useConnection();
  const width = snapshot && (fit === 'cover' ? Math.max : Math.min)(box.width, box.height * snapshot.aspectRatio);
  return (
    <View
      className="pointer-events-none absolute inset-0 items-center justify-center overflow-hidden bg-picture"
      onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}
    >
      {snapshot && Picture
        ? <View key={id} style={{ width, aspectRatio: snapshot.aspectRatio }}><Picture cameraId={id} takenAt={snapshot.takenAt} /></View>
        : <Glyph name="image-outline" size={32} tone="onPicture" className="opacity-40" />}
    </View>
  );
}
