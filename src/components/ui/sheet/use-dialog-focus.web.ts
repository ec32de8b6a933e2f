import type { RefObject } from 'react';
import { useEffect, useRef } from 'react';
import { closeSheet, useSheetStack } from './sheet-store';

function onKeyDown(event: KeyboardEvent): void {
  // Escape first ends a composition in an input method.
  if (event.key === 'Escape' && !event.isComposing)
    closeSheet();
}

/** Keeps the focus in the dialog, gives it back afterwards, and lets Escape close it. */
export function useDialogFocus(): RefObject<HTMLElement | null> {
  const ref = useRef<HTMLElement>(null);
  useEffect(() => {
    const opener = document.activeElement;
    function holdFocus(): void {
      if (!ref.current?.contains(document.activeElement))
        ref.current?.focus({ preventScroll: true });
    }
    holdFocus();
    document.addEventListener('focusin', holdFocus);
    document.addEventListener('keydown', onKeyDown, true);
    return () => {
      document.removeEventListener('focusin', holdFocus);
      document.removeEventListener('keydown', onKeyDown, true);
      if (opener instanceof HTMLElement && useSheetStack.getState().length === 0)
        opener.focus({ preventScroll: true });
    };
  }, []);
  return ref;
}
