import type { Settings } from '@/types/settings';
import { applyWording } from '@/lib/i18n';
import { homeKey, openRecord } from '@/lib/storage/record';
import { settingsSchema } from '@/types/settings';
import { createPersisted } from './persisted';

const defaults: Settings = {
  backgroundMode: 'auto',
  backgroundColor: 'meadow',
  dayColor: 'meadow',
  nightColor: 'olive',
  keepAwake: false,
  locale: 'system',
  temperatureUnit: 'system',
  locationMode: 'device',
};

const settings = createPersisted(defaults, applyWording);

export const useSettings = settings.use;

export function updateSettings(change: Partial<Settings>): void {
  settings.update(current => ({ ...current, ...change }));
}

/** Of the settings made meanwhile, only those that differ from the defaults were somebody's choice. */
function mergeSettings(earlier: Settings, meanwhile: Settings): Settings {
  const chosen = Object.entries(meanwhile).filter(([field, value]) => value !== defaults[field as keyof Settings]);
  return { ...earlier, ...Object.fromEntries(chosen) };
}

/** A home's first settings are the last home's, except for the location. */
export function openSettings(homeId: string): void {
  const inherited: Settings = { ...useSettings.getState(), locationMode: 'device', manualLat: undefined, manualLon: undefined, manualCityName: undefined };
  const record = openRecord<Settings>(homeKey(homeId, 'settings'), settingsSchema, inherited, mergeSettings);
  settings.open(record);
  if (record.value === inherited && !record.problem)
    updateSettings({});
}
