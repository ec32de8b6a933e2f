import AxeBuilder from '@axe-core/playwright';
import { expect, phone, test } from './support/fixtures';
import { longPress, pause } from './support/touch';

async function audit(app, screen: string) {
  await pause(400);
  const { violations } = await new AxeBuilder({ page: app.page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect.soft(serious.flatMap(({ id, nodes }) => nodes.slice(0, 2).map(({ html }) => `${id}: ${html.slice(0, 200)}`)), screen).toEqual([]);

  const controls = app.page.locator('button, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=slider]').filter({ visible: true });
  const small = await controls.evaluateAll(targets =>
    targets.filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44).map(target => target.ariaLabel ?? target.textContent));
  expect.soft(small, `${screen}: targets under 44`).toEqual([]);
}

async function enterDemo(app, hour) {
  test.slow();
  await app.page.clock.install({ time: `2027-01-06T${hour}:00:00Z` });
  await app.launch();
  await audit(app, 'welcome');
  await app.tap('Continue');
  await audit(app, 'picker');
  await app.tap('Maple Street');
  await audit(app, 'empty');
}

for (const [light, hour] of [['day', 12], ['night', 22]]) {
  test(`axe finds nothing serious on the tablet by ${light}`, async ({ app }) => {
    await enterDemo(app, hour);
    await app.add('Weather', 'Rain', 'Clock', 'Date', 'Scenes');
    await app.tap('Add widget');
    await audit(app, 'add');
    await app.finish();
    await app.add();
    await longPress(app.widget('scenes'));
    await app.choose('checkbox', 'Film');
    await audit(app, 'editor');
    await app.field('Search icons').fill('film');
    await audit(app, 'icon search');
    await app.finish('Save');
    await app.standIn.behave(9, { unreachable: true });
    await audit(app, 'dashboard');
    for (const aid of [2, 3, 6, 7, 8, 11, 13]) {
      await app.details(`${aid}.10`);
      await audit(app, `details of ${aid}`);
      await app.finish();
    }
    await app.tile('6.10').tap();
    await audit(app, 'confirm');
    await app.finish('Cancel');
    await app.tile('18.10').tap();
    await audit(app, 'camera');
    await app.finish();
    await app.tap('Edit');
    await audit(app, 'edit mode');
    await app.tap('Settings');
    await audit(app, 'settings');
    await app.tap(/^Weather location/);
    await audit(app, 'cities');
    await app.standIn.setPermission('denied');
    await audit(app, 'blocked');
  });

  test.describe('phone', () => {
    test.use(phone);

    test(`axe finds nothing serious on the phone by ${light}`, async ({ app }) => {
      await enterDemo(app, hour);
      await app.tap('Add devices');
      await app.choose('checkbox', /^Sofa Lamp/);
      await audit(app, 'add');
      await app.tap('Done');
      await app.tap('New group');
      await app.field('Name').fill('Both');
      await app.choose('checkbox', /^Sofa Lamp/);
      await app.choose('checkbox', /^TV Glow/);
      await audit(app, 'group editor');
      await app.finish('Save');
      await audit(app, 'home');
      await app.tap(/^Both,/);
      await audit(app, 'group');
      await app.finish();
      await app.tap('Search');
      await app.field('Search').fill('o');
      await audit(app, 'search');
    });
  });
}
