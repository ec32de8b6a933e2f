import { camera, device } from '@/lib/home/stand-in/blueprints';
import { App, pass } from './support/app';

const locales = {
  'en-US': { languageTag: 'en-US', languageCode: 'en', regionCode: 'US', temperatureUnit: 'fahrenheit' },
  'en-GB': { languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB', temperatureUnit: 'celsius' },
};

it.each([
  ['en-US', true, /^15:30/],
  ['en-GB', false, /^3:30(?::\d\d)?\spm/],
  ['en-US', null, /^3:30(?::\d\d)?\sPM/],
])('in %s with the 24-hour switch %s, the clock, a camera and the weather tell the time as %s', async (tag, uses24hourClock, time) => {
  jest.setSystemTime(new Date('2027-01-06T15:30:00Z'));
  const app = new App('iPad', { locale: locales[tag], calendar: { timeZone: 'Europe/London', uses24hourClock } });
  await app.enter([device(1, 'Porch', 'Garden', camera())]);
  await app.add('Clock', 'Weather', 'Porch');
  await app.setOnline(false);
  await pass(2000);

  const timeOn = view => view.texts.join('\n').match(/\d+:\d\d.*/)?.[0];
  const tiles = [app.byTestId('widget:clock'), app.tile('1.10'), app.byTestId('widget:weather')];
  expect(tiles.map(timeOn)).toEqual(tiles.map(() => expect.stringMatching(time)));
});
