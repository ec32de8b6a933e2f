import { action, device, light, lock, outlet, thermostat } from '../../src/lib/home/stand-in/blueprints';
import { expect, phone, test } from './support/fixtures';
import { house, rooms } from './support/house';
import { doubleTap, longPress } from './support/touch';

const widgetsOf = async app => JSON.parse(await app.stored('home/home/widgets')).data;
const subject = app => app.page.getByTestId('editor-subject');
const lamp = (aid, name, room = 'Lounge') => device(aid, name, room, light());
const socket = (aid, name, room = 'Kitchen') => device(aid, name, room, outlet());

/** Counts every finger that touches the page, so that no helper can hide a tap. */
async function countTaps(app) {
  await app.page.addInitScript(() => {
    globalThis.taps = 0;
    addEventListener('touchstart', () => globalThis.taps++, true);
  });
  return () => app.page.evaluate(() => globalThis.taps);
}

test('an Overview of 15 takes at most 35 taps from a fresh install', async ({ app }) => {
  const taps = await countTaps(app);
  await app.enter(house);
  await app.tap('Add widget');
  await app.choose('checkbox', 'Clock');
  await app.choose('checkbox', 'Weather');

  // The same name in six rooms, the three locks, and four single things.
  const wanted = [
    ...['Bedroom', 'Dining', 'Hall', 'Kitchen', 'Living', 'Office'].map(room => `main ${room}`),
    ...['Bathroom', 'Guest', 'Living'].map(room => `lock ${room}`),
    'radiator garage',
    'blind bedroom',
    'camera hall',
    'plug kitchen',
  ];
  for (const [index, query] of wanted.entries()) {
    await (index === 0 ? app.field('Search accessories').tap() : app.tap('Erase text'));
    await app.page.keyboard.type(query);
    await expect(app.sheet.getByRole('checkbox')).toHaveCount(1);
    await app.sheet.getByRole('checkbox').tap();
  }
  await app.finish('Add 15');

  await expect(app.page.getByTestId(/^(tile|widget):/)).toHaveCount(15);
  expect(await taps()).toBe(32);
});

const newNames = {
  'Desk Lamp': /desk-lamp/,
  'Floor Lamp': /floor-lamp/,
  'Chandelier': /chandelier/,
  'Coffee Machine': /coffee/,
  'Freezer': /freezer|fridge/,
  'Ceiling Light': /ceiling/,
  'Wall Light': /wall/,
  'Light Strip': /strip/,
  'Kettle': /kettle/,
  'Christmas Tree': /christmas|tree/,
  'Pendant': /pendant|ceiling/,
  'Night Light': /night/,
  'Table Lamp': /table-lamp/,
  'Washing Machine': /wash/,
  'TV': /tv|television/,
  'Spotlight': /spot/,
  'Fairy Lights': /string|fairy/,
  'Bedside Lamp': /bed|table-lamp/,
  'Dishwasher': /dishwasher/,
  'Aquarium': /aquarium|fish/,
  'Lantern': /lantern|porch-light/,
  'Sofa Lamp': /lamp|sofa/,
  'Reading Lamp': /lamp|reading/,
  'Toaster': /toaster/,
  'Printer': /printer/,
};

test('25 new names with fitting icons take at most 60 taps besides typing', async ({ app }) => {
  test.slow();
  const taps = await countTaps(app);
  await app.dashboard(house);
  const before = await taps();
  const names = Object.keys(newNames);
  await app.customize('1.10');
  await app.field('Name').tap();

  // Each room has three lights and two sockets to name, and three other tiles to pass.
  for (let place = 0; place < 37; place++) {
    await expect(app.text(`${place + 1} of 88`)).toBeVisible();
    await expect(subject(app)).toContainText(rooms[Math.floor(place / 8)]);
    if (place % 8 < 5) {
      await expect(app.field('Name')).toBeFocused();
      await app.page.keyboard.type(names.shift());
      if (await app.sheet.getByRole('radio', { checked: true }).count() === 0)
        await app.page.getByRole('radiogroup', { name: 'Suggested' }).getByRole('radio').first().tap();
    }
    await (place < 36 ? app.tap('Next') : app.finish('Save'));
  }

  const named = (await widgetsOf(app)).filter(widget => widget.customName);
  expect(named.map(({ customName, iconKey }) => [customName, iconKey]))
    .toEqual(Object.entries(newNames).map(([name, fitting]) => [name, expect.stringMatching(fitting)]));
  const spent = await taps() - before;
  test.info().annotations.push({ type: 'taps', description: String(spent) });
  expect(spent).toBeLessThanOrEqual(60);
});

