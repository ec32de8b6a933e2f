import { action, camera, device, light, outlet, thermostat } from '../../src/lib/home/stand-in/blueprints';
import { App, homeOf } from './support/app';
import { expect, phone, test } from './support/fixtures';

test.use(phone);

const lamp = (aid, name, room = 'Lounge', state = {}) => device(aid, name, room, light(state));
const lamps = [lamp(1, 'One', 'Lounge', { brightness: 50 }), lamp(2, 'Two'), lamp(3, 'Three', 'Hall', { brightness: 20 })];

async function addDevices(app, ...names) {
  await app.tap('Add devices');
  for (const name of names)
    await app.choose('checkbox', new RegExp(`^${name},`));
  await app.tap('Done');
}

async function makeGroup(app, name, ...members) {
  await app.tap('New group');
  await app.field('Name').fill(name);
  for (const member of members)
    await app.choose('checkbox', new RegExp(`^${member}`));
  await app.finish('Save');
}

const lit = (app, aids) => expect.poll(() => Promise.all([1, 2, 3].map(aid => app.standIn.get(aid, 11)))).toEqual([1, 2, 3].map(aid => aids.includes(aid)));
const rows = app => app.page.getByTestId(/^(?:tile|scene):/).filter({ visible: true }).evaluateAll(found => found.map(row => row.dataset.testid.split(':')[1]).sort());

test('acceptance 8: two lights are added and grouped, and the group turns both on', async ({ app }) => {
  await app.enter(lamps);
  await expect(app.text('Nothing here yet')).toBeVisible();
  await addDevices(app, 'One', 'Two');
  await makeGroup(app, 'Both', 'One', 'Two');
  await app.tap('Turn on, Both');
  await lit(app, [1, 2]);
  await app.tap('Turn off, One');
  await app.tap('Turn off, Both');
  await lit(app, []);
});

test('acceptance 9: adding on the phone leaves the tablet\'s layout as it was, byte for byte', async ({ app, context }) => {
  const five = [...lamps, lamp(4, 'Four'), lamp(5, 'Five')];
  const tablet = new App(await context.newPage());
  await tablet.page.setViewportSize({ width: 1180, height: 820 });
  await tablet.dashboard(five);
  const layout = await tablet.stored('home/home/widgets');
  expect(JSON.parse(layout).data).toHaveLength(5);

  await app.launch({ homes: [homeOf(five)] });
  await addDevices(app, 'One');
  await app.tile('1.10').tap();
  await app.tap('Customize');
  await expect(app.page.getByRole('switch')).toHaveCount(0);
  await app.field('Name').fill('Phone only');
  await app.finish('Save');
  await app.shows('1.10', 'Phone only');
  expect(await app.stored('home/home/widgets')).toBe(layout);
  await tablet.page.reload();
  await tablet.shows('1.10', 'One');
});

test('case 23: search ignores case, accents and word order, and takes signs literally', async ({ app }) => {
  const home = [lamp(1, 'Lamp', 'Küche'), lamp(2, 'Kitchen lamp'), lamp(3, 'Straße'), lamp(4, 'Søvn'), lamp(5, 'Mirror', 'Łazienka'), device(6, 'Pump (old)', 'Yard', outlet())];
  await app.enter(home, { scenes: [{ id: 'film', name: 'Film', actions: [action(home[0], 'on', true)] }] });
  await app.tap('Search');
  for (const [query, found] of [['kuche', ['1.10']], ['KÜCHE ', ['1.10']], ['lamp kitchen', ['2.10']], ['strasse', ['3.10']], ['sovn', ['4.10']], ['lazienka', ['5.10']], ['(', ['6.10']], ['switch', ['6.10']], ['scene', ['film']], ['.*', []]]) {
    await app.field('Search').fill(query as string);
    await expect.poll(() => rows(app), `${query}`).toEqual(found);
  }
  await expect(app.text('Nothing matches “.*”.')).toBeVisible();
});

