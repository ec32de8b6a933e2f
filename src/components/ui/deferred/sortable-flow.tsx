import type { ReactElement, ReactNode, Ref } from 'react';
import type { NativeScrollEvent } from 'react-native';
import type { SortStrategyFactory } from 'react-native-sortables';
import type { Point } from './drag-area';
import { Children, createContext, isValidElement, use, useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { scheduleOnRN } from 'react-native-worklets';

type Report = (key: string, corner: Point) => void;

const ReportContext = createContext<Report>(() => {});

// Sortable holds only a part of the items, so it leaves their order to the owner of them all, and reports where the dragged one is.
const useReportingStrategy: SortStrategyFactory = () => {
  const report = use(ReportContext);
  return ({ activeKey, position, dimensions }) => {
    'worklet';
    scheduleOnRN(report, activeKey, { x: position.x - dimensions.width / 2, y: position.y - dimensions.height / 2 });
    return null;
  };
};

export type SortableFlowHandle = {
  /** Scrolls just far enough to show this stretch of the content. */
  reveal: (top: number, bottom: number) => void;
};

type Props<T> = {
  ref?: Ref<SortableFlowHandle>;
  testID?: string;
  /** The items to mount: whole rows, the first of which lies at `itemsTop`. */
  items: T[];
  itemsTop: number;
  /** The height of all rows, mounted or not. */
  contentHeight: number;
  startOffset: number;
  gap: number;
  renderItem: (item: T) => ReactElement;
  onScroll: (event: NativeScrollEvent) => void;
  /** Gives the dragged item's top left corner within the content. */
  onDrag: (item: T, corner: Point) => void;
  onDrop: () => void;
};

/** A scrolling, wrapping row of items of any width, which are dragged by their `DragHandle`. It scrolls by itself at its edges. */
export function SortableFlow<T>(props: Props<T>): ReactNode {
  const { ref, testID, items, itemsTop, contentHeight, gap, renderItem, onScroll, onDrag, onDrop } = props;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const viewportRef = useRef({ top: 0, height: 0 });
  const children = items.map(renderItem);

  const [startOffset] = useState(props.startOffset);
  useEffect(() => scrollRef.current?.scrollTo({ y: startOffset, animated: false }), [scrollRef, startOffset]);

  useImperativeHandle(ref, () => ({
    reveal(top, bottom) {
      const viewport = viewportRef.current;
      scrollRef.current?.scrollTo({ y: Math.min(top, Math.max(viewport.top, bottom - viewport.height)), animated: false });
    },
  }));

  // The worklet keeps the first function that it is given, so that one calls the latest.
  const latestRef = useRef<Report>(undefined);
  const [report] = useState((): Report => (key, corner) => latestRef.current?.(key, corner));
  useLayoutEffect(() => {
    latestRef.current = (key, corner) => {
      // eslint-disable-next-line react/no-children-to-array -- Sortable's keys are the ones that this gives.
      const item = items[Children.toArray(children).findIndex(child => isValidElement(child) && child.key === key)];
      if (item !== undefined)
        onDrag(item, corner);
    };
  });

  return (
    <GestureHandlerRootView>
      <Animated.ScrollView
        ref={scrollRef}
        testID={testID}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ height: contentHeight }}
        onLayout={({ nativeEvent }) => viewportRef.current.height = nativeEvent.layout.height}
        onScroll={({ nativeEvent }) => {
          viewportRef.current.top = nativeEvent.contentOffset.y;
          onScroll(nativeEvent);
        }}
      >
        <ReportContext value={report}>
          <Sortable.Flex
            customHandle
            gap={gap}
            paddingTop={itemsTop}
            strategy={useReportingStrategy}
            scrollableRef={scrollRef}
            autoScrollMaxOverscroll={0}
            enableActiveItemSnap={false}
            activeItemScale={1.04}
            inactiveItemOpacity={1}
            itemEntering={null}
            itemExiting={null}
            onDragEnd={onDrop}
          >
            {children}
          </Sortable.Flex>
        </ReportContext>
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

export function DragHandle({ children }: { children: ReactNode }): ReactNode {
  return <Sortable.Handle style={{ flexGrow: 1 }}>{children}</Sortable.Handle>;
}
