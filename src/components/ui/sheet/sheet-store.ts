import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { touchGuard } from '../touch/guard';

export const SLIDE_MS = 200;

export type StackedSheet = { key: number; content: ReactElement; onDismiss?: () => void };

/** What a sheet asks of its host. */
export type SheetWishes = {
  /** It holds unsaved input, so a stray tap or swipe doesn't close it. */
  unsaved?: boolean;
  wide?: boolean;
};

/** Only the last sheet shows. Those beneath it keep their state. */
export const useSheetStack = create<StackedSheet[]>(() => []);
export const useSheetWishes = create<Record<number, SheetWishes | undefined>>(() => ({}));

let nextKey = 0;

function remove(leaving: StackedSheet[]): void {
  const stack = useSheetStack.getState();
  const open = leaving.filter(sheet => stack.includes(sheet));
  if (open.length === 0)
    return;
  touchGuard.noteCover();
  useSheetStack.setState(stack.filter(sheet => !open.includes(sheet)), true);
  open.forEach(sheet => sheet.onDismiss?.());
}

/** Shows a sheet over the open one, which returns afterwards. The result closes it. */
export function pushSheet(content: ReactElement, onDismiss?: () => void): () => void {
  const sheet = { key: nextKey++, content, onDismiss };
  touchGuard.noteCover();
  // A field that the sheet covers must not go on taking keys.
  Keyboard.dismiss();
  useSheetStack.setState(stack => [...stack, sheet], true);
  return () => remove([sheet]);
}

/** Shows a sheet in place of any that are open. */
export function openSheet(content: ReactElement): void {
  const replaced = useSheetStack.getState();
  pushSheet(content);
  remove(replaced);
}

export function closeSheet(): void {
  remove(useSheetStack.getState().slice(-1));
}

export function closeAllSheets(): void {
  remove(useSheetStack.getState());
}

/** Tells the host what the sheet with this key asks for. The result withdraws that. */
export function wish(key: number, wishes: SheetWishes): () => void {
  useSheetWishes.setState({ [key]: wishes });
  return () => useSheetWishes.setState(({ [key]: _, ...others }) => others, true);
}

/** Whether closing the sheets would lose something that the user has entered. */
export function hasUnsavedDraft(): boolean {
  return useSheetStack.getState().some(({ key }) => useSheetWishes.getState()[key]?.unsaved);
}
