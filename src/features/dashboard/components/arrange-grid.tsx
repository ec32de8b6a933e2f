import type { ReactNode } from 'react';
import type { Filter } from '../widget-kinds';
import type { Widget } from '@/types/layout';
import { AccessibilityInfo } from 'react-native';
import { useDeferredParts, useGrowingCount } from '@/components/ui';
import { TileModeContext } from '@/features/accessories/common/tile-mode';
import { useWording } from '@/lib/i18n';
import { reorderWidgets, useWidgets } from '@/stores/layout/widget-store';
import { TILE_GAP, useTileWidths } from '../use-tile-widths';
import { isUnder } from '../widget-kinds';
import { ArrangeTile } from './arrange-tile';

function moveByOne(filter: Filter, id: string, by: 1 | -1): void {
  const ids = useWidgets.getState().filter(widget => isUnder(filter, widget)).map(widget => widget.id);
  const to = ids.indexOf(id) + by;
  const others = ids.filter(other => other !== id);
  reorderWidgets([...others.slice(0, to), id, ...others.slice(to)]);
  AccessibilityInfo.announceForAccessibility(useWording.getState().t('arrange.moved', { place: to + 1, total: ids.length }));
}

/** The grid in edit mode. Sortable is slow to mount and slows taps, so the live grid does without it. */
export function ArrangeGrid({ widgets, filter }: { widgets: Widget[]; filter: Filter }): ReactNode {
  const parts = useDeferredParts();
  const { widthOf, screenful } = useTileWidths();
  const count = useGrowingCount(widgets.length, screenful, screenful);
  const onMove = (id: string, by: 1 | -1): void => moveByOne(filter, id, by);
  return parts && (
    <TileModeContext value="arranging">
      <parts.SortableFlow
        items={widgets.slice(0, count)}
        gap={TILE_GAP}
        renderItem={(widget, index) => <ArrangeTile key={widget.id} Handle={parts.DragHandle} widget={widget} width={widthOf(widget)} first={index === 0} last={index === widgets.length - 1} onMove={onMove} />}
        onReorder={order => reorderWidgets(order.map(widget => widget.id))}
      />
    </TileModeContext>
  );
}
