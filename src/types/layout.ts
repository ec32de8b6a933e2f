import * as z from 'zod/mini';
import { categories } from './accessory';

// Loose objects carry fields that a later release added through a save by this one.

export const MAX_SCENES = 3;
export const MIN_GROUP_SIZE = 2;

const lastKnown = z.looseObject({ name: z.string(), roomName: z.string(), category: z.optional(z.enum(categories)) });

const placed = {
  id: z.string(),
  homeId: z.string(),
  sortIndex: z.number(),
  customName: z.optional(z.string()),
  iconKey: z.optional(z.string()),
  lastKnown: z.optional(lastKnown),
};

export const widgetSchema = z.looseObject({
  ...placed,
  kind: z.enum(['accessory', 'scenes', 'weather', 'rain', 'clock', 'date']),
  accessoryId: z.optional(z.string()),
  sceneIds: z.array(z.string()).check(z.maxLength(MAX_SCENES)),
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
});

type Fields<T> = { [K in keyof T as string extends K ? never : K]: T[K] };

/** What a widget or phone item remembers of its accessory, for when the home no longer has it. */
export type LastKnown = Fields<z.infer<typeof lastKnown>>;
export type Widget = Fields<z.infer<typeof widgetSchema>>;
export type PhoneItem = Fields<z.infer<typeof phoneItemSchema>>;
export type LightGroup = Fields<z.infer<typeof lightGroupSchema>>;

export type Customization = Pick<Widget, 'customName' | 'iconKey'>;
export type PlainWidgetKind = Exclude<Widget['kind'], 'accessory'>;
