import type { MessageOptions } from 'react-native-flash-message';
import type { Action } from './message';
import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

export type Toast = MessageOptions & { action?: Action };

export function showToast(message: string, action?: Action): void {
  const toast: Toast = { message, action, duration: action ? 8000 : 5000 };
  showMessage(toast);
  // VoiceOver doesn't speak an alert role by itself.
  AccessibilityInfo.announceForAccessibility(message);
}
