import type { Entry } from './live-store';
import type { Characteristic, Value, Values } from '@/types/accessory';
import { characteristicsOf } from '@/types/accessory';

const ECHO_MS = 3000;

const sent = new WeakMap<Entry, { characteristic: Characteristic; value: Value; at: number }[]>();

const recentlySent = (entry: Entry) => (sent.get(entry) ?? []).filter(({ at }) => Date.now() - at < ECHO_MS);

export function noteSent(entry: Entry, characteristic: Characteristic, value: Value): void {
  if (typeof value === 'number')
    sent.set(entry, [...recentlySent(entry), { characteristic, value, at: Date.now() }]);
}

/** Some bridges report each value of a drag after the last one was accepted. Such a report may be old news. */
export function mayBeEcho(entry: Entry, report: Values): boolean {
  return sent.has(entry) && characteristicsOf(report).some(key => entry.pending[key] === undefined
    && report[key] !== entry.accessory.characteristics[key]
    && recentlySent(entry).some(({ characteristic, value }) => characteristic === key && value === report[key]));
}
