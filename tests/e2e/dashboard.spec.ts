import { action, camera, device, light, outlet } from '../../src/lib/home/stand-in/blueprints';
import { homeOf } from './support/app';
import { expect, test } from './support/fixtures';
import { drag, longPress, pause, pointIn } from './support/touch';

const lamp = (aid, name) => device(aid, name, 'Lounge', light());
const socket = (aid, name) => device(aid, name, 'Lounge', outlet());
const abcd = [lamp(1, 'A'), socket(2, 'B'), lamp(3, 'C'), socket(4, 'D')];
const scenes = ['One', 'Two', 'Three', 'Four'].map(name => ({ id: name, name, actions: [action(abcd[0], 'on', true)] }));

async function dragTile(app, id, onto) {
  await pause(600);
  await drag(app.page, await pointIn(app.tile(id)), await pointIn(app.tile(onto), 0.2), { holdMs: 500, durationMs: 800, restMs: 500 });
  await pause(600);
}

async function pickScenes(app, ...names) {
  await app.add('Scenes');
  await longPress(app.widget('scenes'));
  await expect(app.button('Save')).toBeDisabled();
  for (const name of names)
    await app.choose('checkbox', name);
}

test('acceptance 3: with three scenes picked, a fourth is disabled', async ({ app }) => {
  await app.enter(abcd, { scenes });
  await pickScenes(app, 'One', 'Two', 'Three');
  await expect(app.page.getByRole('checkbox', { name: 'Four' })).toBeDisabled();
  await app.choose('checkbox', 'Two');
  await expect(app.page.getByRole('checkbox', { name: 'Four' })).toBeEnabled();
});

test('a scene shows that it ran, ran in part or was removed, and its devices are read again', async ({ app }) => {
  await app.dashboard(abcd, { scenes });
  await pickScenes(app, 'One', 'Two');
  await app.finish('Save');
  await app.tap('One');
  await expect(app.button('One · Done')).toBeVisible();
  await app.shows('1.10', 'On');

  await app.standIn.behave(1, { fail: true });
  await app.tap('Two');
  await expect(app.button('Two · Ran in part')).toBeVisible();
  await expect(app.toast).toHaveText('Two may have run only in part. Check its devices.');
  await app.standIn.setHomes([homeOf(abcd, scenes.slice(1))]);
  await expect(app.widget('scenes')).toContainText('Removed');
});

test('acceptance 4: Overview shows the pinned widget, and its category shows both', async ({ app }) => {
  await app.dashboard([lamp(1, 'A'), lamp(2, 'B')]);
  await app.customize('2.10');
  await app.choose('switch', 'Pin to Overview');
  await app.finish('Save');
  await app.choose('tab', 'Overview');
  await expect.poll(app.order).toEqual(['1.10']);
  await app.choose('tab', 'Lights');
  await expect.poll(app.order).toEqual(['1.10', '2.10']);
  await app.choose('tab', 'Climate');
  await expect(app.text('Nothing under Climate yet')).toBeVisible();

  await app.choose('tab', 'Overview');
  await app.tap('Edit');
  await app.tap('Unpin, A');
  await expect(app.text('Nothing is pinned')).toBeVisible();
});

test('acceptance 5: the last tile dragged first stays there after a relaunch', async ({ app }) => {
  await app.dashboard(abcd);
  await app.tap('Edit');
  await app.tile('2.10').tap();
  await dragTile(app, '4.10', '1.10');
  await app.tap('Done');
  expect(await app.written()).toEqual([]);
  await app.page.reload();
  await expect.poll(app.order).toEqual(['4.10', '1.10', '2.10', '3.10']);
});

test('a mouse drag under a chip moves only the dragged widget', async ({ app }) => {
  await app.dashboard(abcd);
  await app.choose('tab', 'Lights');
  await app.tap('Edit');
  await pause(600);
  const [from, to] = [await pointIn(app.tile('3.10')), await pointIn(app.tile('1.10'), 0.2)];
  await app.page.mouse.move(from.x, from.y);
  await app.page.mouse.down();
  await pause(500);
  await app.page.mouse.move(to.x, to.y, { steps: 30 });
  await pause(500);
  await app.page.mouse.up();
  await pause(600);
  await app.tap('Done');
  await app.choose('tab', 'Overview');
  await expect.poll(app.order).toEqual(['3.10', '1.10', '2.10', '4.10']);
  expect(await app.written()).toEqual([]);
});

test('edit mode customizes, and removes with an Undo that restores the place', async ({ app }) => {
  await app.dashboard(abcd);
  await app.tap('Edit');
  await app.tap('Customize, B');
  await app.field('Name').fill('Bee');
  await app.finish('Save');
  await app.tap('Remove, Bee');
  await expect(app.tile('2.10')).toHaveCount(0);
  await app.tap('Undo');
  await app.tap('Done');
  await expect.poll(app.order).toEqual(['1.10', '2.10', '3.10', '4.10']);
  await app.shows('2.10', 'Bee');
});

