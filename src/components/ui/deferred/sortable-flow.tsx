import type { ReactElement, ReactNode, Ref, RefObject } from 'react';
import type { NativeScrollEvent } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { SortStrategyFactory } from 'react-native-sortables';
import type { Point } from './drag-area';
import { Children, createContext, use, useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { useCommonValuesContext } from 'react-native-sortables';
import { scheduleOnRN } from 'react-native-worklets';

/** What the flow and the strategy inside its Sortable give each other. */
type Link = {
  report: (key: string, corner: Point) => void;
  orderRef: RefObject<SharedValue<string[]> | undefined>;
};

const LinkContext = createContext<Link>({ report: () => {}, orderRef: { current: undefined } });

// Sortable holds only a part of the items, so it leaves their order to the owner of them all, and reports where the dragged one is.
const useReportingStrategy: SortStrategyFactory = () => {
  const { report, orderRef } = use(LinkContext);
  const { indexToKey } = useCommonValuesContext();
  useImperativeHandle(orderRef, () => indexToKey, [indexToKey]);
  return ({ activeKey, position, dimensions }) => {
    'worklet';
    scheduleOnRN(report, activeKey, { x: position.x - dimensions.width / 2, y: position.y - dimensions.height / 2 });
    return null;
  };
};

function sortableKeysOf(elements: ReactElement[]): string[] {
  // eslint-disable-next-line react/no-children-to-array -- Sortable's keys are the ones that this gives.
  return Children.toArray(elements).map(child => String((child as ReactElement).key));
}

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
  /** The item that `onDrag` has named, until `onDrop`. */
  dragged: T | undefined;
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
  const { ref, testID, items, itemsTop, dragged, contentHeight, gap, renderItem, onScroll, onDrag, onDrop } = props;
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const viewportRef = useRef({ top: 0, height: 0 });
  const elements = items.map(renderItem);
  const keys = sortableKeysOf(elements);

  const [startOffset] = useState(props.startOffset);
  useEffect(() => scrollRef.current?.scrollTo({ y: startOffset, animated: false }), [scrollRef, startOffset]);

  useImperativeHandle(ref, () => ({
    reveal(top, bottom) {
      const viewport = viewportRef.current;
      scrollRef.current?.scrollTo({ y: Math.min(top, Math.max(viewport.top, bottom - viewport.height)), animated: false });
    },
  }));

  // The worklet keeps the first function that it is given, so that one calls the latest.
  const reportRef = useRef<Link['report']>(undefined);
  const orderRef = useRef<SharedValue<string[]>>(undefined);
  const [link] = useState((): Link => ({ report: (key, corner) => reportRef.current?.(key, corner), orderRef }));
  useLayoutEffect(() => {
    reportRef.current = (key, corner) => {
      const item = items[keys.indexOf(key)];
      if (item !== undefined)
        onDrag(item, corner);
    };
  });

  // A view that is moved among its siblings loses the finger. So the dragged one stays the first child, which React never moves,
  // and Sortable is told the true order just after it has taken that of its children.
  const held = elements.filter((_, index) => items[index] === dragged);
  const children = [...held, ...elements.filter(element => !held.includes(element))];
  useEffect(() => orderRef.current?.set(keys));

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
        <LinkContext value={link}>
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
        </LinkContext>
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

export function DragHandle({ children }: { children: ReactNode }): ReactNode {
  return <Sortable.Handle style={{ flexGrow: 1 }}>{children}</Sortable.Handle>;
}
