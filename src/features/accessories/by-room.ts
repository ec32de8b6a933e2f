import type { Wording } from '@/lib/i18n';

export type Titled<T> = { title: string; entries: T[] };

/** Rooms in alphabetical order, with the entries that have none last. */
export function byRoom<T>(entries: T[], roomOf: (entry: T) => string, { t, locale }: Wording): Titled<T>[] {
  const { compare } = new Intl.Collator(locale, { numeric: true });
  const rooms = new Map<string, T[]>();
  for (const entry of entries) {
    const inRoom = rooms.get(roomOf(entry)) ?? [];
    inRoom.push(entry);
    rooms.set(roomOf(entry), inRoom);
  }
  return [...rooms]
    .sort(([a], [b]) => Number(!a) - Number(!b) || compare(a, b))
    .map(([room, inRoom]) => ({ title: room || t('common.noRoom'), entries: inRoom }));
}
