import fc from 'fast-check';
import { accessoryTypes } from '@/features/accessories/accessory-types';
import { deviceKind } from './device-kinds';
import everydayNames from './everyday-names.test.json';
import { iconForName } from './icon-for-name';
import { iconForms } from './icon-forms';
import { iconLanguages } from './languages';
import { suggestIcons } from './suggest';

const variants = { outlet: 'switch', window: 'curtain' };

function usualFor(type: string) {
  return type in variants ? accessoryTypes[variants[type]].icons(type) : accessoryTypes[type].icons();
}

function iconFor(name: string, type: string, room = 'Default Room') {
  return iconForName({ name, room, usual: usualFor(type) });
}

it.each([
  ['light', 'light'],
  ['switch', 'power'],
  ['outlet', 'power'],
  ['fan', 'fan'],
  ['thermostat', 'thermostat'],
  ['sensor', 'sensor'],
  ['curtain', 'covering'],
  ['camera', 'camera'],
  ['window', undefined],
  ['lock', undefined],
  ['alarm', undefined],
])('tells a %s by its own icon', (type, kind) => {
  expect(deviceKind(usualFor(type)[0])).toBe(kind);
});

it.each([
  ['Christmas Tree', 'outlet', 'christmas-tree'],
  ['Christmas Tree Lights', 'light', 'christmas-tree'],
  ['Freezer', 'outlet', 'freezer'],
  ['Freezer Temperature', 'sensor', 'freezer'],
  ['Desk Lamp', 'light', 'desk-lamp'],
  ['  DESK   lamp 2 💡', 'light', 'desk-lamp'],
  ['Sofa Lamp', 'light', 'floor-lamp'],
  ['Anna’s Lamp', 'outlet', 'table-lamp'],
  ['Ceiling', 'light', 'ceiling-light'],
  ['Ceiling', 'fan', 'ceiling-fan'],
  ['Kitchen Lights', 'switch', 'light-bulb'],
  ['Fridge Light', 'switch', 'light-bulb'],
  ['Kettle Plug', 'outlet', 'kettle'],
  ['Fan by the TV', 'outlet', 'fan'],
  ['Heater Living Room', 'outlet', 'radiator'],
  ['Office Window Blind', 'curtain', 'roller-blind'],
  ['Doorbell', 'camera', 'video-doorbell'],
  ['Kaffeemaschine', 'outlet', 'coffee-maker'],
  ['Kuehlschrank', 'outlet', 'fridge'],
  ['Wohnzimmerstehlampe', 'light', 'floor-lamp'],
  ['Schreibtischlicht', 'light', 'desk-lamp'],
  ['Radiosteckdose', 'outlet', 'radio'],
  ['Radio Regal', 'outlet', 'radio'],
  ['Rollladen Terrassentür', 'curtain', 'shutter'],
])('gives "%s" on a %s the icon %s', (name, type, key) => {
  expect(iconFor(name, type)).toBe(key);
});

describe('keeps the type’s icon', () => {
  it.each([
    ['a person', 'Peter', 'outlet'],
    ['a brand', 'Sonos', 'outlet'],
    ['a maker’s name for a bulb', 'Hue color lamp 1', 'light'],
    ['a model number', 'AC1200', 'outlet'],
    ['a room', 'Kitchen', 'light'],
    ['a room that is named for a thing', 'TV Room', 'outlet'],
    ['a storey', 'First Floor Lights', 'light'],
    ['furniture beside a light', 'Sofa', 'light'],
    ['furniture that is named for a thing', 'Coffee Table', 'outlet'],
    ['a compound that ends in furniture', 'Kaffeetisch', 'outlet'],
    ['the window that a blind hangs in', 'Office Window', 'curtain'],
    ['a gate whose state a relay can’t know', 'Garden Gate', 'switch'],
    ['a word with two meanings', 'Ofen', 'outlet'],
    ['the type itself', 'Bedroom Fan', 'fan'],
    ['anything under Security', 'Front Door', 'lock'],
  ])('for %s', (_, name, type) => {
    expect(iconFor(name, type)).toBeUndefined();
  });

  it('for the name of the accessory’s own room', () => {
    expect(iconFor('Sauna', 'switch', 'Sauna')).toBeUndefined();
    expect(iconFor('Sauna', 'switch', 'Basement')).toBe('heat-waves');
  });
});

describe('of everyday names', () => {
  const results = everydayNames.map(([name, type, room, fitting]) => ({ name, type, room, fitting, key: iconFor(name, type, room) }));
  const deserving = results.filter(({ fitting }) => fitting.length > 0);
  const beyond = (share: number, faults, total) => faults.length > total.length * share ? faults : [];

  it('gives a fitting icon to 90% of those that deserve one', () => {
    expect(beyond(0.1, deserving.filter(({ key, fitting }) => !fitting.includes(key)), deserving)).toEqual([]);
  });

  it('gives a wrong icon to at most 2%', () => {
    expect(beyond(0.02, results.filter(({ key, fitting }) => key && !fitting.includes(key)), results)).toEqual([]);
  });

  it.each(Object.keys(iconLanguages))('suggests a fitting icon first for 95%% of those that deserve one, with the app in %s', (language) => {
    const misses = deserving.filter(({ name, type, room, fitting }) => !fitting.includes(suggestIcons({ name, room, usual: usualFor(type) }, language)[0]));
    expect(beyond(0.05, misses, deserving)).toEqual([]);
  });
});

it('takes any text, and gives no icon that opens, closes or locks to a device that does not', () => {
  const phrases = Object.values(iconLanguages).flatMap(({ icons }) => Object.values(icons).flatMap(({ label, aliases }) => [label, ...aliases]));
  const name = fc.oneof(fc.string({ unit: 'binary' }), fc.array(fc.constantFrom(...phrases), { maxLength: 3 }).map(words => words.join(' ')));
  fc.assert(fc.property(name, fc.constantFrom('light', 'outlet', 'switch', 'fan', 'thermostat', 'sensor', 'camera'), (text, type) => {
    const key = iconFor(text, type);
    expect(key === undefined || !/^(?:door|window|garage|gate|lock|curtains|blinds)\b/.test(iconForms(key).active)).toBe(true);
  }), { seed: 1, numRuns: 2000 });
});
