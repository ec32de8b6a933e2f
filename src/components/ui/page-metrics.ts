import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A page's margins, and the width left between them. */
export function usePageMetrics(): { side: number; bottom: number; contentWidth: number } {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const side = Math.max(insets.left, insets.right, width < 600 ? 16 : 24);
  return { side, bottom: insets.bottom + 24, contentWidth: width - 2 * side };
}
