import type { WriteRules } from '@/lib/home/type-rules';
import type { Timers } from '@/lib/time/timers';
import type { Characteristic, Value, Values } from '@/types/accessory';
import { DriverError } from '@/lib/home/driver';
import { characteristicsOf } from '@/types/accessory';

export const SILENCE_MS = 5000;

const GATHER_MS = 400;

export type Write = { characteristic: Characteristic; value: Value };

/** `late` is set after the write was given up, and `overtaken` if another has been sent since. */
export type Answer = { late: boolean; overtaken: boolean };

type Device = {
  /** Sends a write. The result takes its acceptance. */
  send: (write: Write) => { answer: Promise<void>; accept: (how: Answer) => void };
  /** `tell` is false where a newer command stands in for the failed one, or the user was told already. */
  fail: (error: unknown, tell: boolean) => void;
  /** The overlay has changed. */
  show: () => void;
};

const valuesOf = (writes: Write[]): Values => Object.fromEntries(writes.map(({ characteristic, value }) => [characteristic, value]));

/** One accessory's writes, one at a time. A command that has begun is finished; those behind it merge, and the newest wins. */
export class WriteQueue {
  /** The rest of the command that has begun. Its first write is in flight. */
  private begun: Write[] = [];
  private waiting: Write[] = [];
  private lastSent?: Write;
  private deadline = 0;

  constructor(private readonly rules: WriteRules, private readonly timers: Timers, private readonly device: Device) {}

  /** What lies over the confirmed values, oldest first. */
  get overlays(): Values[] {
    return [this.begun.filter(write => !this.isReplaced(write, this.waiting)), this.waiting].filter(writes => writes.length > 0).map(valuesOf);
  }

  /** With `gather`, it waits a moment for another press. */
  add(changes: Values, gather: boolean): void {
    const writes = characteristicsOf(changes).map(characteristic => ({ characteristic, value: changes[characteristic] as Value }));
    this.waiting = this.merged(this.waiting, writes);
    // Further taps don't extend a silence, but there is none before the device has been asked something.
    if (this.begun.length === 0)
      this.restartSilence();
    this.device.show();
    if (gather)
      this.timers.set('gather', GATHER_MS, () => this.flush());
    else
      this.flush();
  }

  /** Stops gathering. */
  flush(): void {
    this.timers.clear('gather');
    if (this.begun.length === 0)
      this.sendNext();
  }

  drop(): void {
    this.timers.clear('silence', 'gather');
    this.begun = [];
    this.waiting = [];
  }

  private isReplaced({ characteristic }: Write, newer: Write[]): boolean {
    const { rivals } = this.rules;
    const own = rivals.find(group => group.includes(characteristic));
    const contradicts = (other: Characteristic): boolean => own !== undefined && rivals.some(group => group !== own && group.includes(other));
    return newer.some(other => other.characteristic === characteristic || contradicts(other.characteristic));
  }

  private merged(older: Write[], newer: Write[]): Write[] {
    const rank = (write: Write): number => this.rules.last.indexOf(write.characteristic);
    return [...older.filter(write => !this.isReplaced(write, newer)), ...newer].sort((a, b) => rank(a) - rank(b));
  }

  private restartSilence(): void {
    this.deadline = this.timers.clock.now() + SILENCE_MS;
    this.timers.set('silence', SILENCE_MS, () => this.timeOut());
  }

  private timeOut(): void {
    this.drop();
    this.device.fail(new DriverError('unreachable', `No answer within ${SILENCE_MS / 1000} s`), true);
  }

  private sendNext(): void {
    if (this.begun.length === 0 && !this.timers.has('gather'))
      [this.begun, this.waiting] = [this.waiting, []];
    const [write] = this.begun;
    if (!write)
      return;

    this.lastSent = write;
    const { answer, accept } = this.device.send(write);
    answer.then(() => {
      const late = this.begun[0] !== write;
      if (!late)
        this.begun = this.begun.slice(1);
      accept({ late, overtaken: this.lastSent !== write });
      if (!late)
        this.goOn();
    }, (error: unknown) => {
      if (this.begun[0] !== write)
        return this.device.fail(error, false);
      const replaced = this.isReplaced(write, this.waiting);
      // What was to follow the failed write follows the one that replaces it.
      if (replaced)
        this.waiting = this.merged(this.begun, this.waiting);
      this.begun = [];
      this.device.fail(error, !replaced);
      this.goOn();
    });
  }

  private goOn(): void {
    if (this.begun.length + this.waiting.length === 0)
      return this.timers.clear('silence');
    // After the app was suspended, an answer can come in before the overdue timer.
    if (this.timers.clock.now() > this.deadline)
      return this.timeOut();
    this.restartSilence();
    this.sendNext();
  }
}
