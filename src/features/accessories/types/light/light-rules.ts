import type { Change, TypeRules } from '@/lib/home/type-rules';
import type { Values } from '@/types/accessory';
import { flag, PERCENT, quantity } from '@/lib/home/codecs';
import { never } from '@/lib/home/type-rules';

/** Hue bridges follow a change of warmth with the hue and saturation of that white. */
const DESCRIBES_WHITE_MS = 2000;

function lampModeAfter({ news, commanded, msSinceChange }: Change): Values {
  if ('colorTemperature' in news)
    return { lampMode: 'warmth' };
  const recoloured = 'hue' in news || 'saturation' in news;
  return recoloured && (commanded || msSinceChange('colorTemperature') > DESCRIBES_WHITE_MS) ? { lampMode: 'colour' } : {};
}

export const lightRules: TypeRules = {
  services: [{
    type: '43',
    variant: null,
    codecs: {
      '25': flag('on'),
      '8': quantity('brightness', PERCENT),
      '13': quantity('hue', [0, 360]),
      '2F': quantity('saturation', PERCENT),
      'CE': quantity('colorTemperature', [140, 500], [1, 2000]),
    },
  }],
  risk: never,
  stale: [],
  writes: {
    level: 'brightness',
    switchOn: ['hue', 'saturation', 'colorTemperature'],
    // Hue before saturation gives some lamps a wrong colour, and power before brightness flashes the old level.
    last: ['hue', 'on'],
    rivals: [['hue', 'saturation'], ['colorTemperature']],
  },
  travel: null,
  implied: lampModeAfter,
  attention: ({ on }) => on ? 'lit' : undefined,
};
