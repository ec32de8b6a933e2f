import type { ReactNode } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';
import { Pressable } from 'react-native';

const SLOP = 10;

let touch: { pageX: number; pageY: number; held: boolean } | undefined;

function onTouchStart({ nativeEvent: { touches } }: GestureResponderEvent): void {
  const [first, second] = touches;
  touch = first && !second ? { pageX: first.pageX, pageY: first.pageY, held: false } : undefined;
}

/**
 * Acts when the finger lifts, as on iOS. React Native for Web waits for the click that the browser
 * makes up afterwards, which comes a frame later and can land on a sheet that has just opened.
 */
export function Touchable({ onPress, onLongPress, ...props }: PressableProps): ReactNode {
  function onTouchEnd(event: GestureResponderEvent): void {
    const [end] = event.nativeEvent.changedTouches;
    // A touch that scrolled, or stopped a scroll, can't be cancelled.
    if (!touch || !end || !event.cancelable)
      return;
    event.preventDefault();
    if (!touch.held && !props.disabled && Math.hypot(end.pageX - touch.pageX, end.pageY - touch.pageY) <= SLOP)
      onPress?.(event);
  }

  function onHold(event: GestureResponderEvent): void {
    if (touch)
      touch.held = true;
    onLongPress?.(event);
  }

  return <Pressable {...props} onPress={onPress} onLongPress={onLongPress && onHold} onTouchStart={onTouchStart} onTouchEnd={onTouchEnd} />;
}
