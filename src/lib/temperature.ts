import type { Grid } from './home/limits';
import type { TemperatureUnit } from '@/types/settings';
import { neighbour, snap } from './home/limits';

// Adding 0 turns a rounded -0 into 0.
const wholeFahrenheit = (celsius: number): number => Math.round(celsius * 1.8 + 32) + 0;

/** Tenths of a degree in Celsius; whole degrees in Fahrenheit, or where `whole` asks for them. */
export function formatDegrees(celsius: number, unit: TemperatureUnit, whole = false): string {
  if (unit === 'fahrenheit')
    return String(wholeFahrenheit(celsius));
  return whole ? String(Math.round(celsius) + 0) : (Math.round(celsius * 10) / 10 + 0).toFixed(1);
}

/** The setpoint after one press of − or +, or `undefined` at the limit. Each press changes what is shown. */
export function stepSetpoint(celsius: number, direction: 1 | -1, grid: Grid, unit: TemperatureUnit): number | undefined {
  if (unit === 'celsius')
    return neighbour(celsius, direction, grid);

  const shown = wholeFahrenheit(celsius);
  const nearest = snap((shown + direction - 32) / 1.8, grid);
  return [nearest, neighbour(nearest, direction, grid)].find(next => next !== undefined && (wholeFahrenheit(next) - shown) * direction > 0);
}
