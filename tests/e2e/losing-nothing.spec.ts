import { device, light, lock, outlet } from '../../src/lib/home/stand-in/blueprints';
import { homeOf } from './support/app';
import { expect, phone, test } from './support/fixtures';
import { drag, pause, pointIn } from './support/touch';

const WIDGETS = 'home/home/widgets';
const SETTINGS = 'home/home/settings';

const lamp = (aid, name, room = 'Lounge') => device(aid, name, room, light());
const socket = (aid, name) => device(aid, name, 'Lounge', outlet());
const abcd = [lamp(1, 'A'), socket(2, 'B'), lamp(3, 'C'), socket(4, 'D')];
const iconOf = (app, id) => app.tile(id).getByTestId('icon').textContent();
const expectOrder = (app, ...aids) => expect.poll(app.order).toEqual(aids.map(aid => `${aid}.10`));
const undo = (app, text) => app.toast.filter({ hasText: text }).getByRole('button', { name: /^Undo/ }).tap();

async function dragTile(app, id, onto, across = 0.2) {
  await pause(600);
  await drag(app.page, await pointIn(app.tile(id)), await pointIn(app.tile(onto), across), { holdMs: 500, durationMs: 800, restMs: 500 });
  await pause(600);
}

async function reconnect(app, id, choice) {
  await app.tile(id).getByRole('button', { name: /^Reconnect/ }).tap();
  await app.finish(choice);
}

async function changeStored(app, key, change) {
  const record = JSON.parse(await app.stored(key));
  change(record.data);
  await app.store(key, JSON.stringify(record));
}

test.describe('removing', () => {
  test('two customised widgets in a row can both be undone, or added again with their names and icons', async ({ app }) => {
    await app.dashboard(abcd);
    await app.customize('2.10', { name: 'Bee', icon: 'Sofa' });
    await app.customize('3.10', { name: 'Sea', icon: 'Star' });
    const icon = await iconOf(app, '2.10');
    await app.tap('Edit');
    await app.tap('Remove, Bee');
    await app.tap('Remove, Sea');
    await undo(app, 'Bee');
    await undo(app, 'Sea');
    await expectOrder(app, 1, 2, 3, 4);

    await app.tap('Remove, Bee');
    await app.page.reload();
    await app.tap('Add widget');
    await app.field('Search accessories').fill('bee');
    await app.choose('checkbox', /Comes back as “Bee”/);
    await app.finish('Add 1');
    await app.shows('2.10', 'Bee');
    expect(await iconOf(app, '2.10')).toBe(icon);
  });

  test('is undone beside the old neighbours after a drag', async ({ app }) => {
    await app.dashboard(abcd);
    await app.tap('Edit');
    await app.tap('Remove, B');
    await dragTile(app, '4.10', '1.10');
    await undo(app, 'Removed B');
    await expectOrder(app, 4, 1, 2, 3);
  });

  test('offers no Undo once another home is open', async ({ app }) => {
    await app.launch({ homes: [homeOf(abcd), { id: 'cabin', name: 'Cabin', accessories: [lamp(9, 'Porch')] }] });
    await app.tap('Continue');
    await app.tap('Test Home');
    await app.add();
    await app.tap('Edit');
    await app.tap('Remove, B');
    await app.tap('Settings');
    await app.tap(/^Switch home/);
    await app.tap('Cabin');
    await expect(app.text('Your dashboard is empty')).toBeVisible();
    expect(await app.button(/^Undo/).count()).toBe(0);
  });
});

test('a drag under one chip leaves all other tiles in their order under the other', async ({ app }) => {
  await app.dashboard(abcd);
  await app.choose('tab', 'Lights');
  await app.tap('Edit');
  await dragTile(app, '3.10', '1.10');
  await app.choose('tab', 'Overview');
  await expectOrder(app, 3, 1, 2, 4);

  await app.tap('Unpin, A');
  await dragTile(app, '4.10', '2.10');
  await expectOrder(app, 3, 4, 2);
  await app.choose('tab', 'Lights');
  await expectOrder(app, 3, 1);
});

