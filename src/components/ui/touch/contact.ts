import type { GestureResponderEvent } from 'react-native';
import type { Contact } from './guard';

/** A browser's mouse events count its presses in `detail`. A click made by a key or a screen reader has none. */
export function isByMouse({ nativeEvent }: GestureResponderEvent): boolean {
  return 'detail' in nativeEvent && nativeEvent.detail !== 0;
}

/** The finger or mouse behind an event. A key or a screen reader has none. */
export function contactOf(event: GestureResponderEvent | undefined): Contact | undefined {
  if (!event)
    return undefined;
  const { nativeEvent } = event;
  const pointer = isByMouse(event) ? nativeEvent : nativeEvent.changedTouches?.[0];
  return pointer && { x: pointer.pageX, y: pointer.pageY, time: nativeEvent.timestamp ?? event.timeStamp };
}
