import type { Locale } from 'expo-localization';
import { formatInstant } from '../time/format';

const JANUARY_22 = Date.UTC(2000, 0, 22);

function putsDayFirst(languageTag: string): boolean {
  const date = formatInstant(JANUARY_22, languageTag, { timeZone: 'UTC', calendar: 'gregory', numberingSystem: 'latn', day: 'numeric', month: 'long' });
  return date.startsWith('22');
}

/** The locale that words dates in the app's language, and orders them as the user's region does. */
export function dateLocale(language: string, system: Pick<Locale, 'languageTag' | 'languageCode' | 'regionCode'>): string {
  if (language === system.languageCode)
    return system.languageTag;
  // For a pair that it has no data on, such as en-FR, Intl would fall back to the American order.
  if (language === 'en')
    return putsDayFirst(system.languageTag) ? 'en-GB' : 'en-US';
  return [language, system.regionCode].filter(Boolean).join('-');
}
