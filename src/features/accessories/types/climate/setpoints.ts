import type { Accessory, ClimateMode, Values } from '@/types/accessory';
import type { TemperatureUnit } from '@/types/settings';
import { formatDegrees, stepSetpoint } from '@/lib/temperature';

export type Setpoint = 'targetTemperature' | 'heatThreshold' | 'coolThreshold';

type ModeChoice = { mode: ClimateMode; changes: Values };

const MODES: ClimateMode[] = ['off', 'heat', 'cool', 'auto'];

/** A heater-cooler has no Off among its modes: it has a power switch. */
export function modeOf({ characteristics: { on, mode } }: Accessory): ClimateMode | undefined {
  return on === false ? 'off' : mode;
}

/** The modes that can be chosen, each with the writes that choose it. */
export function modeChoices({ limits, characteristics }: Accessory): ModeChoice[] {
  const switchOn = limits.on?.writable && !characteristics.on ? { on: true } : undefined;
  return MODES.flatMap((mode): ModeChoice[] => {
    if (mode === 'off' && limits.on?.writable)
      return [{ mode, changes: { on: false } }];
    if (limits.mode?.writable)
      return limits.mode.allowed?.includes(mode) ? [{ mode, changes: { mode, ...switchOn } }] : [];
    return limits.on?.writable && mode === characteristics.mode ? [{ mode, changes: { on: true } }] : [];
  });
}

/** The setpoints that the present mode works to: none, one, or the two ends of Auto's range. */
export function activeSetpoints(accessory: Accessory): Setpoint[] {
  const has = (setpoint: Setpoint): boolean => accessory.limits[setpoint] !== undefined;
  const thresholds = (['heatThreshold', 'coolThreshold'] as const).filter(has);
  const mode = modeOf(accessory);
  if (mode === 'off')
    return [];
  if (mode === 'auto' && thresholds.length === 2)
    return thresholds;
  const ofMode = thresholds.filter(threshold => mode === 'auto' || threshold === `${mode}Threshold`);
  // A heater-cooler works to its thresholds, and to a target only where that is all it has.
  const usesTarget = has('targetTemperature') && (accessory.variant !== 'heaterCooler' || thresholds.length === 0);
  return usesTarget ? ['targetTemperature'] : ofMode;
}

/** The setpoint after a press of − or +, or `undefined` where the button is disabled. */
export function pressed(accessory: Accessory, setpoint: Setpoint, direction: 1 | -1, unit: TemperatureUnit): number | undefined {
  const { characteristics, limits: { [setpoint]: limits } } = accessory;
  const value = characteristics[setpoint];
  const next = limits?.writable && value !== undefined ? stepSetpoint(value, direction, limits, unit) : undefined;
  if (next === undefined || activeSetpoints(accessory).length < 2)
    return next;
  const { heatThreshold = -Infinity, coolThreshold = Infinity } = characteristics;
  const otherEnd = setpoint === 'heatThreshold' ? coolThreshold : heatThreshold;
  const inwards = (setpoint === 'heatThreshold') === (direction > 0);
  if (!inwards || !limits)
    return next;
  // The ends stay a step apart, on the device and as they are shown.
  const gap = (otherEnd - next) * direction;
  return gap < limits.step - 0.01 || formatDegrees(next, unit) === formatDegrees(otherEnd, unit) ? undefined : next;
}
