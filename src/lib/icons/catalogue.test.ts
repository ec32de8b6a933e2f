import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import releasedKeys from '@tests/fixtures/icon-keys.json';
import { languages } from '@/lib/i18n';
import { foldText } from '@/lib/text/fold';
import { allIcons, iconGroups } from './catalogue';
import forms from './data/forms.json';
import { plausibleIcons } from './device-kinds';
import { iconForms } from './icon-forms';
import { english, iconLabel, iconLanguages } from './languages';

const keys = allIcons.map(icon => icon.key);
const allForms = Object.entries(forms).map(([key, form]) => ({ key, padlock: false, ...form }));

function repeated(values: string[]) {
  return values.filter((value, at) => values.indexOf(value) !== at);
}

it('has at least 300 icons, and a full row in each of twelve groups', () => {
  expect(keys.length).toBeGreaterThanOrEqual(300);
  expect(iconGroups.filter(({ keys }) => keys.length >= 8)).toHaveLength(12);
});

it('draws every icon with glyphs that the font has', () => {
  expect(allForms.flatMap(({ active, resting }) => [active, resting]).filter(glyph => !(glyph in glyphMap))).toEqual([]);
});

it('has forms for exactly the icons of the catalogue', () => {
  expect(Object.keys(forms).sort()).toEqual([...keys].sort());
});

it('keeps every released key, since widgets store them', () => {
  expect(releasedKeys.filter(key => !keys.includes(key))).toEqual([]);
});

it('lists every new key as released', () => {
  expect(keys.filter(key => !releasedKeys.includes(key))).toEqual([]);
});

it('repeats no key and no pair of glyphs', () => {
  expect(repeated(keys)).toEqual([]);
  expect(repeated(allForms.map(({ active, resting }) => `${active} ${resting}`))).toEqual([]);
});

it('has words for every language of the app', () => {
  expect(Object.keys(iconLanguages)).toEqual(Object.keys(languages));
});

describe.each(Object.entries(iconLanguages))('in %s', (_, { icons, names }) => {
  const words = Object.values(icons);

  it('gives every icon a label of its own, and words to find it by', () => {
    expect(Object.keys(icons)).toEqual(keys);
    expect(repeated(words.map(({ label }) => foldText(label)))).toEqual([]);
    expect(words.filter(({ label, aliases, related }) => !/^[\p{Lu}\d]/u.test(label) || aliases.length === 0 || related.length === 0)).toEqual([]);
  });

  it('reads only icons and kinds of device that exist out of a name', () => {
    const named = [...Object.values(names.byKind).flatMap(Object.keys), ...Object.values(plausibleIcons).flat()];
    expect(named.filter(key => !keys.includes(key))).toEqual([]);
    expect(Object.keys(plausibleIcons)).toEqual(expect.arrayContaining(Object.keys(names.byKind)));
  });
});

it('writes English labels in sentence case', () => {
  expect(Object.values(english.icons).filter(({ label }) => / [A-Z][a-z]/.test(label))).toEqual([]);
});

it('labels an icon in the given language, and in English where that has no words', () => {
  expect(['en', 'de', 'fr'].map(language => iconLabel('door', language))).toEqual(['Door', 'Tür', 'Door']);
});

it('never draws an opening open at rest, or closed when active', () => {
  const openings = allForms.filter(({ active }) => /^(?:door|window|garage|gate|mailbox|curtains|blinds|roller)\b/.test(active));
  expect(openings.length).toBeGreaterThan(12);
  expect(openings.filter(({ active, resting }) => active === resting || active.includes('closed') || resting.includes('open'))).toEqual([]);
});

describe('padlocks', () => {
  // `lock-smart` draws a keypad.
  const drawsPadlock = (glyph: string) => /(?:^|-)lock(?:-|$)/.test(glyph) && glyph !== 'lock-smart';
  const drawsClosedPadlock = (glyph: string) => drawsPadlock(glyph) && !glyph.includes('lock-open');

  it('flags exactly the icons that draw one', () => {
    expect(allForms.filter(({ active, resting, padlock }) => padlock !== [active, resting].some(drawsPadlock))).toEqual([]);
  });

  it('shows it closed at rest, and never when active', () => {
    const padlocks = allForms.filter(({ padlock }) => padlock);
    expect(padlocks.map(({ key }) => key)).toContain('padlock');
    expect(padlocks.filter(({ active, resting }) => drawsClosedPadlock(active) || !drawsClosedPadlock(resting))).toEqual([]);
  });
});

it('looks an icon up by its key', () => {
  expect(iconForms('sofa')).toEqual({ active: 'sofa', resting: 'sofa-outline' });
});

it.each([undefined, '', 'from-a-newer-version', 'constructor', '__proto__', 'toString'])('knows no icon for the key %p', (key) => {
  expect(iconForms(key)).toBeUndefined();
});
