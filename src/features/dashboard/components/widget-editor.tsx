import type { ReactNode } from 'react';
import type { Draft } from '@/features/widget-editor/editor-sheet';
import type { Widget } from '@/types/layout';
import { useState } from 'react';
import { View } from 'react-native';
import { Segmented } from '@/components/ui';
import { AccessoryTile } from '@/features/accessories/accessory-tile';
import { SceneChoices } from '@/features/scenes/scene-choices';
import { AccessoryEditor } from '@/features/widget-editor/accessory-editor';
import { EditorSheet } from '@/features/widget-editor/editor-sheet';
import { useWording } from '@/lib/i18n';
import { plainIcons } from '@/lib/icons/plain-icons';
import { useConnection } from '@/stores/connection-store';
import { updateWidget } from '@/stores/layout/widget-store';
import { useLiveAccessories } from '@/stores/live';
import { isWide, plainKinds } from '../widget-kinds';

function Slot({ widget, children }: { widget: Widget; children: ReactNode }): ReactNode {
  return <View className={`shrink ${isWide(widget) ? 'w-90' : 'w-44'}`}>{children}</View>;
}

/** The editor, with the tablet's own tiles as its preview. */
export function WidgetEditor({ widget, ownName }: { widget: Widget; ownName: string }): ReactNode {
  const { t } = useWording();
  const { kind, customName, iconKey, pinned, sceneIds, clockStyle } = widget;
  // Taken once, so that device reports don't redraw the editor.
  const [accessory] = useState(() => useLiveAccessories.getState()[widget.accessoryId ?? '']);
  const hasScenes = useConnection(({ scenes }) => scenes.length > 0);
  const shared = { initial: { customName, iconKey, pinned, sceneIds, clockStyle }, onSave: (draft: Draft) => updateWidget(widget.id, draft) };

  if (kind === 'accessory') {
    return accessory && (
      <AccessoryEditor
        {...shared}
        accessory={accessory}
        renderStates={(states, name, icon) => states.map(state => <Slot key={JSON.stringify(state.characteristics)} widget={widget}><AccessoryTile accessory={state} name={name} iconKey={icon} /></Slot>)}
      />
    );
  }

  function renderOptions(draft: Draft, change: (change: Draft) => void): ReactNode {
    if (kind === 'scenes')
      return <SceneChoices value={draft.sceneIds ?? []} onChange={picked => change({ sceneIds: picked })} />;
    const segments = (['digital', 'analogue'] as const).map(value => ({ value, label: t(`editor.${value}`) }));
    return kind === 'clock' && <Segmented label={t('editor.clockStyle')} segments={segments} value={draft.clockStyle ?? 'digital'} onChange={style => change({ clockStyle: style })} />;
  }

  const { Tile } = plainKinds[kind];
  return (
    <EditorSheet
      {...shared}
      ownName={ownName}
      usualIcons={plainIcons[kind]}
      renderPreview={draft => <Slot widget={{ ...widget, ...draft }}><Tile widget={{ ...widget, ...draft }} /></Slot>}
      renderOptions={renderOptions}
      isComplete={draft => kind !== 'scenes' || !hasScenes || draft.sceneIds?.length !== 0}
    />
  );
}
