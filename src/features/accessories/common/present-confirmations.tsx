import { pushSheet } from '@/components/ui';
import { useConfirmation } from '@/stores/live';
import { ConfirmSheet } from './confirm-sheet';

/** The sheet outlasts its answer, so that a double tap on Confirm can't reach what lies beneath. */
const LINGER_MS = 300;

/** Shows each question of the confirmation gate over whatever is open. Closing the sheet cancels it. */
export function presentConfirmations(): void {
  let close: (() => void) | undefined;
  useConfirmation.subscribe((confirmation) => {
    if (close)
      setTimeout(close, LINGER_MS);
    close = confirmation ? pushSheet(<ConfirmSheet confirmation={confirmation} />, () => confirmation.answer(false)) : undefined;
  });
}
