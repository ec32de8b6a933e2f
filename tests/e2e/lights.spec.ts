import { curtain, device, fan, light, outlet } from '../../src/lib/home/stand-in/blueprints';
import { expect, test } from './support/fixtures';
import { drag, pause, pointIn, pointOn, press, slide } from './support/touch';

const [ON, BRIGHTNESS, HUE, SATURATION, WARMTH] = [11, 12, 13, 14, 15];
const lamp = (state, aid = 1) => device(aid, 'Lamp', 'Lounge', light(state));

test('acceptance 2: a light is added and set to 40%', async ({ app }) => {
  await app.enter([lamp({ on: true, brightness: 80 })]);
  await app.add('Lamp');
  await app.details('1.10');
  await press(app.page, await pointOn(app.slider('Brightness'), 0.4));
  await expect(app.slider('Brightness')).toHaveAttribute('aria-valuenow', '40');
  await expect.poll(() => app.standIn.get(1, BRIGHTNESS)).toBe(40);
  await app.finish();
  await app.shows('1.10', '40%');
  expect(await app.written()).toEqual([[BRIGHTNESS, 40]]);
});

test('acceptance 12: a tap on an unplugged accessory reverts within 5 s, with a toast', async ({ app }) => {
  await app.page.clock.install();
  await app.dashboard([lamp({})]);
  await app.standIn.behave(1, { neverConfirm: true, neverAnswer: true });
  await app.tile('1.10').tap();
  await app.shows('1.10', 'On');
  await app.page.clock.fastForward(5000);
  await app.shows('1.10', 'No response', { timeout: 1000 });
  await expect(app.toast).toHaveText('Couldn\'t reach Lamp');

  await app.standIn.behave(1, {});
  await app.tile('1.10').tap();
  await expect.poll(() => app.standIn.get(1, ON)).toBe(true);
  await app.shows('1.10', 'On');
});

test('a refusal reverts at once, and does not grey the tile', async ({ app }) => {
  await app.dashboard([lamp({})]);
  await app.standIn.behave(1, { fail: true });
  await app.tile('1.10').tap();
  await expect(app.toast).toHaveText('Couldn\'t reach Lamp', { timeout: 3000 });
  await app.shows('1.10', 'Off');
});

test('a slow lamp follows a drag one write at a time, and a curtain gets one write', async ({ app }) => {
  await app.dashboard([lamp({ on: true, brightness: 10 }), device(2, 'Blind', 'Lounge', curtain({ position: 10 }))]);
  await app.standIn.behave(1, { latencyMs: 400 });
  await app.details('1.10');
  await slide(app.slider('Brightness'), 0.1, 0.8, 2000);
  await app.finish();
  await expect.poll(() => app.standIn.get(1, BRIGHTNESS)).toBe(80);
  const writes = await app.written();
  expect(writes.length).toBeGreaterThan(2);
  expect(writes.length).toBeLessThanOrEqual(7);
  expect(writes.at(-1)).toEqual([BRIGHTNESS, 80]);

  await app.details('2.10');
  await slide(app.slider('Position'), 0.1, 0.8, 2000);
  await app.finish();
  await app.shows('2.10', '80% open');
  expect((await app.written()).slice(writes.length)).toEqual([[12, 80]]);
});

test('power and brightness keep out of each other\'s way', async ({ app }) => {
  await app.dashboard([lamp({ brightness: 30 })]);
  await app.shows('1.10', 'Off');
  await app.tile('1.10').tap();
  await app.shows('1.10', '30%');
  await app.tile('1.10').tap();
  await expect.poll(app.written).toEqual([[ON, true], [ON, false]]);

  await app.details('1.10');
  await app.tap('10%');
  await expect.poll(async () => (await app.written()).slice(2)).toEqual([[BRIGHTNESS, 10], [ON, true]]);

  await app.tap('60%');
  await slide(app.slider('Brightness'), 0.6, -0.03);
  await app.finish();
  await app.shows('1.10', 'Off');
  await app.tile('1.10').tap();
  await app.shows('1.10', '60%');
  await expect.poll(async () => (await app.written()).slice(-3)).toEqual([[ON, false], [BRIGHTNESS, 60], [ON, true]]);
  expect(await app.written()).not.toContainEqual([BRIGHTNESS, 0]);
});

