import type { Wording } from '@/lib/i18n';

export type Titled<T> = { title: string; entries: T[] };

/** Rooms in alphabetical order, with the entries that have none last. */
export function byRoom<T>(entries: T[], roomOf: (entry: T) => string, { t, locale }: Wording): Titled<T>[] {
  const { compare } = new Intl.Collator(locale, { numeric: true });
  return [...new Set(entries.map(roomOf))]
    .sort((a, b) => Number(!a) - Number(!b) || compare(a, b))
    .map(room => ({ title: room || t('common.noRoom'), entries: entries.filter(entry => roomOf(entry) === room) }));
}
