import { dateLocale } from './date-locale';

it.each([
  ['en', 'fr-FR', '6 January'],
  ['en', 'fr-CA', '6 January'],
  ['en', 'de-DE', '6 January'],
  ['en', 'fa-IR', '6 January'],
  ['en', 'ja-JP', 'January 6'],
  ['en', 'en-US', 'January 6'],
  ['de', 'fr-FR', '6. Januar'],
  ['de', 'de-AT', '6. Jänner'],
])('words a date in %s on a %s system as "%s"', (language, languageTag, expected) => {
  const [languageCode, regionCode] = languageTag.split('-');
  const locale = dateLocale(language, { languageTag, languageCode, regionCode });
  expect(new Date(2027, 0, 6).toLocaleDateString(locale, { day: 'numeric', month: 'long' })).toBe(expected);
});
