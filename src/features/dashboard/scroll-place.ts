import type { NativeScrollEvent } from 'react-native';
import type { Widget } from '@/types/layout';

/** The live grid and edit mode have rows of different heights, so they hand over their scroll position as a widget's id. */
export type GridProps = {
  widgets: Widget[];
  /** The widget whose row the grid opens at. Without one, it opens at the top. */
  startAt: string | undefined;
  /** Told on each scroll where the next grid should open. */
  onPlace: (id: string | undefined) => void;
};

/** The widget to open at so as to show the same place: the top stays the top, and the end stays the end. */
export function placeOf({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent, rows: Widget[][], topRow: number): string | undefined {
  if (contentOffset.y < 1)
    return undefined;
  const atEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
  return rows.at(atEnd ? -1 : topRow)?.[0]?.id;
}
