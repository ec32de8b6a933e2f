import type { CameraState, EngineOutput } from './output';
import type { TrackedAccessory } from './tracked-accessory';
import type { HomeGateway } from '@/lib/home/home-gateway';
import type { Timers } from '@/lib/time/timers';

const SNAPSHOT_EVERY_MS = 10_000;

/** Some cameras take 15 s. */
const SNAPSHOT_TIMEOUT_MS = 20_000;

/** Asks cameras for pictures, one request at a time each. A failure greys the camera and raises no toast. */
export class Cameras {
  private readonly states = new Map<string, CameraState>();
  private readonly viewerCounts = new Map<string, number>();

  constructor(
    private readonly gateway: HomeGateway,
    private readonly output: Pick<EngineOutput, 'camera' | 'fault'>,
    private readonly timers: Timers,
    private readonly find: (id: string) => TrackedAccessory | undefined,
  ) {}

  async take(id: string): Promise<void> {
    const tracked = this.find(id);
    const before = this.states.get(id);
    if (!tracked || before?.asking)
      return;
    this.update(id, { ...before, asking: true });
    try {
      this.update(id, { snapshot: await this.timers.limit(this.gateway.cameraSnapshot(id), SNAPSHOT_TIMEOUT_MS) });
      tracked.markHeard();
    }
    catch (error) {
      if (!before?.failed)
        this.output.fault('snapshot', error, tracked.state.accessory);
      this.update(id, { snapshot: before?.snapshot, failed: true });
    }
  }

  /** Takes a snapshot now and every 10 s, until the result is called. Viewers of one camera share a timer. */
  poll(id: string): () => void {
    const timer = `camera ${id}`;
    if (this.countViewer(id, 1) === 1)
      this.timers.every(timer, SNAPSHOT_EVERY_MS, () => void this.take(id));
    void this.take(id);
    return () => {
      if (this.countViewer(id, -1) === 0)
        this.timers.clear(timer);
    };
  }

  private countViewer(id: string, by: 1 | -1): number {
    const count = (this.viewerCounts.get(id) ?? 0) + by;
    this.viewerCounts.set(id, count);
    return count;
  }

  private update(id: string, state: CameraState): void {
    this.states.set(id, state);
    this.output.camera(id, state);
  }
}
