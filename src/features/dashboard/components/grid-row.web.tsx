import type { ReactNode } from 'react';
import type { GridRowProps } from './grid-row';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** The index of each row that stands in its right place among its siblings. */
const placed = new WeakMap<Element, number>();

/** FlashList reuses its rows in any order. A browser reads and tabs in the order of the elements, so a reused row moves to its place. */
export function GridRow({ index, ref, ...props }: GridRowProps): ReactNode {
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => viewRef.current as View, []);

  useLayoutEffect(() => {
    const row = viewRef.current as unknown as Element;
    const next = Array.from(row.parentElement?.children ?? []).find(sibling => (placed.get(sibling) ?? -1) > index) ?? null;
    if (row.nextElementSibling !== next)
      row.parentElement?.insertBefore(row, next);
    placed.set(row, index);
    return () => void placed.delete(row);
  }, [index]);

  return <View ref={viewRef} {...props} />;
}
