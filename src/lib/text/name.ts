import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_NAME_LENGTH = 30;

/** Far above 30 of the longest emoji. Longer text is refused without being looked at. */
export const MAX_NAME_INPUT = 2000;

// U+2800 is the blank Braille pattern, a favourite for making a name look empty.
const VISIBLE = /[^\s\p{Cc}\p{Cf}\p{Cs}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** One line, with nothing invisible at either end. Empty means "no custom name". */
export function cleanName(text: string): string {
  const characters = [...splitGraphemes(text.replace(/[ \p{Cc}\u2028\u2029]+/gu, ' '))];
  const visible = characters.map(character => VISIBLE.test(character));
  return characters.slice(Math.max(0, visible.indexOf(true)), visible.lastIndexOf(true) + 1).join('');
}

/** The length of the cleaned name as a person counts it: a family emoji is one character. */
export function nameLength(text: string): number {
  return countGraphemes(cleanName(text));
}
