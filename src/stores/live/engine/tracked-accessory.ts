import type { Source } from './known-state';
import type { EngineOutput } from './output';
import type { Answer, Write } from './write-queue';
import type { HomeGateway } from '@/lib/home/home-gateway';
import type { TypeRules } from '@/lib/home/type-rules';
import type { Clock } from '@/lib/time/timers';
import type { Accessory, LiveAccessory, Value, Values } from '@/types/accessory';
import { DriverError } from '@/lib/home/driver';
import { Timers } from '@/lib/time/timers';
import { characteristicsOf } from '@/types/accessory';
import { KnownState } from './known-state';
import { Travel } from './travel';
import { WriteQueue } from './write-queue';

const READ_TIMEOUT_MS = 10_000;

/** For this long after a write, a device may still report the values before it. Then it is read, in case it settled elsewhere. */
const SETTLE_MS = 3000;

/** A tile whose re-read takes longer shows that it is in doubt. */
export const DOUBT_AFTER_MS = 2500;

export type Surroundings = {
  gateway: HomeGateway;
  clock: Clock;
  output: Pick<EngineOutput, 'outcome' | 'fault'>;
  isWatched: (id: string) => boolean;
  /** Draws it, at once or with the next batch of reports. */
  show: (tracked: TrackedAccessory, atOnce: boolean) => void;
};

/** One accessory's dealings with its device: it joins what is known, the writes and the travel. */
export class TrackedAccessory {
  readonly state: KnownState;
  private readonly timers: Timers;
  private readonly travel?: Travel;
  private queue?: WriteQueue;
  private recentlySent: (Write & { at: number })[] = [];
  private subscriptionFailed = false;
  private ended = false;

  constructor(listed: Accessory, readonly rules: TypeRules, private readonly around: Surroundings) {
    this.state = new KnownState(listed, rules, around.clock);
    this.timers = new Timers(around.clock);
    if (rules.travel)
      this.travel = new Travel(rules.travel, this.state, this.timers, { read: () => this.read(), miss: sentTo => this.onMiss(sentTo), show: () => this.show() });
  }

  get id(): string {
    return this.state.accessory.id;
  }

  /** It doesn't answer, or sends no events. */
  get isTroubled(): boolean {
    return this.state.inDoubt || !this.state.accessory.reachable || this.subscriptionFailed;
  }

  /** The confirmed values, with its destination and the pending writes laid over them. */
  get live(): LiveAccessory {
    const { state, rules: { travel } } = this;
    const overlays = this.queue?.overlays ?? [];
    const pending = overlays.reduce<Values>((all, overlay) => ({ ...all, ...overlay, ...state.impliedBy(overlay, true) }), {});
    const stopping = travel?.stop && travel.stop in pending;
    const destination = travel && !stopping ? pending[travel.target] ?? this.travel?.destination : undefined;
    const going = travel && destination !== undefined ? { [travel.target]: destination } : undefined;
    return {
      ...state.accessory,
      characteristics: { ...state.values, ...going, ...pending },
      pending: overlays.length > 0,
      travelling: going !== undefined,
      updating: state.inDoubt,
    };
  }

  write(changes: Values, gather: boolean): void {
    if (this.ended)
      return;
    this.queue ??= new WriteQueue(this.rules.writes, this.timers, {
      send: write => this.send(write),
      fail: (error, tell) => this.onWriteFailed(error, tell),
      show: () => this.show(),
    });
    this.queue.add(changes, gather);
  }

  flushWrites(): void {
    this.queue?.flush();
  }

  /** Renews the subscription and reads the device. It never rejects. */
  async read(): Promise<void> {
    if (this.ended)
      return;
    const { state } = this;
    const askedAt = state.stamp();
    // Subscribing goes first, so that no change falls between the answer and the first event.
    if (this.around.isWatched(this.id))
      this.subscribe();
    const answered = this.around.gateway.read(this.id).then(({ values, errors }) => {
      errors.forEach(error => this.noteFault('read', error));
      // An answer from before the device dropped out doesn't show that it is back.
      if (!state.lostSince(askedAt))
        this.learn(values, 'read', askedAt);
    });
    await this.timers.limit(answered, READ_TIMEOUT_MS).catch((error: unknown) => {
      this.noteFault('read', error);
      if (!state.heardSince(askedAt))
        state.lose();
      this.show();
    });
  }