test.describe('the Add sheet', () => {
  test('picks whole rooms and all that a search finds, and can leave them unpinned', async ({ app }) => {
    await app.enter(house);
    await app.tap('Add widget');
    await expect(app.page.getByRole('switch', { name: 'Pin to Overview' })).toBeChecked();
    await app.tap('Select room, Bathroom');
    await expect(app.button('Add 8')).toBeVisible();
    await app.field('Search accessories').fill(' LIGHTS main');
    await app.tap('Select all');
    await expect(app.button('Add 18')).toBeVisible();
    await app.field('Search accessories').fill('(');
    await expect(app.text('Nothing to add matches “(”.')).toBeVisible();
    await app.choose('switch', 'Pin to Overview');
    await app.finish('Add 18');

    expect((await widgetsOf(app)).map(({ pinned }) => pinned)).toEqual(Array.from({ length: 18 }).fill(false));
    await expect(app.tile('1.10')).toBeInViewport();
  });

  test('names at its end what has no tile', async ({ app }) => {
    const valve = { type: '000000D0-0000-1000-8000-0026BB765291', parts: [] };
    await app.enter([lamp(1, 'Lamp'), device(2, 'Lawn Sprinkler', 'Garden', valve)]);
    await app.tap('Add widget');
    await expect(app.sheet.getByRole('heading')).toHaveText(['Add widget', 'Lounge', 'Not supported yet']);
    await expect(app.text('Lawn Sprinkler · Garden')).toBeVisible();
  });

  test('starts an accessory with the icon that its name calls for, but not under Security, and Default icon takes it back for good', async ({ app }) => {
    await app.dashboard([socket(1, 'Kettle'), socket(2, 'Peter'), device(3, 'Garden Gate', 'Kitchen', lock())]);
    const icons = async () => Object.fromEntries((await widgetsOf(app)).map(widget => [widget.lastKnown.name, widget.iconKey ?? null]));
    await expect.poll(icons).toEqual({ 'Kettle': 'kettle', 'Peter': null, 'Garden Gate': null });

    await app.customize('1.10');
    await app.tap('Default icon');
    await app.finish('Save');
    await app.tap('Edit');
    await app.tap('Remove, Kettle');
    await app.tap('Done');
    await app.add();
    await expect(app.tile('1.10').getByTestId('icon')).toHaveText(await app.tile('2.10').getByTestId('icon').textContent());
  });
});

