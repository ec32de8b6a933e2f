import type { ReactNode } from 'react';
import type { CellProps } from './cell-view';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** FlashList's own guess for a cell that it hasn't measured. */
const UNKNOWN_HEIGHT = 200;

/** The index of each cell that stands in its right place among its siblings. */
const placed = new WeakMap<Element, number>();

/**
 * What FlashList reads of a cell. Beneath another screen or sheet a browser gives everything a size of 0,
 * on which the list would draw all its rows and then none for good. So a hidden cell keeps its height, as on iOS.
 */
function sizeOf(cell: Element): Pick<Element, 'clientWidth' | 'clientHeight'> {
  let height = UNKNOWN_HEIGHT;
  return {
    get clientWidth() {
      return cell.clientWidth;
    },
    get clientHeight() {
      if (cell.clientWidth > 0)
        height = cell.clientHeight;
      return height;
    },
  };
}

/** FlashList reuses its cells in any order. A browser reads and tabs in the order of the elements, so a reused cell moves to its place. */
export function CellView({ index, ref, ...props }: CellProps): ReactNode {
  const viewRef = useRef<View & Element>(null);
  useImperativeHandle(ref, () => viewRef.current && sizeOf(viewRef.current), []);

  useLayoutEffect(() => {
    const cell = viewRef.current as Element | null;
    const list = cell?.parentElement;
    if (!cell || !list)
      return;
    const next = Array.from(list.children).find(sibling => (placed.get(sibling) ?? -1) > index) ?? null;
    if (cell.nextElementSibling !== next)
      list.insertBefore(cell, next);
    placed.set(cell, index);
    return () => void placed.delete(cell);
  }, [index]);

  return <View ref={viewRef} {...props} />;
}
