import type { TypeRules } from '@/lib/home/type-rules';
import { CELSIUS, choice, flag, PERCENT, quantity, setpoint } from '@/lib/home/codecs';
import { independentWrites, never, nothingImplied } from '@/lib/home/type-rules';

const temperature = quantity('temperature', CELSIUS);
const humidity = quantity('humidity', PERCENT);

const roomClimate = {
  11: temperature,
  10: humidity,
  35: setpoint('targetTemperature', [10, 38]),
  12: setpoint('heatThreshold', [0, 25]),
  D: setpoint('coolThreshold', [10, 35]),
};

export const thermostatRules: TypeRules = {
  services: [
    {
      type: '4A',
      variant: null,
      codecs: { ...roomClimate, 33: choice('mode', ['off', 'heat', 'cool', 'auto']), F: choice('activity', ['idle', 'heating', 'cooling']) },
    },
    {
      type: 'BC',
      variant: 'heaterCooler',
      codecs: {
        ...roomClimate,
        B0: flag('on', 'uint8'),
        B1: choice('activity', ['idle', 'idle', 'heating', 'cooling']),
        B2: choice('mode', ['auto', 'heat', 'cool']),
        29: quantity('speed', PERCENT),
      },
    },
  ],
  risk: never,
  stale: [],
  writes: { ...independentWrites, last: ['on'] },
  travel: null,
  implied: nothingImplied,
  attention: never,
};

export const sensorRules: TypeRules = {
  services: [
    { type: '8A', variant: null, codecs: { 11: temperature } },
    { type: '82', variant: null, codecs: { 10: humidity } },
  ],
  risk: never,
  stale: [],
  writes: independentWrites,
  travel: null,
  implied: nothingImplied,
  attention: never,
};