test.describe('the editor', () => {
  test('says which device it is, and switches the real one', async ({ app }) => {
    await app.dashboard([lamp(1, 'Main Lights', 'Hall'), lamp(2, 'Main Lights', 'Study'), device(3, 'Radiator', 'Study', thermostat())]);
    await app.customize('2.10');
    await expect(subject(app)).toHaveText('Study · Main Lights');
    await app.sheet.getByRole('button', { name: 'Turn on, Main Lights' }).tap();
    await expect.poll(app.standIn.writes).toEqual([{ aid: 2, iid: 11, value: true }]);
    await app.tap('Next');
    await expect(subject(app)).toHaveText('Study · Radiator');
    await expect(app.sheet.getByRole('button', { name: /^Turn o/ })).toHaveCount(0);
    await expect(app.button('Next')).toBeDisabled();
  });

  test('quotes the Home app\'s name, not the numbered one', async ({ app }) => {
    await app.dashboard([lamp(1, 'Spot'), lamp(2, 'Spot')]);
    await app.customize('2.10');
    await expect(app.field('Name')).toHaveAttribute('placeholder', 'Spot 2');
    await expect(app.text('Siri and the Home app keep calling it “Spot”.')).toBeVisible();
  });

  test('offers the present name to edit, one without clutter, and one with the room', async ({ app }) => {
    await app.dashboard([lamp(1, 'Hue ambiance spot')]);
    await app.customize('1.10');
    await expect(app.button(/^Call it/)).toHaveText(['Hue ambiance spot', 'Spot', 'Lounge Spot']);
    await app.tap('Call it Hue ambiance spot');
    await expect(app.field('Name')).toBeFocused();
    await app.page.keyboard.type(' left');
    await expect(app.field('Name')).toHaveValue('Hue ambiance spot left');
    await app.tap('Call it Lounge Spot');
    await app.finish('Save');
    await app.shows('1.10', 'Lounge Spot');
  });

  test('goes on through this chip\'s tiles, by Next and then by the return key, and Cancel drops only the last', async ({ app }) => {
    await app.dashboard([lamp(1, 'A'), socket(2, 'B', 'Lounge'), lamp(3, 'C'), lamp(4, 'D')]);
    await app.customize('3.10', { name: 'Typed over' });
    await app.choose('tab', 'Lights');
    await expect.poll(app.order).toEqual(['1.10', '3.10', '4.10']);
    await app.customize('1.10');
    await app.field('Name').tap();
    await app.page.keyboard.type('One');
    await app.tap('Next');
    await expect(app.field('Name')).toHaveValue('Typed over');
    await app.page.keyboard.type('Three');
    await app.page.keyboard.press('Enter');
    await expect(app.text('3 of 3')).toBeVisible();
    await app.page.keyboard.type('Four');
    await expect(app.field('Name')).toHaveValue('Four');
    await app.finish('Cancel');
    expect((await widgetsOf(app)).map(widget => widget.customName ?? null)).toEqual(['One', null, 'Three', null]);
  });

  test('goes on by one tile for a double tap on Next', async ({ app }) => {
    await app.dashboard([lamp(1, 'A'), lamp(2, 'B'), lamp(3, 'C')]);
    await app.customize('1.10');
    await app.field('Name').fill('One');
    await doubleTap(app.button('Next'), 200);
    await app.field('Name').fill('Two');
    await app.finish('Save');
    expect((await widgetsOf(app)).map(widget => widget.customName ?? null)).toEqual(['One', 'Two', null]);
  });

  test('lets the icon follow a typed name only until one is picked', async ({ app }) => {
    await app.dashboard([socket(1, 'Socket')]);
    const icon = async () => (await widgetsOf(app))[0].iconKey;
    await app.customize('1.10');
    await app.field('Name').fill('Kettle');
    await expect(app.page.getByRole('radio', { name: 'Kettle', exact: true }).first()).toBeChecked();
    await app.finish('Save');
    await app.customize('1.10', { name: 'Toaster' });
    expect(await icon()).toBe('toaster');
    await app.customize('1.10', { icon: 'Sofa' });
    await app.customize('1.10', { name: 'Kettle' });
    expect(await icon()).toBe('sofa');
  });

  test('has the scenes as its main content for a Scenes widget', async ({ app }) => {
    const bulb = lamp(1, 'Lamp');
    const scenes = Array.from({ length: 14 }, (_, index) => ({ id: `s${index}`, name: `Mood ${index + 10}`, actions: [action(bulb, 'on', true)] }));
    await app.enter([bulb], { scenes });
    await app.add('Scenes');
    await longPress(app.widget('scenes'));
    await expect(app.sheet.getByRole('checkbox').nth(7)).toBeInViewport({ ratio: 0.99 });
    await app.choose('checkbox', 'Mood 23');
    await app.finish('Save');
    await expect(app.widget('scenes')).toContainText('Mood 23');
  });
});

test.describe('on the phone', () => {
  test.use(phone);

  async function openEditor(app) {
    await app.enter([lamp(1, 'Lamp'), socket(2, 'Kettle')]);
    await app.tap('Add devices');
    for (const id of ['1.10', '2.10'])
      await app.tile(id).tap();
    await app.tap('Done');
    await app.tap(/^Lamp, off/);
    await app.tap('Customize');
  }

  test('a new item starts with its name\'s icon, and Next goes on to it', async ({ app }) => {
    await openEditor(app);
    await app.field('Name').fill('Mine');
    await app.tap('Next');
    await expect(subject(app)).toHaveText('Kitchen · Kettle');
    await expect(app.page.getByRole('radio', { name: 'Kettle', exact: true }).first()).toBeChecked();
    await app.finish('Cancel');
    await app.shows('1.10', 'Mine');
  });

  test('on its side, with and without the keyboard, the editor keeps its fields, icons and Save in view', async ({ app }) => {
    await openEditor(app);
    await app.field('Name').tap();
    for (const height of [390, 220]) {
      await app.page.setViewportSize({ width: 844, height });
      for (const part of [app.field('Name'), app.field('Search icons'), app.button('Save')])
        await expect(part).toBeInViewport({ ratio: 0.99 });
      await expect(app.page.getByRole('radio').first()).toBeInViewport({ ratio: 0.5 });
      await expect(app.field('Name')).toBeFocused();
    }
  });
});
