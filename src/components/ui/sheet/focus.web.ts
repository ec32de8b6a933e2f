/** Takes the focus into a dialog, and listens for Escape. */
export function enterDialog(dialog: HTMLElement, onEscape: () => void): () => void {
  function onKeyDown(event: KeyboardEvent): void {
    // Escape first ends a composition in an input method.
    if (event.key === 'Escape' && !event.isComposing)
      onEscape();
  }
  if (!dialog.contains(document.activeElement))
    dialog.focus({ preventScroll: true });
  document.addEventListener('keydown', onKeyDown, true);
  return () => document.removeEventListener('keydown', onKeyDown, true);
}

/** The result gives the focus back to what has it now. */
export function rememberFocus(): (() => void) | undefined {
  const focused = document.activeElement;
  return focused instanceof HTMLElement ? () => focused.focus({ preventScroll: true }) : undefined;
}
