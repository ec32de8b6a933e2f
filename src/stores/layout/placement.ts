import type { Persisted } from '../persisted';
import type { StoredRecord } from '@/lib/storage/record';
import type { Accessory } from '@/types/accessory';
import type { LastKnown, Widget } from '@/types/layout';
import { randomUUID } from 'expo-crypto';
import { activeHomeId } from '../launch-store';

// What widgets and phone items have in common.

type Placed = Pick<Widget, 'id' | 'homeId' | 'sortIndex' | 'lastKnown'>;

export const bySortIndex = (a: Placed, b: Placed): number => a.sortIndex - b.sortIndex;

export function inOrder<T extends Placed>(record: StoredRecord<T[]>): StoredRecord<T[]> {
  return { ...record, value: [...record.value].sort(bySortIndex) };
}

export function lastKnownOf({ name, roomName, category }: Accessory): LastKnown {
  return { name, roomName, category };
}

export function isSameAs(lastKnown: LastKnown | undefined, { name, roomName, category }: Accessory): boolean {
  return lastKnown?.name === name && lastKnown.roomName === roomName && lastKnown.category === category;
}

/** Gives each draft an id and a place after the existing entries. */
export function appended<T extends Placed>(entries: T[], drafts: Omit<T, 'id' | 'homeId' | 'sortIndex'>[]): T[] {
  const next = (entries.at(-1)?.sortIndex ?? -1) + 1;
  return [...entries, ...drafts.map((draft, offset) => ({ ...draft, id: randomUUID(), homeId: activeHomeId(), sortIndex: next + offset }) as T)];
}

export function patched<T extends { id: string }>(entries: T[], id: string, change: Partial<T>): T[] {
  return entries.map(entry => entry.id === id ? { ...entry, ...change } : entry);
}

/** Follows renames and moves made in the Home app. It writes only when there is one. */
export function rememberAccessories<T extends Placed>(list: Persisted<T[]>, accessoryOf: (entry: T) => Accessory | undefined): void {
  list.update((entries) => {
    const next = entries.map((entry) => {
      const accessory = accessoryOf(entry);
      return accessory && !isSameAs(entry.lastKnown, accessory) ? { ...entry, lastKnown: lastKnownOf(accessory) } : entry;
    });
    return next.some((entry, index) => entry !== entries[index]) ? next : entries;
  });
}