test.describe('reconnecting', () => {
  const bridge = (firstAid, room) => [1, 2, 3].map(number => lamp(firstAid + number, `Hue color lamp ${number}`, room));

  test('brings each customised widget to its lamp on a bridge that was paired again, and leaves no duplicate', async ({ app }) => {
    await app.dashboard(bridge(0, 'Lounge'));
    await app.customize('2.10', { name: 'Reading', icon: 'Sofa' });
    const icon = await iconOf(app, '2.10');
    await app.standIn.setHomes([homeOf(bridge(10, 'Default Room'))]);
    await app.shows('2.10', 'Removed');
    await app.add();

    await app.tile('2.10').getByRole('button', { name: /^Reconnect/ }).tap();
    await expect(app.sheet).toContainText('no longer has “Hue color lamp 2”. Its room was Lounge.');
    await expect(app.button(/^Hue color lamp/)).toHaveText([/lamp 2Default Room · Off/, /lamp 1/, /lamp 3/]);
    await app.finish(/^Hue color lamp 2/);
    await expectOrder(app, 1, 12, 3, 11, 13);
    await undo(app, 'Reconnected Reading');
    await expectOrder(app, 1, 2, 3, 11, 12, 13);

    for (const number of [1, 2, 3])
      await reconnect(app, `${number}.10`, new RegExp(`^Hue color lamp ${number}`));
    await app.launch({ homes: [homeOf(bridge(10, 'Default Room'))] });
    await expectOrder(app, 11, 12, 13);
    await app.shows('12.10', 'Reading');
    expect(await iconOf(app, '12.10')).toBe(icon);
  });

  test('never binds a lock\'s widget to its twin unless the person picks it', async ({ app }) => {
    const locks = [1, 2].map(aid => device(aid, 'Smart Lock', 'Hall', lock()));
    await app.enter(locks);
    await app.add('Smart Lock 2');
    await app.tile('2.10').tap();
    await expect(app.sheet).toHaveAccessibleName('Unlock Smart Lock 2?');
    await app.finish('Cancel');

    await app.standIn.setHomes([homeOf([locks[0]])]);
    await app.tap(/^Reconnect/);
    await expect(app.button(/^Smart Lock/)).toContainText('Hall · Locked');
    await app.finish();
    await app.shows('2.10', 'Removed');

    await app.tap('Edit');
    await app.tap(/^Reconnect/);
    await app.finish(/^Smart Lock/);
    await expectOrder(app, 1);
    expect(await app.written()).toEqual([]);
  });
});

