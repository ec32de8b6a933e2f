import type { TypeRules } from '@/lib/home/type-rules';
import { choice } from '@/lib/home/codecs';
import { independentWrites, never, nothingImplied } from '@/lib/home/type-rules';

export const lockRules: TypeRules = {
  services: [{
    type: '45',
    variant: null,
    codecs: { '1D': choice('lockState', ['unlocked', 'locked', 'jammed', 'unknown']), '1E': choice('lockTarget', ['unlocked', 'locked']) },
  }],
  risk: (_characteristic, value) => value === 'locked' ? undefined : 'unlock',
  stale: ['lockState'],
  writes: independentWrites,
  travel: {
    state: 'lockState',
    target: 'lockTarget',
    stop: null,
    deadlineMs: 30_000,
    hasArrived: ({ lockState }, target) => lockState === target,
    hasHalted: ({ lockState }) => lockState === 'jammed',
    headingOf: never,
    tellsOfMiss: true,
  },
  implied: nothingImplied,
  attention: ({ lockState }) => lockState === 'jammed' ? 'stuck' : lockState === 'unlocked' ? 'open' : undefined,
};
