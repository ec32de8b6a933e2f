import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useGuardedTouch } from '../touch/use-guarded-touch';

export type Point = { x: number; y: number };

export type DragAreaProps = {
  /** A finger has come down. It may yet turn out to scroll. */
  onGrab?: (point: Point) => void;
  /** Called with each position of the finger; `done` on its release, or for a tap. */
  onPoint: (point: Point, done: boolean) => void;
  /** The system took the touch away. */
  onCancel: () => void;
  /** A vertical drag, as for scrolling, changes nothing. */
  horizontal?: boolean;
  children: ReactElement;
};

export function DragArea({ onGrab, onPoint, onCancel, horizontal, children }: DragAreaProps): ReactNode {
  const { ref, claim, peek } = useGuardedTouch({ repeats: true });

  function report(point: Point, done: boolean): void {
    if (!peek()?.dropped)
      onPoint(point, done);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onBegin(point => onGrab?.(point))
    .onStart(point => report(point, false))
    .onUpdate(point => report(point, false))
    .onEnd((point, released) => released ? report(point, true) : onCancel());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(60_000)
    .maxDistance(8)
    .onBegin(point => onGrab?.(point))
    .onEnd((point, released) => released && report(point, true));

  return (
    <View ref={ref} collapsable={false} onStartShouldSetResponderCapture={claim}>
      <GestureDetector gesture={Gesture.Race(horizontal ? pan.activeOffsetX([-4, 4]).failOffsetY([-16, 16]) : pan.minDistance(2), tap)}>
        {children}
      </GestureDetector>
    </View>
  );
}
