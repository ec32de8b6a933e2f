import type { WriteRules } from '@/lib/home/type-rules';
import type { Accessory, Values } from '@/types/accessory';
import { snap } from '@/lib/home/limits';

const numberOr = (value: unknown): number | undefined => typeof value === 'number' ? value : undefined;

/** Ties a level to power: 0 is never written and means off, any other switches it on, and switching on undoes a drag down to off. */
export class PowerMemory {
  private levelBeforeDrag?: number;
  /** A drag down to off leaves the device at its last step, `leftAt`, where `level` is what the user had. */
  private resume?: { level: number | undefined; leftAt: number | undefined };

  constructor(private readonly rules: WriteRules) {}

  /** The changes, with the writes to power and level that they call for. */
  complete(changes: Values, { limits, characteristics: shown }: Accessory, dragging: boolean): Values {
    const key = this.rules.level;
    const grid = key && limits[key];
    const shownLevel = numberOr(key && shown[key]);
    const level = numberOr(key && changes[key]);
    const switchOn = shown.on ? {} : { on: true };

    if (key && grid && level !== undefined) {
      const before = this.levelBeforeDrag ?? shownLevel;
      this.levelBeforeDrag = dragging ? before : undefined;
      if (level > 0) {
        this.resume = undefined;
        return { [key]: snap(level, grid) || snap(grid.step, grid), ...switchOn };
      }
      if (shown.on)
        this.resume = { level: before, leftAt: shownLevel };
      return { on: false };
    }

    const wanted = this.rules.switchOn.some(other => other in changes) ? { ...changes, ...switchOn } : changes;
    const { resume } = this;
    if (!key || !wanted.on || !resume)
      return wanted;
    this.resume = undefined;
    const untouched = !shown.on && shownLevel === resume.leftAt;
    return untouched && resume.level && resume.level !== resume.leftAt ? { [key]: resume.level, ...wanted } : wanted;
  }
}
