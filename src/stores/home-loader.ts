import type { HomeGateway } from '@/lib/home/home-gateway';
import type { Clock } from '@/lib/time/timers';
import type { Accessory, Unsupported } from '@/types/accessory';
import type { HomeRef, Scene } from '@/types/home';
import { Timers } from '@/lib/time/timers';

/** HomeKit announces one change in many events. They list the home at most this often. */
const COALESCE_MS = 750;

const LIST_TIMEOUT_MS = 10_000;
const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 60_000;

/** The homes, and what the active one holds. The accessories' values here are the cache's: screens take live ones. */
export type Listing = { status: 'denied' | 'ready'; homes: HomeRef[]; home?: HomeRef; accessories: Accessory[]; scenes: Scene[]; unsupported: Unsupported[] };

export const noContents = { home: undefined, accessories: [], scenes: [], unsupported: [] };

type Listener = { activeHomeId: () => string; loaded: (listing: Listing) => void; failed: (error: unknown) => void };

/** Lists the active home, and tries again by itself where that fails. Only the latest request counts. */
export class HomeLoader {
  private readonly timers: Timers;
  private latest = 0;
  private retryMs = FIRST_RETRY_MS;
  private missedChange = false;

  constructor(private readonly gateway: HomeGateway, clock: Clock, private readonly listener: Listener) {
    this.timers = new Timers(clock);
  }

  /** The first call raises the permission prompt. */
  async load(): Promise<void> {
    const request = ++this.latest;
    this.timers.clear('retry');
    const result = await this.list().catch((error: unknown) => ({ error }));
    if (request !== this.latest)
      return;
    if ('error' in result) {
      this.timers.set('retry', this.retryMs, () => void this.load());
      this.retryMs = Math.min(LAST_RETRY_MS, this.retryMs * 2);
      return this.listener.failed(result.error);
    }
    this.retryMs = FIRST_RETRY_MS;
    this.listener.loaded(result);
  }

  /** Loads at once for the first change of a burst, and once more for all that follow it. */
  onChange(): void {
    this.missedChange = this.timers.has('coalesce');
    if (this.missedChange)
      return;
    this.timers.set('coalesce', COALESCE_MS, () => this.missedChange && this.onChange());
    void this.load();
  }

  stop(): void {
    this.latest++;
    this.timers.stop();
  }

  private async list(): Promise<Listing> {
    // The prompt may stay up for any time, so only what follows it has a limit.
    if (await this.gateway.connect() === 'denied')
      return { ...noContents, status: 'denied', homes: [] };
    return this.timers.limit(this.listContents(), LIST_TIMEOUT_MS);
  }

  private async listContents(): Promise<Listing> {
    const { gateway } = this;
    const homes = await gateway.getHomes();
    const home = homes.find(({ homeId }) => homeId === this.listener.activeHomeId());
    if (!home)
      return { ...noContents, status: 'ready', homes };
    const [contents, scenes] = await Promise.all([gateway.getAccessories(home.homeId), gateway.getScenes(home.homeId)]);
    return { status: 'ready', homes, home, scenes, ...contents };
  }
}
