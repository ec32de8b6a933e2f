import type { RawCharacteristic, RawValue } from './driver';
import type { Characteristic, Limits, Value } from '@/types/accessory';
import { characteristicType as hap, isIntegerFormat } from './hap-types';
import { gridLimits, setpointLimits, snap } from './limits';

/** Carries one HomeKit characteristic to our value and back. */
export type Codec = {
  characteristic: Characteristic;
  decode: (raw: RawValue) => Value | undefined;
  /** Gives `undefined` for a value that the device can't take. */
  encode: (value: Value, limits: Limits, source: RawCharacteristic) => number | boolean | undefined;
  limits: (source: RawCharacteristic) => Omit<Limits, 'writable'>;
};

function flag(characteristic: Characteristic, usualFormat: string): Codec {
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

/** `labels` are indexed by HomeKit's number. */
function choice(characteristic: Characteristic, labels: Value[]): Codec {
  return {
    characteristic,
    decode: raw => typeof raw === 'number' ? labels[raw] : undefined,
    encode: (value, limits) => limits.allowed?.includes(value) ? labels.indexOf(value) : undefined,
    limits: ({ min = 0, max = labels.length - 1, validValues }) => ({
      min,
      max,
      step: 1,
      allowed: labels.filter((_, code) => code >= min && code <= max && (!validValues?.length || validValues.includes(code))),
    }),
  };
}

type Range = [min: number, max: number];

/** `usual` stands in for limits that the device leaves out; a report outside `plausible` is malformed. */
function quantity(characteristic: Characteristic, usual: Range, plausible: Range = usual, toGrid = gridLimits): Codec {
  return {
    characteristic,
    decode: raw => typeof raw === 'number' && raw >= plausible[0] && raw <= plausible[1] ? raw : undefined,
    encode: (value, limits) => typeof value === 'number' && Number.isFinite(value) ? snap(value, limits) : undefined,
    limits: ({ min = usual[0], max = usual[1], step, format, validValues }) => ({
      ...toGrid(min, max, isIntegerFormat(format) ? Math.max(1, Math.round(step ?? 1)) : step),
      allowed: validValues?.length ? validValues : undefined,
    }),
  };
}

const PERCENT: Range = [0, 100];
const CELSIUS: Range = [-100, 200];
const setpoint = (characteristic: Characteristic, usual: Range): Codec => quantity(characteristic, usual, CELSIUS, setpointLimits);

export const codecs: Record<string, Codec> = {
  [hap.on]: flag('on', 'bool'),
  [hap.active]: flag('on', 'uint8'),
  [hap.brightness]: quantity('brightness', PERCENT),
  [hap.hue]: quantity('hue', [0, 360]),
  [hap.saturation]: quantity('saturation', PERCENT),
  [hap.colorTemperature]: quantity('colorTemperature', [140, 500], [1, 2000]),
  [hap.speed]: quantity('speed', PERCENT),
  [hap.temperature]: quantity('temperature', CELSIUS),
  [hap.humidity]: quantity('humidity', PERCENT),
  [hap.targetTemperature]: setpoint('targetTemperature', [10, 38]),
  [hap.heatThreshold]: setpoint('heatThreshold', [0, 25]),
  [hap.coolThreshold]: setpoint('coolThreshold', [10, 35]),
  [hap.thermostatMode]: choice('mode', ['off', 'heat', 'cool', 'auto']),
  [hap.thermostatActivity]: choice('activity', ['idle', 'heating', 'cooling']),
  [hap.heaterCoolerMode]: choice('mode', ['auto', 'heat', 'cool']),
  [hap.heaterCoolerActivity]: choice('activity', ['idle', 'idle', 'heating', 'cooling']),
  [hap.position]: quantity('position', PERCENT),
  [hap.targetPosition]: quantity('targetPosition', PERCENT),
  [hap.movement]: choice('movement', ['closing', 'opening', 'stopped']),
  [hap.hold]: flag('hold', 'bool'),
  [hap.lockState]: choice('lockState', ['unlocked', 'locked', 'jammed', 'unknown']),
  [hap.lockTarget]: choice('lockTarget', ['unlocked', 'locked']),
  [hap.alarmState]: choice('alarmState', ['home', 'away', 'night', 'disarmed', 'triggered']),
  [hap.alarmTarget]: choice('alarmTarget', ['home', 'away', 'night', 'disarmed']),
};