test('21 quick taps flip the tile 21 times and end on', async ({ app }) => {
  await app.dashboard([lamp({})], { latencyMs: 300 });
  const point = await pointIn(app.tile('1.10'));
  const seen = await app.record('1.10');
  for (let tap = 0; tap < 21; tap++) {
    await press(app.page, point);
    await pause(60);
  }
  await pause(1200);
  expect(await seen()).toEqual(Array.from({ length: 21 }, (_, tap) => tap % 2 ? 'LampOff' : 'LampOn'));
  expect(await app.standIn.get(1, ON)).toBe(true);
});

test('the wheel writes saturation, then hue, and the tile takes the colour', async ({ app }) => {
  await app.dashboard([lamp({ on: true, brightness: 50, hue: 0, saturation: 0, mired: 300 })]);
  const square = () => app.tile('1.10').getByTestId('icon').evaluate(icon => getComputedStyle(icon).backgroundColor.match(/\d+/g).map(Number));
  await app.details('1.10');
  const wheel = app.page.getByTestId('colour-wheel');
  await expect(wheel.locator('canvas')).toBeVisible({ timeout: 30_000 });
  await press(app.page, await pointIn(wheel, 0.3, 0.15));
  await expect.poll(app.written).toEqual([[SATURATION, expect.closeTo(81, -1)], [HUE, expect.closeTo(240, -1)]]);
  const [red, , blue] = await square();
  expect(blue).toBeGreaterThan(red + 50);

  await slide(app.slider('Warmth'), 0.5, 1);
  await expect.poll(() => app.standIn.get(1, WARMTH)).toBe(454);
});

test('a plain lamp offers only power, and a keyboard moves a slider', async ({ app }) => {
  await app.dashboard([lamp({}), lamp({ on: true, brightness: 50 }, 2)]);
  await app.details('1.10');
  await expect(app.sheet.getByRole('slider')).toHaveCount(0);
  await app.choose('switch', 'Power');
  await expect.poll(() => app.standIn.get(1, ON)).toBe(true);
  await app.page.keyboard.press('Escape');
  await app.details('2.10');
  await expect(app.page.getByTestId('colour-wheel')).toHaveCount(0);
  await app.slider('Brightness').press('ArrowRight');
  await expect.poll(() => app.standIn.get(2, BRIGHTNESS)).toBe(51);
});

test('a fan that counts from 0 to 3 shows percent and is sent its own steps', async ({ app }) => {
  await app.dashboard([device(1, 'Fan', 'Loft', fan({ speed: 1, range: [0, 3, 1] }))]);
  await app.details('1.10');
  await slide(app.slider('Speed'), 0.1, 0.7);
  await app.finish();
  await app.shows('1.10', '67%');
  await expect.poll(app.written).toEqual([[12, 2], [ON, 1]]);
});

test('a touch that scrolls, or ends a long-press, controls nothing', async ({ app }) => {
  await app.dashboard(Array.from({ length: 48 }, (_, index) => lamp({ brightness: 50, hue: 0, saturation: 0 }, index + 1)));
  // This tile lies under the controls of the sheet that opens.
  await app.details('21.10');
  await app.finish();
  const from = await pointIn(app.tile('20.10'));
  await drag(app.page, from, { x: from.x, y: from.y - 250 });
  await expect(app.tile('1.10')).not.toBeInViewport();
  await expect(app.sheet).toHaveCount(0);
  expect(await app.written()).toEqual([]);
});

