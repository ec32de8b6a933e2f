import type { View } from 'react-native';
import { AccessibilityInfo } from 'react-native';
import { SLIDE_MS } from './sheet-store';

/** Takes VoiceOver into a dialog, once that is on the screen. The escape gesture is the view's `onAccessibilityEscape`. */
export function enterDialog(dialog: View, _onEscape: () => void): () => void {
  const timer = setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(dialog, 'focus'), SLIDE_MS);
  return () => clearTimeout(timer);
}

/** React Native can't ask where VoiceOver is, so there is nothing to give back. */
export function rememberFocus(): (() => void) | undefined {
  return undefined;
}
