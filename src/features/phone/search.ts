import type { PhoneEntry } from './phone-entries';
import type { Wording } from '@/lib/i18n';
import type { PhoneItem } from '@/types/layout';
import { textsFor } from '@/lib/i18n';
import { foldText } from '@/lib/text/fold';
import { entryKey, sectionOf } from './phone-entries';

/** What people call this kind of thing, in the app's language and in English. A kind without words of its own still has its section's. */
function typeWordsOf(entry: PhoneEntry, language: string): string[] {
  const kinds = [entry.lastKnown.category, entry.variant, entry.targetType].filter(kind => kind !== undefined);
  const keys = [`section.${sectionOf(entry)}`, ...kinds.flatMap(kind => [`category.${kind}`, `typeWords.${kind}`])];
  return foldText(keys.flatMap(key => textsFor(key, language)).join(' ')).split(/[\s,]+/);
}

/**
 * Finds the entries that match every word of a query, in any order. Names, rooms and the category match anywhere,
 * and the other words for a type from their start. Name matches lead.
 */
export function createSearch(entries: PhoneEntry[], items: PhoneItem[], { language }: Wording): (query: string) => PhoneEntry[] {
  const customNames = new Map(items.map(item => [entryKey(item), item.customName]));
  const wordsByType = new Map<string, string[]>();

  const index = entries.map((entry) => {
    const { category, roomName } = entry.lastKnown;
    const type = [entry.targetType, category, entry.variant].join();
    const typeWords = wordsByType.get(type) ?? typeWordsOf(entry, language);
    wordsByType.set(type, typeWords);
    const [categoryName] = textsFor(`category.${category}`, language);
    const names = foldText(`${entry.title} ${customNames.get(entryKey(entry)) ?? ''}`);
    return { entry, names, typeWords, text: `${names} ${foldText([entry.parent, roomName, categoryName].join(' '))}` };
  });

  return (query) => {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0)
      return [];
    const found = index.filter(({ text, typeWords }) => words.every(word => text.includes(word) || typeWords.some(known => known.startsWith(word))));
    const byName = ({ names }: { names: string }): boolean => words.every(word => names.includes(word));
    return [...found.filter(byName), ...found.filter(match => !byName(match))].map(({ entry }) => entry);
  };
}
