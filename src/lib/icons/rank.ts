import type { CatalogueIcon } from './catalogue';
import type { Scores } from './word-index';
import { allIcons } from './catalogue';
import { lookUp, lookUpSlip } from './word-index';
import { singular, withoutEnding, wordsOf } from './words';

export type RankedIcon = { icon: CatalogueIcon; score: number };

export type Tolerance = {
  /** A word of this length or more also matches the start of longer ones. */
  shortestPrefix: number;
  /** A word that matches nothing may have a slip in it, or another ending. */
  guess: boolean;
};

// These bound the work that a pasted page can cause.
const maxCharacters = 500;
const maxWords = 6;
const maxWordLength = 30;

// Beside other words these say nothing about what to draw, though they count within a phrase such as "living room".
const fillers = new Set(['an', 'and', 'at', 'by', 'for', 'in', 'my', 'of', 'on', 'our', 'room', 'the', 'to', 'with']);

/** The words of a text that are worth looking up. */
export function queryWords(text: string): string[] {
  return wordsOf(text.trim().slice(0, maxCharacters)).filter(word => word.length <= maxWordLength).slice(0, maxWords);
}

export function isMeaningful(word: string): boolean {
  return word.length > 1 && !fillers.has(word);
}

function matchWord(word: string, { shortestPrefix, guess }: Tolerance): Scores {
  const scores = lookUp(word, word.length >= shortestPrefix);
  if (scores.size > 0 || !guess)
    return scores;
  const slips = lookUpSlip(word);
  const root = withoutEnding(singular(word));
  return slips.size === 0 && root ? lookUp(root, true) : slips;
}

// Runs of words may be one name: "coffee machine" in "old coffee machine".
function matchPhrases(words: string[]): Scores[] {
  return words.flatMap((_, start) => [2, 3, 4]
    .filter(length => start + length <= words.length)
    .map(length => lookUp(words.slice(start, start + length).join(''), start + length === words.length)));
}

/** Every icon that matches any of the words, best first. Ties keep the catalogue's order. */
export function rankIcons(words: string[], tolerance: Tolerance): RankedIcon[] {
  // Alone, a letter or a filler is the start of a word: "the" on the way to "thermostat".
  const meaningful = words.length > 1 ? words.filter(isMeaningful) : words;
  const matches = [...[...new Set(meaningful)].map(word => matchWord(word, tolerance)), ...matchPhrases(words)];

  return allIcons
    .map((icon, id) => {
      const scores = matches.flatMap(match => match.get(id) ?? []);
      // Matching more of the query counts for more than matching one word well.
      return { icon, score: scores.length * scores.reduce((sum, score) => sum + score, 0) };
    })
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
}
