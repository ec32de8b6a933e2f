import type { DeviceKind } from './device-kinds';
import type { IconLanguage, NameRole } from './languages';
import { iconLanguages, nameRoles } from './languages';
import { firstWords, spellingsOf, splitCompound, stemmer } from './words';

/** An icon that a phrase calls for on one kind of device. Of several in a name, the lowest `row` wins. */
export type KindIcon = { key: string; row: number };

/** What one language knows about a phrase. */
type Meaning = {
  language: IconLanguage;
  /** The icons that have it as their label, then those that have it as an alias. */
  keys: string[];
  role?: NameRole;
  byKind: Partial<Record<DeviceKind, KindIcon>>;
};

/** A word or phrase of a name, with its meaning in each language that has one. */
export type Term = { text: string; meanings: Meaning[] };

type Lexicon = { language: IconLanguage; stem: (word: string) => string; exact: Map<string, Meaning>; byStem: Map<string, Meaning> };

const maxWords = 12;
const longestPhrase = 4;
const shortestPlural = 3;

function buildLexicon(language: IconLanguage): Lexicon {
  const { grammar, names, icons } = language;
  const exact = new Map<string, Meaning>();

  function meaningsOf(phrases: string[]): Meaning[] {
    return phrases.flatMap(phrase => spellingsOf(phrase, grammar)).map((words) => {
      const text = words.join('');
      const meaning = exact.get(text) ?? { language, keys: [], byKind: {} };
      exact.set(text, meaning);
      return meaning;
    });
  }

  for (const [key, { label }] of Object.entries(icons))
    meaningsOf([label]).forEach(meaning => meaning.keys.push(key));
  for (const [key, { aliases }] of Object.entries(icons))
    meaningsOf(aliases).forEach(meaning => meaning.keys.push(key));
  for (const role of nameRoles)
    meaningsOf(names[role]).forEach(meaning => meaning.role = role);
  for (const [kind, rows] of Object.entries(names.byKind)) {
    for (const [row, [key, phrases]] of Object.entries(rows).entries())
      meaningsOf(phrases).forEach(meaning => meaning.byKind[kind as DeviceKind] = { key, row });
  }

  const stem = stemmer(grammar);
  const byStem = new Map([...exact].reverse().map(([text, meaning]) => [stem(text), meaning]));
  return { language, stem, exact, byStem };
}

let built: Lexicon[] | undefined;

/** Every language's, since a home's names needn't be in the app's language. Built on first use. */
export function lexicons(): Lexicon[] {
  built ??= Object.values(iconLanguages).map(buildLexicon);
  return built;
}

function termFor(words: string[], among = lexicons()): Term {
  const text = words.join('');
  const exact = among.flatMap(lexicon => lexicon.exact.get(text) ?? []);
  // A letter that stands alone is no plural ending: "Ladegerät E-Bike".
  if (exact.length > 0 || (words.at(-1) ?? '').length < shortestPlural)
    return { text, meanings: exact };
  return { text, meanings: among.flatMap(({ stem, byStem }) => byStem.get(stem(text)) ?? []) };
}

export function hasRole({ meanings }: Term, ...roles: NameRole[]): boolean {
  return meanings.some(({ role }) => role !== undefined && roles.includes(role));
}

/** A "Kaffeetisch" is only a table, but in "Spiegellicht" or "Radiosteckdose" the start matters. */
function compoundTerms(word: string): Term[] {
  for (const lexicon of lexicons().filter(({ language }) => language.grammar.compounds)) {
    const compound = splitCompound(word, part => termFor([part], [lexicon]).meanings.length > 0);
    if (!compound)
      continue;
    const head = termFor([compound.head], [lexicon]);
    return compound.modifier && hasRole(head, 'lights', 'asides') ? [termFor([compound.modifier]), head] : [head];
  }
  return [{ text: word, meanings: [] }];
}

/** Reads a name from the left, taking the longest known phrase each time. */
export function termsOf(name: string): Term[] {
  // "Lamp2" is numbered, while "AC1200" is a model.
  const words = firstWords(name, maxWords).map(word => word.replace(/^(\D{4,})\d\d?$/, '$1'));
  const terms: Term[] = [];
  while (words.length > 0) {
    const starts = words.slice(0, longestPhrase).map((_, last) => termFor(words.slice(0, last + 1)));
    const last = starts.map(({ meanings }) => meanings.length > 0).lastIndexOf(true);
    const known = starts[last];
    terms.push(...known ? [known] : compoundTerms(words[0] ?? ''));
    words.splice(0, Math.max(1, last + 1));
  }
  return terms;
}
