import type { Wording } from '@/lib/i18n';
import type { Accessory, Unsupported } from '@/types/accessory';
import type { PlainWidgetKind, Widget } from '@/types/layout';
import { accessoryTypes } from '@/features/accessories/accessory-types';
import { byRoom } from '@/features/accessories/by-room';
import { createTextSearch } from '@/lib/text/search';
import { keptForWidget } from '@/stores/layout/widget-store';
import { plainKinds } from '../widget-kinds';

/** One line of the Add sheet's list. */
export type AddLine = { key: string } & (
  | { type: 'room'; title: string; ids: string[] }
  | { type: 'accessory'; accessory: Accessory }
  | { type: 'unsupportedHeading' }
  | { type: 'unsupported'; unsupported: Unsupported }
);

export type Addable = { accessories: Accessory[]; kinds: PlainWidgetKind[]; unsupported: Unsupported[] };

/** What has no widget yet, with the accessories in the order of their rooms. */
export function addable(accessories: Accessory[], unsupported: Unsupported[], widgets: Widget[], wording: Wording): Addable {
  const shown = new Set(widgets.map(widget => widget.accessoryId ?? widget.kind));
  return {
    accessories: byRoom(accessories.filter(({ id }) => !shown.has(id)), ({ roomName }) => roomName, wording).flatMap(room => room.entries),
    kinds: (Object.keys(plainKinds) as PlainWidgetKind[]).filter(kind => plainKinds[kind].repeats || !shown.has(kind)),
    unsupported,
  };
}

/** Finds accessories by name, kept name, device, room and type, and the rest by name. */
export function createAddSearch({ accessories, kinds, unsupported }: Addable, { t }: Wording): (query: string) => Addable {
  const findAccessories = createTextSearch(accessories, ({ id, name, parentName, roomName, category }) => ({
    names: [name, keptForWidget(id)?.customName],
    more: [parentName, roomName, t(`category.${category}`), t(`section.${accessoryTypes[category].section}`)],
  }));
  const findKinds = createTextSearch(kinds, kind => ({ names: [t(`widget.${kind}`)], more: [] }));
  const findUnsupported = createTextSearch(unsupported, ({ name, roomName }) => ({ names: [name], more: [roomName] }));
  return query => ({ accessories: findAccessories(query), kinds: findKinds(query), unsupported: findUnsupported(query) });
}

export function linesOf({ accessories, unsupported }: Addable, wording: Wording): AddLine[] {
  const rooms = byRoom(accessories, ({ roomName }) => roomName, wording).flatMap(({ title, entries }): AddLine[] => [
    { type: 'room', key: `room:${entries[0]?.roomName}`, title, ids: entries.map(({ id }) => id) },
    ...entries.map((accessory): AddLine => ({ type: 'accessory', key: accessory.id, accessory })),
  ]);
  if (unsupported.length === 0)
    return rooms;
  const names = unsupported.map((each): AddLine => ({ type: 'unsupported', key: `unsupported:${each.id}`, unsupported: each }));
  return [...rooms, { type: 'unsupportedHeading', key: 'unsupported' }, ...names];
}