  /** Something other than a value, such as a picture, has come from the device. */
  markHeard(): void {
    this.learn({}, 'event');
  }

  /** Its home was left or it was removed: nothing more is sent, and late answers go nowhere. */
  end(): void {
    this.ended = true;
    this.queue?.drop();
    this.timers.stop();
  }

  private show(atOnce = true): void {
    if (!this.ended)
      this.around.show(this, atOnce);
  }

  // A device that is known to be silent fails every minute, which would crowd out all other faults.
  private noteFault(operation: 'read' | 'subscribe', error: unknown): void {
    if (this.state.accessory.reachable && !this.ended)
      this.around.output.fault(operation, error, this.state.accessory);
  }

  private learn(values: Values, source: Source, askedAt?: number): void {
    if (this.ended)
      return;
    const news = this.state.learn(values, source, askedAt);
    this.travel?.onNews(news);
    this.show(this.state.isCritical);
  }

  /** Reads it now, and shows doubt if that takes long. */
  private verify(): void {
    this.state.suspect();
    this.timers.after(DOUBT_AFTER_MS, () => {
      this.state.showDoubt();
      this.show();
    });
    void this.read();
  }

  private subscribe(): void {
    // It counts as failed until it is answered, as the call may hang.
    this.subscriptionFailed = true;
    this.around.gateway.subscribe(this.id, values => this.onReport(values))
      .then(() => this.subscriptionFailed = false, (error: unknown) => this.noteFault('subscribe', error));
  }

  private onReport(values: Values): void {
    const wasSilent = !this.state.accessory.reachable;
    const echo = this.mayBeEcho(values);
    // Its other values are as old as the outage. This goes first, so that the report itself can settle the doubt.
    if (wasSilent || echo)
      this.verify();
    if (!echo)
      this.learn(values, 'event');
  }

  /** Some bridges report each value of a drag after the last one was accepted. Such a report may be old news. */
  private mayBeEcho(report: Values): boolean {
    if (this.recentlySent.length === 0 || this.state.isCritical)
      return false;
    const since = this.around.clock.now() - SETTLE_MS;
    const pending = this.queue?.overlays.flatMap(characteristicsOf) ?? [];
    return this.recentlySent.some(({ characteristic: key, value, at }) =>
      at > since && report[key] === value && value !== this.state.values[key] && !pending.includes(key));
  }

  private send(write: Write): { answer: Promise<void>; accept: (how: Answer) => void } {
    const sentAt = this.state.stamp();
    this.timers.clear('settle');
    return { answer: this.around.gateway.write(this.id, write.characteristic, write.value), accept: how => this.onAccepted(write, sentAt, how) };
  }

  private onAccepted(write: Write, sentAt: number, { late, overtaken }: Answer): void {
    if (this.ended)
      return;
    const { state } = this;
    const { characteristic, value } = write;
    const now = this.around.clock.now();
    // A report that crossed the write may be older or newer than it. Only the device can say.
    const crossed = state.learnedSince(characteristic, sentAt) && state.values[characteristic] !== value;
    const unsure = late || state.inDoubt || !state.accessory.reachable || (crossed && this.queue?.overlays.length === 0);

    this.recentlySent = [...this.recentlySent.filter(({ at }) => now - at < SETTLE_MS), { ...write, at: now }];
    state.learn({ [characteristic]: value }, 'write', late ? sentAt : undefined);
    if (!overtaken)
      this.travel?.onAccepted(write);
    this.show();
    if (unsure)
      void this.read();
    if (!this.travel?.isFollowing)
      this.timers.set('settle', SETTLE_MS, () => void this.read());
  }

  private onWriteFailed(error: unknown, tell: boolean): void {
    if (this.ended)
      return;
    const { output } = this.around;
    output.fault('write', error, this.state.accessory);
    if (tell && error instanceof DriverError && error.kind === 'unreachable')
      this.state.lose();
    this.show();
    if (tell)
      output.outcome({ type: 'writeFailed', accessory: this.state.accessory });
    void this.read();
  }

  private onMiss(sentTo: Value): void {
    const accessory = this.live;
    // A newer command has taken its place.
    if (this.ended || accessory.pending)
      return;
    this.around.output.fault('travel', `Sent to ${sentTo}, and reports ${JSON.stringify(this.state.values)}`, accessory);
    this.around.output.outcome({ type: 'missedTarget', accessory, sentTo });
  }
}
