import { AppState } from 'react-native';
import { create } from 'zustand';

export const useForeground = create<boolean>(() => true);

/** Keeps `useForeground` true to the app's state. A system prompt or Control Centre over the app (`inactive`) still counts as the foreground. */
export function followForeground(): () => void {
  useForeground.setState(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', state => useForeground.setState(state !== 'background'));
  return () => subscription.remove();
}
