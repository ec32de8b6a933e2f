import type { ReactElement } from 'react';
import { create } from 'zustand';

export const SLIDE_MS = 200;

export type StackedSheet = { key: number; content: ReactElement; onDismiss?: () => void };

/** What the sheet on top asks of its host. */
export type SheetWishes = {
  /** It holds unsaved input, so a stray tap or swipe doesn't close it. */
  guarded?: boolean;
  wide?: boolean;
};

/** Only the last sheet shows. */
export const useSheetStack = create<StackedSheet[]>(() => []);
export const useSheetWishes = create<SheetWishes>(() => ({}));

let nextKey = 0;

function remove(leaving: StackedSheet[]): void {
  useSheetStack.setState(stack => stack.filter(sheet => !leaving.includes(sheet)), true);
  leaving.forEach(sheet => sheet.onDismiss?.());
}

/** Shows a sheet over the open one, which returns afterwards. The result closes it. */
export function pushSheet(content: ReactElement, onDismiss?: () => void): () => void {
  const sheet = { key: nextKey++, content, onDismiss };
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
