import type { Accessory, Characteristic, LiveAccessory, Values } from '@/types/accessory';
import { create } from 'zustand';
import { characteristicsOf } from '@/types/accessory';

/** Device reports are drawn together, at most this often. Taps, locks and alarms never wait. */
const REPORT_INTERVAL_MS = 250;

/** All that is known of one accessory. It is changed in place, and then shown. */
export type Entry = {
  /** Holds the confirmed values. */
  accessory: Accessory;
  /** Values that were asked for and are not accepted yet. */
  pending: Values;
  /** Set while a curtain, lock or alarm is on its way. */
  travel?: { goal: Values; deadline: ReturnType<typeof setTimeout> };
  updating: boolean;
  /** When each confirmed value was learned, by `nextStamp`. Cached values have none. */
  stamps: Partial<Record<Characteristic, number>>;
  /** When the device was last heard from, last reported unreachable, and last put in doubt. */
  heardAt?: number;
  lostAt?: number;
  doubtedAt?: number;
};

const entries = new Map<string, Entry>();
const unshown = new Set<Entry>();
let flushTimer: ReturnType<typeof setTimeout> | undefined;
let stamp = 0;

/** The active home's accessories as screens show them. Never stored. */
export const useLiveAccessories = create<Record<string, LiveAccessory>>(() => ({}));

export function useLiveAccessory(id: string | undefined): LiveAccessory | undefined {
  return useLiveAccessories(accessories => accessories[id ?? '']);
}

/** Orders requests and answers among themselves, whatever the wall clock does. */
export const nextStamp = (): number => ++stamp;

export const entryOf = (id: string): Entry | undefined => entries.get(id);

export const entriesOf = (ids: string[]): Entry[] => ids.flatMap(id => entries.get(id) ?? []);

/** False once its home was left or its accessory removed: late answers then go nowhere. */
export const isCurrent = (entry: Entry): boolean => entries.get(entry.accessory.id) === entry;

export function isGuarded({ category }: Accessory): boolean {
  return category === 'lock' || category === 'alarm';
}

export function shownValues({ accessory, travel, pending }: Entry): Values {
  return { ...accessory.characteristics, ...travel?.goal, ...pending };
}

function toLive(entry: Entry): LiveAccessory {
  const { accessory, pending, travel, updating } = entry;
  const setsOff = (pending.targetPosition ?? pending.lockTarget ?? pending.alarmTarget) !== undefined;
  return {
    ...accessory,
    characteristics: shownValues(entry),
    pending: characteristicsOf(pending).length > 0,
    travelling: (setsOff || travel !== undefined) && !pending.hold,
    updating,
  };
}

// Keeping the old object where nothing differs spares its tile a render.
function keepIfSame(old: LiveAccessory | undefined, next: LiveAccessory): LiveAccessory {
  const same = old?.limits === next.limits
    && (['reachable', 'pending', 'travelling', 'updating'] as const).every(field => old[field] === next[field])
    && characteristicsOf(next.limits).every(key => old.characteristics[key] === next.characteristics[key]);
  return same ? old : next;
}

export function show(...changed: Entry[]): void {
  const shown = useLiveAccessories.getState();
  const news = changed.filter(isCurrent).map(entry => keepIfSame(shown[entry.accessory.id], toLive(entry))).filter(live => live !== shown[live.id]);
  if (news.length > 0)
    useLiveAccessories.setState(Object.fromEntries(news.map(live => [live.id, live])));
}

function flush(): void {
  flushTimer = unshown.size > 0 ? setTimeout(flush, REPORT_INTERVAL_MS) : undefined;
  const changed = [...unshown];
  unshown.clear();
  show(...changed);
}

/** The first report after a quiet spell shows at once; those that follow it are gathered. */
export function showSoon(entry: Entry): void {
  if (isGuarded(entry.accessory))
    return show(entry);
  unshown.add(entry);
  flushTimer ??= setTimeout(flush, 0);
}

export function setReachable(entry: Entry, reachable: boolean): void {
  entry.accessory = { ...entry.accessory, reachable };
}

/** Takes the framework's list. What a device itself has told us outranks the cache that comes with it. */
export function loadAccessories(accessories: Accessory[]): void {
  const previous = new Map(entries);
  entries.clear();
  for (const listed of accessories) {
    const entry: Entry = previous.get(listed.id) ?? { accessory: listed, pending: {}, updating: isGuarded(listed), stamps: {} };
    const { reachable, characteristics } = entry.accessory;
    const learned = characteristicsOf(entry.stamps).filter(key => key in listed.limits).map(key => [key, characteristics[key]]);
    entry.accessory = { ...listed, reachable, characteristics: { ...listed.characteristics, ...Object.fromEntries(learned) } };
    entries.set(listed.id, entry);
  }
  useLiveAccessories.setState(Object.fromEntries([...entries].map(([id, entry]) => [id, toLive(entry)])), true);
}
