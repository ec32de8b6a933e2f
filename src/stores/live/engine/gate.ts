import type { Confirmation, EngineOutput, Question } from './output';
import type { Timers } from '@/lib/time/timers';

const CANCEL_AFTER_MS = 30_000;

/** The one question that may be open before something risky is sent. */
export class Gate {
  private open?: Confirmation;

  constructor(private readonly output: Pick<EngineOutput, 'confirmation' | 'outcome'>, private readonly timers: Timers) {}

  /** Resolves true only on the user's Confirm. Time or another question cancels it. */
  ask(question: Question): Promise<boolean> {
    this.cancel();
    return new Promise((resolve) => {
      const answer = (confirmed: boolean): void => {
        if (this.open?.answer !== answer)
          return;
        this.open = undefined;
        this.timers.clear('question');
        this.output.confirmation(null);
        resolve(confirmed);
      };
      this.open = { question, answer };
      this.timers.set('question', CANCEL_AFTER_MS, () => answer(false));
      this.output.confirmation(this.open);
    });
  }

  cancel(): void {
    this.open?.answer(false);
  }

  /** Cancels a question about something that is no longer there, and says so. */
  withdrawUnless(isPresent: (id: string) => boolean): void {
    const question = this.open?.question;
    const subject = question && ('scene' in question ? question.scene : question.accessory);
    if (!subject || isPresent(subject.id))
      return;
    this.cancel();
    this.output.outcome({ type: 'questionWithdrawn', subject });
  }
}
