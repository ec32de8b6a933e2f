import { useWindowDimensions } from 'react-native';
import { usePageMetrics } from '@/components/ui';

export const TILE_GAP = 12;

const MIN_TILE_WIDTH = 172;

type Columns = {
  count: number;
  /** A column's width with the gap after it. */
  pitch: number;
  /** How much the tiles' text is enlarged. */
  textScale: number;
};

/** As many columns as the window holds. Larger text gets fewer, wider ones. */
export function useColumns(): Columns {
  const { fontScale } = useWindowDimensions();
  const { contentWidth } = usePageMetrics();
  const textScale = Math.min(2, Math.max(1, fontScale));
  const width = contentWidth + TILE_GAP;
  const count = Math.max(1, Math.floor(width / (MIN_TILE_WIDTH * textScale + TILE_GAP)));
  // Rounded down, since a row that is a hair too wide wraps.
  return { count, pitch: Math.floor(width / count), textScale };
}
