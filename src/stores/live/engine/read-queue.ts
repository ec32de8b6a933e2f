import type { TrackedAccessory } from './tracked-accessory';
import type { Timers } from '@/lib/time/timers';
import PQueue from 'p-queue';

/** A flood of requests overwhelms bridges. */
const DEVICES_AT_ONCE = 6;
const SILENT_AT_ONCE = 2;

/** A read that takes longer gives up its turn, and may still answer. A hundred hung ones pass in 12 s. */
const TURN_MS = 700;

const priorities = { silent: 0, routine: 1, urgent: 2, critical: 3 };

/** Reads accessories a few at a time: critical ones first, and those known to be silent behind the rest. */
export class ReadQueue {
  private readonly turns = new PQueue({ concurrency: DEVICES_AT_ONCE });
  private readonly silentTurns = new PQueue({ concurrency: SILENT_AT_ONCE });
  private readonly queued = new Map<TrackedAccessory, { priority: number }>();

  constructor(private readonly timers: Timers, private readonly isWatched: (id: string) => boolean) {}

  /** `returned` are believed to be back, even if they are still grey. */
  add(all: TrackedAccessory[], reason: 'routine' | 'urgent' | 'returned'): void {
    const priorityOf = ({ state }: TrackedAccessory): number => {
      if (!state.accessory.reachable && reason !== 'returned')
        return priorities.silent;
      return state.isCritical ? priorities.critical : priorities[reason === 'routine' ? 'routine' : 'urgent'];
    };
    // A queue starts its first tasks as they come, whatever their priority.
    const urgency = (tracked: TrackedAccessory): number => priorityOf(tracked) * 2 + Number(tracked.state.isCritical);
    [...all].sort((a, b) => urgency(b) - urgency(a)).forEach(tracked => this.enqueue(tracked, priorityOf(tracked)));
  }

  stop(): void {
    this.silentTurns.clear();
    this.turns.clear();
    this.queued.clear();
  }

  private enqueue(tracked: TrackedAccessory, priority: number): void {
    if ((this.queued.get(tracked)?.priority ?? -1) >= priority)
      return;
    const ticket = { priority };
    this.queued.set(tracked, ticket);

    const takeTurn = (): Promise<void> => this.turns.add(async () => {
      if (this.queued.get(tracked) !== ticket)
        return;
      this.queued.delete(tracked);
      // A row that has scrolled away no longer needs its turn.
      if (this.isWatched(tracked.id))
        await this.timers.limit(tracked.read(), TURN_MS).catch(() => {});
    }, { priority });
    void (priority === priorities.silent ? this.silentTurns.add(takeTurn, { priority: Number(tracked.state.isCritical) }) : takeTurn());
  }
}
