import type { Widget } from '@/types/layout';
import { useState } from 'react';
import { packRows } from './rows';
import { TILE_GAP, useColumns } from './use-columns';

// A tile's buttons and icon keep their size, and its three or four lines of text grow.
const FIXED_HEIGHT = 160;
const TEXT_HEIGHT = 84;

export type ArrangeLayout = {
  rows: Widget[][];
  /** Where a row starts. One past the last row, it is the height of them all. */
  topOf: (row: number) => number;
  rowAt: (y: number) => number;
};

type Heights = { shape: string; byId: Record<string, number> };

/**
 * Where edit mode's rows lie, mounted or not. Each is of the usual height,
 * unless one of its tiles has reported through `onTaller` that it needs more.
 */
export function useArrangeLayout(): { layOut: (widgets: Widget[]) => ArrangeLayout; onTaller: (id: string, height: number) => void } {
  const { count, pitch, textScale } = useColumns();
  const usualHeight = Math.ceil(FIXED_HEIGHT + TEXT_HEIGHT * textScale);
  // What was measured holds only for one width and text size.
  const shape = `${pitch} ${textScale}`;
  const [heights, setHeights] = useState<Heights>({ shape, byId: {} });
  const heightById = heights.shape === shape ? heights.byId : {};

  function layOut(widgets: Widget[]): ArrangeLayout {
    const rows = packRows(widgets, count);
    const tops = [0];
    for (const row of rows) {
      const height = Math.max(...row.map(({ id }) => heightById[id] ?? usualHeight));
      tops.push((tops.at(-1) ?? 0) + height + TILE_GAP);
    }
    return {
      rows,
      topOf: row => tops[Math.min(Math.max(0, row), rows.length)] ?? 0,
      rowAt: y => Math.min(rows.length - 1, Math.max(0, tops.findLastIndex(top => top <= y))),
    };
  }

  function onTaller(id: string, height: number): void {
    setHeights(known => ({ shape, byId: { ...known.shape === shape ? known.byId : {}, [id]: Math.ceil(height) } }));
  }

  return { layOut, onTaller };
}
