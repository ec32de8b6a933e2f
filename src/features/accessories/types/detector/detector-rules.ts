import type { Attention, TypeRules } from '@/lib/home/type-rules';
import { flag } from '@/lib/home/codecs';
import { independentWrites, never, nothingImplied } from '@/lib/home/type-rules';

/** A read-only sensor with one flag, which calls for this attention while it is raised. */
export function detectorRules(service: string, characteristic: string, attention: Attention | undefined): TypeRules {
  return {
    services: [{ type: service, variant: null, codecs: { [characteristic]: { ...flag('detected'), encode: never } } }],
    risk: never,
    stale: ['detected'],
    writes: independentWrites,
    travel: null,
    implied: nothingImplied,
    attention: ({ detected }) => detected ? attention : undefined,
  };
}
