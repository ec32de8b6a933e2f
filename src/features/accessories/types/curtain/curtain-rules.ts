import type { HomeRules, TypeRules } from '@/lib/home/type-rules';
import type { Values } from '@/types/accessory';
import { choice, flag, PERCENT, quantity } from '@/lib/home/codecs';
import { independentWrites, never, nothingImplied } from '@/lib/home/type-rules';

/** Motors rarely stop on the point. */
export const POSITION_TOLERANCE = 2;

const targetPosition = quantity('targetPosition', PERCENT);
const tilt = quantity('tilt', [-90, 90]);
const targetTilt = quantity('targetTilt', [-90, 90]);

const covering = {
  '6D': quantity('position', PERCENT),
  '7C': targetPosition,
  '72': choice('movement', ['closing', 'opening', 'stopped']),
  '6F': flag('hold'),
  // Horizontal slats, then vertical ones.
  '6C': tilt,
  '7B': targetTilt,
  '6E': tilt,
  '7D': targetTilt,
};

function headingOf({ movement }: Values, { position = 0, targetPosition: target }: Values): number | undefined {
  if (movement === 'opening')
    return target !== undefined && target > position ? target : 100;
  if (movement === 'closing')
    return target !== undefined && target < position ? target : 0;
  return undefined;
}

export const curtainRules: TypeRules = {
  services: [{ type: '8C', variant: null, codecs: covering }, { type: '8B', variant: 'window', codecs: covering }],
  risk: never,
  stale: [],
  writes: { ...independentWrites, rivals: [['targetPosition', 'targetTilt'], ['hold']] },
  travel: {
    state: 'position',
    target: 'targetPosition',
    stop: 'hold',
    deadlineMs: 120_000,
    hasArrived: ({ position }, target) => position !== undefined && Math.abs(position - Number(target)) <= POSITION_TOLERANCE,
    hasHalted: ({ movement }) => movement === 'stopped',
    headingOf,
    tellsOfMiss: false,
  },
  implied: nothingImplied,
  attention: never,
};

/** A motorised door moves as a curtain does. It has no tile, but a scene can open it. */
export const doorRules: HomeRules['untiled'][number] = {
  services: [{ type: '81', variant: null, codecs: { '7C': targetPosition } }],
  risk: (_characteristic, position) => position === 0 ? undefined : 'open',
};
