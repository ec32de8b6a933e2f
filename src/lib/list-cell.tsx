import type { ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { CellProps } from './cell-view';
import { CellView } from './cell-view';

/**
 * The `CellRendererComponent` for a FlashList whose data can shrink.
 * FlashList 2.0 throws when a cell's layout arrives after its row is gone, as it does under a quickly typed search.
 */
export function ListCell({ onLayout, ...props }: CellProps): ReactNode {
  function measure(event: LayoutChangeEvent): void {
    try {
      onLayout?.(event);
    }
    catch (error) {
      if (!String(error).includes('index out of bounds'))
        throw error;
    }
  }
  return <CellView {...props} onLayout={measure} />;
}
