import type { Entry } from './live-store';
import type { Values } from '@/types/accessory';
import PQueue from 'p-queue';
import pTimeout from 'p-timeout';
import { gateway } from '../gateway';
import { mayBeEcho } from './echoes';
import { entriesOf, entryOf, isCurrent, isGuarded, nextStamp, setReachable, show } from './live-store';
import { confirmValues } from './reports';

const READ_TIMEOUT_MS = 10_000;

/** A flood of requests overwhelms bridges. */
const DEVICES_AT_ONCE = 6;

const queue = new PQueue({ concurrency: DEVICES_AT_ONCE });
const queued = new WeakSet<Entry>();
const unsubscribed = new WeakSet<Entry>();
const watcherCounts = new Map<string, number>();

const watchedEntries = (): Entry[] => entriesOf([...watcherCounts.keys()]);
const priorityOf = (entry: Entry): number => Number(isGuarded(entry.accessory));

function onReport(entry: Entry, values: Values): void {
  if (!isCurrent(entry))
    return;
  const wasSilent = !entry.accessory.reachable;
  const doubtful = mayBeEcho(entry, values);
  if (!doubtful) {
    if ('lockState' in values || 'alarmState' in values)
      entry.updating = false;
    confirmValues(entry, values);
  }
  if (wasSilent || doubtful)
    void refreshNow(entry);
}

export function markSilent(entry: Entry): void {
  setReachable(entry, false);
  entry.updating = isGuarded(entry.accessory);
  show(entry);
}

/** Renews the subscription and reads the device, ahead of the queue. It never rejects. */
export async function refreshNow(entry: Entry): Promise<void> {
  if (!isCurrent(entry))
    return;
  const { id } = entry.accessory;
  const askedAt = nextStamp();
  // Subscribing goes first, so that no change falls between the answer and the first event.
  const subscribed = watcherCounts.has(id) && gateway().subscribe(id, values => onReport(entry, values)).then(complete => unsubscribed[complete ? 'delete' : 'add'](entry));
  const read = gateway().read(id).then((values) => {
    // An answer from before the device dropped out doesn't show that it is back.
    if (askedAt < (entry.lostAt ?? 0))
      return;
    entry.updating &&= askedAt < (entry.doubtedAt ?? 0);
    confirmValues(entry, values, askedAt);
  });
  await pTimeout(Promise.all([read, subscribed]), { milliseconds: READ_TIMEOUT_MS }).catch(() => {
    if ((entry.heardAt ?? 0) < askedAt)
      markSilent(entry);
  });
}

export function refresh(entry: Entry): void {
  if (queued.has(entry))
    return;
  queued.add(entry);
  void queue.add(async () => {
    queued.delete(entry);
    // A row that has scrolled away no longer needs its turn.
    if (watcherCounts.has(entry.accessory.id))
      await refreshNow(entry);
  }, { priority: priorityOf(entry) });
}

/** A lock or alarm says "Updating…" from now until a read that starts later is answered. */
export function doubt(entry: Entry): void {
  if (!isGuarded(entry.accessory))
    return;
  entry.updating = true;
  entry.doubtedAt = nextStamp();
  show(entry);
}

export function doubtWatched(): void {
  watchedEntries().forEach(doubt);
}

function refreshAll(entries: Entry[]): void {
  // The queue starts its first tasks as they come, whatever their priority.
  [...entries].sort((a, b) => priorityOf(b) - priorityOf(a)).forEach(refresh);
}

export function refreshWatched(): void {
  refreshAll(watchedEntries());
}

/** Tries again the accessories that don't answer or send no events. A bridged one comes back unannounced. */
export function retryTroubled(): void {
  refreshAll(watchedEntries().filter(entry => entry.updating || !entry.accessory.reachable || unsubscribed.has(entry)));
}

export function onReachability(id: string, reachable: boolean): void {
  const entry = entryOf(id);
  if (!entry)
    return;
  if (!reachable) {
    entry.lostAt = nextStamp();
    return markSilent(entry);
  }
  // Other tiles stay grey until the device answers, since their values are as old as the outage.
  if (isGuarded(entry.accessory))
    setReachable(entry, true);
  doubt(entry);
  refresh(entry);
}

/** Keeps accessories up to date until the returned function is called. Watchers may overlap. */
export function watchAccessories(ids: string[]): () => void {
  const fresh = ids.filter(id => !watcherCounts.has(id));
  ids.forEach(id => watcherCounts.set(id, (watcherCounts.get(id) ?? 0) + 1));
  refreshAll(entriesOf(fresh));

  // React ends an effect before it starts the next. Letting go late keeps what both of them watch.
  return () => void Promise.resolve().then(() => ids.forEach(release));
}

function release(id: string): void {
  const remaining = (watcherCounts.get(id) ?? 0) - 1;
  if (remaining > 0)
    return void watcherCounts.set(id, remaining);
  watcherCounts.delete(id);
  void gateway().unsubscribe(id);
  const entry = entryOf(id);
  if (entry)
    doubt(entry);
}