test.describe('storage', () => {
  test('that is full during a rename and a removal warns both times, and saves both once it is freed', async ({ app }) => {
    await app.dashboard(abcd);
    const warning = app.text(/^Couldn't save your latest changes/);
    const fill = () => app.page.evaluate(() => {
      const { setItem } = Storage.prototype;
      globalThis.free = () => Object.assign(Storage.prototype, { setItem });
      Storage.prototype.setItem = () => {
        throw new DOMException('Full', 'QuotaExceededError');
      };
    });
    const free = async () => {
      await expect(warning).toBeVisible();
      await app.page.evaluate(() => void globalThis.free());
      await expect(warning).toHaveCount(0);
    };

    await fill();
    await app.customize('1.10', { name: 'Kept' });
    await expect(app.toast).toContainText('Couldn\'t save');
    await expect(app.toast).toHaveCount(0, { timeout: 15_000 });
    await free();
    await fill();
    await app.tap('Edit');
    await app.tap('Remove, B');
    await free();

    await app.page.reload();
    await expectOrder(app, 1, 3, 4);
    await app.shows('1.10', 'Kept');
  });

  test('whose reads throw gives a message, and no blank screen', async ({ app }) => {
    await app.dashboard(abcd);
    await app.page.addInitScript(() => {
      const { getItem } = Storage.prototype;
      Storage.prototype.getItem = function (key) {
        if (key.startsWith('mmkv'))
          throw new DOMException('Denied', 'SecurityError');
        return getItem.call(this, key);
      };
    });
    await app.page.reload();
    await expect(app.text(/couldn't be read/)).toBeVisible();
    await expect(app.button('Continue')).toBeVisible();
  });

  test('from a newer version is reported once, and joined with the work done beside it when it opens again', async ({ app }) => {
    await app.enter(abcd);
    await app.add('A', 'B');
    const whole = await app.stored(WIDGETS);
    await app.store(WIDGETS, whole.replace('"version":1', '"version":2'));
    await app.page.reload();
    await expect(app.text(/newer version/)).toBeVisible();
    await app.tap('OK');
    await app.add('D');
    await app.page.reload();
    await expectOrder(app, 4);
    await expect(app.text(/newer version/)).toHaveCount(0);

    await app.store(WIDGETS, whole);
    await app.page.reload();
    await expect(app.text(/has been merged/)).toBeVisible();
    await expectOrder(app, 1, 2, 4);
    expect(await app.stored(`${WIDGETS}+`)).toBeNull();
  });

  test('keeps an unknown settings field and an unknown category, whose widget still shows', async ({ app }) => {
    await app.dashboard(abcd);
    await changeStored(app, SETTINGS, settings => Object.assign(settings, { nightLight: 3 }));
    await changeStored(app, WIDGETS, ([first]) => Object.assign(first, { accessoryId: '99.10', lastKnown: { name: 'Robbie', roomName: '', category: 'robot' } }));
    await app.page.reload();
    await app.shows('99.10', 'Robbie');
    await app.customize('2.10', { name: 'Saved' });
    await app.tap('Settings');
    await app.choose('switch', /^Keep screen awake/);
    expect(JSON.parse(await app.stored(SETTINGS)).data).toMatchObject({ nightLight: 3, keepAwake: true });
    expect(JSON.parse(await app.stored(WIDGETS)).data[0].lastKnown.category).toBe('robot');
  });
});

test.describe('on the phone', () => {
  test.use(phone);

  async function tick(app, ...ids) {
    await app.tap('Add devices');
    for (const id of ids)
      await app.tile(id).tap();
    await app.tap('Done');
  }

  async function addCustomisedLamp(app) {
    await app.enter([lamp(1, 'A'), lamp(2, 'B')]);
    await tick(app, '1.10');
    await app.tap(/^A, off/);
    await app.tap('Customize');
    await app.field('Name').fill('Reading');
    await app.field('Search icons').fill('Sofa');
    await app.choose('radio', 'Sofa');
    await app.finish('Save');
    return iconOf(app, '1.10');
  }

  test('an item that is unticked and ticked again has its name and icon', async ({ app }) => {
    const icon = await addCustomisedLamp(app);
    await tick(app, '1.10');
    await app.page.reload();
    await tick(app, '1.10');
    await app.shows('1.10', 'Reading');
    expect(await iconOf(app, '1.10')).toBe(icon);
  });

  test('a reconnected light is back in its groups', async ({ app }) => {
    await addCustomisedLamp(app);
    await app.tap('New group');
    await app.field('Name').fill('Both');
    await app.choose('checkbox', /^Reading/);
    await app.choose('checkbox', /^B\b/);
    await app.finish('Save');

    await app.standIn.setHomes([homeOf([lamp(11, 'A', 'Default Room'), lamp(2, 'B')])]);
    await reconnect(app, '1.10', /^A\b/);
    await app.shows('11.10', 'Reading');
    await app.tap('Turn on, Both');
    await expect.poll(async () => (await app.standIn.writes()).map(({ aid }) => aid).sort()).toEqual([11, 2]);
  });
});
