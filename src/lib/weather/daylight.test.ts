import fc from 'fast-check';
import { getPosition } from 'suncalc';
import { isDaytime } from './daylight';
import { localWeatherSource } from './weather-source';

const LONDON = { lat: 51.51, lon: -0.13 };
const TROMSO = { lat: 69.65, lon: 18.96 };

const dayAt = (time, cache?, city?) => isDaytime({ now: Date.parse(`${time}Z`), timeZone: 'UTC' }, cache, city);
const onJanuary6 = (times, cache?, city?) => times.map(time => dayAt(`2027-01-06T${time}`, cache, city));
const oldCache = (sunrise, sunset) => ({ ...LONDON, fetchedAt: '2020-06-01T12:00Z', sunrise: `2020-06-01T${sunrise}Z`, sunset: `2020-06-01T${sunset}Z` });

async function sampleAt(time, place) {
  jest.useFakeTimers({ now: Date.parse(`${time}Z`) });
  return localWeatherSource.fetch(place).finally(jest.useRealTimers);
}

it('is day from 07:00 to 19:00 where no place is known', () => {
  expect(onJanuary6(['06:59', '07:00', '18:59', '19:00', '00:00'])).toEqual([false, true, true, false, false]);
});

it('follows the times of day of a cache, however old', () => {
  expect(onJanuary6(['04:29', '04:30', '21:14', '21:15'], oldCache('04:30', '21:15'))).toEqual([false, true, true, false]);
});

it('allows for a sunset after midnight', () => {
  expect(onJanuary6(['00:10', '01:00', '12:00'], oldCache('03:00', '00:30'))).toEqual([true, false, true]);
});

it('has the sun up in London from about 08:05 to about 16:08 on 6 January, by the sample or by the city alone', async () => {
  const times = ['08:00', '08:10', '16:03', '16:13'];
  expect(onJanuary6(times, await sampleAt('2027-01-06T07:00', LONDON))).toEqual([false, true, true, false]);
  expect(onJanuary6(times, undefined, LONDON)).toEqual([false, true, true, false]);
  expect(onJanuary6(times, oldCache('03:50', '20:10'), LONDON)).toEqual([false, true, true, false]);
});

it('stays night through a polar night and day through a polar day, and neither outlasts its season', async () => {
  const winter = await sampleAt('2026-12-21T11:00', TROMSO);
  const summer = await sampleAt('2027-06-21T11:00', TROMSO);
  expect([dayAt('2026-12-21T11:00', winter), dayAt('2027-06-21T23:00', summer)]).toEqual([false, true]);
  expect([dayAt('2027-03-21T11:00', winter), dayAt('2027-09-21T23:00', summer)]).toEqual([true, false]);
});

it('agrees with the height of the sun, anywhere on any day', () => {
  const place = fc.record({ lat: fc.integer({ min: -89, max: 89 }), lon: fc.integer({ min: -180, max: 180 }) });
  fc.assert(fc.property(place, fc.integer({ min: Date.UTC(2027, 0) / 1000, max: Date.UTC(2028, 0) / 1000 }), (city, seconds) => {
    const { altitude } = getPosition(new Date(seconds * 1000), city.lat, city.lon);
    fc.pre(Math.abs(altitude) > 2);
    expect(isDaytime({ now: seconds * 1000 }, undefined, city)).toBe(altitude > 0);
  }), { numRuns: 2000 });
});
