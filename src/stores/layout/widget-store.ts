import type { Accessory } from '@/types/accessory';
import type { PlainWidgetKind, Widget } from '@/types/layout';
import { homeKey, openList } from '@/lib/storage/record';
import { widgetSchema } from '@/types/layout';
import { activeHomeId } from '../launch-store';
import { createPersisted } from '../persisted';
import { appended, bySortIndex, inOrder, lastKnownOf, patched, rememberAccessories } from './placement';

const widgets = createPersisted<Widget[]>([]);

/** The tablet's widgets, in their order. */
export const useWidgets = widgets.use;

const now = (): string => new Date().toISOString();

const isShown = (list: Widget[], accessoryId: string | undefined): boolean => accessoryId !== undefined && list.some(widget => widget.accessoryId === accessoryId);

export function openWidgets(homeId: string): void {
  widgets.open(inOrder(openList<Widget>(homeKey(homeId, 'widgets'), widgetSchema)));
}

/** New widgets are pinned. An accessory that has a widget gets no second one. */
export function addWidgets(picks: (Accessory | PlainWidgetKind)[]): void {
  const fresh = { pinned: true, sceneIds: [], updatedAt: now() };
  widgets.update(list => appended(list, picks
    .filter(pick => typeof pick === 'string' || !isShown(list, pick.id))
    .map(pick => typeof pick === 'string' ? { ...fresh, kind: pick } : { ...fresh, kind: 'accessory', accessoryId: pick.id, lastKnown: lastKnownOf(pick) })));
}

export function updateWidget(id: string, change: Partial<Widget>): void {
  widgets.update(list => patched(list, id, { ...change, updatedAt: now() }));
}

/** Returns the undo, which puts the widget back in its place. */
export function removeWidget(widget: Widget): () => void {
  widgets.update(list => list.filter(({ id }) => id !== widget.id));
  return () => widgets.update((list) => {
    const canReturn = widget.homeId === activeHomeId() && !list.some(({ id }) => id === widget.id);
    // It may have been added again meanwhile; the returning widget has the user's name and icon.
    return canReturn ? [widget, ...list.filter(other => !isShown([other], widget.accessoryId))].sort(bySortIndex) : list;
  });
}

/** Puts the given widgets into the slots that they hold now, in the given order. The others stay. */
export function reorderWidgets(orderedIds: string[]): void {
  widgets.update((list) => {
    const byId = new Map(list.map(widget => [widget.id, widget]));
    const moved = new Set(orderedIds.flatMap(id => byId.get(id) ?? []));
    const queue = [...moved];
    return list
      .map(widget => (moved.has(widget) && queue.shift()) || widget)
      .map((widget, sortIndex) => widget.sortIndex === sortIndex ? widget : { ...widget, sortIndex, updatedAt: now() });
  });
}

export function rememberInWidgets(accessories: Map<string, Accessory>): void {
  rememberAccessories(widgets, widget => accessories.get(widget.accessoryId ?? ''));
}
