import { action, camera, device, light, lock } from '../../src/lib/home/stand-in/blueprints';
import { homeOf } from './support/app';
import { expect, phone, test } from './support/fixtures';
import { countInFullView } from './support/text-fit';
import { longPress } from './support/touch';

const yard = device(1, 'Yard', 'Garden', camera());
const porch = device(2, 'Porch', 'Garden', camera());
const lamp = device(3, 'Lamp', 'Hall', light());
const door = device(4, 'Door', 'Hall', lock());
const film = { id: 'film', name: 'Film', actions: [action(lamp, 'on', true)] };
const arrive = { id: 'arrive', name: 'Arrive', actions: [action(door, 'lockTarget', 0)] };

const viewer = app => app.page.getByRole('dialog', { name: 'Yard' }).filter({ has: app.button('Refresh') });

async function addScenes(app, ...names) {
  await app.add('Scenes');
  await longPress(app.widget('scenes'));
  for (const name of names)
    await app.choose('checkbox', name);
  await app.finish('Save');
}

test('the viewer closes for good when its camera is removed, and the other cameras go on', async ({ app }) => {
  await app.page.clock.install();
  await app.dashboard([yard, porch]);
  await app.tile('1.10').tap();
  await expect(viewer(app)).toBeVisible();
  await app.standIn.setHomes([homeOf([porch])]);
  await expect(viewer(app)).toHaveCount(0);

  const porchRequests = async () => (await app.standIn.snapshotRequests()).filter(aid => aid === 2).length;
  const before = await porchRequests();
  await app.page.clock.runFor(25_000);
  await expect.poll(porchRequests).toBeGreaterThanOrEqual(before + 2);

  await app.standIn.setHomes([homeOf([yard, porch])]);
  await expect(app.tile('1.10').getByTestId('camera-picture')).toBeVisible();
  await expect(viewer(app)).toHaveCount(0);
});

test('Refresh is busy until a slow camera answers', async ({ app }) => {
  await app.page.clock.install();
  await app.dashboard([yard]);
  await expect(app.page.getByTestId('camera-picture')).toBeVisible();
  await app.standIn.behave(1, { latencyMs: 15_000 });
  await app.tile('1.10').tap();
  await expect(viewer(app)).not.toContainText('Refreshing…');
  await app.tap('Refresh');
  await expect(viewer(app)).toContainText('Refreshing…');
  await expect(app.button('Refresh')).toHaveAttribute('aria-busy', 'true');
  await app.page.clock.runFor(15_000);
  await expect(app.button('Refresh')).toHaveAttribute('aria-busy', 'false');
  await expect(viewer(app)).not.toContainText('Refreshing…');
});

test('the viewer hides the dashboard from screen readers and the keyboard, and Escape closes it', async ({ app }) => {
  await app.dashboard([yard, lamp]);
  await app.tile('1.10').tap();
  await expect(viewer(app)).toBeVisible();
  await expect(app.button(/^Lamp,/)).toHaveCount(0);
  for (let press = 0; press < 5; press++) {
    await app.page.keyboard.press('Tab');
    expect(await app.page.evaluate(() => document.activeElement.closest('[role=main]'))).toBeNull();
  }
  await app.page.keyboard.press('Escape');
  await expect(viewer(app)).toHaveCount(0);
  await expect(app.button(/^Lamp,/)).toBeVisible();
});

test('the editor of a Scenes widget is mainly its scenes', async ({ app }) => {
  const scenes = Array.from({ length: 14 }, (_, index) => ({ ...film, id: `scene-${index}`, name: `Evening mood number ${index + 1}` }));
  await app.enter([lamp], { scenes });
  await app.add('Scenes');
  await longPress(app.widget('scenes'));
  const choices = app.sheet.getByRole('checkbox');
  await expect(choices).toHaveCount(14);
  await expect.poll(() => countInFullView(choices)).toBeGreaterThanOrEqual(6);
  await app.choose('checkbox', 'Evening mood number 14');
  await app.finish('Save');
  await expect(app.widget('scenes')).toContainText('Evening mood number 14');
});

test('a scene says "Running…" only once it is confirmed', async ({ app }) => {
  await app.enter([door], { scenes: [arrive], latencyMs: 2000 });
  await addScenes(app, 'Arrive');
  await app.tap('Arrive');
  await expect(app.button('Confirm')).toBeVisible();
  await expect(app.widget('scenes')).not.toContainText('Running…');
  await app.tap('Confirm');
  await expect(app.widget('scenes')).toContainText('Running…');
  await expect(app.widget('scenes')).toContainText('Done');
});

test('a removed scene keeps its name, and a tap on it leads to where it is unticked', async ({ app }) => {
  await app.enter([lamp, door], { scenes: [film, arrive] });
  await addScenes(app, 'Film', 'Arrive');
  await app.launch({ homes: [homeOf([lamp, door], [arrive])] });
  await app.tap('Film · Removed');
  await app.choose('checkbox', /Film.*Removed/);
  await app.finish('Save');
  await expect(app.widget('scenes')).toContainText('Arrive');
  await expect(app.widget('scenes')).not.toContainText(/Film|Removed/);
});

test.describe('on the phone', () => {
  test.use(phone);

  test('Escape closes the viewer and leaves the sheet beneath it', async ({ app }) => {
    await app.enter([yard]);
    await app.tap('Browse');
    await app.tap(/^Yard,/);
    await app.sheet.getByRole('button', { name: /^Yard/ }).tap();
    await expect(viewer(app)).toBeVisible();
    await expect(app.button('Add')).toHaveCount(0);
    await app.page.keyboard.press('Escape');
    await expect(viewer(app)).toHaveCount(0);
    await expect(app.button('Add')).toBeVisible();
  });

  test('a scene\'s sheet says how the run went after the question that covered it', async ({ app }) => {
    await app.enter([door], { scenes: [arrive] });
    await app.tap('Browse');
    await app.tap(/^Arrive,/);
    await app.tap('Run');
    await app.tap('Confirm');
    await expect(app.sheet).toContainText('Done');
  });
});
