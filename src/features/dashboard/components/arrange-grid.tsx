import type { ReactElement, ReactNode } from 'react';
import type { NativeScrollEvent } from 'react-native';
import type { GridProps } from '../scroll-place';
import type { Point } from '@/components/ui';
import type { SortableFlowHandle } from '@/components/ui/deferred/sortable-flow';
import type { Widget } from '@/types/layout';
import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { announce, useDeferredParts, usePageMetrics } from '@/components/ui';
import { TileModeContext } from '@/features/accessories/common/tile-mode';
import { useWording } from '@/lib/i18n';
import { moveWidget } from '@/stores/layout/widget-store';
import { cellOf, indexAt, packRows, rowOf, spanOf, withMoved } from '../rows';
import { placeOf } from '../scroll-place';
import { useArrangeLayout } from '../use-arrange-layout';
import { TILE_GAP, useColumns } from '../use-columns';
import { ArrangeTile } from './arrange-tile';

/** The mounted rows are chosen again after each scroll of this many points. */
const SCROLL_STEP = 128;

/** The dragged widget, and the index at which it would land. */
type Drag = { id: string; index: number };

/** The grid in edit mode. Sortable is slow to mount, so it holds only the rows on and next to the screen. */
export function ArrangeGrid({ widgets, startAt, onPlace }: GridProps): ReactNode {
  const { t } = useWording();
  const parts = useDeferredParts();
  const { count, pitch } = useColumns();
  const { height: windowHeight } = useWindowDimensions();
  const { bottom } = usePageMetrics();
  const { layOut, onTaller } = useArrangeLayout();
  const flowRef = useRef<SortableFlowHandle>(null);

  const [drag, setDrag] = useState<Drag>();
  // The drop can come before the last move has been drawn.
  const dragRef = useRef<Drag>(undefined);
  const ordered = drag ? withMoved(widgets, drag.id, drag.index) : widgets;
  const { rows, topOf, rowAt } = layOut(ordered);

  const startOffset = topOf(rowOf(rows, startAt));
  const [scrolled, setScrolled] = useState(startOffset);
  // The last rows can't be scrolled to the top.
  const offset = Math.min(scrolled, Math.max(0, topOf(rows.length) - windowHeight));
  const topRow = rowAt(offset);
  // A dragged tile that left Sortable would be dropped.
  const keptRow = drag ? rowOf(rows, drag.id) : topRow;
  const firstRow = Math.max(0, Math.min(topRow - 1, keptRow));
  const lastRow = Math.max(rowAt(offset + SCROLL_STEP + windowHeight), keptRow);

  function onScroll(event: NativeScrollEvent): void {
    const { y } = event.contentOffset;
    const row = rowAt(y);
    setScrolled(y - y % SCROLL_STEP);
    onPlace(placeOf(event, rows, rowAt(y + (topOf(row + 1) - topOf(row)) / 2)));
  }

  function onDrag(widget: Widget, corner: Point): void {
    const now = cellOf(rows, widget.id, count);
    const row = rowAt(corner.y + (topOf(now.row + 1) - topOf(now.row)) / 2);
    const column = Math.max(0, Math.min(Math.round(corner.x / pitch), count - spanOf(widget, count)));
    const others = widgets.filter(({ id }) => id !== widget.id);
    const isThere = row === now.row && column === now.column;
    const index = isThere ? ordered.indexOf(widget) : indexAt(packRows(others, count), { row, column }, count);
    if (dragRef.current?.id !== widget.id || dragRef.current.index !== index) {
      dragRef.current = { id: widget.id, index };
      setDrag(dragRef.current);
    }
  }

  function move(id: string, index: number): void {
    const displaced = widgets[index];
    if (!displaced || displaced.id === id)
      return;
    moveWidget(id, displaced.id);
    announce(t('arrange.moved', { place: index + 1, total: widgets.length }));
  }

  function onDrop(): void {
    const dropped = dragRef.current;
    dragRef.current = undefined;
    setDrag(undefined);
    if (dropped)
      move(dropped.id, dropped.index);
  }

  function onStep(id: string, by: 1 | -1): void {
    const index = widgets.findIndex(widget => widget.id === id) + by;
    move(id, index);
    const next = layOut(withMoved(widgets, id, index));
    const row = rowOf(next.rows, id);
    flowRef.current?.reveal(next.topOf(row), next.topOf(row + 1));
  }

  if (!parts)
    return null;

  const mounted = rows.slice(firstRow, lastRow + 1);
  const { DragHandle, SortableFlow } = parts;

  function renderTile(widget: Widget): ReactElement {
    const row = firstRow + rowOf(mounted, widget.id);
    return (
      <ArrangeTile
        key={widget.id}
        Handle={DragHandle}
        widget={widget}
        width={pitch * spanOf(widget, count) - TILE_GAP}
        height={topOf(row + 1) - topOf(row) - TILE_GAP}
        first={widget === ordered[0]}
        last={widget === ordered.at(-1)}
        onStep={onStep}
        onTaller={onTaller}
      />
    );
  }

  return (
    <TileModeContext value="arranging">
      <SortableFlow
        ref={flowRef}
        testID="tile-grid"
        items={mounted.flat()}
        itemsTop={topOf(firstRow)}
        dragged={ordered.find(({ id }) => id === drag?.id)}
        contentHeight={topOf(rows.length) - TILE_GAP + bottom}
        startOffset={startOffset}
        gap={TILE_GAP}
        renderItem={renderTile}
        onScroll={onScroll}
        onDrag={onDrag}
        onDrop={onDrop}
      />
    </TileModeContext>
  );
}
