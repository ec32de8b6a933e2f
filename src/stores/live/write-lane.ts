import type { Entry } from './live-store';
import type { Characteristic, Value, Values } from '@/types/accessory';
import pTimeout from 'p-timeout';
import { showToast } from '@/components/ui';
import { DriverError } from '@/lib/home/driver';
import { useWording } from '@/lib/i18n';
import { characteristicsOf } from '@/types/accessory';
import { gateway } from '../gateway';
import { displayName } from '../layout/customization';
import { noteSent } from './echoes';
import { nextStamp, show } from './live-store';
import { confirmValues } from './reports';
import { markSilent, refreshNow } from './sync';
import { travelAfterWrite } from './travel';

export const CONFIRM_TIMEOUT_MS = 5000;

type Write = { characteristic: Characteristic; value: Value; deadline: number };

/** One write of a lane is in flight at a time, and the newest value of each characteristic waits behind it. */
type Lane = {
  waiting: Map<Characteristic, Write>;
  newest: Map<Characteristic, Write>;
  busy: boolean;
  gathering?: ReturnType<typeof setTimeout>;
};

/**
 * Characteristics that are written one after the other, each in the lane of the one that goes last.
 * Power before brightness flashes the old level; hue beside saturation gives some lamps a wrong colour.
 */
const goesBefore: Partial<Record<Characteristic, Characteristic>> = { brightness: 'on', speed: 'on', mode: 'on', saturation: 'hue' };

const lanes = new WeakMap<Entry, Partial<Record<Characteristic, Lane>>>();

function laneOf(entry: Entry, characteristic: Characteristic): Lane {
  const own = lanes.get(entry) ?? {};
  lanes.set(entry, own);
  return own[goesBefore[characteristic] ?? characteristic] ??= { waiting: new Map(), newest: new Map(), busy: false };
}

const isNewest = (lane: Lane, write: Write): boolean => lane.newest.get(write.characteristic) === write;

function dropOverlay(entry: Entry, lane: Lane, write: Write): void {
  if (isNewest(lane, write))
    delete entry.pending[write.characteristic];
}

/** Rejects when the write fails or its time is up. An answer that comes later still counts. */
async function send(entry: Entry, lane: Lane, write: Write): Promise<void> {
  const { characteristic, value, deadline } = write;
  const milliseconds = deadline - Date.now();
  if (milliseconds <= 0)
    throw new DriverError('unreachable', 'The write waited too long');

  const written: Values = { [characteristic]: value };
  const before = entry.accessory.characteristics;
  const sentAt = nextStamp();
  let late = false;

  noteSent(entry, characteristic, value);
  const answered = gateway().write(entry.accessory.id, characteristic, value).then(() => {
    // A report that crossed the write may be older or newer than it. Only the device can say.
    const crossed = (entry.stamps[characteristic] ?? 0) > sentAt && entry.accessory.characteristics[characteristic] !== value;
    const wasSilent = !entry.accessory.reachable;
    confirmValues(entry, written, late ? sentAt : undefined);
    dropOverlay(entry, lane, write);
    if (!late || isNewest(lane, write))
      travelAfterWrite(entry, written, before);
    show(entry);
    if (!late && (wasSilent || (crossed && isNewest(lane, write))))
      void refreshNow(entry);
  }).finally(() => {
    if (late)
      void refreshNow(entry);
  });

  await pTimeout(answered, {
    milliseconds: Math.min(milliseconds, CONFIRM_TIMEOUT_MS),
    fallback: () => {
      late = true;
      throw new DriverError('unreachable', 'The write was not confirmed in time');
    },
  });
}

function revert(entry: Entry, lane: Lane, writes: Write[], error: unknown): void {
  writes.forEach(write => dropOverlay(entry, lane, write));
  if (error instanceof DriverError && error.kind === 'unreachable')
    markSilent(entry);
  show(entry);
  showToast(useWording.getState().t('toast.unreachable', { name: displayName(entry.accessory) }));
  void refreshNow(entry);
}

async function drain(entry: Entry, lane: Lane): Promise<void> {
  if (lane.busy)
    return;
  lane.busy = true;
  while (lane.waiting.size > 0 && lane.gathering === undefined) {
    const batch = [...lane.waiting.values()].sort((a, b) => Number(b.characteristic in goesBefore) - Number(a.characteristic in goesBefore));
    lane.waiting.clear();
    for (const [index, write] of batch.entries()) {
      try {
        await send(entry, lane, write);
      }
      catch (error) {
        const rest = batch.slice(index);
        if (isNewest(lane, write))
          revert(entry, lane, rest, error);
        else // A newer tap stands, and what was to follow this write follows that one.
          rest.filter(next => isNewest(lane, next)).forEach(next => lane.waiting.set(next.characteristic, next));
        break;
      }
    }
  }
  lane.busy = false;
}

/** Shows the changes at once, and sends them as soon as their lanes are free and `gatherMs` passed without another. */
export function enqueue(entry: Entry, changes: Values, gatherMs = 0): void {
  const deadline = Date.now() + CONFIRM_TIMEOUT_MS;
  const touched = new Set<Lane>();
  for (const characteristic of characteristicsOf(changes)) {
    const write: Write = { characteristic, value: changes[characteristic] as Value, deadline };
    const lane = laneOf(entry, characteristic);
    lane.waiting.set(characteristic, write);
    lane.newest.set(characteristic, write);
    touched.add(lane);
  }
  Object.assign(entry.pending, changes);
  show(entry);

  for (const lane of touched) {
    const start = (): void => {
      lane.gathering = undefined;
      void drain(entry, lane);
    };
    clearTimeout(lane.gathering);
    if (gatherMs > 0)
      lane.gathering = setTimeout(start, gatherMs);
    else
      start();
  }
}
