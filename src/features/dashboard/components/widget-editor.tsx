import type { ReactNode } from 'react';
import type { Subject } from '@/features/widget-editor/editor-sheet';
import type { Wording } from '@/lib/i18n';
import type { Accessory } from '@/types/accessory';
import type { PlainWidgetKind, Widget } from '@/types/layout';
import { View } from 'react-native';
import { Segmented, Sheet, Text } from '@/components/ui';
import { AccessoryTile } from '@/features/accessories/accessory-tile';
import { SceneChoices } from '@/features/scenes/scene-choices';
import { accessorySubject } from '@/features/widget-editor/accessory-subject';
import { EditorSheet } from '@/features/widget-editor/editor-sheet';
import { useWalk } from '@/features/widget-editor/use-walk';
import { useWording } from '@/lib/i18n';
import { plainIcons } from '@/lib/icons/plain-icons';
import { useConnection } from '@/stores/connection-store';
import { customizationOf } from '@/stores/layout/placement';
import { updateWidget } from '@/stores/layout/widget-store';
import { isWide, plainKinds } from '../widget-kinds';

function Slot({ widget, children }: { widget: Widget; children: ReactNode }): ReactNode {
  return <View className={`shrink ${isWide(widget) ? 'w-90' : 'w-44'}`}>{children}</View>;
}

function tileSubject(widget: Widget, accessory: Accessory): Subject {
  return accessorySubject(accessory, (states, name, iconKey) => states.map(state => (
    <Slot key={JSON.stringify(state.characteristics)} widget={widget}><AccessoryTile accessory={state} name={name} iconKey={iconKey} /></Slot>
  )));
}

function plainSubject(widget: Widget, kind: PlainWidgetKind, hasScenes: boolean, { t }: Wording): Subject {
  const { Tile } = plainKinds[kind];
  const subject: Subject = {
    ownName: t(`widget.${kind}`),
    usualIcons: plainIcons[kind],
    renderPreview: draft => <Slot widget={{ ...widget, ...draft }}><Tile widget={{ ...widget, ...draft }} /></Slot>,
  };
  if (kind === 'scenes') {
    return {
      ...subject,
      renderList: ({ sceneIds = [] }, change) => (
        <SceneChoices value={sceneIds} knownNames={widget.knownNames} onChange={picked => change({ sceneIds: picked })} />
      ),
      isComplete: draft => !hasScenes || draft.sceneIds?.length !== 0,
    };
  }
  if (kind === 'clock') {
    const segments = (['digital', 'analogue'] as const).map(value => ({ value, label: t(`editor.${value}`) }));
    return {
      ...subject,
      renderOptions: ({ clockStyle = 'digital' }, change) => (
        <Segmented label={t('editor.clockStyle')} segments={segments} value={clockStyle} onChange={style => change({ clockStyle: style })} />
      ),
    };
  }
  return subject;
}

/** The editor, with the tablet's own tiles as its preview. Next goes on through `widgets`. */
export function WidgetEditor({ widgets, startId }: { widgets: Widget[]; startId: string }): ReactNode {
  const wording = useWording();
  const hasScenes = useConnection(({ scenes }) => scenes.length > 0);
  const [stop, walk] = useWalk(widgets, startId, widget => widget.accessoryId);
  if (!stop)
    return <Sheet title={wording.t('state.removed')}><Text tone="muted">{wording.t('control.removedHelp')}</Text></Sheet>;

  const { entry: widget, accessory } = stop;
  const { kind, pinned, sceneIds, clockStyle } = widget;
  const subject = kind === 'accessory' ? accessory && tileSubject(widget, accessory) : plainSubject(widget, kind, hasScenes, wording);
  const initial = { ...customizationOf(widget), pinned, sceneIds, clockStyle };
  return subject && <EditorSheet {...subject} initial={initial} walk={walk} onSave={draft => updateWidget(widget.id, draft)} />;
}
