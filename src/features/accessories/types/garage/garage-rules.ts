import type { TypeRules } from '@/lib/home/type-rules';
import { choice, flag } from '@/lib/home/codecs';
import { independentWrites, nothingImplied } from '@/lib/home/type-rules';

export const garageRules: TypeRules = {
  services: [{
    type: '41',
    variant: null,
    codecs: {
      E: choice('doorState', ['open', 'closed', 'opening', 'closing', 'stopped']),
      32: choice('doorTarget', ['open', 'closed']),
      24: flag('obstructed'),
    },
  }],
  risk: (_characteristic, target) => target === 'closed' ? undefined : 'open',
  stale: ['doorState'],
  writes: independentWrites,
  travel: {
    state: 'doorState',
    target: 'doorTarget',
    stop: null,
    deadlineMs: 120_000,
    hasArrived: ({ doorState }, target) => doorState === target,
    hasHalted: ({ doorState }) => doorState === 'stopped',
    headingOf: ({ doorState }) => doorState === 'opening' ? 'open' : doorState === 'closing' ? 'closed' : undefined,
    tellsOfMiss: true,
  },
  implied: nothingImplied,
  attention: ({ doorState, obstructed }) => obstructed ? 'stuck' : doorState === undefined || doorState === 'closed' ? undefined : 'open',
};
