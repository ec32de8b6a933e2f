import type { Values } from '@/types/accessory';
import { colord } from 'colord';
import { accents } from '@/components/ui';

/** Below this a lamp looks white, whatever its hue. */
const TINTED_FROM = 12;
const COOL_BELOW_MIRED = 220;

/** The lamp's colour, as a pastel on which an ink icon stays legible. */
export function lampColour({ hue, saturation = 0, colorTemperature = Infinity }: Values): string {
  if (hue !== undefined && saturation >= TINTED_FROM)
    return colord({ h: hue, s: 90, l: 90 - saturation * 0.14 }).toHex();
  return colorTemperature < COOL_BELOW_MIRED ? accents.ice : accents.amber;
}
