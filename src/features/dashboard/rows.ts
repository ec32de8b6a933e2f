import type { Widget } from '@/types/layout';
import { isWide } from './widget-kinds';

export type Cell = { row: number; column: number };

/** How many columns the widget takes. */
export const spanOf = (widget: Widget, columns: number): number => isWide(widget) ? Math.min(2, columns) : 1;

/** Fills rows in the widgets' order. A wide tile that doesn't fit starts the next row. */
export function packRows(widgets: Widget[], columns: number): Widget[][] {
  const rows: Widget[][] = [];
  let free = 0;
  for (const widget of widgets) {
    const span = spanOf(widget, columns);
    if (span > free) {
      rows.push([]);
      free = columns;
    }
    rows.at(-1)?.push(widget);
    free -= span;
  }
  return rows;
}

/** The row that holds the widget, or else the first. */
export function rowOf(rows: Widget[][], id: string | undefined): number {
  return Math.max(0, rows.findIndex(row => row.some(widget => widget.id === id)));
}

export function cellOf(rows: Widget[][], id: string, columns: number): Cell {
  const row = rowOf(rows, id);
  const neighbours = rows[row] ?? [];
  const earlier = neighbours.slice(0, neighbours.findIndex(widget => widget.id === id));
  return { row, column: earlier.reduce((sum, widget) => sum + spanOf(widget, columns), 0) };
}

/** How many widgets start before the cell: the index at which one more would land there. */
export function indexAt(rows: Widget[][], cell: Cell, columns: number): number {
  let index = rows.slice(0, cell.row).reduce((sum, row) => sum + row.length, 0);
  let column = 0;
  for (const widget of rows[cell.row] ?? []) {
    if (column >= cell.column)
      break;
    column += spanOf(widget, columns);
    index++;
  }
  return index;
}

export function withMoved(widgets: Widget[], id: string, index: number): Widget[] {
  const others = widgets.filter(widget => widget.id !== id);
  return [...others.slice(0, index), ...widgets.filter(widget => widget.id === id), ...others.slice(index)];
}