test('three sockets of one name, and a fan with a light, are five entries apart', async ({ app }) => {
  const socket = { ...outlet(), name: 'Outlet' };
  await app.enter([device(1, 'Strip', 'Study', socket, socket, socket), device(2, 'Ceiling Fan', 'Study', fan(), { ...light(), name: 'Light' })]);
  await app.tap('Add widget');
  await expect(app.sheet.getByRole('checkbox')).toContainText(['Outlet 1Strip', 'Outlet 2Strip', 'Outlet 3Strip', 'Ceiling Fan', 'LightCeiling Fan']);
  await app.finish();
  await app.add();

  await app.tile('1.20').tap();
  await app.customize('1.20', { name: 'Printer' });
  await expect(app.page.getByTestId(/^tile:1/)).toHaveText([/Outlet.*Off/, /Printer.*On/, /Outlet.*Off/]);
  expect(await app.written()).toEqual([[21, true]]);
});

test('a malformed service costs only its own tile', async ({ app }) => {
  const broken = lamp({ on: true, brightness: 50 });
  Object.assign(broken.services[1].characteristics[0], { value: 'maybe' });
  Object.assign(broken.services[1].characteristics[1], { value: null, minValue: 100, maxValue: 0 });
  await app.dashboard([broken, device(2, 'Empty', 'Lounge', { type: '43', parts: [] }), lamp({ on: true }, 3)]);
  await app.shows('1.10', 'Unknown');
  await app.shows('2.10', 'Unknown');
  await app.shows('3.10', 'On');
  await app.details('1.10');
  await expect(app.sheet.getByRole('slider')).toHaveCount(0);
});

test('two dead sockets tapped one after the other are named in one toast', async ({ app }) => {
  await app.page.clock.install();
  await app.dashboard([device(1, 'Kettle', 'Kitchen', outlet()), device(2, 'Toaster', 'Kitchen', outlet())]);
  for (const aid of [1, 2]) {
    await app.standIn.behave(aid, { neverConfirm: true });
    await app.tile(`${aid}.10`).tap();
  }
  await app.page.clock.runFor(5100);
  await expect(app.toast).toHaveText('Couldn\'t reach Kettle and Toaster');
});

test('of colour and warmth, the one that was not set last shows as not in use', async ({ app }) => {
  await app.dashboard([lamp({ on: true, brightness: 50, hue: 225, saturation: 95, mired: 250 })]);
  await app.details('1.10');
  await expect(app.slider('Warmth')).toHaveAttribute('aria-valuetext', 'Not in use');
  await press(app.page, await pointOn(app.slider('Warmth'), 0.8));
  await expect(app.page.getByTestId('colour-wheel')).toContainText('Not in use');
  await expect(app.slider('Warmth')).toHaveAttribute('aria-valuetext', /K$/);
  await expect(app.button('Warm white')).toHaveCount(0);
  await app.tap('Blue');
  await expect(app.slider('Warmth')).toHaveAttribute('aria-valuetext', 'Not in use');
});

test('a colour lamp without warmth has a warm white swatch', async ({ app }) => {
  await app.dashboard([lamp({ on: true, brightness: 50, hue: 225, saturation: 95 })]);
  await app.details('1.10');
  await app.tap('Warm white');
  await expect.poll(app.written).toEqual([[SATURATION, 38], [HUE, 32]]);
});

test('the cause of a failure is listed under Settings, and can be shared', async ({ app }) => {
  await app.page.addInitScript(() => navigator.share = async ({ text }) => void (globalThis.shared = text));
  await app.dashboard([lamp({})]);
  await app.standIn.behave(1, { fail: true });
  await app.tile('1.10').tap();
  await expect(app.toast).toBeVisible();
  await app.tap('Settings');
  await app.tap(/^Faults/);
  await expect(app.page.getByTestId('fault')).toHaveText([/^Lamp, Lounge · CommandThe device refused.*\d\d:\d\d:\d\d$/]);
  await app.tap('Share');
  expect(await app.page.evaluate(() => globalThis.shared)).toMatch(/^\d{4}-.*Z\twrite\tLamp, Lounge\tThe device refused$/);
});
