import type { Accessory } from '@/types/accessory';

/** Some fans count their speed from 0 to 3. People are shown a percentage of the top speed. */
export function speedPercent({ characteristics: { speed }, limits }: Accessory): number | undefined {
  return speed === undefined || !limits.speed?.max ? undefined : Math.min(100, speed / limits.speed.max * 100);
}
