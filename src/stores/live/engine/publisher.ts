import type { EngineOutput } from './output';
import type { TrackedAccessory } from './tracked-accessory';
import type { Timers } from '@/lib/time/timers';
import type { LiveAccessory } from '@/types/accessory';
import { shallow } from 'zustand/vanilla/shallow';

/** Device reports are drawn together, at most this often. */
const BATCH_MS = 250;

function looksSame(old: LiveAccessory | undefined, next: LiveAccessory): boolean {
  return old?.limits === next.limits
    && (['reachable', 'pending', 'travelling', 'updating'] as const).every(field => old[field] === next[field])
    && shallow(old.characteristics, next.characteristics);
}

/** Hands out each accessory anew only when it differs, which spares its tile a render. */
export class Publisher {
  private published = new Map<string, LiveAccessory>();
  private readonly batch = new Set<TrackedAccessory>();

  constructor(private readonly output: Pick<EngineOutput, 'listed' | 'changed'>, private readonly timers: Timers) {}

  list(all: TrackedAccessory[]): void {
    this.batch.clear();
    this.published = new Map(all.map(tracked => [tracked.id, tracked.live]));
    this.output.listed([...this.published.values()]);
  }

  now(all: TrackedAccessory[]): void {
    const changed = all.map(tracked => tracked.live).filter(live => !looksSame(this.published.get(live.id), live));
    changed.forEach(live => this.published.set(live.id, live));
    if (changed.length > 0)
      this.output.changed(changed);
  }

  /** The first report after a quiet spell shows at once; those that follow it are gathered. */
  soon(tracked: TrackedAccessory): void {
    this.batch.add(tracked);
    if (!this.timers.has('batch'))
      this.timers.set('batch', 0, () => this.flush());
  }

  private flush(): void {
    const all = [...this.batch];
    this.batch.clear();
    if (all.length > 0)
      this.timers.set('batch', BATCH_MS, () => this.flush());
    this.now(all);
  }
}
