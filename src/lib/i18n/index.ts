import type { TFunction } from 'i18next';
import type { Settings, TemperatureUnit } from '@/types/settings';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { create } from 'zustand';
import { de } from '@/translations/de';
import { en } from '@/translations/en';
import { formatDegrees } from '../temperature';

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

const preferred = getLocales();

function wordingFor({ locale: choice, temperatureUnit }: Preferences): Wording {
  const [system] = preferred;
  const language = [choice, ...preferred.map(locale => locale.languageCode)].find(code => code !== null && code in languages) ?? 'en';
  const ownTag = [language, system.regionCode].filter(Boolean).join('-');
  const unit = temperatureUnit === 'system' ? system.temperatureUnit ?? 'celsius' : temperatureUnit;
  const t = i18n.getFixedT(language);
  const separator = t('common.decimalSeparator');
  return {
    t,
    language,
    locale: choice === 'system' ? system.languageTag : ownTag,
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
