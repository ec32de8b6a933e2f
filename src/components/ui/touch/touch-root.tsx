import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { View } from 'react-native';
import { reportActivity } from './activity';
import { contactOf } from './contact';
import { touchGuard } from './guard';

function onStart(event: GestureResponderEvent): void {
  const contact = contactOf(event);
  if (contact)
    touchGuard.begin(contact);
  reportActivity('touch');
}

// A mouse has been seen by now, also where React Native for Web overlooks it.
function onFinger(event: GestureResponderEvent): boolean {
  const isMouse = 'type' in event.nativeEvent && event.nativeEvent.type === 'mousedown';
  if (!isMouse)
    onStart(event);
  return false;
}

function onEnd(event: GestureResponderEvent): void {
  const contact = contactOf(event);
  if (contact)
    touchGuard.end(contact);
  reportActivity('touch');
}

const onKey = (): void => reportActivity('key');

// React Native's types lack some of these. Only a browser has the last four.
const listeners = {
  onStartShouldSetResponderCapture: onFinger,
  onTouchEndCapture: onEnd,
  onTouchCancelCapture: onEnd,
  onMouseDown: onStart,
  onMouseUp: onEnd,
  onKeyDownCapture: onKey,
  onWheel: onKey,
};

/** Sees every touch before the control beneath it does, and takes none. */
export function TouchRoot({ children }: { children: ReactNode }): ReactNode {
  return <View testID="touch-root" collapsable={false} className="flex-1" {...listeners}>{children}</View>;
}
