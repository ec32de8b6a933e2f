import fc from 'fast-check';
import { accessoryTypes } from '@/features/accessories/accessory-types';
import { iconForms } from './icon-forms';
import { plainIcons } from './plain-icons';
import { suggestIcons } from './suggest';

const subjectIcons = {
  ...Object.fromEntries(Object.entries(accessoryTypes).map(([category, { icons }]) => [category, icons()])),
  ...plainIcons,
  outlet: accessoryTypes.switch.icons('outlet'),
  window: accessoryTypes.curtain.icons('window'),
};
const subjects = Object.keys(subjectIcons);

function suggest(name: string, subject: string, room = '', language = 'en') {
  return suggestIcons({ name, room, usual: subjectIcons[subject] }, language);
}

it.each([
  ['Coffee machine', 'outlet', 'coffee-maker'],
  ['Mum’s old coffee machine 2', 'outlet', 'coffee-maker'],
  ['Kett', 'outlet', 'kettle'],
  ['Fish tank', 'outlet', 'aquarium'],
  ['TV', 'switch', 'television'],
  ['Study Blind', 'curtain', 'roller-blind'],
  ['Xbox', 'outlet', 'game-controller'],
  ['Kaffeemaschine', 'outlet', 'coffee-maker'],
  ['Hot water', 'switch', 'boiler'],
])('for "%s" on a %s, puts %s first', (name, subject, key) => {
  expect(suggest(name, subject, 'Kitchen')[0]).toBe(key);
});

it('offers lamps and the sofa for "Sofa Lamp"', () => {
  expect(suggest('Sofa Lamp', 'light', 'Living Room').slice(0, 4)).toEqual(['floor-lamp', 'sofa', 'table-lamp', 'desk-lamp']);
});

it('reads the name and the room in the app’s language', () => {
  expect(suggest('Gartentor', 'lock', '', 'de')[0]).toBe('gate');
  expect(suggest('', 'outlet', 'Küche', 'de')).toEqual(expect.arrayContaining(['plug', 'coffee-maker', 'kettle']));
});

it('does not offer other machines for "Coffee machine"', () => {
  expect(suggest('Coffee machine', 'outlet')).not.toContain('washing-machine');
});

it('follows the room when there is no name', () => {
  expect(suggest('', 'outlet', 'Kitchen')).toEqual(expect.arrayContaining(['plug', 'coffee-maker', 'kettle']));
  expect(suggest('', 'light', 'Garden')).toEqual(expect.arrayContaining(['light-bulb', 'tree', 'outdoor-light']));
});

it.each(['xqzt 2', 'Peter', 'Bo', 'A', 'Ben’s room', '💡'])('treats "%s" as no name', (name) => {
  expect(suggest(name, 'light', 'Bedroom')).toEqual(suggest('', 'light', 'Bedroom'));
});

it.each(subjects)('with nothing else to go on, offers the icons of a %s', (subject) => {
  expect(subjectIcons[subject].filter(key => !iconForms(key))).toEqual([]);
  expect(suggest('', subject, 'Default Room')).toEqual(subjectIcons[subject].slice(0, 8));
});

it('always gives eight different icons, with the usual one for the subject among them', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.subarray(['kitchen', 'lamp', 'sofa', 'garden', 'door', 'fan', 'baby', 'tv']).map(words => words.join(' ')),
  );
  fc.assert(fc.property(text, text, fc.constantFrom(...subjects), (name, room, subject) => {
    const keys = suggest(name, subject, room);
    expect(keys).toHaveLength(8);
    expect(new Set(keys).size).toBe(8);
    expect(keys).toContain(subjectIcons[subject][0]);
  }), { seed: 1, numRuns: 300 });
});

it('leads with the kind of device for one that is named after its room', () => {
  const keys = suggest('Hall', 'thermostat', 'Hall');
  expect(keys[0]).toBe('thermostat');
  expect(keys).not.toContain('pumpkin');
});
