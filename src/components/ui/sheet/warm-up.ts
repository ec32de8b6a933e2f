import BottomSheet from '@gorhom/bottom-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/** Modules are evaluated on first use. This uses the slow ones, so that the first sheet doesn't wait for them. */
export function warmUpSheets(): unknown {
  return [BottomSheet, GestureHandlerRootView];
}
