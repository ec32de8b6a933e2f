import { pushSheet } from '@/components/ui';
import { useConfirmation } from '@/stores/live';
import { ConfirmSheet } from './confirm-sheet';

/** Shows each question of the confirmation gate over whatever is open. Closing the sheet cancels it. */
export function presentConfirmations(): () => void {
  let close: (() => void) | undefined;
  return useConfirmation.subscribe((confirmation) => {
    close?.();
    close = confirmation ? pushSheet(<ConfirmSheet confirmation={confirmation} />, () => confirmation.answer(false)) : undefined;
  });
}
