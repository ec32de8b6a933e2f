import type { ReactNode } from 'react';
import type { Frame } from '../sheet/sheet-host';
import type { StackedSheet } from '../sheet/sheet-store';
import BottomSheet, { BottomSheetView, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fade } from '../fade';
import { useFloor } from '../floor';
import { Coverable } from '../sheet/coverable';
import { SheetContext } from '../sheet/sheet-room';
import { closeAllSheets, closeSheet, SLIDE_MS, useSheetWishes } from '../sheet/sheet-store';
import { Touchable } from '../touchable';

const WIDTH = 560;
const WIDE = 1000;
const GRABBER_HEIGHT = 16;
const MAX_HEIGHT = 800;
const TOP_GAP = 8;

/** Toasts take no more from a sheet than leaves it this much. */
const MIN_HEIGHT = 280;

const motion = { duration: SLIDE_MS, easing: Easing.out(Easing.cubic) };

// The library's own grabber and background announce themselves as sliders.
function Grabber(): ReactNode {
  return <View className="h-4 items-center justify-end"><View className="h-1 w-12 rounded-full bg-outline opacity-50" /></View>;
}

function Surface(): ReactNode {
  return <View className="pointer-events-none absolute inset-0 rounded-t-3xl bg-sheet" />;
}

type MeasuredProps = { hostHeight: number; padding: number; leaving: boolean; children: ReactNode };

/** Gives the sheet its height, and tells the toasts that stand on it. */
function Measured({ hostHeight, padding, leaving, children }: MeasuredProps): ReactNode {
  const ref = useRef<View>(null);
  const { animatedLayoutState } = useBottomSheetInternal();
  const [height, setHeight] = useState(0);

  // The library would wait for three layout events, each a frame away, before it began to slide.
  const measureAtOnce = useEffectEvent(() => {
    const contentHeight = ref.current?.getBoundingClientRect().height;
    if (contentHeight)
      animatedLayoutState.set({ ...animatedLayoutState.get(), containerHeight: hostHeight, handleHeight: GRABBER_HEIGHT, contentHeight });
  });
  useLayoutEffect(() => measureAtOnce(), []);

  useEffect(() => {
    if (leaving)
      return;
    useFloor.setState({ sheet: height + GRABBER_HEIGHT });
    return () => useFloor.setState({ sheet: 0 });
  }, [leaving, height]);

  return (
    <BottomSheetView onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <View ref={ref} collapsable={false} style={{ paddingBottom: padding }}>{children}</View>
    </BottomSheetView>
  );
}

type Props = { sheets: StackedSheet[]; leaving: boolean; frame: Frame };

export function SheetPanel({ sheets, leaving, frame }: Props): ReactNode {
  const ref = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const keyboard = useFloor(floor => floor.keyboard);
  const toasts = useFloor(floor => floor.toasts);
  const topKey = sheets.at(-1)?.key ?? -1;
  const { unsaved, wide } = useSheetWishes(wishes => wishes[topKey]) ?? {};

  useEffect(() => {
    if (leaving)
      ref.current?.close();
  }, [leaving]);

  const bottom = keyboard > 0 ? 0 : insets.bottom;
  const free = frame.height - insets.top - TOP_GAP - keyboard;
  const height = Math.min(MAX_HEIGHT, free, Math.max(free - toasts, MIN_HEIGHT));
  const room = height - GRABBER_HEIGHT - bottom;
  const margin = Math.max(0, (frame.width - (wide ? WIDE : WIDTH)) / 2);

  return (
    <Coverable covered={leaving} accessibilityViewIsModal={!leaving} className={`absolute inset-0 ${leaving ? 'pointer-events-none' : ''}`}>
      <GestureHandlerRootView>
        <Fade from={0} opacity={leaving ? 0 : 0.4} style={{ backgroundColor: 'black' }} />
        <Touchable testID="sheet-backdrop" accessible={false} tabIndex={-1} className="absolute inset-0" onPress={unsaved ? undefined : closeSheet} />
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
          enablePanDownToClose={!unsaved}
          onClose={leaving ? undefined : closeAllSheets}
          style={{ marginHorizontal: margin }}
        >
          <Measured hostHeight={frame.height - keyboard} padding={bottom} leaving={leaving}>
            {sheets.map(({ key, content }) => (
              <View key={key} collapsable={false} style={{ display: key === topKey ? 'flex' : 'none' }}>
                <SheetContext value={{ key, showing: key === topKey && !leaving, room }}>{content}</SheetContext>
              </View>
            ))}
          </Measured>
        </BottomSheet>
      </GestureHandlerRootView>
    </Coverable>
  );
}
