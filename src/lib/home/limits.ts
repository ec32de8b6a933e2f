import type { Limits } from '@/types/accessory';

/** The values `min`, `min + step` and so on, of which the last is `max`. */
export type Grid = Pick<Limits, 'min' | 'max' | 'step' | 'allowed'>;

const SETPOINT_STEP = 0.5;
// HomeKit keeps limits as 32-bit floats, so a step of 0.1 arrives as 0.10000000149.
const EPSILON = 1e-4;

const tidy = (value: number): number => Number(value.toFixed(6));

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function gridLimits(min: number, max: number, deviceStep?: number): Grid {
  const step = deviceStep !== undefined && deviceStep > 0 ? deviceStep : 1;
  const steps = Math.floor((max - min) / step + EPSILON);
  return { min, max: Math.min(max, tidy(min + steps * step)), step };
}

/** Half degrees where the device can take them, with the limits moved inwards; else its own steps. */
export function setpointLimits(min: number, max: number, deviceStep?: number): Grid {
  const step = deviceStep !== undefined && deviceStep > 0 ? deviceStep : 0.1;
  const perHalfDegree = SETPOINT_STEP / step;
  const takesHalfDegrees = step < SETPOINT_STEP && Math.abs(perHalfDegree - Math.round(perHalfDegree)) < EPSILON;
  return takesHalfDegrees
    ? gridLimits(Math.ceil(min / SETPOINT_STEP - EPSILON) * SETPOINT_STEP + 0, max, SETPOINT_STEP)
    : gridLimits(min, max, tidy(Math.ceil(perHalfDegree - EPSILON) * step));
}

/** The nearest value that the device takes. */
export function snap(value: number, { min, max, step, allowed }: Grid): number {
  if (allowed)
    return allowed.map(Number).reduce((best, next) => Math.abs(next - value) < Math.abs(best - value) ? next : best);
  return clamp(tidy(min + Math.round((value - min) / step) * step), min, max);
}

/** The nearest value on the grid strictly above or below, if there is one. */
export function neighbour(value: number, direction: 1 | -1, grid: Grid): number | undefined {
  const nearest = snap(value, grid);
  return [nearest, snap(nearest + direction * grid.step, grid)].find(next => (next - value) * direction > 0.01);
}
