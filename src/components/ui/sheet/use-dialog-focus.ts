import type { RefObject } from 'react';
import type { View } from 'react-native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { create } from 'zustand';
import { touchGuard } from '../touch/guard';
import { enterDialog } from './focus';

/** The open dialogs, newest last. */
export const useDialogs = create<RefObject<View | null>[]>(() => []);

/** Makes a view a dialog while it is `open`. The newest has the focus and takes Escape, and `SheetHost` hides the screens behind it. */
export function useDialogFocus(onEscape: () => void, open = true): RefObject<View | null> {
  const ref = useRef<View>(null);
  const newest = useDialogs(dialogs => dialogs.at(-1) === ref);
  const escape = useEffectEvent(onEscape);

  useEffect(() => {
    if (!open)
      return;
    useDialogs.setState(dialogs => [...dialogs, ref], true);
    return () => {
      useDialogs.setState(dialogs => dialogs.filter(dialog => dialog !== ref), true);
      touchGuard.noteCover();
    };
  }, [open]);

  useEffect(() => newest && ref.current ? enterDialog(ref.current, () => escape()) : undefined, [newest]);

  return ref;
}
