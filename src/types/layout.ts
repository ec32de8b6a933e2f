import type { Category } from './accessory';
import type { KnownFields } from './known-fields';
import * as z from 'zod/mini';
import { categories } from './accessory';

export const MAX_SCENES = 3;
export const MIN_GROUP_SIZE = 2;

// The category may be one that only a later release has: see `categoryOf`.
const lastKnown = z.looseObject({ name: z.string(), roomName: z.string(), category: z.optional(z.string()) });

const customization = {
  customName: z.optional(z.string()),
  iconKey: z.optional(z.string()),
  iconPicked: z.optional(z.boolean()),
};

/** By id: the names of a widget's scenes or a group's lights, for when the home no longer has them. */
const knownNames = z.optional(z.record(z.string(), z.string()));

const placed = {
  ...customization,
  id: z.string(),
  homeId: z.string(),
  sortIndex: z.number(),
  lastKnown: z.optional(lastKnown),
};

export const widgetSchema = z.looseObject({
  ...placed,
  kind: z.enum(['accessory', 'scenes', 'weather', 'rain', 'clock', 'date']),
  accessoryId: z.optional(z.string()),
  sceneIds: z.array(z.string()).check(z.maxLength(MAX_SCENES)),
  knownNames,
  pinned: z.boolean(),
  clockStyle: z.optional(z.enum(['digital', 'analogue'])),
  updatedAt: z.string(),
}).check(z.refine(widget => widget.kind !== 'accessory' || widget.accessoryId !== undefined));

export const phoneItemSchema = z.looseObject({
  ...placed,
  targetType: z.enum(['accessory', 'group', 'scene']),
  targetId: z.string(),
});

export const lightGroupSchema = z.looseObject({
  id: z.string(),
  homeId: z.string(),
  name: z.string(),
  memberIds: z.array(z.string()).check(z.minLength(MIN_GROUP_SIZE)),
  knownNames,
});

/** The name and icon of an accessory or scene that is no longer shown, under its id. */
export const keptCustomizationSchema = z.looseObject({ id: z.string(), ...customization });

/** What a widget or phone item remembers of its accessory, for when the home no longer has it. */
export type LastKnown = KnownFields<z.infer<typeof lastKnown>>;
export type Widget = KnownFields<z.infer<typeof widgetSchema>>;
export type PhoneItem = KnownFields<z.infer<typeof phoneItemSchema>>;
export type LightGroup = KnownFields<z.infer<typeof lightGroupSchema>>;
export type KeptCustomization = KnownFields<z.infer<typeof keptCustomizationSchema>>;

export type Customization = Omit<KeptCustomization, 'id'>;
export type PlainWidgetKind = Exclude<Widget['kind'], 'accessory'>;

/** The last-known category, if this release has it. */
export function categoryOf(known: LastKnown | undefined): Category | undefined {
  return categories.find(category => category === known?.category);
}

/** Whether the person chose the icon, "Default icon" included. One that came from the name says so; any other stored icon was chosen. */
export function hasPickedIcon({ iconKey, iconPicked }: Customization): boolean {
  return iconPicked ?? iconKey !== undefined;
}
