import type { TFunction } from 'i18next';
import type { Settings, TemperatureUnit } from '@/types/settings';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { create } from 'zustand';
import { de } from '@/translations/de';
import { en } from '@/translations/en';
import { formatDegrees } from '../temperature';
import { dateLocale } from './date-locale';

/** Each language under its own name. */
export const languages = { en: 'English', de: 'Deutsch' };

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, de: { translation: de } },
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // Nothing here is HTML. A string holds at most one variable of the user's text, as its last,
  // so that braces inside a name are never mistaken for the next variable.
  interpolation: { escapeValue: false },
});

const MAX_REMEMBERED_TEXTS = 4000;

/** Every tile asks for the same few texts at each render, and i18next resolves each afresh. */
function translatorFor(language: string): TFunction {
  const translate = i18n.getFixedT(language) as (key: string, values?: object) => string;
  const texts = new Map<string, string>();

  function t(key: string, values?: object): string {
    const question = values ? key + JSON.stringify(values) : key;
    const known = texts.get(question);
    if (known !== undefined)
      return known;
    if (texts.size >= MAX_REMEMBERED_TEXTS)
      texts.clear();
    const text = translate(key, values);
    texts.set(question, text);
    return text;
  }

  return t as TFunction;
}

/** The texts under a key that is put together at run time, in the language and in English. A key that has none gives none. */
export function textsFor(key: string, language: string): string[] {
  return [...new Set([language, 'en'])].map((code): unknown => i18n.getResource(code, 'translation', key)).filter(text => typeof text === 'string');
}

/** All that it takes to put a state into the user's words. */
export type Wording = {
  t: TFunction;
  language: string;
  /** For dates and times. */
  locale: string;
  unit: TemperatureUnit;
  degrees: (celsius: number | undefined, whole?: boolean) => string;
};

type Preferences = Pick<Settings, 'locale' | 'temperatureUnit'>;

function wordingFor({ locale: choice, temperatureUnit }: Preferences): Wording {
  const preferred = getLocales();
  const [system] = preferred;
  const language = [choice, ...preferred.map(locale => locale.languageCode)].find(code => code !== null && code in languages) ?? 'en';
  const unit = temperatureUnit === 'system' ? system.temperatureUnit ?? 'celsius' : temperatureUnit;
  const t = translatorFor(language);
  const separator = t('common.decimalSeparator');
  return {
    t,
    language,
    locale: dateLocale(language, system),
    unit,
    degrees: (celsius, whole) => celsius === undefined ? '—' : `${formatDegrees(celsius, unit, whole).replace('.', separator)}°`,
  };
}

export const useWording = create<Wording>(() => wordingFor({ locale: 'system', temperatureUnit: 'system' }));

export function applyWording(preferences: Preferences): void {
  const next = wordingFor(preferences);
  // A new wording redraws every tile.
  if ((['language', 'locale', 'unit'] as const).some(field => next[field] !== useWording.getState()[field]))
    useWording.setState(next);
}
