import fc from 'fast-check';
import everydayQueries from './everyday-queries.test.json';
import germanQueries from './german-queries.test.json';
import { english, iconLabel, iconLanguages } from './languages';
import { searchIcons } from './search';

function search(query: string, language = 'en') {
  return searchIcons(query, language);
}

it.each([
  ['a synonym, in capitals, after a space', ' COUCH', 'sofa'],
  ['a plural', 'batteries', 'battery'],
  ['a singular', 'curtain', 'curtains'],
  ['accents', 'café', 'coffee-cup'],
  ['the start of a word', 'kett', 'kettle'],
  ['one letter', 'l', 'light-bulb'],
  ['the start of a second word', 'coffee m', 'coffee-maker'],
  ['a start that is also a filler', 'the', 'thermostat'],
  ['a missing letter', 'ketle', 'kettle'],
  ['an extra letter', 'toasster', 'toaster'],
  ['a wrong letter', 'fridje', 'fridge'],
  ['swapped letters', 'sfoa', 'sofa'],
  ['another ending', 'doggie', 'dog'],
  ['two words run together', 'nightlight', 'night-light'],
  ['one word split in two', 'dish washer', 'dishwasher'],
  ['words in any order', 'lamp desk', 'desk-lamp'],
  ['an unknown word among known ones', 'zzz kettle', 'kettle'],
  ['punctuation', 'a/c', 'air-conditioner'],
])('understands %s', (_, query, key) => {
  expect(search(query)[0]).toBe(key);
});

it('ranks lamps first for "lamp"', () => {
  const labels = search('lamp').slice(0, 8).map(key => iconLabel(key, 'en'));
  expect(labels[0]).toBe('Floor lamp');
  expect(labels.filter(label => !/lamp/i.test(label))).toEqual([]);
});

it('does not guess at slips in a word that it knows', () => {
  expect(search('lock')).not.toContain('clock');
});

it.each(['zzz', '', '   ', '(', '.*', '🛋️', 'constructor', 'x'.repeat(100_000)])('finds nothing for query %#', (query) => {
  expect(search(query)).toEqual([]);
});

it('reads only the start of a pasted page', () => {
  expect(search(`${'sofa '.repeat(100_000)}kettle`)).toEqual(search('sofa'));
});

it.each(Object.entries(iconLanguages))('finds every icon first by its label in %s', (language, { icons }) => {
  expect(Object.keys(icons).filter(key => search(icons[key].label, language)[0] !== key)).toEqual([]);
});

describe('in German', () => {
  it.each([
    ['Kaffee', 'coffee-maker'],
    ['Tür', 'door'],
    ['tuer', 'door'],
    ['TUR ', 'door'],
    ['Türen', 'door'],
    ['kuehlschr', 'fridge'],
    ['FUSSBODENHEIZUNG', 'floor-heating'],
    ['Waschmaschiene', 'washing-machine'],
    ['Steh Lampe', 'floor-lamp'],
    ['Zisternenpumpe', 'pump'],
    ['Grillplatz', 'barbecue'],
    ['Wandbeleuchtung', 'wall-light'],
    ['kettle', 'kettle'],
    ['dishwahser', 'dishwasher'],
  ])('finds for "%s" first %s', (query, key) => {
    expect(search(query, 'de')[0]).toBe(key);
  });

  it('finds doors for "Tür", and no turtle', () => {
    expect(search('Tür', 'de')).toEqual(expect.arrayContaining(['sliding-door', 'door-lock']));
    expect(search('Tür', 'de')).not.toContain('turtle');
  });

  it('finds the compounds that end in a word', () => {
    expect(search('Lampe', 'de')).toEqual(expect.arrayContaining(['wall-light', 'lava-lamp', 'torch']));
  });

  it('has every icon in the first five for its English label', () => {
    expect(Object.keys(english.icons).filter(key => !search(iconLabel(key, 'en'), 'de').slice(0, 5).includes(key))).toEqual([]);
  });
});

it.each([['en', everydayQueries], ['de', germanQueries]])('has a fit in the first five for 95%% of everyday queries in %s', (language, set) => {
  const queries = Object.entries(set);
  const misses = queries.filter(([query, fitting]) => !search(query, language).slice(0, 5).some(key => fitting.includes(key)));
  expect(misses.length > queries.length * 0.05 ? misses : []).toEqual([]);
});

it('gives the same results whatever the case, accents and spaces', () => {
  const phrase = fc.constantFrom(...Object.values(english.icons).flatMap(icon => [icon.label, ...icon.aliases]));
  const spaces = fc.string({ unit: fc.constantFrom(' ', '\t', '\n', '\u00A0'), minLength: 1 });
  const accent = fc.constantFrom('', '\u0301', '\u0308');
  fc.assert(fc.property(phrase, spaces, accent, (query, gap, mark) => {
    const disguised = query.toUpperCase().replace(/[AEIOU]/g, vowel => vowel + mark).normalize('NFC').replaceAll(' ', gap);
    expect(search(gap + disguised + gap)).toEqual(search(query));
  }), { seed: 1, numRuns: 300 });
});

it('takes any text, and lists no icon twice', () => {
  fc.assert(fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), fc.constantFrom('en', 'de'), (query, language) => {
    const keys = search(query, language);
    expect(new Set(keys).size).toBe(keys.length);
  }), { seed: 1, numRuns: 500 });
});
