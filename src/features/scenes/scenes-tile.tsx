import type { ReactNode } from 'react';
import type { PlainTileProps } from '@/features/accessories/common/plain-tile';
import type { Scene } from '@/types/home';
import { View } from 'react-native';
import { Glyph, Text, Touchable } from '@/components/ui';
import { glyphFor, joined } from '@/features/accessories/common/look';
import { TileCaption } from '@/features/accessories/common/tile-caption';
import { TileFrame } from '@/features/accessories/common/tile-frame';
import { useTileMode } from '@/features/accessories/common/tile-mode';
import { useWording } from '@/lib/i18n';
import { useConnection } from '@/stores/connection-store';
import { sceneGlyph, useSceneRun } from './use-scene-run';

const card = 'min-h-22 flex-1 items-center justify-center gap-1 rounded-lg p-1';
const button = `${card} select-none active:opacity-60`;

function SceneButton({ scene, onHold }: { scene: Scene; onHold?: () => void }): ReactNode {
  const { run, failed, status, glyph } = useSceneRun(scene);
  const tone = failed ? 'danger' : 'good';
  const live = useTileMode() === 'live';
  return (
    <Touchable role="button" aria-label={joined(scene.name, status)} disabled={!live} onPress={run} onLongPress={onHold} className={`${button} bg-mint`}>
      <Glyph name={glyph ?? sceneGlyph(scene.name)} size={28} tone={tone} />
      <Text type="smallStrong" tone={tone} numberOfLines={status ? 1 : 2} className="text-center">{scene.name}</Text>
      {status ? <Text type="caption" tone={tone}>{status}</Text> : null}
    </Touchable>
  );
}

/** It leads to the editor, where its place can be freed. */
function RemovedScene({ name, onPress }: { name?: string; onPress?: () => void }): ReactNode {
  const { t } = useWording();
  const live = useTileMode() === 'live';
  const removed = t('state.removed');
  return (
    <Touchable role="button" aria-label={joined(name, removed)} disabled={!live} onPress={onPress} className={`${button} border border-dashed border-outline`}>
      {name ? <Text type="smallStrong" tone="muted" numberOfLines={2} className="text-center">{name}</Text> : null}
      <Text type="caption" tone="muted">{removed}</Text>
    </Touchable>
  );
}

export function ScenesTile({ widget: { customName, iconKey, sceneIds, knownNames }, testID, customize }: PlainTileProps): ReactNode {
  const { t } = useWording();
  const scenes = useConnection(connection => connection.scenes);
  const name = customName || t('widget.scenes');
  const empty = sceneIds.length === 0;

  const buttons = sceneIds.map((id) => {
    const scene = scenes.find(candidate => candidate.id === id);
    return scene
      ? <SceneButton key={id} scene={scene} onHold={customize?.onPress} />
      : <RemovedScene key={id} name={knownNames?.[id]} onPress={customize?.onPress} />;
  });

  return (
    <TileFrame
      testID={testID}
      label={empty ? joined(name, t('scenes.choose')) : name}
      hold={customize}
      buttons={!empty && <View className="-mt-1 grow-999 flex-row gap-2 px-3 pb-3">{buttons}</View>}
    >
      <TileCaption name={name} glyph={iconKey ? glyphFor(iconKey, true, 'creation') : undefined} tone="ink" />
      {empty && <View className={`${card} mt-1 bg-mint`}><Text type="name" tone="good">{t('scenes.choose')}</Text></View>}
    </TileFrame>
  );
}
