import type { Settings } from '@/types/settings';
import { applyWording } from '@/lib/i18n';
import { homeKey, openRecord } from '@/lib/storage/record';
import { settingsSchema } from '@/types/settings';
import { createPersisted } from './persisted';

const settings = createPersisted<Settings>({
  backgroundMode: 'auto',
  backgroundColor: 'meadow',
  dayColor: 'meadow',
  nightColor: 'olive',
  keepAwake: false,
  locale: 'system',
  temperatureUnit: 'system',
  locationMode: 'device',
});

export const useSettings = settings.use;

useSettings.subscribe(applyWording);

export function updateSettings(change: Partial<Settings>): void {
  settings.update(current => ({ ...current, ...change }));
}

/** A home's first settings are the last home's, except for the location. */
export function openSettings(homeId: string): void {
  const inherited: Settings = { ...useSettings.getState(), locationMode: 'device', manualLat: undefined, manualLon: undefined, manualCityName: undefined };
  const record = openRecord(homeKey(homeId, 'settings'), settingsSchema, inherited);
  settings.open(record);
  if (record.value === inherited && !record.problem)
    updateSettings({});
}
