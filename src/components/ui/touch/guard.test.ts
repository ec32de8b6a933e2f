import fc from 'fast-check';
import { isTap, TouchGuard } from './guard';

function setUp() {
  const guard = new TouchGuard();
  let time = 0;

  function controlAt(x: number, repeats = false) {
    const control = { repeats, since: guard.count, place: { x, y: 0 }, locate: () => control.place };
    return control;
  }

  /** Whether a tap, this long after the last, presses the control. */
  function tap(control, x: number, gapMs: number) {
    time += gapMs;
    guard.begin({ x, y: 0, time });
    const touch = control && guard.claim(control);
    const end = { x, y: 0, time: time += 50 };
    guard.end(end);
    return isTap(touch, end);
  }

  return { guard, controlAt, tap };
}

const quick = fc.integer({ min: 0, max: 500 });
const near = fc.integer({ min: -44, max: 44 });

it('lets no run of quick, close taps press what appeared after its first', () => {
  fc.assert(fc.property(fc.array(fc.tuple(quick, near), { minLength: 1 }), fc.boolean(), (taps, repeats) => {
    const { controlAt, tap } = setUp();
    tap(controlAt(0, repeats), 0, 0);
    const arrived = controlAt(0, true);
    let x = 0;
    expect(taps.map(([gapMs, step]) => tap(arrived, x += step, gapMs))).not.toContain(true);
  }));
});

it('counts every tap on a toggle, and only the first on anything else', () => {
  fc.assert(fc.property(fc.array(quick, { minLength: 1 }), fc.boolean(), (gaps, repeats) => {
    const { controlAt, tap } = setUp();
    const control = controlAt(0, repeats);
    expect([0, ...gaps].map(gapMs => tap(control, 0, gapMs))).toEqual([true, ...gaps.map(() => repeats)]);
  }));
});

it.each([[501, 0], [0, 45]])('counts a tap %i ms and %i points from the last, whatever has changed', (gapMs, x) => {
  const { guard, controlAt, tap } = setUp();
  tap(controlAt(0), 0, 0);
  guard.noteCover();
  expect(tap(controlAt(0), x, gapMs)).toBe(true);
});

it('drops the second tap on a toggle that has stopped being one', () => {
  const { controlAt, tap } = setUp();
  const tile = controlAt(0, true);
  tap(tile, 0, 0);
  tile.repeats = false;
  expect(tap(tile, 0, 100)).toBe(false);
});

it('drops a touch that began before its control was there, or enabled', () => {
  const { guard, controlAt } = setUp();
  guard.begin({ x: 0, y: 0, time: 0 });
  expect(guard.claim(controlAt(0)).dropped).toBe(true);
});

it('counts a tap that follows a miss', () => {
  const { controlAt, tap } = setUp();
  const button = controlAt(5);
  tap(undefined, 0, 0);
  expect(tap(button, 8, 200)).toBe(true);
});

it.each([
  ['nothing has changed', true, () => {}],
  ['the first control has moved', false, ({ first }) => first.place = { x: 200, y: 0 }],
  ['the first control is gone', false, ({ first }) => first.place = undefined],
  ['a sheet has come or gone', false, ({ guard }) => guard.noteCover()],
])('where %s, a quick tap on a neighbour counts: %s', (_, counts, change) => {
  const { guard, controlAt, tap } = setUp();
  const [first, neighbour] = [controlAt(0), controlAt(20)];
  tap(first, 0, 0);
  change({ first, guard });
  expect(tap(neighbour, 25, 100)).toBe(counts);
});
