import fc from 'fast-check';
import { cellOf, indexAt, packRows, spanOf, withMoved } from './rows';

const widgetsOf = (wide: boolean[]) => wide.map((isWide, index) => ({ id: String(index), kind: isWide ? 'clock' : 'date' }));
const grids = fc.tuple(fc.array(fc.boolean(), { minLength: 1, maxLength: 40 }).map(widgetsOf), fc.integer({ min: 1, max: 7 }));
const seeded = { seed: 15, numRuns: 200 };

it('rows keep the order, never overflow, and break only for a tile that does not fit', () => {
  fc.assert(fc.property(grids, ([widgets, columns]) => {
    const rows = packRows(widgets, columns);
    expect(rows.flat()).toEqual(widgets);
    rows.forEach((row, index) => {
      const used = row.reduce((sum, widget) => sum + spanOf(widget, columns), 0);
      expect(used).toBeLessThanOrEqual(columns);
      if (index < rows.length - 1)
        expect(used + spanOf(rows[index + 1][0], columns)).toBeGreaterThan(columns);
    });
  }), seeded);
});

it('a widget dragged onto the cell where another starts goes just before that one, and no other changes its order', () => {
  fc.assert(fc.property(grids, fc.nat(), ([others, columns], pick) => {
    const dragged = { id: 'dragged', kind: 'date' };
    const target = others[pick % others.length];
    const rows = packRows(others, columns);
    const moved = withMoved([...others, dragged], dragged.id, indexAt(rows, cellOf(rows, target.id, columns), columns));
    expect(moved[moved.indexOf(target) - 1]).toBe(dragged);
    expect(moved.filter(widget => widget !== dragged)).toEqual(others);
  }), seeded);
});

it('a cell past the last tile is the end', () => {
  const rows = packRows(widgetsOf([false, true, false, false]), 3);
  expect(indexAt(rows, { row: 1, column: 2 }, 3)).toBe(4);
  expect(indexAt(rows, { row: 2, column: 0 }, 3)).toBe(4);
});
