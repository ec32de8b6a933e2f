import fc from 'fast-check';
import { setpointLimits } from './home/limits';
import { formatDegrees, stepSetpoint } from './temperature';

it('every whole °F from 50 to 90 survives the round trip, one degree a press', () => {
  const grid = setpointLimits(5, 38, 0.5);
  for (const direction of [1, -1]) {
    let celsius = direction > 0 ? 10 : 32;
    for (let press = 0; press <= 40; press++) {
      expect(formatDegrees(celsius, 'fahrenheit')).toBe(String(direction > 0 ? 50 + press : 90 - press));
      celsius = stepSetpoint(celsius, direction, grid, 'fahrenheit');
      expect(celsius % 0.5).toBe(0);
    }
  }
});

it('changes the shown target with every press, and is disabled only at a limit', () => {
  fc.assert(fc.property(fc.integer({ min: 72, max: 333 }), fc.constantFrom(0.1, 0.5, 1), fc.constantFrom(1, -1), fc.constantFrom('celsius', 'fahrenheit'), (tenths, step, direction, unit) => {
    const grid = setpointLimits(7.2, 33.3, step);
    const shown = celsius => Number(formatDegrees(celsius, unit));
    const next = stepSetpoint(tenths / 10, direction, grid, unit);
    const gain = (shown(next ?? (direction > 0 ? grid.max : grid.min)) - shown(tenths / 10)) * direction;
    expect(gain > 0).toBe(next !== undefined);
    expect(next === undefined || (next >= 7.2 && next <= 33.3)).toBe(true);
  }), { numRuns: 2000 });
});

it('never shows minus zero', () => {
  expect([formatDegrees(-0.04, 'celsius'), formatDegrees(-0.3, 'celsius', true), formatDegrees(-17.9, 'fahrenheit')]).toEqual(['0.0', '0', '0']);
});
