import { readFileSync } from 'node:fs';
import { curtain, device, light, lock } from '../../src/lib/home/stand-in/blueprints';
import { homeOf } from './support/app';
import { expect, phone, test } from './support/fixtures';

const WIDGETS = 'home/home/widgets';
const lamp = (aid, name = `Lamp ${aid}`) => device(aid, name, 'Lounge', light());
const lamps = count => Array.from({ length: count }, (_, index) => lamp(index + 1));
const everythingStored = app => app.page.evaluate(() => ({ ...localStorage }));

test('changes missed in the background are read on return', async ({ app }) => {
  await app.dashboard([lamp(1), device(2, 'Door', 'Hall', lock())]);
  await app.shows('2.10', 'Locked');
  const seen = await app.record('2.10');
  await app.setForeground(false);
  await app.standIn.set(1, 11, true, { silent: true });
  await app.standIn.set(2, 11, 0, { silent: true });
  await app.setForeground(true);
  await app.shows('1.10', 'On');
  await app.shows('2.10', 'Unlocked');
  expect(await seen()).toEqual(['HallDoorUpdating…', 'LockHallDoorUnlocked']);
  expect(await app.written()).toEqual([]);
});

test('a hub that drops and returns is read and subscribed to again', async ({ app }) => {
  await app.dashboard([device(1, 'Blind', 'Study', curtain({ position: 30 }))]);
  await expect.poll(app.standIn.subscriptions).toEqual(['1.11', '1.12', '1.13']);
  const seen = await app.record('1.10');
  await app.standIn.behave(1, { unreachable: true });
  await app.standIn.set(1, 11, 80);
  await app.standIn.behave(1, {});
  await app.shows('1.10', '80% open');
  await app.standIn.set(1, 11, 55);
  await app.shows('1.10', '55% open');
  expect(await seen()).toEqual(['BlindNo response', 'Blind80% open', 'Blind55% open']);
  expect(await app.standIn.subscriptions()).toEqual(['1.11', '1.12', '1.13']);
});

test('a widget under another chip stays true, and lapsed subscriptions return in 10 minutes', async ({ app }) => {
  await app.page.clock.install();
  await app.dashboard([lamp(1)]);
  await app.choose('tab', 'Climate');
  await app.standIn.loseSubscriptions();
  await app.standIn.set(1, 11, true);
  await app.page.clock.fastForward('10:00');
  await expect.poll(app.standIn.subscriptions).toEqual(['1.11']);
  await app.choose('tab', 'Lights');
  await app.shows('1.10', 'On');
});

test('homes that come and go change nothing that the tablet stored', async ({ app }) => {
  const all = lamps(46);
  // Only the rows in sight exist.
  await app.page.setViewportSize({ width: 1180, height: 1500 });
  await app.dashboard(all);
  const before = await everythingStored(app);
  const removed = app.text('Removed');

  await app.standIn.setHomes([]);
  await expect(app.text(/^Create a home/)).toBeVisible();
  await app.standIn.setHomes([homeOf([])]);
  await expect(removed).toHaveCount(46);
  await app.launch({ homes: [homeOf(all.slice(0, 23))] });
  await expect(removed).toHaveCount(23);
  await app.shows('46.10', 'Lamp 46');
  await app.standIn.setHomes([homeOf(all)]);
  await expect(app.text('Off')).toHaveCount(46);
  expect(await everythingStored(app)).toEqual(before);
});

test.describe('on the phone', () => {
  test.use(phone);

  test('a group outlasts its missing members, until the notice is acknowledged', async ({ app }) => {
    await app.enter(lamps(2));
    await app.tap('New group');
    await app.field('Name').fill('Both');
    await app.choose('checkbox', /Lamp 1/);
    await app.choose('checkbox', /Lamp 2/);
    await app.finish('Save');
    const before = await everythingStored(app);
    const notice = app.text(/will be dissolved/);

    await app.standIn.setHomes([]);
    await app.launch({ homes: [homeOf(lamps(1))] });
    await expect(notice).toBeVisible();
    await app.standIn.setHomes([homeOf(lamps(2))]);
    await expect(app.button('Turn on, Both')).toBeVisible();
    expect(await everythingStored(app)).toEqual(before);

    await app.standIn.setHomes([homeOf(lamps(1))]);
    await app.tap('OK');
    await expect(app.text('Nothing here yet')).toBeVisible();
    expect(JSON.parse(await app.stored('home/home/light-groups')).data).toEqual([]);
  });
});

