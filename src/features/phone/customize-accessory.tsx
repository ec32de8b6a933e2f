import type { ReactNode } from 'react';
import type { PhoneItem } from '@/types/layout';
import { openSheet } from '@/components/ui';
import { lookOf } from '@/features/accessories/look-of';
import { accessorySubject } from '@/features/widget-editor/accessory-subject';
import { EditorSheet } from '@/features/widget-editor/editor-sheet';
import { useWalk } from '@/features/widget-editor/use-walk';
import { useWording } from '@/lib/i18n';
import { useConnection } from '@/stores/connection-store';
import { findPhoneItem, updatePhoneItem, usePhoneItems } from '@/stores/layout/phone-store';
import { customizationOf } from '@/stores/layout/placement';
import { useSettings } from '@/stores/settings-store';
import { RowPreview } from './components/row-preview';
import { addedEntries, grouped, homeEntries } from './phone-entries';

// eslint-disable-next-line react-refresh/only-export-components -- it is reached only through the function below
function ItemEditor({ items, startId }: { items: PhoneItem[]; startId: string }): ReactNode {
  const wording = useWording();
  const [stop, walk] = useWalk(items, startId, item => item.targetId);
  if (!stop?.accessory)
    return null;
  const { entry: item, accessory } = stop;
  const subject = accessorySubject(accessory, (states, name, iconKey) => <RowPreview name={name} looks={states.map(state => lookOf(state, wording, iconKey))} />);
  return <EditorSheet {...subject} initial={customizationOf(item)} walk={walk} onSave={draft => updatePhoneItem(item.id, draft)} />;
}

/** Opens the editor for an accessory that is on the phone's home. Next goes on through the accessories there, as they are listed. */
export function customizeAccessory(accessoryId: string): void {
  const { accessories } = useConnection.getState();
  const items = usePhoneItems.getState();
  const start = findPhoneItem(items, { targetId: accessoryId });
  const entries = addedEntries(items.filter(item => item.targetType === 'accessory'), [], homeEntries(accessories, []));
  const listed = grouped(entries, useSettings.getState().phoneGrouping ?? 'category', useWording.getState()).flatMap(list => list.entries);
  if (start && accessories.some(({ id }) => id === accessoryId))
    openSheet(<ItemEditor items={listed.flatMap(entry => findPhoneItem(items, entry) ?? [])} startId={start.id} />);
}
