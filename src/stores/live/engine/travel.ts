import type { KnownState, News } from './known-state';
import type { Write } from './write-queue';
import type { TravelRules } from '@/lib/home/type-rules';
import type { Timers } from '@/lib/time/timers';
import type { Value } from '@/types/accessory';

const FIRST_READ_MS = 3000;
const READ_EVERY_MS = 10_000;

/** Without word of its target for this long, nothing more is claimed about where it is going. */
const TARGET_HOLDS_MS = 10_900;

type Journey = {
  to: Value;
  /** Set if it was our write that sent it. */
  sentTo?: Value;
  /** `to` comes from a report of its motion, and its target may say otherwise. */
  byMotion?: boolean;
};

type Device = { read: () => Promise<void>; miss: (sentTo: Value) => void; show: () => void };

/** Follows a device that takes time to reach its target, for as long as the device itself says that it is on its way. */
export class Travel {
  private journey?: Journey;
  private reportedTarget?: Value;

  constructor(
    private readonly rules: TravelRules,
    private readonly state: KnownState,
    private readonly timers: Timers,
    private readonly device: Device,
  ) {}

  get isFollowing(): boolean {
    return this.journey !== undefined;
  }

  /** Where it is going, if it is known to be going anywhere. */
  get destination(): Value | undefined {
    const to = this.journey?.to;
    return to === undefined || this.state.inDoubt || this.rules.hasArrived(this.state.values, to) ? undefined : to;
  }

  onAccepted({ characteristic, value }: Write): void {
    if (characteristic === this.rules.target) {
      this.begin({ to: value, sentTo: value });
    }
    else if (characteristic === this.rules.stop) {
      this.end();
      void this.device.read();
    }
  }

  onNews(news: News): void {
    const { rules, state } = this;
    // An event is news even when it repeats a value: a bolt can jam twice.
    const told = news.source === 'event' ? news.heard : news.changed;
    const heading = rules.headingOf(told, state.values);
    const target = this.newTarget(news);

    if (heading !== undefined)
      this.steer(heading, true);
    else if (target !== undefined)
      this.steer(target, false);
    if (!this.journey)
      return;

    if (rules.target in news.heard)
      this.trustTarget();
    const speaksOfTravel = rules.state in news.heard || rules.target in news.heard || heading !== undefined;
    if (rules.hasHalted(told) || (speaksOfTravel && rules.hasArrived(state.values, this.journey.to)))
      this.finish();
    // A state other than the one awaited hints at a target that the device has kept quiet about.
    else if (rules.tellsOfMiss && news.source === 'event' && rules.state in told && heading === undefined)
      void this.device.read();
  }

  private newTarget({ source, heard, changed }: News): Value | undefined {
    const { rules, journey, reportedTarget, state: { values } } = this;
    const target = heard[rules.target];
    if (target === undefined)
      return undefined;
    this.reportedTarget = target;
    const hasChanged = rules.target in changed;
    if (journey)
      return hasChanged || !journey.byMotion || rules.headingOf(values, values) === undefined ? target : undefined;
    // Some bridges never update their target. A read that only repeats their last word is no new journey.
    return hasChanged && (source === 'event' || (reportedTarget !== undefined && target !== reportedTarget)) ? target : undefined;
  }

  private steer(to: Value, byMotion: boolean): void {
    if (this.journey)
      this.journey = { ...this.journey, to, byMotion };
    else if (!this.rules.hasArrived(this.state.values, to))
      this.begin({ to, byMotion });
  }

  private begin(journey: Journey): void {
    this.journey = journey;
    this.timers.every('travel read', READ_EVERY_MS, () => void this.device.read(), FIRST_READ_MS);
    this.timers.set('travel deadline', this.rules.deadlineMs, () => void this.giveUp());
    this.trustTarget();
  }

  private trustTarget(): void {
    this.timers.set('travel trust', TARGET_HOLDS_MS, () => {
      this.state.doubt();
      this.device.show();
    });
  }

  private end(): Value | undefined {
    const sentTo = this.journey?.sentTo;
    this.journey = undefined;
    this.timers.clear('travel deadline', 'travel trust');
    // One last read, as a device may creep on or spring back without a word.
    this.timers.set('travel read', READ_EVERY_MS, () => void this.device.read());
    return sentTo;
  }

  private finish(sentTo = this.end()): void {
    if (sentTo !== undefined && this.rules.tellsOfMiss && !this.rules.hasArrived(this.state.values, sentTo))
      this.device.miss(sentTo);
  }

  private async giveUp(): Promise<void> {
    const sentTo = this.end();
    this.state.suspect();
    this.device.show();
    await this.device.read();
    if (sentTo !== undefined && this.journey?.sentTo === undefined)
      this.finish(sentTo);
  }
}
