import type { ReactNode } from 'react';
import type { StackedSheet } from '../sheet/sheet-store';
import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fade } from '../fade';
import { SheetRoomContext } from '../sheet/sheet-room';
import { closeAllSheets, closeSheet, SLIDE_MS, useSheetWishes } from '../sheet/sheet-store';
import { useKeyboardHeight } from '../use-keyboard-height';

const WIDTH = 580;
const WIDE = 1000;
const GRABBER_HEIGHT = 16;
const MAX_HEIGHT = 800;

/** The second tap of a double tap, or the end of a long-press, must not close what has just opened. */
const SETTLE_MS = 400;

const motion = { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) };

// The library's own grabber and background announce themselves as sliders.
function Grabber(): ReactNode {
  return <View className="h-4 items-center justify-end"><View className="h-1 w-12 rounded-full bg-outline opacity-50" /></View>;
}

function Surface(): ReactNode {
  return <View className="pointer-events-none absolute inset-0 rounded-t-3xl bg-sheet" />;
}

export function SheetPanel({ sheet, leaving }: { sheet: StackedSheet; leaving: boolean }): ReactNode {
  const ref = useRef<BottomSheet>(null);
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const { guarded, wide } = useSheetWishes();
  const [dimmed, setDimmed] = useState(false);
  const [settledKey, setSettledKey] = useState<number>();

  useEffect(() => {
    const timer = setTimeout(setSettledKey, SETTLE_MS, sheet.key);
    return () => clearTimeout(timer);
  }, [sheet.key]);

  useEffect(() => {
    if (leaving)
      ref.current?.close();
  }, [leaving]);

  const bottom = keyboard > 0 ? 0 : insets.bottom;
  const room = Math.min(MAX_HEIGHT, window.height - insets.top - 8 - keyboard) - GRABBER_HEIGHT - bottom;
  const margin = Math.max(0, (window.width - (wide ? WIDE : WIDTH)) / 2);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <Fade opacity={dimmed && !leaving ? 0.4 : 0} style={{ backgroundColor: 'black' }} />
      <Pressable accessible={false} tabIndex={-1} className="absolute inset-0" onLayout={() => setDimmed(true)} onPress={() => settledKey === sheet.key && !guarded && closeSheet()} />
      <BottomSheet
        ref={ref}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={motion}
        backgroundComponent={Surface}
        handleComponent={Grabber}
        bottomInset={keyboard}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        enablePanDownToClose={!guarded}
        onClose={leaving ? undefined : closeAllSheets}
        style={{ marginHorizontal: margin }}
      >
        <BottomSheetView style={{ paddingBottom: bottom }}>
          <SheetRoomContext key={sheet.key} value={room}>{sheet.content}</SheetRoomContext>
        </BottomSheetView>
      </BottomSheet>
      {/* A double tap on the button that closed the sheet must not reach a tile. */}
      {leaving && <View className="absolute inset-0" />}
    </GestureHandlerRootView>
  );
}
