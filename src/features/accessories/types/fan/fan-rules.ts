import type { TypeRules } from '@/lib/home/type-rules';
import { flag, PERCENT, quantity } from '@/lib/home/codecs';
import { independentWrites, never, nothingImplied } from '@/lib/home/type-rules';

const speed = quantity('speed', PERCENT);

export const fanRules: TypeRules = {
  services: [
    { type: '40', variant: null, codecs: { 25: flag('on'), 29: speed } },
    { type: 'B7', variant: null, codecs: { B0: flag('on', 'uint8'), 29: speed } },
  ],
  risk: never,
  stale: [],
  writes: { ...independentWrites, level: 'speed', last: ['on'] },
  travel: null,
  implied: nothingImplied,
  attention: never,
};
