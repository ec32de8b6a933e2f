import { AppState } from 'react-native';
import { create } from 'zustand';

/** A system prompt or Control Centre over the app (`inactive`) still counts as the foreground. */
export const useForeground = create<boolean>((set) => {
  AppState.addEventListener('change', state => set(state !== 'background'));
  return AppState.currentState !== 'background';
});
