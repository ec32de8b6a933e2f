import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import releasedKeys from '@tests/fixtures/icon-keys.json';
import { foldText } from '@/lib/text/fold';
import { allIcons, catalogueIcon, iconGroups } from './catalogue';
import forms from './data/forms.json';
import { iconForms } from './icon-forms';

const keys = allIcons.map(icon => icon.key);
const allForms = Object.entries(forms).map(([key, form]) => ({ key, padlock: false, ...form }));

function repeated(values: string[]) {
  return values.filter((value, at) => values.indexOf(value) !== at);
}

it('has at least 300 icons, and a full row in each of twelve groups', () => {
  expect(keys.length).toBeGreaterThanOrEqual(300);
  expect(iconGroups.filter(({ icons }) => icons.length >= 8)).toHaveLength(12);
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

it('repeats no label and no pair of glyphs', () => {
  expect(repeated(allIcons.map(icon => foldText(icon.label)))).toEqual([]);
  expect(repeated(allForms.map(({ active, resting }) => `${active} ${resting}`))).toEqual([]);
});

it('gives every icon a label in sentence case and words to find it by', () => {
  expect(allIcons.filter(({ label }) => !/^[A-Z\d]/.test(label) || / [A-Z][a-z]/.test(label))).toEqual([]);
  expect(allIcons.filter(({ aliases, related }) => aliases.length === 0 || related.length === 0)).toEqual([]);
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
  expect(catalogueIcon('sofa')).toMatchObject({ label: 'Sofa', group: 'rooms' });
});

it.each([undefined, '', 'from-a-newer-version', 'constructor', '__proto__', 'toString'])('knows no icon for the key %p', (key) => {
  expect(iconForms(key)).toBeUndefined();
  expect(catalogueIcon(key)).toBeUndefined();
});