test('Reconnect keeps the name, icon, pin and place', async ({ app }) => {
  await app.dashboard(lamps(3));
  await app.customize('2.10', { name: 'Reading', icon: 'Sofa' });
  const icon = await app.tile('2.10').getByTestId('icon').textContent();

  await app.standIn.setHomes([homeOf([lamp(1), lamp(3), lamp(8, 'Lamp 2'), lamp(9, 'Lamp 2')])]);
  await app.shows('2.10', 'Removed');
  await app.tap('Reconnect');
  await app.finish(/^Lamp 2 2/);
  await app.shows('9.10', 'Reading');
  await expect(app.tile('9.10').getByTestId('icon')).toHaveText(icon);
  expect(await app.order()).toEqual(['1.10', '9.10', '3.10']);
  await app.standIn.set(9, 11, true);
  await app.shows('9.10', 'On');
});

test('a removed accessory is deleted only by the user', async ({ app }) => {
  await app.dashboard(lamps(2));
  await app.standIn.setHomes([homeOf(lamps(1))]);
  await app.tap('Delete');
  await app.page.reload();
  await expect.poll(app.order).toEqual(['1.10']);
});

for (const [fault, damage, notice] of [
  ['cut short', text => text.slice(0, -40), /couldn't be read/],
  ['from a newer version', text => text.replace('"version":1', '"version":2'), /newer version/],
] as const) {
  test(`a layout that is ${fault} is reported and never overwritten`, async ({ app }) => {
    await app.dashboard(lamps(2));
    const damaged = damage(await app.stored(WIDGETS));
    await app.store(WIDGETS, damaged);
    await app.page.reload();
    await expect(app.text(notice)).toBeVisible();
    await app.add('Lamp 2');
    await app.page.reload();
    await expect.poll(app.order).toEqual(['2.10']);
    expect(await app.stored(WIDGETS)).toBe(damaged);
  });
}

test('an invalid widget and an unknown icon cost nothing else, and stay stored', async ({ app }) => {
  await app.dashboard(lamps(3));
  const layout = JSON.parse(await app.stored(WIDGETS));
  layout.data[0].pinned = 'yes';
  layout.data[1].iconKey = 'from-the-future';
  layout.data[2].iconKey = undefined;
  await app.store(WIDGETS, JSON.stringify(layout));
  await app.page.reload();
  await expect(app.text(/Part of the saved layout/)).toBeVisible();
  expect(await app.order()).toEqual(['2.10', '3.10']);
  await expect(app.tile('2.10').getByTestId('icon')).toHaveText(await app.tile('3.10').getByTestId('icon').textContent());

  await app.customize('2.10', { name: 'Kept' });
  const { data } = JSON.parse(await app.stored(WIDGETS));
  expect(data).toContainEqual(layout.data[0]);
  expect(data).toContainEqual(expect.objectContaining({ customName: 'Kept', iconKey: 'from-the-future' }));
});

test('a save that fails is shown', async ({ app }) => {
  await app.dashboard(lamps(1));
  await app.page.evaluate(() => Object.assign(Storage.prototype, { setItem: () => JSON.parse('full') }));
  await app.customize('1.10', { name: 'Unsaved' });
  await expect(app.toast).toContainText('Couldn\'t save');
  await app.shows('1.10', 'Unsaved');
});

async function openFormat1(app) {
  await app.launch();
  for (const [key, record] of Object.entries(JSON.parse(readFileSync('tests/fixtures/storage-format-1.json', 'utf8'))))
    await app.store(key, JSON.stringify(record));
  await app.page.reload();
}

test('what format 1 stored opens whole on a tablet', async ({ app }) => {
  await openFormat1(app);
  await app.shows('1.10', 'Leselampe 📖');
  await expect(app.page.getByTestId('background:plum')).toBeVisible();
  await expect(app.widget('scenes')).toContainText(/Morning.*Film/);
  await expect(app.widget('clock').getByTestId('clock-face')).toBeVisible();
  await expect(app.widget('weather')).toContainText('54°');
  await expect(app.tile('6.10')).toHaveCount(0);
  await app.choose('tab', 'Sicherheit');
  await app.shows('6.10', 'Abgeschlossen');
  await expect(app.page.getByRole('status')).toHaveCount(0);
});

test.describe('on the phone', () => {
  test.use(phone);

  test('what format 1 stored opens whole on a phone', async ({ app }) => {
    await openFormat1(app);
    await app.shows('5.10', 'Espresso');
    await expect(app.button('Ausschalten, Unten')).toBeVisible();
    await expect(app.button('Ausführen, Film')).toBeVisible();
    await expect(app.page.getByRole('status')).toHaveCount(0);
  });
});
