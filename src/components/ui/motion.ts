import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';

export const FADE_MS = 300;

const reducedMotion = createStore<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(set);
  AccessibilityInfo.addEventListener('reduceMotionChanged', set);
  return false;
});

/** How long a fade takes now: no time for those who ask for less motion. */
export const fadeDuration = (): number => reducedMotion.getState() ? 0 : FADE_MS;
