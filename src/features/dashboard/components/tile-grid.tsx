import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { GridProps } from '../scroll-place';
import type { CellProps } from '@/lib/cell-view';
import type { Widget } from '@/types/layout';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useReducer, useRef, useState } from 'react';
import { usePageMetrics } from '@/components/ui';
import { ListCell } from '@/lib/list-cell';
import { packRows, rowOf, spanOf } from '../rows';
import { placeOf } from '../scroll-place';
import { TILE_GAP, useColumns } from '../use-columns';
import { WidgetTile } from './widget-tile';

/** Twice this is drawn beyond the screen, most of it ahead of a scroll. A panel mostly rests, and then keeps about one unseen row up to date. */
const DRAW_DISTANCE = { resting: 100, scrolled: 250 };

/** The rows beyond the screen wait this long, so that they hold up neither the first screenful nor a quick second chip. */
const DRAW_BEYOND_AFTER_MS = 150;

// FlashList would otherwise draw and measure the first screenful two rows at a time.
const wholeScreenAtOnce = { initialDrawBatchSize: 12 };
const keepOffset = { disabled: true };
const rowLayout = { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP } as const;

function Row({ style, ...props }: CellProps): ReactNode {
  return <ListCell {...props} style={[style, rowLayout]} />;
}

/** The live tiles. Only the rows on and near the screen are mounted, so a large house costs what a small one does. */
export function TileGrid({ widgets, startAt, onPlace }: GridProps): ReactNode {
  const listRef = useRef<FlashListRef<Widget[]>>(null);
  const { count, pitch } = useColumns();
  const { bottom } = usePageMetrics();
  const rows = packRows(widgets, count);
  const [startRow] = useState(() => rowOf(rows, startAt));
  const [drawDistance, drawAtLeast] = useReducer((drawn: number, wanted: number) => Math.max(drawn, wanted), 0);
  useEffect(() => {
    const timer = setTimeout(drawAtLeast, DRAW_BEYOND_AFTER_MS, DRAW_DISTANCE.resting);
    return () => clearTimeout(timer);
  }, []);

  // Rows are reused, but tiles are keyed: none inherits another's touch, fading colour or running scene.
  function renderRow({ item }: { item: Widget[] }): ReactElement {
    return <>{item.map(widget => <WidgetTile key={widget.id} widget={widget} width={pitch * spanOf(widget, count) - TILE_GAP} />)}</>;
  }

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (drawDistance < DRAW_DISTANCE.scrolled)
      drawAtLeast(DRAW_DISTANCE.scrolled);
    const first = listRef.current?.getFirstVisibleIndex() ?? 0;
    const { y = 0, height = 0 } = listRef.current?.getLayout(first) ?? {};
    const mostlyGone = nativeEvent.contentOffset.y > y + height / 2;
    onPlace(placeOf(nativeEvent, rows, mostlyGone ? first + 1 : first));
  }

  return (
    <FlashList
      ref={listRef}
      testID="tile-grid"
      data={rows}
      renderItem={renderRow}
      CellRendererComponent={Row}
      initialScrollIndex={startRow > 0 ? startRow : undefined}
      overrideProps={wholeScreenAtOnce}
      drawDistance={drawDistance}
      maxItemsInRecyclePool={0}
      maintainVisibleContentPosition={keepOffset}
      onScroll={onScroll}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: bottom - TILE_GAP }}
    />
  );
}
