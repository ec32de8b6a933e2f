import type { Codec } from './codecs';
import type { Category, Characteristic, Value, Values, Variant } from '@/types/accessory';

// What the gateway and the engine need to know of an accessory type. No field is optional, so none can be forgotten.

/** Why a write or a scene must be confirmed first. */
export type Risk = 'unlock' | 'disarm' | 'open';

/** What a state asks of the household. `stuck` and `emergency` show even while the device is in doubt. */
export type Attention = 'emergency' | 'stuck' | 'open' | 'lit';

/** A HomeKit service, and a codec for each characteristic taken from it. Both go by the short form of their UUID. */
export type ServiceRule = { type: string; variant: Variant | null; codecs: Record<string, Codec> };

export type WriteRules = {
  /** The level that is tied to power: 0 means off, and any other switches it on. */
  level: Characteristic | null;
  /** Other writes that switch it on. */
  switchOn: Characteristic[];
  /** Writes that go after the rest of their command, in this order. */
  last: Characteristic[];
  /** Each list contradicts the others, so a write to one replaces the waiting writes to them. */
  rivals: Characteristic[][];
};

export type TravelRules = {
  state: Characteristic;
  target: Characteristic;
  /** The write that stops it on the way. */
  stop: Characteristic | null;
  deadlineMs: number;
  hasArrived: (values: Values, target: Value) => boolean;
  /** Whether these news say that it has stopped short. */
  hasHalted: (news: Values) => boolean;
  /** The target that these news of its motion point to. A device moved by its own remote may report no other. */
  headingOf: (news: Values, values: Values) => Value | undefined;
  /** Whether the user is told when it ends somewhere else than it was sent. */
  tellsOfMiss: boolean;
};

/** New values: those that the user commanded, or those in which the device changed. */
export type Change = { news: Values; commanded: boolean; msSinceChange: (characteristic: Characteristic) => number };

export type TypeRules = {
  services: ServiceRule[];
  /** Lists the safe values, so that one that can't be decoded (`undefined`) counts as a risk. */
  risk: (characteristic: Characteristic, value: Value | undefined) => Risk | undefined;
  /** The values that must never show stale. A type that has any is read first, drawn at once, and in doubt until it answers. */
  stale: Characteristic[];
  writes: WriteRules;
  travel: TravelRules | null;
  /** Values that follow from a change, and that the device doesn't report. */
  implied: (change: Change) => Values;
  attention: (values: Values) => Attention | undefined;
};

export type HomeRules = {
  types: Record<Category, { rules: TypeRules }>;
  /** Services that have no tile, and that a scene can still write to. */
  untiled: Pick<TypeRules, 'services' | 'risk'>[];
};

export const independentWrites: WriteRules = { level: null, switchOn: [], last: [], rivals: [] };

/** For a `risk`, `headingOf` or `attention` that a type doesn't have. */
export const never = (): undefined => undefined;

export const nothingImplied = (): Values => ({});
