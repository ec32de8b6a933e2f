import type { RawCharacteristic, RawValue } from './driver';
import type { Characteristic, CharacteristicValues, Limits, Value } from '@/types/accessory';
import { isIntegerFormat } from './hap-types';
import { gridLimits, setpointLimits, snap } from './limits';

/** Carries one HomeKit characteristic to our value and back. */
export type Codec = {
  characteristic: Characteristic;
  decode: (raw: RawValue) => Value | undefined;
  /** Gives `undefined` for a value that the device can't take. */
  encode: (value: Value, limits: Limits, source: RawCharacteristic) => number | boolean | undefined;
  limits: (source: RawCharacteristic) => Omit<Limits, 'writable'>;
};

type Holding<T> = { [Key in Characteristic]: CharacteristicValues[Key] extends T ? Key : never }[Characteristic];
type Range = [min: number, max: number];

export const PERCENT: Range = [0, 100];
export const CELSIUS: Range = [-100, 200];

const finite = (limit: number | undefined): number | undefined => Number.isFinite(limit) ? limit : undefined;

export function flag(characteristic: Holding<boolean>, usualFormat: 'bool' | 'uint8' = 'bool'): Codec {
  return {
    characteristic,
    decode: raw => raw === true || raw === 1 ? true : raw === false || raw === 0 ? false : undefined,
    encode: (value, _limits, source) => {
      if (typeof value !== 'boolean')
        return undefined;
      return (source.format ?? usualFormat) === 'bool' ? value : Number(value);
    },
    limits: () => ({ min: 0, max: 1, step: 1 }),
  };
}

/** A read-only flag that HomeKit words the other way round. */
export function negatedFlag(characteristic: Holding<boolean>): Codec {
  const plain = flag(characteristic);
  return { ...plain, decode: raw => plain.decode(raw) === undefined ? undefined : !raw, encode: () => undefined };
}

/** `labels` are indexed by HomeKit's number. */
export function choice<Key extends Holding<string>>(characteristic: Key, labels: CharacteristicValues[Key][]): Codec {
  const values: Value[] = labels;
  return {
    characteristic,
    decode: raw => typeof raw === 'number' ? values[raw] : undefined,
    encode: (value, limits) => limits.allowed?.includes(value) ? values.indexOf(value) : undefined,
    limits: (source) => {
      const min = finite(source.min) ?? 0;
      const max = finite(source.max) ?? values.length - 1;
      const isValid = (code: number): boolean => code >= min && code <= max && (!source.validValues?.length || source.validValues.includes(code));
      return { min, max, step: 1, allowed: values.filter((_, code) => isValid(code)) };
    },
  };
}

/** `usual` stands in for limits that the device leaves out; a report outside `plausible` is malformed. */
export function quantity(characteristic: Holding<number>, usual: Range, plausible: Range = usual, toGrid = gridLimits): Codec {
  return {
    characteristic,
    decode: raw => typeof raw === 'number' && raw >= plausible[0] && raw <= plausible[1] ? raw : undefined,
    encode: (value, limits) => typeof value === 'number' && Number.isFinite(value) ? snap(value, limits) : undefined,
    limits: ({ min, max, step, format, validValues }) => {
      const ownStep = isIntegerFormat(format) ? Math.max(1, Math.round(finite(step) ?? 1)) : finite(step);
      return { ...toGrid(finite(min) ?? usual[0], finite(max) ?? usual[1], ownStep), allowed: validValues?.length ? validValues : undefined };
    },
  };
}

export function setpoint(characteristic: Holding<number>, usual: Range): Codec {
  return quantity(characteristic, usual, CELSIUS, setpointLimits);
}
