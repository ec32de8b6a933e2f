import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export type Point = { x: number; y: number };

export type DragAreaProps = {
  /** Called with each position of the finger; `done` on its release, or for a tap. */
  onPoint: (point: Point, done: boolean) => void;
  /** The system took the touch away. */
  onCancel: () => void;
  /** A vertical drag, as for scrolling, changes nothing. */
  horizontal?: boolean;
  children: ReactElement;
};

export function DragArea({ onPoint, onCancel, horizontal, children }: DragAreaProps): ReactNode {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .onStart(point => onPoint(point, false))
    .onUpdate(point => onPoint(point, false))
    .onEnd((point, released) => released ? onPoint(point, true) : onCancel());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(60_000)
    .maxDistance(8)
    .onEnd((point, released) => released && onPoint(point, true));

  return (
    <GestureDetector gesture={Gesture.Race(horizontal ? pan.activeOffsetX([-4, 4]).failOffsetY([-16, 16]) : pan.minDistance(2), tap)}>
      {children}
    </GestureDetector>
  );
}
