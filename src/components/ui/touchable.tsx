import type { ReactNode } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';
import { Pressable } from 'react-native';
import { reportActivity } from './touch/activity';
import { contactOf, isByMouse } from './touch/contact';
import { isTap } from './touch/guard';
import { useGuardedTouch } from './touch/use-guarded-touch';

export type TouchableProps = PressableProps & {
  /** Each of several quick taps counts, as on a toggle or a stepper. Switches and checkboxes repeat unless this says otherwise. */
  repeats?: boolean;
};

/** Everything that can be pressed. The second half of a double tap, a scroll and the end of a long-press don't press it. */
export function Touchable({ repeats, onPress, onLongPress, ...props }: TouchableProps): ReactNode {
  const { ref, claim, peek, spend } = useGuardedTouch({
    repeats: repeats ?? (props.role === 'switch' || props.role === 'checkbox'),
    disabled: props.disabled,
    meaning: props['aria-label'],
  });

  function press(event: GestureResponderEvent): void {
    const end = contactOf(event);
    if (!end)
      reportActivity('key');
    // React Native for Web takes the first mouse press after a touch for that touch's echo, and offers it to no view.
    else if (isByMouse(event) && !peek())
      claim();
    if (!end || isTap(spend(), end))
      onPress?.(event);
  }

  function hold(event: GestureResponderEvent): void {
    if (!spend()?.dropped)
      onLongPress?.(event);
  }

  // iOS has pressed by the time the finger lifts. A browser would make up a click a frame later, for whatever lies there by then.
  function forestallClick(event: GestureResponderEvent): void {
    if (!event.cancelable)
      return;
    event.preventDefault();
    if (peek() && !props.disabled)
      press(event);
  }

  return (
    <Pressable
      {...props}
      ref={ref}
      onStartShouldSetResponderCapture={claim}
      onPress={press}
      onLongPress={onLongPress && hold}
      onTouchEnd={forestallClick}
    />
  );
}
