import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Inter's bolder letters take about this share of their size, on average. Text is estimated, as measuring costs a second render. */
const LETTER_WIDTH = 0.58;

export const estimatedWidth = (text: string, fontSize: number): number => countGraphemes(text) * fontSize * LETTER_WIDTH;

/** The width of the longest piece that a line can't break in. */
export function longestWordWidth(text: string, fontSize: number): number {
  return Math.max(...text.split(/[ \-/]/).map(word => estimatedWidth(word, fontSize)));
}

/** Ties a closing number or letter to the word before it, where the two fit on a line, so that it never stands alone. */
export function withTailTied(text: string, fontSize: number, width: number): string {
  return text.replace(/(?<=^| )([^ ]+) (\d{1,3}|[^ ])$/u, (pair, word: string, tail: string) => estimatedWidth(pair, fontSize) <= width ? `${word}\u00A0${tail}` : pair);
}
