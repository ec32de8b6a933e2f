import fc from 'fast-check';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { cleanName, nameLength } from './name';

const awkward = fc.constantFrom(' ', '\n', '\r\n', '\t', '\u00A0', '\u200B', '\u200D', '\u202E', '\u0301', '\uFE0F', '\u3164', '\u2800', '\u0600', '\uD83D', '👨‍👩‍👧‍👦', '🇩', '🇪', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', 'é', 'क्षि');
const anyText = fc.array(fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 3 }), fc.string({ unit: 'grapheme', maxLength: 2 }))).map(parts => parts.join(''));

it('cleans idempotently, never splits a character, and never leaves a name with nothing to see', () => {
  fc.assert(fc.property(anyText, (text) => {
    const name = cleanName(text);
    expect(cleanName(name)).toBe(name);
    expect(name).not.toMatch(/[\n\r\u2028\u2029]/);
    const whole = [...splitGraphemes(text.replace(/[ \p{Cc}\u2028\u2029]+/gu, ' '))];
    expect(whole).toEqual(expect.arrayContaining([...splitGraphemes(name)]));
    expect(name === '' || /[\p{L}\p{N}\p{P}\p{S}\p{Co}\p{Cn}]/u.test(name.replace(/[\u3164\u2800]/g, ''))).toBe(true);
  }), { numRuns: 3000 });
});

it.each([['  Sofa   Lamp ', 'Sofa Lamp', 9], ['Sofa\r\nLamp', 'Sofa Lamp', 9], ['\u200B\u3164 \u2800', '', 0], ['👨‍👩‍👧‍👦', '👨‍👩‍👧‍👦', 1], ['Cafe\u0301 ❤️', 'Cafe\u0301 ❤️', 6]])('%j is %j, of %i characters', (text, name, length) => {
  expect([cleanName(text), nameLength(text)]).toEqual([name, length]);
});
