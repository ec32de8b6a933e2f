import type { SearchOptions, SearchResult } from 'minisearch';
import type { CatalogueIcon } from './catalogue';
import MiniSearch from 'minisearch';
import { allIcons } from './catalogue';
import { singular, wordsOf } from './words';

/** What a match is worth in each field. A whole phrase is indexed without its spaces, so "nightlight" is "night light". */
export const fieldWeights = { wholeLabel: 10, wholeAlias: 8, label: 6, alias: 4, wholeRelated: 3, related: 2 };

type Field = keyof typeof fieldWeights;
type IndexedIcon = Record<Field, string> & { id: number };

/** Scores by position in `allIcons`. */
export type Scores = Map<number, number>;

const pluralFactor = 0.95;
const prefixFactor = 0.5;
const shortestSlip = 3;

let index: MiniSearch<IndexedIcon> | undefined;

function termsOf(phrases: string[]) {
  const words = phrases.map(wordsOf);
  const withSingulars = (terms: string[]) => [...new Set([...terms, ...terms.map(singular)])].join(' ');
  return {
    whole: withSingulars(words.map(phrase => phrase.join(''))),
    parts: withSingulars(words.filter(phrase => phrase.length > 1).flat()),
  };
}

function toIndexed(icon: CatalogueIcon, id: number): IndexedIcon {
  const { whole: wholeLabel, parts: label } = termsOf([icon.label]);
  const { whole: wholeAlias, parts: alias } = termsOf(icon.aliases);
  const { whole: wholeRelated, parts: related } = termsOf(icon.related);
  return { id, wholeLabel, label, wholeAlias, alias, wholeRelated, related };
}

export function wordIndex(): MiniSearch<IndexedIcon> {
  if (!index) {
    index = new MiniSearch<IndexedIcon>({
      fields: Object.keys(fieldWeights),
      tokenize: text => text.split(' '),
      processTerm: term => term,
    });
    index.addAll(allIcons.map(toIndexed));
  }
  return index;
}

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

/** Icons that have the word, in the singular or plural, or with `prefix`, a word that starts with it. */
export function lookUp(word: string, prefix: boolean): Scores {
  const stem = singular(word);
  const options: SearchOptions = { prefix: term => prefix && term === word };
  return scoreResults(wordIndex().search(stem === word ? word : `${word} ${stem}`, options), (term) => {
    if (term === word)
      return 1;
    return term === stem ? pluralFactor : prefixFactor;
  });
}

/** Icons that have a word one slip away: a letter wrong, missing, extra or swapped with the next. */
export function lookUpSlip(word: string): Scores {
  if (word.length < shortestSlip)
    return new Map();
  // MiniSearch counts a swap as two edits, so each one is spelled out.
  const swaps = Array.from({ length: word.length - 1 }, (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2));
  const results = wordIndex().search({ queries: [{ queries: [word, singular(word)], fuzzy: 1 }, ...swaps] });
  return scoreResults(results, (term) => {
    if (swaps.includes(term))
      return 0.8;
    // People seldom get the first letter wrong.
    return term[0] === word[0] ? 0.7 : 0.4;
  });
}
