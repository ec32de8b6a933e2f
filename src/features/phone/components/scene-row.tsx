import type { ReactNode } from 'react';
import type { PhoneEntry } from '../phone-entries';
import type { EntryRowProps } from './row-mode';
import type { Look } from '@/features/accessories/common/look';
import type { Wording } from '@/lib/i18n';
import type { Scene } from '@/types/home';
import type { PhoneItem } from '@/types/layout';
import { accents, Button, openSheet, Sheet } from '@/components/ui';
import { StateHeader } from '@/features/accessories/common/state-header';
import { StateRow } from '@/features/accessories/state-row';
import { sceneGlyph, useSceneRun } from '@/features/scenes/use-scene-run';
import { EditorSheet } from '@/features/widget-editor/editor-sheet';
import { useWording } from '@/lib/i18n';
import { plainIcons } from '@/lib/icons/plain-icons';
import { useConnection } from '@/stores/connection-store';
import { updatePhoneItem } from '@/stores/layout/phone-store';
import { useMembership } from '../use-membership';
import { MembershipButton } from './membership-button';
import { RemovedRow } from './removed-row';
import { RowPreview } from './row-preview';

function restingLook(scene: Scene, iconKey: string | undefined, { t }: Wording): Look {
  return { status: t('category.scene'), glyph: sceneGlyph(scene.name, iconKey), accent: accents.green };
}

function useScene(scene: Scene, entry: PhoneEntry): ReturnType<typeof useMembership> & { look: Look; run: () => void } {
  const wording = useWording();
  const membership = useMembership(entry);
  const { run, failed, status, glyph = 'play' } = useSceneRun(scene);
  const resting = restingLook(scene, membership.item?.iconKey, wording);
  const action = { changes: {}, label: wording.t('scenes.run'), glyph };
  return { ...membership, run, look: { ...resting, status: status ?? resting.status, tone: failed ? 'danger' : undefined, action } };
}

function customize(scene: Scene, { id, customName, iconKey }: PhoneItem): void {
  openSheet(
    <EditorSheet
      inHomeApp
      initial={{ customName, iconKey }}
      ownName={scene.name}
      usualIcons={plainIcons.scenes}
      renderPreview={draft => <RowPreview name={draft.customName ?? scene.name} looks={[restingLook(scene, draft.iconKey, useWording.getState())]} />}
      onSave={draft => updatePhoneItem(id, draft)}
    />,
  );
}

function SceneSheet({ scene, entry }: { scene: Scene; entry: PhoneEntry }): ReactNode {
  const { t } = useWording();
  const { item, name, look, run } = useScene(scene, entry);
  return (
    <Sheet
      title={name}
      header={<StateHeader name={name} status={look.status} tone={look.tone} icon={look} />}
      footer={(
        <>
          {item && <Button label={t('editor.title')} glyph="pencil-outline" onPress={() => customize(scene, item)} className="grow" />}
          <MembershipButton inSheet entry={entry} />
        </>
      )}
    >
      <Button kind="primary" label={t('scenes.run')} glyph="play" onPress={run} />
    </Sheet>
  );
}

function PresentSceneRow({ scene, entry, mode }: EntryRowProps & { scene: Scene }): ReactNode {
  const { item, name, toggle, look, run } = useScene(scene, entry);
  const shared = { testID: `scene:${scene.id}`, title: name, look };
  const showSheet = (): void => openSheet(<SceneSheet scene={scene} entry={entry} />);
  return mode === 'pick'
    ? <StateRow {...shared} role="checkbox" checked={item !== undefined} onPress={toggle} />
    : <StateRow {...shared} onPress={showSheet} onAct={run} trailing={mode === 'both' && <MembershipButton entry={entry} />} />;
}

export function SceneRow(props: EntryRowProps): ReactNode {
  const scene = useConnection(({ scenes }) => scenes.find(({ id }) => id === props.entry.targetId));
  return scene ? <PresentSceneRow scene={scene} {...props} /> : <RemovedRow entry={props.entry} />;
}
