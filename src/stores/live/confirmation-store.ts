import type { SceneRisk } from '@/lib/home/scene-risk';
import { create } from 'zustand';
import { useForeground } from '@/lib/foreground';

const CANCEL_AFTER_MS = 30_000;

export type Question
  = | { kind: 'unlock' | 'disarm'; name: string; roomName: string }
    | { kind: 'scene'; name: string; risks: SceneRisk[] };

/** Only the first answer counts. */
export type Confirmation = { question: Question; answer: (confirmed: boolean) => void };

export const useConfirmation = create<Confirmation | null>(() => null);

export function cancelConfirmation(): void {
  useConfirmation.getState()?.answer(false);
}

/** Resolves true only on the user's Confirm. Time, the background or another question cancels it. */
export function askToConfirm(question: Question): Promise<boolean> {
  cancelConfirmation();
  return new Promise((resolve) => {
    const timer = setTimeout(answer, CANCEL_AFTER_MS, false);
    const stopListening = useForeground.subscribe(() => answer(false));

    function answer(confirmed: boolean): void {
      clearTimeout(timer);
      stopListening();
      resolve(confirmed);
      useConfirmation.setState(current => current?.answer === answer ? null : current, true);
    }

    useConfirmation.setState({ question, answer }, true);
  });
}
