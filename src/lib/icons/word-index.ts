import type { SearchResult } from 'minisearch';
import type { IconLanguage, IconWords } from './languages';
import MiniSearch from 'minisearch';
import { knownStart, spellingsOf, splitCompound, stemmer, wordsOf } from './words';

/** What a match is worth in each field. A whole phrase is indexed without its spaces, so "nightlight" is "night light". */
export const fieldWeights = { wholeLabel: 10, wholeAlias: 8, label: 6, alias: 4, wholeRelated: 3, related: 2 };

type Field = keyof typeof fieldWeights;
type IndexedIcon = Record<Field, string> & { id: string };

/** Scores by icon key. */
export type Scores = Map<string, number>;

/** The words of one language. */
export type WordIndex = {
  /** Icons that have the word, in the singular or plural, or with `prefix`, a word that starts with it. */
  lookUp: (word: string, prefix: boolean) => Scores;
  /** Icons that have a word one slip away: a letter wrong, missing, extra or swapped with the next. */
  lookUpSlip: (word: string) => Scores;
  /** The known parts of a compound: its head, which says what the thing is, and its start. */
  partsOf: (word: string) => { head?: string; start?: string };
  stem: (word: string) => string;
  fillers: Set<string>;
};

const pluralFactor = 0.95;
const prefixFactor = 0.5;
const shortestSlip = 3;

// An icon counts its best match alone. MiniSearch's own score adds them up, which favours icons with many words.
function scoreResults(results: SearchResult[], closeness: (term: string) => number): Scores {
  const scores: Scores = new Map();
  for (const { id, match } of results) {
    for (const [term, fields] of Object.entries(match)) {
      const weight = Math.max(...fields.map(field => fieldWeights[field as Field]));
      scores.set(id, Math.max(scores.get(id) ?? 0, weight * closeness(term)));
    }
  }
  return scores;
}

function buildIndex({ grammar, icons }: IconLanguage): WordIndex {
  const stem = stemmer(grammar);
  const spelled = (phrases: string[]) => phrases.flatMap(phrase => spellingsOf(phrase, grammar));
  // Stems are marked, so that the very word wins: "Schrank" is a cupboard before it is the stem of "Schranke".
  const stemTerm = (word: string) => `${stem(word)}~`;
  const withStems = (terms: string[]) => [...new Set([...terms, ...terms.map(stemTerm)])];

  const phrases = grammar.compounds ? Object.values(icons).flatMap(({ label, aliases, related }) => [label, ...aliases, ...related]) : [];
  const vocabulary = new Set(spelled(phrases).flat().map(stem));
  const isKnown = (part: string) => vocabulary.has(stem(part));
  const split = (word: string) => grammar.compounds ? splitCompound(word, isKnown) : undefined;

  function partsOf(word: string) {
    const { head, modifier } = split(word) ?? {};
    return { head, start: modifier ?? knownStart(word, isKnown) };
  }

  // A compound's head counts as one of its words, so "Lampe" finds "Stehlampe".
  function termsOf(texts: string[]) {
    const spellings = spelled(texts);
    const heads = spellings.flat().flatMap(word => split(word)?.head ?? []);
    return {
      whole: withStems(spellings.map(words => words.join(''))).join(' '),
      parts: withStems([...spellings.filter(words => words.length > 1).flat(), ...heads]).join(' '),
    };
  }

  function toIndexed([id, words]: [string, IconWords]): IndexedIcon {
    const { whole: wholeLabel, parts: label } = termsOf([words.label]);
    const { whole: wholeAlias, parts: alias } = termsOf(words.aliases);
    const { whole: wholeRelated, parts: related } = termsOf(words.related);
    return { id, wholeLabel, label, wholeAlias, alias, wholeRelated, related };
  }

  const index = new MiniSearch<IndexedIcon>({ fields: Object.keys(fieldWeights), tokenize: text => text.split(' '), processTerm: term => term });
  index.addAll(Object.entries(icons).map(toIndexed));

  function lookUp(word: string, prefix: boolean): Scores {
    const singular = stemTerm(word);
    const results = index.search(`${word} ${singular}`, { prefix: term => prefix && term === word });
    return scoreResults(results, (term) => {
      if (term === word)
        return 1;
      return term === singular ? pluralFactor : prefixFactor;
    });
  }

  function lookUpSlip(word: string): Scores {
    if (word.length < shortestSlip)
      return new Map();
    // MiniSearch counts a swap as two edits, so each one is spelled out.
    const swaps = Array.from({ length: word.length - 1 }, (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2));
    const results = index.search({ queries: [{ queries: [word, stemTerm(word)], fuzzy: 1 }, ...swaps] });
    return scoreResults(results, (term) => {
      if (swaps.includes(term))
        return 0.8;
      // People seldom get the first letter wrong.
      return term[0] === word[0] ? 0.7 : 0.4;
    });
  }

  return { lookUp, lookUpSlip, partsOf, stem, fillers: new Set(grammar.fillers.flatMap(wordsOf)) };
}

const indexes = new Map<IconLanguage, WordIndex>();

/** Built on first use. */
export function wordIndex(language: IconLanguage): WordIndex {
  const index = indexes.get(language) ?? buildIndex(language);
  indexes.set(language, index);
  return index;
}
