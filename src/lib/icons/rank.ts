import type { Scores, WordIndex } from './word-index';
import { allIcons } from './catalogue';
import { english, iconLanguage } from './languages';
import { wordIndex } from './word-index';
import { firstWords, withoutEnding } from './words';

export type RankedIcon = { key: string; score: number };

export type Tolerance = {
  /** A word of this length or more also matches the start of longer ones. */
  shortestPrefix: number;
  /** A word that matches nothing may have a slip in it, or another ending. */
  guess: boolean;
};

/** The app's language, and English where that is another. */
type Indexes = { own: WordIndex; english?: WordIndex };

const maxWords = 6;
/** An English label counts for a little less than an alias in the app's language. */
const englishFactor = 0.75;
/** A "Teichpumpe" is a pump before it is a pond. */
const startFactor = 0.8;

function indexesFor(code: string): Indexes {
  const language = iconLanguage(code);
  return { own: wordIndex(language), english: language === english ? undefined : wordIndex(english) };
}

/** The words of a text that are worth looking up. */
export function queryWords(text: string): string[] {
  return firstWords(text, maxWords);
}

/** Fillers count only within a phrase, such as "living room". */
export function isMeaningful(word: string, code: string): boolean {
  const { own, english } = indexesFor(code);
  return word.length > 1 && !own.fillers.has(word) && !english?.fillers.has(word);
}

function bestOf(scores: Scores, others: Scores | undefined, factor: number): Scores {
  others?.forEach((score, key) => scores.set(key, Math.max(scores.get(key) ?? 0, score * factor)));
  return scores;
}

function lookUp(word: string, prefix: boolean, { own, english }: Indexes): Scores {
  // A whole word of the app's language is not the start of an English one: "Tür" is no turtle.
  const englishScores = english?.lookUp(word, prefix && own.lookUp(word, false).size === 0);
  return bestOf(own.lookUp(word, prefix), englishScores, englishFactor);
}

/** One set of scores for a word, or one for each part of a compound. */
function matchWord(word: string, { shortestPrefix, guess }: Tolerance, indexes: Indexes): Scores[] {
  const { own, english } = indexes;
  const scores = lookUp(word, word.length >= shortestPrefix, indexes);
  if (scores.size > 0)
    return [scores];

  const slips: Scores = guess ? bestOf(own.lookUpSlip(word), english?.lookUpSlip(word), englishFactor) : new Map();
  if (slips.size > 0)
    return [slips];

  const { head, start } = own.partsOf(word);
  // A start alone is a guess: a "Baumann" is no tree.
  if (head || (start && guess))
    return [head ? own.lookUp(head, false) : new Map(), bestOf(new Map(), start ? own.lookUp(start, false) : undefined, startFactor)];

  const root = guess && withoutEnding(own.stem(word));
  return root ? [lookUp(root, true, indexes)] : [];
}

// Runs of words may be one name: "coffee machine" in "old coffee machine".
function matchPhrases(words: string[], indexes: Indexes): Scores[] {
  return words.flatMap((_, start) => [2, 3, 4]
    .filter(length => start + length <= words.length)
    .map(length => lookUp(words.slice(start, start + length).join(''), start + length === words.length, indexes)));
}

/** Every icon that matches any of the words, best first. Ties keep the catalogue's order. */
export function rankIcons(words: string[], tolerance: Tolerance, code: string): RankedIcon[] {
  const indexes = indexesFor(code);
  // Alone, a letter or a filler is the start of a word: "the" on the way to "thermostat".
  const meaningful = words.length > 1 ? words.filter(word => isMeaningful(word, code)) : words;
  const matches = [...[...new Set(meaningful)].flatMap(word => matchWord(word, tolerance, indexes)), ...matchPhrases(words, indexes)];

  return allIcons
    .filter(({ key }) => matches.some(match => match.has(key)))
    .map(({ key }) => {
      const scores = matches.flatMap(match => match.get(key) ?? []);
      // Matching more of the query counts for more than matching one word well.
      return { key, score: scores.length * scores.reduce((sum, score) => sum + score, 0) };
    })
    .sort((a, b) => b.score - a.score);
}
