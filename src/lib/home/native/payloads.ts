import type { RawAction, RawCharacteristic, RawDevice, RawScene, RawService } from '../driver';
import type { HomeRef, Snapshot } from '@/types/home';
import * as z from 'zod/mini';

const USUAL_ASPECT_RATIO = 16 / 9;
const UNREADABLE_ACTION: RawAction = {};

/** A list in which a malformed item costs only itself. */
function validItems<Item>(item: z.ZodMiniType<Item>) {
  return z.pipe(
    z.array(z.unknown()),
    z.transform(items => items.flatMap((candidate) => {
      const result = item.safeParse(candidate);
      return result.success ? [result.data] : [];
    })),
  );
}

/** The Swift sends null for what is absent, where the driver's shapes leave the field undefined. */
function absentable<Value>(schema: z.ZodMiniType<Value>) {
  return z.pipe(z.nullish(schema), z.transform(value => value ?? undefined));
}

const key = z.string().check(z.minLength(1));
const knownValue = z.union([z.number(), z.boolean(), z.string()]);
const valueOrUnknown = z.catch(z.nullable(knownValue), null);

// `z.number()` takes only what is finite. Any other limit counts as absent.
const limit = z.catch(z.optional(z.number()), undefined);
const allowedValues = z.catch(z.optional(z.pipe(validItems(z.number()), z.array(z.number()).check(z.minLength(1)))), undefined);

const characteristic: z.ZodMiniType<RawCharacteristic> = z.object({
  id: key,
  type: key,
  format: absentable(z.string()),
  value: valueOrUnknown,
  readable: z.boolean(),
  writable: z.boolean(),
  notifies: z.boolean(),
  min: limit,
  max: limit,
  step: limit,
  validValues: allowedValues,
});

const service: z.ZodMiniType<RawService> = z.object({
  id: key,
  type: key,
  // HomeKit gives a nameless service an empty name.
  name: z.catch(z.optional(key), undefined),
  associatedType: absentable(z.string()),
  linkedIds: validItems(key),
  characteristics: validItems(characteristic),
});

const device: z.ZodMiniType<RawDevice> = z.object({
  id: key,
  name: z.string(),
  room: absentable(z.string()),
  reachable: z.boolean(),
  services: validItems(service),
  cameraIds: validItems(key),
});

const readableAction: z.ZodMiniType<RawAction> = z.object({
  serviceId: key,
  serviceType: key,
  characteristicType: key,
  value: knownValue,
});

const scene = z.object({
  id: key,
  name: z.string(),
  isTriggerOwned: z.boolean(),
  // Never dropped: an action that can't be read might unlock a door, so its scene has to be confirmed.
  actions: z.catch(z.array(z.catch(readableAction, UNREADABLE_ACTION)), [UNREADABLE_ACTION]),
});

export const homeList: z.ZodMiniType<HomeRef[]> = validItems(z.pipe(
  z.object({ id: key, name: z.string(), isPrimary: z.boolean() }),
  z.transform(({ id, ...rest }) => ({ homeId: id, ...rest })),
));

export const deviceList: z.ZodMiniType<RawDevice[]> = validItems(device);

// HomeKit also lists the action sets of automations, and built-in scenes that were never set up.
export const sceneList: z.ZodMiniType<RawScene[]> = z.pipe(
  validItems(scene),
  z.transform(scenes => scenes
    .filter(({ isTriggerOwned, actions }) => !isTriggerOwned && actions.length > 0)
    .map(({ id, name, actions }) => ({ id, name, actions }))),
);

export const status = z.object({
  determined: z.boolean(),
  restricted: z.boolean(),
  authorized: z.boolean(),
  homesLoaded: z.boolean(),
});

export const reading = z.object({ characteristicId: key, deviceId: absentable(key), value: valueOrUnknown, sequence: z.number() });

// HomeKit has accepted the write, so an answer that can't be read must not turn it into a failure.
export const completedWrite = z.catch(z.optional(reading), undefined);

export const reachability = z.object({ deviceId: key, reachable: z.boolean(), sequence: z.number() });

export const snapshot: z.ZodMiniType<Snapshot> = z.object({
  takenAt: z.number(),
  aspectRatio: z.catch(z.number().check(z.positive()), USUAL_ASPECT_RATIO),
});