test('the Add sheet lists by room what is not shown yet, and the widgets that can be added again', async ({ app }) => {
  await app.enter([lamp(1, 'A'), device(2, 'Stray', undefined, outlet()), device(3, 'Oven', 'Kitchen', outlet())]);
  await app.add('A', 'Clock', 'Date');
  await app.tap('Add widget');
  await expect(app.sheet.getByRole('heading')).toHaveText(['Add widget', 'Kitchen', 'No room']);
  await expect(app.sheet.getByRole('checkbox', { name: /Oven|Stray|^A$/ })).toHaveText([/Oven/, /Stray/]);
  await expect(app.sheet.getByRole('group', { name: 'More widgets' }).getByRole('checkbox')).toHaveText(['Weather', 'Rain', 'Clock', 'Scenes']);
});

test('the grid follows rotation and Split View, and a narrow tablet keeps its dashboard', async ({ app }) => {
  await app.dashboard(Array.from({ length: 8 }, (_, index) => lamp(index + 1, `Lamp ${index}`)));
  const columns = () => app.page.getByTestId(/^tile:/).evaluateAll(tiles => new Set(tiles.map(tile => tile.getBoundingClientRect().x)).size);
  for (const [width, height, expected] of [[1180, 820, 6], [820, 1180, 4], [507, 820, 2], [320, 820, 1]]) {
    await app.page.setViewportSize({ width, height });
    await expect.poll(columns).toBe(expected);
  }
  await expect(app.page.getByRole('tab', { name: 'Overview' })).toBeVisible();
});

test('a camera is asked on open and every 10 s, never twice at once, and not while hidden', async ({ app }) => {
  await app.page.clock.install();
  await app.enter([device(1, 'Yard', 'Garden', camera())]);
  await app.add();
  await expect(app.tile('1.10').getByTestId('camera-picture')).toBeVisible();
  const asked = async () => (await app.standIn.snapshotRequests()).length;
  const askedDuring = async (ms) => {
    const before = await asked();
    await app.page.clock.runFor(ms);
    return await asked() - before;
  };
  expect(await asked()).toBe(1);
  await app.page.clock.pauseAt(await app.page.evaluate(() => Date.now() + 2000));
  expect(await askedDuring(30_000)).toBe(3);
  await app.standIn.behave(1, { latencyMs: 15_000 });
  expect(await askedDuring(40_000)).toBe(2);

  await app.standIn.behave(1, { fail: true });
  await app.page.clock.runFor(20_000);
  const kept = await app.tile('1.10').textContent();
  expect(kept).toMatch(/No response · \d\d:\d\d:\d\d/);
  await app.page.clock.runFor(20_000);
  await expect(app.tile('1.10')).toHaveText(kept);
  await expect(app.tile('1.10').getByTestId('camera-picture')).toBeVisible();
  await expect(app.toast).toHaveCount(0);

  await app.setForeground(false);
  expect(await askedDuring(30_000)).toBe(0);
  await app.setForeground(true);
  await app.choose('tab', 'Lights');
  expect(await askedDuring(30_000)).toBe(0);
});

test('a camera that is scrolled away or behind Settings is not asked', async ({ app }) => {
  await app.page.clock.install();
  await app.dashboard([...Array.from({ length: 30 }, (_, index) => lamp(index + 1, `Lamp ${index}`)), device(99, 'Yard', 'Yard', camera())]);
  await expect(app.tile('99.10')).toBeAttached();
  await expect(app.tile('99.10')).not.toBeInViewport();
  await app.page.clock.runFor(11_000);
  expect(await app.standIn.snapshotRequests()).toEqual([]);
  await app.tile('99.10').scrollIntoViewIfNeeded();
  await expect.poll(app.standIn.snapshotRequests).toEqual([99]);
  await app.tap('Settings');
  await pause(1500);
  await app.page.clock.runFor(30_000);
  expect(await app.standIn.snapshotRequests()).toEqual([99]);
});

test('the camera viewer fills the screen with the time and a refresh button, and a tap closes it', async ({ app }) => {
  await app.dashboard([device(1, 'Yard', 'Garden', camera())]);
  await expect(app.page.getByTestId('camera-picture')).toBeVisible();
  await app.tile('1.10').tap();
  await expect(app.sheet).toContainText(/Yard\d\d:\d\d:\d\d/);
  await expect.poll(async () => (await app.sheet.getByTestId('camera-picture').boundingBox()).width).toBe(1180);
  await pause(300);
  const before = (await app.standIn.snapshotRequests()).length;
  expect(before).toBe(2);
  await app.tap('Refresh');
  expect(await app.standIn.snapshotRequests()).toHaveLength(3);
  await app.page.touchscreen.tap(500, 300);
  await expect(app.sheet).toHaveCount(0);
});
