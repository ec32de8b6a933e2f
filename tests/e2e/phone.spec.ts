import { action, camera, device, light, lock, outlet, thermostat } from '../../src/lib/home/stand-in/blueprints';
import { App, homeOf } from './support/app';
import { expect, phone, test } from './support/fixtures';
import { countInFullView, damagedWords } from './support/text-fit';
import { slide } from './support/touch';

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
const shownRows = app => app.page.getByTestId(/^(?:tile|scene):/).filter({ visible: true });
const rows = app => shownRows(app).evaluateAll(found => found.map(row => row.dataset.testid.split(':')[1]).sort());
const manyLamps = Array.from({ length: 100 }, (_, index) => lamp(index + 1, `Lamp ${index + 1}`));

async function expectFound(app, expected: Record<string, string[]>, field = 'Search') {
  for (const [query, found] of Object.entries(expected)) {
    await app.field(field).fill(query);
    await expect.poll(() => rows(app), query).toEqual(found);
  }
}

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

test('search ignores case, accents and word order, and takes signs literally', async ({ app }) => {
  const home = [lamp(1, 'Lamp', 'Küche'), lamp(2, 'Kitchen lamp'), lamp(3, 'Straße'), lamp(4, 'Søvn'), lamp(5, 'Mirror', 'Łazienka')];
  home.push(device(6, 'Pump (old)', 'Yard', outlet()));
  await app.enter(home, { scenes: [{ id: 'film', name: 'Film', actions: [action(home[0], 'on', true)] }] });
  await app.tap('Search');
  await expectFound(app, { 'kuche': ['1.10'], 'lamp kitchen': ['2.10'], 'KÜCHE ': ['1.10'], 'strasse': ['3.10'], 'sovn': ['4.10'], 'lazienka': ['5.10'] });
  await expectFound(app, { '(': ['6.10'], 'scene': ['film'], 'switch': ['6.10'], '.*': [] });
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

test('one failing light of a group reverts alone, and a silent one is counted', async ({ app }) => {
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

test('a group needs a name and two lights, and is edited and deleted', async ({ app }) => {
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
  await expect.poll(app.standIn.writes).toEqual(expect.arrayContaining([{ aid: 1, iid: 12, value: 40 }]));
  await lit(app, [1, 2]);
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
  await app.tile('2.10').getByRole('button', { name: 'Reconnect' }).tap();
  await app.sheet.getByRole('button', { name: /^Two/ }).tap();
  await expect(app.sheet).toHaveCount(0);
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

test('dimming a group switches its lights that can\'t dim: on from off, and off at 0', async ({ app }) => {
  await app.enter(lamps);
  await makeGroup(app, 'All', 'One', 'Two', 'Three');
  await app.tap('All, Off');
  await app.tap('60%');
  await lit(app, [1, 2, 3]);
  await slide(app.slider('Brightness'), 0.6, -0.03);
  await lit(app, []);
  expect((await app.standIn.writes()).filter(({ aid }) => aid === 2).map(({ value }) => value)).toEqual([true, false]);
});

test('every failing light of a group is named', async ({ app }) => {
  await app.enter(lamps);
  await makeGroup(app, 'All', 'One', 'Two', 'Three');
  await app.standIn.behave(1, { fail: true });
  await app.standIn.behave(3, { fail: true });
  await app.tap('Turn on, All');
  await expect(app.toast).toHaveText([/Couldn't reach One.* Three/]);
  await lit(app, [2]);
});

test('a light that the home no longer has is named in its group, and can be unticked', async ({ app }) => {
  await app.enter(lamps);
  await makeGroup(app, 'All', 'One', 'Two', 'Three');
  await app.standIn.setHomes([homeOf(lamps.slice(0, 2))]);
  await app.tap('All, Off');
  await app.tap('Edit group');
  await app.choose('checkbox', /^Three.*Removed/);
  await app.finish('Save');
  await app.standIn.setHomes([homeOf(lamps)]);
  await app.tap('Turn on, All');
  await lit(app, [1, 2]);
});

test('search finds groups, and the everyday words for a type in the app\'s language and in English', async ({ app }) => {
  await app.enter([...lamps.slice(0, 2), device(4, 'Kettle', 'Hall', outlet())]);
  await makeGroup(app, 'Reading corner', 'One', 'Two');
  await app.tap('Search');
  await expectFound(app, { outlet: ['4.10'], lights: ['1.10', '2.10'], plug: ['4.10'], corner: [] });
  await app.tap('Turn on, Reading corner');
  await expect.poll(() => app.standIn.get(2, 11)).toBe(true);
  await app.tap('Back');
  await app.tap('Settings');
  await app.choose('radio', 'Deutsch');
  await app.tap('Zurück');
  await app.tap('Suchen');
  await expectFound(app, { lichter: ['1.10', '2.10'], steckdose: ['4.10'], light: ['1.10', '2.10'], plug: ['4.10'] }, 'Suchen');
});

test('a new query shows the top of its results, which scroll away short of the field', async ({ app }) => {
  await app.enter(manyLamps);
  await app.tap('Search');
  await app.field('Search').fill('lam');
  await app.tile('3.10').hover();
  await app.page.mouse.wheel(0, 2500);
  await expect(app.text('100 results')).not.toBeInViewport();
  const field = await app.field('Search').boundingBox();
  const list = await app.page.getByTestId('entry-list').filter({ visible: true }).boundingBox();
  expect(list.y - field.y - field.height).toBeGreaterThanOrEqual(8);
  await app.field('Search').fill('lamp');
  await expect(app.text('100 results')).toBeInViewport();
  await expect(app.tile('1.10')).toBeInViewport();
});

test('the list is still there on return from another screen', async ({ app }) => {
  await app.enter(manyLamps);
  await addDevices(app, 'Lamp 1', 'Lamp 2', 'Lamp 3', 'Lamp 4');
  await app.tap('Settings');
  await app.tap('Back');
  await expect.poll(() => rows(app)).toEqual(['1.10', '2.10', '3.10', '4.10']);
});

test('the Room view is kept for the next start', async ({ app }) => {
  await app.enter(lamps);
  await addDevices(app, 'One', 'Three');
  await app.choose('radio', 'Room');
  await app.page.reload();
  await expect(app.page.getByRole('heading', { level: 2 })).toHaveText(['Hall', 'Lounge']);
});

test.describe('320 wide', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('a thermostat among the search results has − and +, and its name stays whole', async ({ app }) => {
    await app.enter([device(4, 'Downstairs Thermostat', 'Hall', thermostat())]);
    await app.tap('Search');
    await app.field('Search').fill('down');
    await expect(app.button('Cooler, Downstairs Thermostat')).toBeInViewport({ ratio: 1 });
    await app.tap('Warmer, Downstairs Thermostat');
    await expect.poll(app.written).toEqual([[12, 22]]);
    expect(await damagedWords(app.tile('4.10'))).toEqual([]);
  });

  test('a lock\'s long German button breaks no word of its row', async ({ app }) => {
    await app.enter([device(1, 'Haustür', 'Flur', lock()), device(2, 'Kellertür', 'Flur', lock(0))]);
    await app.tap('Settings');
    await app.choose('radio', 'Deutsch');
    await app.tap('Zurück');
    await app.tap('Alle Geräte');
    await app.shows('1.10', /^Abgeschlossen/);
    await app.shows('2.10', /^Aufgeschlossen/);
    for (const id of ['1.10', '2.10'])
      expect(await damagedWords(app.tile(id))).toEqual([]);
  });

  test('names that differ only in their last word are told apart', async ({ app }) => {
    await app.enter([lamp(1, 'Upstairs Bedroom Ceiling Left'), lamp(2, 'Upstairs Bedroom Ceiling Right')]);
    await app.tap('Search');
    await expectFound(app, { ceiling: ['1.10', '2.10'] });
    for (const id of ['1.10', '2.10'])
      expect(await damagedWords(app.tile(id))).toEqual([]);
  });

  test('the home\'s name doesn\'t break inside a word', async ({ app }) => {
    await app.launch({ homes: [{ ...homeOf(lamps), name: 'Ferienwohnung Oberstdorf' }] });
    await app.tap('Continue');
    await app.tap('Ferienwohnung Oberstdorf');
    await addDevices(app, 'One');
    await expect.poll(() => damagedWords(app.page.getByRole('heading', { name: 'Ferienwohnung Oberstdorf' }))).toEqual([]);
  });

  test('a name of thirty W\'s leaves the confirm sheet\'s close mark on the screen', async ({ app }) => {
    await app.enter([device(1, 'W'.repeat(30), 'Hall', lock())]);
    await app.tap('Browse');
    await app.tap(/^Unlock, W/);
    await expect(app.button('Dismiss')).toBeInViewport({ ratio: 1 });
    await app.finish();
  });
});

test.describe('on its side', () => {
  test.use({ viewport: { width: 844, height: 390 } });

  test('the group editor shows several of a hundred lights beside its name and buttons, and reaches the last', async ({ app }) => {
    await app.enter(manyLamps);
    await app.tap('New group');
    const lights = app.sheet.getByRole('checkbox');
    await expect.poll(() => countInFullView(lights)).toBeGreaterThanOrEqual(4);
    expect(await lights.count()).toBeLessThan(30);
    await app.field('Name').fill('Ends');
    await app.choose('checkbox', /^Lamp 1 /);
    await expect(async () => {
      await app.page.mouse.move(650, 250);
      await app.page.mouse.wheel(0, 10_000);
      await expect(app.text('Lamp 100')).toBeInViewport({ timeout: 500 });
    }).toPass();
    await app.choose('checkbox', /^Lamp 100/);
    await app.finish('Save');
    await app.tap('Turn on, Ends');
    await expect.poll(async () => (await app.standIn.writes()).map(({ aid }) => aid)).toEqual([1, 100]);
  });

  test('the name editor shows more than one row of icons', async ({ app }) => {
    await app.enter(lamps);
    await addDevices(app, 'One');
    await app.tap(/^One, off/);
    await app.tap('Customize');
    const icons = app.sheet.getByRole('radio');
    await expect(icons.first()).toBeVisible();
    const tops = () => icons.evaluateAll(found => found.map(icon => Math.round(icon.getBoundingClientRect().top)).sort((a, b) => a - b));
    await expect(async () => {
      const all = await tops();
      expect(await countInFullView(icons)).toBeGreaterThan(all.filter(top => top === all[0]).length);
    }).toPass({ timeout: 10_000 });
  });
});