test('a search result is controlled and added, and is then found by its custom name', async ({ app }) => {
  await app.enter(lamps);
  await app.tap('Search');
  await app.field('Search').fill('two');
  await app.tap('Turn on, Two');
  await lit(app, [2]);
  await app.tap('Add, Two');
  await app.tap(/^Two, on/);
  await app.tap('Customize');
  await app.field('Name').fill('Reading');
  await app.finish('Save');
  await app.field('Search').fill('read');
  await app.shows('2.10', 'Reading');
  await app.tap('Back');
  await expect.poll(() => rows(app)).toEqual(['2.10']);
});

test('case 24: one failing light of a group reverts alone, and a silent one is counted', async ({ app }) => {
  await app.enter(lamps);
  await addDevices(app, 'One', 'Two', 'Three');
  await makeGroup(app, 'All', 'One', 'Two', 'Three');
  await app.standIn.behave(2, { fail: true });
  await app.tap('Turn on, All');
  await expect(app.toast).toHaveText(['Couldn\'t reach Two']);
  await app.shows('2.10', /^Off/);
  await app.shows('1.10', /^50%/);
  await lit(app, [1, 3]);
  await app.standIn.behave(2, { unreachable: true });
  await expect(app.page.getByTestId(/^group:/)).toContainText('On · 1 no response');
});

test('a group needs a name and two lights, dims those that can, and is edited and deleted', async ({ app }) => {
  await app.enter(lamps);
  await app.tap('New group');
  await app.field('Name').fill('   ');
  await app.choose('checkbox', /^One/);
  await app.tap('Save');
  await expect(app.text('Give the group a name.')).toBeVisible();
  await expect(app.text('Choose at least two lights.')).toHaveCSS('color', /185, 28, 28|252, 146, 146/);
  await app.field('Name').fill(' Some ');
  await app.choose('checkbox', /^Two/);
  await app.finish('Save');

  await app.tap('Some, Off');
  await app.tap('40%');
  await expect.poll(app.standIn.writes).toEqual([{ aid: 1, iid: 12, value: 40 }, { aid: 1, iid: 11, value: true }]);
  await app.tap('Edit group');
  await app.choose('checkbox', /^Three/);
  await app.finish('Save');
  await app.tap('Some, On');
  await expect(app.sheet).toContainText('One, Two, Three');
  await app.tap('Customize');
  await app.field('Name').fill('Many');
  await app.finish('Save');
  await app.tap('Many, On');
  await app.finish('Delete group');
  await expect(app.text('Nothing here yet')).toBeVisible();
  await app.tap('Undo');
  await expect(app.button('Many, On')).toBeVisible();
});

test('Browse lists by category or room, and opens a device\'s full controls', async ({ app }) => {
  await app.enter([...lamps, device(4, 'Heating', 'Hall', thermostat()), device(5, 'Yard', 'Garden', camera())]);
  await app.tap('Browse');
  await expect(app.page.getByRole('heading', { level: 2 })).toHaveText(['Lights', 'Climate', 'Cameras']);
  await app.choose('radio', 'Room');
  await expect(app.page.getByRole('heading', { level: 2 })).toHaveText(['Garden', 'Hall', 'Lounge']);
  await app.tap(/^Heating,/);
  await expect(app.button('Customize')).toHaveCount(0);
  await app.tap('Warmer, Target');
  await expect.poll(app.written).toEqual([[12, 22]]);
  await app.finish();
  await app.tap(/^Yard,/);
  await expect(app.sheet.getByTestId('camera-picture')).toBeVisible();
  await app.finish('Add');
  await app.tap('Back');
  await expect.poll(() => rows(app)).toEqual(['5.10']);
});

test('a removed device keeps its row until it is reconnected or deleted', async ({ app }) => {
  await app.enter(lamps);
  await addDevices(app, 'One', 'Two');
  await app.standIn.setHomes([homeOf([lamp(9, 'Two')])]);
  await app.tap('Reconnect');
  await app.tap('Delete, One');
  await expect.poll(() => rows(app)).toEqual(['9.10']);
});

test('a phone on its side stays a phone, and its settings lack the tablet\'s', async ({ app }) => {
  await app.page.setViewportSize({ width: 844, height: 390 });
  await app.enter(lamps);
  await expect(app.button('Add devices')).toBeVisible();
  await app.tap('Settings');
  await expect(app.button(/^Switch home/)).toBeVisible();
  await expect(app.page.getByRole('switch')).toHaveCount(0);
});
