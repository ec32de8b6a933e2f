import type { HomeRules } from '@/lib/home/type-rules';
import { quantity } from '@/lib/home/codecs';

/** A garage door has no tile, but a scene can open it. Its target 1 is closed. */
export const garageDoorRules: HomeRules['untiled'][number] = {
  services: [{ type: '41', variant: null, codecs: { 32: quantity('targetPosition', [0, 1]) } }],
  risk: (_characteristic, target) => target === 1 ? undefined : 'open',
};
