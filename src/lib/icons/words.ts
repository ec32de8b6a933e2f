import { foldText } from '@/lib/text/fold';

/** The folded words of a text. Apostrophes don't split a word, and emoji and punctuation are dropped. */
export function wordsOf(text: string): string[] {
  return foldText(text).replaceAll('\'', '').match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** A rough English singular. Queries and the index both pass through it, so it needn't be a real word. */
export function singular(word: string): string {
  if (word.length < 3)
    return word;
  if (/.{3}ies$/.test(word))
    return `${word.slice(0, -3)}y`;
  if (/(?:ch|sh|ss|x)es$/.test(word))
    return word.slice(0, -2);
  return /[^s]s$/.test(word) ? word.slice(0, -1) : word;
}

/** What is left of "freezing" or "doggie" without its ending, if the word has one. */
export function withoutEnding(word: string): string | undefined {
  return /^(.{3,}?)(?:ing|ed|er|ie|y)$/.exec(word)?.[1];
}
