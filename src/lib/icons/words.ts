import type { Grammar } from './languages';
import { foldText } from '@/lib/text/fold';

// These bound the work that a pasted page can cause.
const maxCharacters = 500;
const maxWordLength = 40;

const shortestPart = 3;
/** Without a known start, a shorter end is chance: "Temperatur" is no "Tür". */
const shortestLoneHead = 5;

/** The folded words of a text. Apostrophes don't split a word, and emoji and punctuation are dropped. */
export function wordsOf(text: string): string[] {
  // Most of the catalogue's thousands of phrases need no folding, which is the slow part of indexing them.
  if (/^[a-z0-9 ]*$/.test(text))
    return text.split(' ').filter(Boolean);
  return foldText(text).replaceAll('\'', '').match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The first words of something that a person typed. */
export function firstWords(text: string, count: number): string[] {
  return wordsOf(text.trim().slice(0, maxCharacters)).filter(word => word.length <= maxWordLength).slice(0, count);
}

/** The words of a phrase in each way that it is typed: "Tür" as "tur" and as "tuer". */
export function spellingsOf(phrase: string, { spellings }: Grammar): string[][] {
  const lower = phrase.toLowerCase();
  const respelled = Object.entries(spellings).reduce((text, [letter, spelling]) => text.replaceAll(letter, spelling), lower);
  return (respelled === lower ? [lower] : [lower, respelled]).map(wordsOf);
}

/** Makes a rough singular. Both sides of a comparison pass through it, so it needn't be a real word. */
export function stemmer({ stems }: Grammar): (word: string) => string {
  const rules = stems.map(([pattern = '', replacement = '']) => ({ ending: new RegExp(pattern), replacement }));
  return (word) => {
    const rule = rules.find(({ ending }) => ending.test(word));
    return rule ? word.replace(rule.ending, rule.replacement) : word;
  };
}

/** What is left of "freezing" or "doggie" without its ending, if the word has one. */
export function withoutEnding(word: string): string | undefined {
  return /^(.{3,}?)(?:ing|ed|er|ie|y)$/.exec(word)?.[1];
}

/** The head says what the thing is. The modifier is there only if it is a known word too. */
type Compound = { modifier?: string; head: string };

/** Takes "teichpumpe" apart. The longest known modifier wins, so a "küchentischlampe" is no "tischlampe". */
export function splitCompound(word: string, isKnown: (part: string) => boolean): Compound | undefined {
  let loneHead: Compound | undefined;
  for (let at = word.length - shortestPart; at >= shortestPart; at--) {
    const head = word.slice(at);
    if (!isKnown(head))
      continue;
    const modifier = word.slice(0, at);
    if (isKnown(modifier))
      return { modifier, head };
    if (head.length >= shortestLoneHead)
      loneHead = { head };
  }
  return loneHead;
}

/** The longest known word that a longer one starts with: "grill" in "grillplatz". */
export function knownStart(word: string, isKnown: (part: string) => boolean): string | undefined {
  for (let length = word.length - shortestPart; length > shortestPart; length--) {
    if (isKnown(word.slice(0, length)))
      return word.slice(0, length);
  }
  return undefined;
}
