import type { TypeRules } from '@/lib/home/type-rules';
import { flag } from '@/lib/home/codecs';
import { independentWrites, never, nothingImplied } from '@/lib/home/type-rules';

export const switchRules: TypeRules = {
  services: [
    { type: '49', variant: null, codecs: { 25: flag('on') } },
    { type: '47', variant: 'outlet', codecs: { 25: flag('on') } },
  ],
  risk: never,
  stale: [],
  writes: independentWrites,
  travel: null,
  implied: nothingImplied,
  attention: never,
};
