import type { KnownFields } from './known-fields';
import * as z from 'zod/mini';

export const settingsSchema = z.looseObject({
  backgroundMode: z.enum(['fixed', 'auto']),
  backgroundColor: z.string(),
  dayColor: z.string(),
  nightColor: z.string(),
  keepAwake: z.boolean(),
  /** `system`, or a language code. */
  locale: z.string(),
  temperatureUnit: z.enum(['system', 'celsius', 'fahrenheit']),
  locationMode: z.enum(['device', 'manual']),
  manualLat: z.optional(z.number()),
  manualLon: z.optional(z.number()),
  manualCityName: z.optional(z.string()),
  phoneGrouping: z.optional(z.enum(['category', 'room'])),
});

/** All that is stored outside a home. */
export const launchSchema = z.looseObject({ onboarded: z.boolean(), activeHomeId: z.optional(z.string()) });

export type Settings = KnownFields<z.infer<typeof settingsSchema>>;
export type Launch = KnownFields<z.infer<typeof launchSchema>>;
export type TemperatureUnit = Exclude<Settings['temperatureUnit'], 'system'>;
