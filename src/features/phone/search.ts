import type { PhoneEntry } from './phone-entries';
import type { Wording } from '@/lib/i18n';
import type { PhoneItem } from '@/types/layout';
import { textsFor } from '@/lib/i18n';
import { createTextSearch } from '@/lib/text/search';
import { entryKey, sectionOf } from './phone-entries';

/** What people call this kind of thing, in the app's language and in English. `typeWords` holds synonyms, for the kinds that have any. */
function typeWordsOf(entry: PhoneEntry, language: string): string[] {
  const kinds = [entry.lastKnown.category, entry.variant, entry.targetType].filter(kind => kind !== undefined);
  const keys = [`section.${sectionOf(entry)}`, ...kinds.flatMap(kind => [`category.${kind}`, `typeWords.${kind}`])];
  return keys.flatMap(key => textsFor(key, language));
}

/** Finds entries by name, custom name, device, room and type. */
export function createSearch(entries: PhoneEntry[], items: PhoneItem[], { language }: Wording): (query: string) => PhoneEntry[] {
  const customNames = new Map(items.map(item => [entryKey(item), item.customName]));
  return createTextSearch(entries, entry => ({
    names: [entry.title, customNames.get(entryKey(entry))],
    more: [entry.parent, entry.lastKnown.roomName, ...typeWordsOf(entry, language)],
  }));
}
