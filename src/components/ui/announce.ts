import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `text`. Unless it is urgent, it waits for what is being said. */
export function announce(text: string, urgent = false): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: !urgent });
}
