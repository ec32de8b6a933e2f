import type { GestureResponderEvent } from 'react-native';
import type { Contact } from './guard';

/** The finger or mouse behind an event. A key or a screen reader has none. */
export function contactOf(event: GestureResponderEvent | undefined): Contact | undefined {
  if (!event)
    return undefined;
  const { nativeEvent } = event;
  // A browser's click counts the mouse's presses in `detail`.
  const byMouse = 'detail' in nativeEvent && nativeEvent.detail !== 0;
  const pointer = byMouse ? nativeEvent : nativeEvent.changedTouches?.[0];
  return pointer && { x: pointer.pageX, y: pointer.pageY, time: nativeEvent.timestamp ?? event.timeStamp };
}
