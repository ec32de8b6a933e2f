import type { Undo } from './placed-list';
import type { Accessory } from '@/types/accessory';
import type { PlainWidgetKind, Widget } from '@/types/layout';
import { widgetSchema } from '@/types/layout';
import { withKnownNames } from './known-names';
import { createPlacedList } from './placed-list';
import { lastKnownOf } from './placement';

const stamp = (): Pick<Widget, 'updatedAt'> => ({ updatedAt: new Date().toISOString() });

const widgets = createPlacedList<Widget>({
  name: 'widgets',
  schema: widgetSchema,
  targetOf: widget => widget.accessoryId,
  pointAt: accessoryId => ({ accessoryId }),
  // Clocks and Scenes widgets may repeat.
  identify: ({ kind, id }) => kind === 'clock' || kind === 'scenes' ? id : kind,
  stamp,
  refresh: widget => withKnownNames(widget, widget.sceneIds),
});

/** The tablet's widgets, in their order. */
export const useWidgets = widgets.use;

export const {
  open: openWidgets,
  find: findWidget,
  keptFor: keptForWidget,
  update: updateWidget,
  move: moveWidget,
  reconnect: reconnectWidget,
  offerIcons: offerWidgetIcons,
  follow: rememberInWidgets,
} = widgets;

/** Returns the new widgets. An accessory that has a widget gets no second one. */
export function addWidgets(picks: (Accessory | PlainWidgetKind)[], pinned = true): Widget[] {
  const fresh = { pinned, sceneIds: [], ...stamp() };
  return widgets.add(picks.map((pick) => {
    return typeof pick === 'string' ? { ...fresh, kind: pick } : { ...fresh, kind: 'accessory', accessoryId: pick.id, lastKnown: lastKnownOf(pick) };
  }));
}

export function removeWidget({ id }: Widget): Undo {
  return widgets.remove(id);
}
