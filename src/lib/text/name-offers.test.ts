import fc from 'fast-check';
import { cleanName, MAX_NAME_LENGTH, nameLength } from './name';
import { nameOffers, withoutClutter } from './name-offers';

it.each([
  ['Hue color lamp 1', 'Color lamp 1'],
  ['Philips Hue ambiance spot', 'Spot'],
  ['Eve Energy 50FF', 'Energy'],
  ['Nanoleaf Strip A018', 'Strip'],
  ['Netatmo-Doorbell-A000020', 'Doorbell'],
  ['TRÅDFRI bulb E27', 'Bulb'],
  ['Caséta® Wireless Fan', 'Wireless Fan'],
  ['Koogeek-LS1-A00001', ''],
  ['Shelly 1', ''],
])('takes the maker\'s clutter out of %s', (name, plain) => {
  expect(withoutClutter(name)).toBe(plain);
});

it.each(['Eve\'s Lamp', 'Christmas Eve', '2nd Floor 60W', 'CO2 sensor', 'Outlet-1', 'iPad charger', 'lamp', '照明 2', '🎄'])('leaves %s alone', (name) => {
  expect(withoutClutter(name)).toBe(name);
});

it('offers the present name, the plain one, and the plain one with its room', () => {
  expect(nameOffers('Hue ambiance spot', 'Kitchen')).toEqual(['Hue ambiance spot', 'Spot', 'Kitchen Spot']);
  expect(nameOffers('Hallway Lamp', 'Hall')).toEqual(['Hallway Lamp', 'Hall Hallway Lamp']);
});

it('adds no room that is missing or in the name already', () => {
  expect(nameOffers('KUCHE Lampe', 'Küche')).toEqual(['KUCHE Lampe']);
  expect(nameOffers('Lamp', '')).toEqual(['Lamp']);
});

it('offers no name twice, none that is empty, and none of its own making that is too long', () => {
  fc.assert(fc.property(fc.string({ unit: 'grapheme', maxLength: 40 }), fc.string(), (name, room) => {
    const offers = nameOffers(name, room);
    expect(offers).toEqual([...new Set(offers)].filter(Boolean));
    expect(offers.filter(offer => offer !== cleanName(name) && nameLength(offer) > MAX_NAME_LENGTH)).toEqual([]);
  }));
});
