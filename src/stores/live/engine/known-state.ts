import type { TypeRules } from '@/lib/home/type-rules';
import type { Clock } from '@/lib/time/timers';
import type { Accessory, Characteristic, Values } from '@/types/accessory';
import { characteristicsOf } from '@/types/accessory';

export type Source = 'event' | 'read' | 'write';

/** `heard` holds the values that nothing newer had overtaken, and `changed` those of them that differ. */
export type News = { source: Source; heard: Values; changed: Values };

const pick = (values: Values, keys: Characteristic[]): Values => Object.fromEntries(keys.map(key => [key, values[key]]));

/** What one device has confirmed, and how far that can be trusted. Stamps order its requests and answers. */
export class KnownState {
  private lastStamp = 0;
  private readonly learnedAt: Partial<Record<Characteristic, number>> = {};
  private readonly changedAtMs: Partial<Record<Characteristic, number>> = {};
  private heardAt = 0;
  private lostAt = 0;
  /** Until a read that starts after this stamp is answered, the values may be stale. Cached ones start out so. */
  private suspectSince: number | undefined = 0;
  private doubtShows: boolean;
  private current: Accessory;

  constructor(listed: Accessory, readonly rules: TypeRules, private readonly clock: Clock) {
    this.current = listed;
    this.doubtShows = this.isCritical;
  }

  get accessory(): Accessory {
    return this.current;
  }

  get values(): Values {
    return this.current.characteristics;
  }

  /** Whether a stale value of it could mislead about the home's safety. */
  get isCritical(): boolean {
    return this.rules.stale.length > 0;
  }

  get inDoubt(): boolean {
    return this.doubtShows;
  }

  stamp(): number {
    return ++this.lastStamp;
  }

  heardSince(stamp: number): boolean {
    return this.heardAt > stamp;
  }

  learnedSince(characteristic: Characteristic, stamp: number): boolean {
    return (this.learnedAt[characteristic] ?? 0) > stamp;
  }

  lostSince(stamp: number): boolean {
    return this.lostAt > stamp;
  }

  /** Takes the framework's list. What the device itself has told us outranks the cache that comes with it. */
  relist(listed: Accessory): void {
    const kept = characteristicsOf(this.values).filter(key => key in listed.limits ? key in this.learnedAt : !(key in this.current.limits));
    this.current = { ...listed, reachable: this.current.reachable, characteristics: { ...listed.characteristics, ...pick(this.values, kept) } };
  }

  impliedBy(news: Values, commanded: boolean): Values {
    return this.rules.implied({ news, commanded, msSinceChange: key => this.clock.now() - (this.changedAtMs[key] ?? -Infinity) });
  }

  /** Takes values from the device, which proves that it responds. What was learned after `askedAt` is newer, and stays. */
  learn(values: Values, source: Source, askedAt?: number): News {
    this.heardAt = this.stamp();
    const at = askedAt ?? this.heardAt;
    const heardKeys = characteristicsOf(values).filter(key => !this.learnedSince(key, at));
    const changedKeys = heardKeys.filter(key => values[key] !== this.values[key]);
    // A first value is no change in the device. A write counts even if it repeats the value.
    const actedKeys = source === 'write' ? heardKeys : changedKeys.filter(key => this.values[key] !== undefined);
    heardKeys.forEach(key => this.learnedAt[key] = at);
    actedKeys.forEach(key => this.changedAtMs[key] = this.clock.now());

    const changed = pick(values, changedKeys);
    const implied = this.impliedBy(pick(values, actedKeys), source === 'write');
    this.current = { ...this.current, reachable: true, characteristics: { ...this.values, ...changed, ...implied } };
    if (this.settlesDoubt(source, heardKeys, at)) {
      this.suspectSince = undefined;
      this.doubtShows = false;
    }
    return { source, heard: pick(values, heardKeys), changed };
  }

  private settlesDoubt(source: Source, keys: Characteristic[], at: number): boolean {
    if (at < (this.suspectSince ?? 0))
      return false;
    if (source === 'event')
      return keys.some(key => this.rules.stale.includes(key));
    return source === 'read' || !this.isCritical;
  }

  /** The values may have gone stale. A critical accessory shows that at once, and others at `showDoubt`. */
  suspect(): void {
    this.suspectSince = this.stamp();
    this.doubtShows ||= this.isCritical;
  }

  showDoubt(): void {
    this.doubtShows = this.suspectSince !== undefined;
  }

  /** Shows doubt until any read is answered, even one that is already under way. */
  doubt(): void {
    this.suspectSince ??= 0;
    this.doubtShows = true;
  }

  /** It didn't answer. `announced` is HomeKit's word for that, which outranks the answers still on their way. */
  lose(announced = false): void {
    if (announced)
      this.lostAt = this.stamp();
    if (this.isCritical)
      this.doubt();
    this.current = { ...this.current, reachable: false };
  }

  /** HomeKit says that it is back. Most tiles stay grey until it answers; a critical one says that it is updating. */
  regain(): void {
    this.suspect();
    if (this.isCritical)
      this.current = { ...this.current, reachable: true };
  }
}
