import { curtain, device, heaterCooler, hygrometer, thermometer, thermostat } from '../../src/lib/home/stand-in/blueprints';
import { expect, test } from './support/fixtures';

const [TARGET, MODE, LOW] = [12, 13, 15];
/** A thermostat's tile sets the room's temperature large, with the rest beside it. */
const reads = (app, text) => expect(app.tile('1.10')).toContainText(text);
const hall = options => device(1, 'Hall', 'Hall', thermostat(options));

test.describe('in Fahrenheit', () => {
  test.use({ locale: 'en-US' });

  test('+ at 72 writes 23.0, and 73 stays after the device reports', async ({ app }) => {
    await app.dashboard([hall({ current: 20, target: 22 })]);
    await reads(app, '68° to 72°');
    await app.tap('Warmer, Hall');
    await expect.poll(app.written).toEqual([[TARGET, 23]]);
    await app.standIn.set(1, TARGET, 23);
    await reads(app, '68° to 73°');
  });
});

test('the target moves on the half-degree grid inside odd limits, and presses are gathered', async ({ app }) => {
  await app.dashboard([hall({ current: 5, target: 22.2, range: [7.2, 33.3, 0.1] })]);
  const step = async (from, button, to) => {
    await app.standIn.set(1, TARGET, from);
    await reads(app, `5.0° to ${from.toFixed(1)}°`);
    await app.tap(`${button}, Hall`);
    await expect.poll(() => app.standIn.get(1, TARGET)).toBe(to);
  };
  await step(22.2, 'Warmer', 22.5);
  await step(22.2, 'Cooler', 22);
  await step(8, 'Cooler', 7.5);
  await expect(app.button('Cooler, Hall')).toBeDisabled();
  await step(32.5, 'Warmer', 33);
  await expect(app.button('Warmer, Hall')).toBeDisabled();

  await app.button('Cooler, Hall').click({ clickCount: 3 });
  await expect.poll(async () => (await app.written()).slice(4)).toEqual([[TARGET, 31.5]]);
});

test('in Auto the low end moves alone and stops a step short of the high end', async ({ app }) => {
  await app.dashboard([hall({ mode: 3, low: 19, high: 24 })]);
  await reads(app, '20.5° 19.0°–24.0°');
  await expect(app.button(/^Warmer/)).toHaveCount(0);
  await app.tile('1.10').tap();
  for (let press = 0; press < 9; press++)
    await app.tap('Warmer, Heat to');
  await expect(app.button('Warmer, Heat to')).toBeDisabled();
  await expect(app.button('Cooler, Cool to')).toBeDisabled();
  await expect.poll(() => app.standIn.get(1, LOW)).toBe(23.5);
  expect(new Set((await app.written()).map(([iid]) => iid))).toEqual(new Set([LOW]));
});

test('a heat-only thermostat offers Off and Heat, and has a target', async ({ app }) => {
  await app.dashboard([hall({ modes: [0, 1] })]);
  await app.tile('1.10').tap();
  await expect(app.sheet.getByRole('group').getByRole('button')).toHaveText([/Off/, /Heat/]);
  await expect(app.sheet.getByText('21.5°', { exact: true })).toBeVisible();
  await app.tap('Off');
  await reads(app, '20.5° Off');
  await expect.poll(app.written).toEqual([[MODE, 0]]);
});

test('a heater-cooler is set to its own Auto, then switched on', async ({ app }) => {
  await app.dashboard([device(1, 'Aircon', 'Hall', heaterCooler({ low: 18, high: 25 }))]);
  await reads(app, '24.0° Off');
  await app.tile('1.10').tap();
  await app.tap('Auto');
  await expect.poll(app.written).toEqual([[13, 0], [11, 1]]);
});

test('a sensor shows both readings, and a dash for one that is missing', async ({ app }) => {
  await app.dashboard([device(1, 'Nursery', 'Nursery', thermometer(21), hygrometer(48))]);
  await app.shows('1.10', '21.0°');
  await app.shows('1.10', '48% humidity');
  await app.standIn.set(1, 11, null);
  await app.shows('1.10', '—');
});

test('a curtain that travels for 37 s says so, with no toast', async ({ app }) => {
  await app.page.clock.install();
  await app.dashboard([device(1, 'Blind', 'Study', curtain())]);
  await app.standIn.behave(1, { latencyMs: 300, travelMs: 37_000 });
  const seen = await app.record('1.10');
  await app.tile('1.10').tap();
  await app.page.clock.runFor(6000);
  await app.shows('1.10', 'Opening…');
  await expect(app.toast).toHaveCount(0);
  await app.page.clock.runFor(32_000);
  await app.shows('1.10', 'Open');
  expect(await seen()).toEqual(['BlindOpening…', 'BlindOpen']);
});

test('a moving curtain stops where the device can, and a window only opens its details', async ({ app }) => {
  await app.dashboard([device(1, 'Blind', 'Study', curtain({ canStop: true })), device(2, 'Skylight', 'Study', curtain({ type: '8B' }))]);
  await app.standIn.behave(1, { travelMs: 16_000 });
  await app.tile('1.10').tap();
  await expect.poll(() => app.standIn.get(1, 11)).toBe(25);
  await app.tap('Stop, Blind');
  await app.shows('1.10', '25% open');

  await app.tile('2.10').tap();
  await expect(app.button('Open')).toBeVisible();
  await expect(app.button('Stop')).toHaveCount(0);
  expect((await app.standIn.writes()).filter(({ aid }) => aid === 2)).toEqual([]);
});

test('a heater-cooler that has only a target is set by it, and its fan has a speed', async ({ app }) => {
  await app.dashboard([device(1, 'Aircon', 'Hall', heaterCooler({ on: true, target: 20, speed: 40 }))]);
  await app.tap('Warmer, Aircon');
  await expect.poll(app.written).toEqual([[15, 20.5]]);
  await app.details('1.10');
  await app.slider('Speed').press('Home');
  await expect.poll(app.written).toEqual([[15, 20.5], [16, 20]]);
});

test('a blind with slats has a tilt', async ({ app }) => {
  await app.dashboard([device(1, 'Blind', 'Study', curtain({ tilt: 30 }))]);
  await app.details('1.10');
  await expect(app.slider('Tilt')).toHaveAttribute('aria-valuenow', '30');
  await app.slider('Tilt').press('Home');
  await expect(app.slider('Tilt')).toHaveAttribute('aria-valuenow', '-90');
  await expect.poll(app.written).toEqual([[15, -90]]);
});
