import { alarm, camera, detector, device, garageDoor, light, lock, withHealth } from '../../src/lib/home/stand-in/blueprints';
import { expect, phone, test } from './support/fixtures';
import { damagedWords } from './support/text-fit';

const STATE = 11;
const status = app => app.page.getByTestId('home-status');
const banner = app => app.page.getByTestId('emergency');

const house = [
  device(1, 'Back Door', 'Kitchen', lock(0)),
  device(2, 'Garage', 'Shed', garageDoor(0)),
  device(3, 'Main Lights', 'Kitchen', light({ on: true })),
  device(4, 'Main Lights', 'Study', light({ on: true })),
  device(5, 'Study Lamp', 'Study', light({ on: true })),
];

test('the status line says what needs attention under any chip, and lists it with its controls', async ({ app }) => {
  await app.dashboard(house);
  await app.standIn.behave(5, { unreachable: true });
  await app.choose('tab', 'Climate');
  await expect(status(app)).toHaveText(/Back Door unlocked · Garage open1 not responding · 2 lights on$/);

  await status(app).tap();
  const rows = app.sheet.getByTestId(/^status:/);
  await expect(rows).toContainText(['Back Door', 'Garage', 'No response', 'Kitchen', 'Study']);
  await app.tap('Lock, Back Door');
  await rows.nth(3).getByRole('button', { name: /^Turn off/ }).tap();
  await expect(rows).toContainText(['Locked', 'Open', 'No response', 'Off', 'On']);
  await app.finish();
  await expect(status(app)).toHaveAccessibleName('Garage open, 1 not responding, 1 light on');
});

test('in a narrow window, the status line\'s counts give way and no word is cut', async ({ app }) => {
  await app.dashboard(house);
  await app.page.setViewportSize({ width: 320, height: 820 });
  await expect(status(app)).toHaveText(/Back Door unlocked\+1$/);
  expect(await damagedWords(status(app))).toEqual([]);
});

test('the status line names as many as fit, and counts the rest', async ({ app }) => {
  await app.dashboard(Array.from({ length: 12 }, (_, index) => device(index + 1, 'Window', `Room ${index + 1}`, detector('contact', true))));
  await expect(status(app)).toHaveText(/Room 1 Window open · Room 2 Window open.*\+\d+$/);
  expect(await status(app).getByText(/Window open/).evaluate(text => text.scrollWidth <= text.clientWidth)).toBe(true);
});

test('the status line never names a state that is in doubt, nor calls all well then', async ({ app }) => {
  await app.dashboard([house[0], device(2, 'Window', 'Study', withHealth(detector('contact', true), { active: false }))]);
  await expect(status(app)).toHaveAccessibleName('Back Door unlocked');
  await app.standIn.behave(1, { neverAnswer: true });
  await app.setForeground(false);
  await app.setForeground(true);
  await expect(status(app)).toHaveAccessibleName('Some states aren\'t known');
  await app.standIn.set(1, STATE, 1);
  await app.standIn.set(2, STATE, 0);
  await app.standIn.set(2, 12, true);
  await app.standIn.behave(1, {});
  await app.setForeground(false);
  await app.setForeground(true);
  await expect(status(app)).toHaveAccessibleName('Nothing needs attention');
});

test('a tile shows its room, unless its name holds it or all tiles share one', async ({ app }) => {
  await app.enter(house);
  await app.add('Back Door');
  await expect(app.tile('1.10')).not.toContainText('Kitchen');
  await app.add();
  await app.shows('1.10', 'Kitchen');
  await app.shows('4.10', 'Study');
  await expect(app.tile('5.10').getByText('Study', { exact: true })).toHaveCount(0);
});

test('a name leaves no digit alone on a line, and breaks no word that can fit', async ({ app }) => {
  await app.dashboard([device(1, 'Downstairs Hallway 2', 'Hall', light()), device(2, 'Wohnzimmerstehlampe', 'Hall', light())]);
  const linesOf = (id, text) => app.tile(id).getByText(text).evaluate(({ firstChild: node }) => {
    const lines = new Map();
    const range = document.createRange();
    for (let index = 0; index < node.length; index++) {
      range.setStart(node, index);
      range.setEnd(node, index + 1);
      const { top } = range.getBoundingClientRect();
      lines.set(top, (lines.get(top) ?? '') + node.data[index]);
    }
    return [...lines.values()].map(line => line.replace(/\s/g, ' ').trim());
  });
  await app.page.evaluate(() => document.fonts.ready);
  expect(await linesOf('1.10', 'Downstairs')).toEqual(['Downstairs', 'Hallway 2']);
  expect(await linesOf('2.10', 'Wohnzimmer')).toEqual(['Wohnzimmerstehlampe']);
});

const emergencies = [
  ['Triggered', alarm(1), 4, 1],
  ['Smoke', detector('smoke'), 1, 0],
  ['Carbon monoxide', detector('carbonMonoxide'), 1, 0],
  ['Leak', detector('leak'), 1, 0],
] as const;

for (const [word, blueprint, raised, resting] of emergencies) {
  const watcher = device(9, 'Watcher', 'Utility', blueprint);

  /** The banner can be touched, and all else lies below it. */
  async function expectBanner(app, beneath) {
    await expect(banner(app)).toContainText(`${word}Watcher · Utility`);
    await banner(app).getByRole('button').tap({ trial: true });
    const { y, height } = await banner(app).boundingBox();
    await expect.poll(async () => (await beneath.boundingBox()).y).toBeGreaterThanOrEqual(y + height);
  }

  test(`${word} raises the banner over each chip, a sheet, Settings and the camera viewer, for as long as it lasts`, async ({ app }) => {
    await app.dashboard([house[2], device(8, 'Drive', 'Garden', camera()), watcher]);
    await app.details('3.10');
    await app.standIn.set(9, STATE, raised);
    await expectBanner(app, app.sheet);
    await expect.poll(app.spoken).toContain(`Emergency: ${word}, Watcher · Utility`);
    await app.finish();

    for (const tab of await app.page.getByRole('tab').all()) {
      await tab.tap();
      await expectBanner(app, app.button('Settings'));
    }
    await app.tap('Settings');
    await expectBanner(app, app.button('Back'));
    await app.tap('Back');
    await app.choose('tab', 'Cameras');
    await app.tile('8.10').tap();
    await expectBanner(app, app.page.getByRole('dialog', { name: 'Drive' }));

    await banner(app).getByRole('button').tap();
    await expect(app.sheet).toHaveAccessibleName('Watcher');
    await app.standIn.behave(9, { unreachable: true });
    await expect(banner(app)).toContainText(`${word} · No response`);
    await app.standIn.set(9, STATE, resting);
    await app.standIn.behave(9, {});
    await expect(banner(app)).toHaveCount(0);
  });

  test.describe('on the phone', () => {
    test.use(phone);

    test(`${word} raises the banner, once the device is added`, async ({ app }) => {
      await app.enter([watcher]);
      await app.tap('Add devices');
      await app.standIn.set(9, STATE, raised);
      await expect(app.tile('9.10')).toContainText(word);
      await expect(banner(app)).toHaveCount(0);
      await app.choose('checkbox', /^Watcher/);
      await expectBanner(app, app.button('Done'));
      await app.tap('Done');
      await expectBanner(app, app.button('Search'));
    });
  });
}
