import type { Entry } from './live-store';
import type { Values } from '@/types/accessory';
import { snap } from '@/lib/home/limits';
import { shownValues } from './live-store';

type Memory = {
  /** The level when the current drag began. */
  dragFrom?: number;
  /** A drag down to off leaves the device at its last step, `leftAt`, where `level` is what the user had. */
  resume?: { level: number | undefined; leftAt: number | undefined };
};

const memories = new WeakMap<Entry, Memory>();

/**
 * Ties a lamp's brightness, or a fan's speed, to its power: 0 is never written and means off,
 * any other level or a colour switches it on, and switching on undoes a drag down to off.
 */
export function withPowerRules(entry: Entry, changes: Values, dragging: boolean): Values {
  const { limits } = entry.accessory;
  const key = limits.speed ? 'speed' : 'brightness';
  const grid = limits[key];
  const shown = shownValues(entry);
  const { dragFrom = shown[key], resume } = memories.get(entry) ?? {};
  const switchOn = shown.on ? {} : { on: true };
  const level = changes[key];

  if (grid && level !== undefined) {
    memories.set(entry, {
      dragFrom: dragging ? dragFrom : undefined,
      resume: level > 0 ? undefined : shown.on ? { level: dragFrom, leftAt: shown[key] } : resume,
    });
    return level > 0 ? { [key]: snap(level, grid) || snap(grid.step, grid), ...switchOn } : { on: false };
  }

  const colours = (changes.hue ?? changes.saturation ?? changes.colorTemperature) !== undefined;
  const wanted = colours ? { ...changes, ...switchOn } : changes;
  if (!wanted.on || !resume)
    return wanted;
  memories.delete(entry);
  const untouched = !shown.on && shown[key] === resume.leftAt;
  return untouched && resume.level && resume.level !== resume.leftAt ? { [key]: resume.level, ...wanted } : wanted;
}
