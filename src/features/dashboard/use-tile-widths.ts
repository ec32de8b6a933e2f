import type { Widget } from '@/types/layout';
import { useWindowDimensions } from 'react-native';
import { usePageMetrics } from '@/components/ui';
import { isWide } from './widget-kinds';

export const TILE_GAP = 12;

const MIN_TILE_WIDTH = 172;
const MIN_TILE_HEIGHT = 144;

type Grid = { widthOf: (widget: Widget) => number; screenful: number };

/** As many columns as the window holds. Larger text gets fewer, wider ones. */
export function useTileWidths(): Grid {
  const { height, fontScale } = useWindowDimensions();
  const { contentWidth } = usePageMetrics();
  const span = contentWidth + TILE_GAP;
  const columns = Math.max(1, Math.floor(span / (MIN_TILE_WIDTH * Math.min(2, Math.max(1, fontScale)) + TILE_GAP)));
  // Rounded down, since a row that is a hair too wide wraps.
  const pitch = Math.floor(span / columns);
  return {
    widthOf: widget => pitch * (isWide(widget) ? Math.min(2, columns) : 1) - TILE_GAP,
    screenful: columns * Math.floor(height / (MIN_TILE_HEIGHT + TILE_GAP)),
  };
}
