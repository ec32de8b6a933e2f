import { isDaytime } from './daylight';

const at = (time, sun?) => isDaytime({ now: Date.parse(`2027-01-06T${time}Z`), timeZone: 'UTC' }, sun && { sunrise: `2020-06-01T${sun[0]}Z`, sunset: `2020-06-01T${sun[1]}Z` });

it('is day from 07:00 to 19:00 without a cache', () => {
  expect(['06:59', '07:00', '18:59', '19:00', '00:00'].map(time => at(time))).toEqual([false, true, true, false, false]);
});

it('follows the times of day of a cache, however old', () => {
  expect(['04:29', '04:30', '21:14', '21:15'].map(time => at(time, ['04:30', '21:15']))).toEqual([false, true, true, false]);
});

it('allows for a sunset after midnight', () => {
  expect(['00:10', '01:00', '12:00'].map(time => at(time, ['03:00', '00:30']))).toEqual([true, false, true]);
});
