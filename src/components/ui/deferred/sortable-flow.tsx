import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { usePageMetrics } from '../page-metrics';

type Props<T> = { items: T[]; gap: number; renderItem: (item: T, index: number) => ReactElement; onReorder: (items: T[]) => void };

/** A scrolling, wrapping row of items of any width, which are dragged by their `DragHandle`. */
export function SortableFlow<T>({ items, gap, renderItem, onReorder }: Props<T>): ReactNode {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const { bottom } = usePageMetrics();
  return (
    <GestureHandlerRootView>
      <Animated.ScrollView ref={scrollRef} showsVerticalScrollIndicator={false} contentContainerStyle={{ paddingBottom: bottom }}>
        <Sortable.Flex
          customHandle
          gap={gap}
          scrollableRef={scrollRef}
          activeItemScale={1.04}
          inactiveItemOpacity={1}
          itemEntering={null}
          itemExiting={null}
          onDragEnd={({ order }) => onReorder(order(items))}
        >
          {items.map(renderItem)}
        </Sortable.Flex>
      </Animated.ScrollView>
    </GestureHandlerRootView>
  );
}

export function DragHandle({ children }: { children: ReactNode }): ReactNode {
  return <Sortable.Handle>{children}</Sortable.Handle>;
}
