import type { Values } from '@/types/accessory';
import { colord } from 'colord';
import { accents } from '@/components/ui';

/** Below this a lamp looks white, whatever its hue. */
const TINTED_FROM = 12;
const COOL_BELOW_MIRED = 220;

/** Whether it shows its colour or its warmth. Until either changes, its saturation is all there is to go by. */
export function lampModeOf({ lampMode, saturation = 0 }: Values): 'colour' | 'warmth' {
  return lampMode ?? (saturation >= TINTED_FROM ? 'colour' : 'warmth');
}

/** The lamp's colour, as a pastel on which an ink icon stays legible. */
export function lampColour(values: Values): string {
  const { hue, saturation = 0, colorTemperature = Infinity } = values;
  if (lampModeOf(values) === 'warmth')
    return colorTemperature < COOL_BELOW_MIRED ? accents.ice : accents.amber;
  return hue !== undefined && saturation >= TINTED_FROM ? colord({ h: hue, s: 90, l: 90 - saturation * 0.14 }).toHex() : accents.amber;
}
