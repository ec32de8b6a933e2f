import type { RefObject } from 'react';
import type { View } from 'react-native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Takes VoiceOver to the dialog when it opens. */
export function useDialogFocus(): RefObject<View | null> {
  const ref = useRef<View>(null);
  useEffect(() => {
    if (ref.current)
      AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
  }, []);
  return ref;
}
