import { device, light } from '../../src/lib/home/stand-in/blueprints';
import { homeOf } from './support/app';
import { expect, test } from './support/fixtures';

const lamp = device(1, 'Lamp', 'Lounge', light());

test('acceptance 1: a fresh install leads through the picker to an empty dashboard', async ({ app }) => {
  await app.launch({ homes: [homeOf([lamp])] });
  await app.tap('Continue');
  await app.tap('Test Home');
  await expect(app.text('Your dashboard is empty')).toBeVisible();
  await expect(app.button('Add widget')).toBeVisible();
  expect(await app.order()).toEqual([]);

  await app.page.reload();
  await expect(app.text('Your dashboard is empty')).toBeVisible();
});

test('the picker lists the primary home first', async ({ app }) => {
  await app.launch({ homes: [{ id: 'a', name: 'Attic', accessories: [] }, homeOf([])] });
  await app.tap('Continue');
  await expect(app.page.getByRole('button')).toContainText(['Test Home', 'Attic']);
});

test('a denied permission blocks with Open Settings, until it is given', async ({ app }) => {
  await app.launch({ permission: 'deny', homes: [homeOf([lamp])] });
  await app.tap('Continue');
  await expect(app.text('No access to your home')).toBeVisible();
  await app.page.reload();
  await app.tap('Open Settings');
  await expect(app.toast).toContainText('browser');
  await app.standIn.setPermission('granted');
  await expect(app.button('Test Home')).toBeVisible();
});

test('with no homes it says to create one, and follows when one appears', async ({ app }) => {
  await app.launch({ homes: [] });
  await app.tap('Continue');
  await expect(app.text('Create a home in the system Home app first')).toBeVisible();
  await app.standIn.setHomes([homeOf([])]);
  await expect(app.button('Test Home')).toBeVisible();
});

test('withdrawn access and a vanished home are states of their own, and keep the layout', async ({ app }) => {
  await app.dashboard([lamp]);
  const layout = await app.stored('home/home/widgets');
  await app.details('1.10');
  await app.standIn.setPermission('denied');
  await expect(app.text('Access to your home was turned off')).toBeVisible();
  await expect(app.sheet).toHaveCount(0);
  await app.standIn.setPermission('granted');
  await app.shows('1.10', 'Off');

  await app.standIn.setHomes([{ id: 'other', name: 'Other', accessories: [] }]);
  await expect(app.text('Choose a home')).toBeVisible();
  await app.standIn.setHomes([homeOf([lamp])]);
  await app.shows('1.10', 'Off');
  expect(await app.stored('home/home/widgets')).toBe(layout);
});

test('each demo home covers every chip of accessories', async ({ app }) => {
  await app.launch();
  await app.tap('Continue');
  for (const home of ['Maple Street', 'Lake Cabin']) {
    await app.tap(home);
    await expect(app.text('Demo')).toBeVisible();
    await app.add();
    for (const chip of ['Lights', 'Climate', 'Curtains', 'Cameras', 'Switches', 'Security']) {
      const before = await app.order();
      await app.choose('tab', chip);
      await expect.poll(app.order, `${home}, ${chip}`).not.toEqual(before);
      expect(await app.order(), `${home}, ${chip}`).not.toEqual([]);
    }
    await app.tap('Settings');
    await app.tap(/^Switch home/);
  }
});

test('sheets and icons wait for the dashboard, however long that takes, and then load unasked', async ({ app }) => {
  const scripts = [];
  app.page.on('request', request => request.url().endsWith('.js') && scripts.push(request.url()));
  await app.page.clock.install();
  await app.launch();
  await app.tap('Continue');
  await app.page.clock.runFor(10_000);
  expect(scripts).toHaveLength(1);
  await app.tap(/^Maple Street/);
  await expect.poll(() => scripts.length).toBe(3);
});
