import { action, device, light, lock } from '@/lib/home/stand-in/blueprints';
import { App, homeOf, pass } from './support/app';

const lamp = device(1, 'Lamp', 'Hall', light({ brightness: 80 }));
const spot = device(2, 'Spot', 'Hall', light());
const door = device(3, 'Door', 'Hall', lock());

it('acceptance 1: a fresh install offers the home, and opens an empty dashboard', async () => {
  const app = new App('iPad');
  await app.launch({ homes: [homeOf([lamp])] });
  await app.tap('Continue');
  await app.tap('Test Home');
  expect(app.all('button', 'Add widget')).toHaveLength(1);
  expect(app.order()).toEqual([]);
});

it('acceptance 2: a light set to 40% in its details reaches 40%, and its tile says so', async () => {
  const app = new App('iPad');
  await app.dashboard([lamp]);
  await app.hold(app.tile('1.10'));
  await app.slide('Brightness', 0.4);
  await app.tap('Dismiss');
  expect([app.standIn.get(1, 11), app.standIn.get(1, 12)]).toEqual([true, 40]);
  expect(app.tile('1.10').texts).toContain('40%');
});

it('acceptance 3: with three scenes picked, a fourth is disabled', async () => {
  const app = new App('iPad');
  const scenes = ['One', 'Two', 'Three', 'Four'].map(name => ({ id: name, name, actions: [action(lamp, 'on', true)] }));
  await app.enter([lamp], { scenes });
  await app.add('Scenes');
  if (!app.sheet)
    await app.tap(/Choose scenes/);
  for (const name of ['One', 'Two', 'Three', 'Four'])
    await app.choose('checkbox', name);
  expect(app.find('checkbox', 'Three').state).toMatchObject({ checked: true });
  expect(app.find('checkbox', 'Four').state).toMatchObject({ checked: false, disabled: true });
});

it('acceptance 4: Overview shows the pinned widget, and its category shows both', async () => {
  const app = new App('iPad');
  await app.dashboard([lamp, spot]);
  await app.choose('tab', 'Lights');
  await app.tap('Edit');
  await app.tap('Unpin, Spot');
  await app.tap('Done');
  await app.choose('tab', 'Overview');
  expect(app.order()).toEqual(['1.10']);
  await app.choose('tab', 'Lights');
  expect(app.order()).toEqual(['1.10', '2.10']);
});

it('acceptance 5: the last tile, moved to the front, is still there after a relaunch', async () => {
  const app = new App('iPad');
  await app.dashboard([lamp, spot, door]);
  expect(app.order()).toEqual(['1.10', '2.10', '3.10']);
  await app.tap('Edit');
  await app.tap('Move earlier, Door');
  await app.tap('Move earlier, Door');
  await app.tap('Done');
  await app.launch();
  expect(app.order()).toEqual(['3.10', '1.10', '2.10']);
});

it('acceptance 6: a tile shows its custom name, and the accessory\'s again when that is cleared', async () => {
  const app = new App('iPad');
  await app.dashboard([lamp]);
  for (const [typed, shown] of [['Sofa Lamp', 'Sofa Lamp'], ['', 'Lamp']]) {
    await app.hold(app.tile('1.10'));
    await app.tap('Customize');
    await app.type('Name', typed);
    await app.tap('Save');
    expect(app.tile('1.10').texts[0]).toBe(shown);
  }
});

it('acceptance 7: a tap on a locked lock asks first, and only Confirm unlocks', async () => {
  const app = new App('iPad');
  await app.dashboard([door]);
  await app.tap(app.tile('3.10'));
  expect(app.sheet.texts).toContain('Unlock Door?');
  await app.tap('Cancel');
  await app.tap(app.tile('3.10'));
  await pass(1000);
  expect(app.written()).toEqual([]);

  await app.tap('Confirm');
  expect(app.written()).toEqual([[12, 0]]);
  expect(app.tile('3.10').texts).toContain('Unlocked');
});

it('acceptance 8: the phone starts empty, and a group of two added lights turns both on', async () => {
  const app = new App('iPhone');
  await app.enter([lamp, spot, door]);
  expect([app.texts.includes('Nothing here yet'), app.order()]).toEqual([true, []]);
  await app.addDevices(/^Lamp/, /^Spot/);
  await app.tap('New group');
  await app.type('Name', 'Both');
  await app.choose('checkbox', /^Lamp/);
  await app.choose('checkbox', /^Spot/);
  await app.tap('Save');
  await app.tap('Turn on, Both');
  expect([app.standIn.get(1, 11), app.standIn.get(2, 11)]).toEqual([true, true]);
});

it('acceptance 9: adding a device on the phone leaves the tablet\'s five widgets as they were', async () => {
  const five = [1, 2, 3, 4, 5].map(aid => device(aid, `Lamp ${aid}`, 'Hall', light()));
  const setup = { homes: [homeOf([...five, device(6, 'Kettle Light', 'Hall', light())])] };
  const tablet = new App('iPad');
  await tablet.enter(five);
  await tablet.add();
  const before = tablet.order();

  // One disk for both, which is the only way in which one layout could reach the other.
  const phone = new App('iPhone', { disk: tablet.system.disk });
  await phone.launch(setup);
  await phone.addDevices(/^Kettle Light/);
  expect(phone.order()).toEqual(['6.10']);

  await tablet.launch(setup);
  expect([before.length, tablet.order()]).toEqual([5, before]);
});

it('acceptance 10: offline, the cached weather shows with its stamp and no error', async () => {
  const app = new App('iPad');
  await app.enter([lamp]);
  await app.add('Weather');
  const reading = app.byTestId('widget:weather').texts.find(text => text.endsWith('°'));
  expect(app.texts.join()).not.toContain('Updated');

  app.system.online = false;
  jest.setSystemTime(new Date('2027-01-06T14:00:00Z'));
  await app.launch();
  expect(app.byTestId('widget:weather').texts).toEqual(expect.arrayContaining([expect.stringContaining('Updated 12:00'), reading]));
  expect([app.sheet, app.toasts]).toEqual([undefined, []]);
});

it('acceptance 11: on Auto the night colour shows after the cached sunset', async () => {
  // In London the sun sets at about 16:08 on this day, long before the 19:00 that holds without a cache.
  jest.setSystemTime(new Date('2027-01-06T16:00:00Z'));
  const app = new App('iPad');
  const WHITE = 0xFFFFFFFF;
  const look = () => ({ night: app.byTestId('background:olive') !== undefined, whiteText: app.find('heading', 'Test Home').props.color >>> 0 === WHITE });
  await app.enter([lamp]);
  await app.add('Weather');
  expect(look()).toEqual({ night: false, whiteText: false });
  await pass(15 * 60_000);
  expect(look()).toEqual({ night: true, whiteText: true });
});

it('acceptance 12: a tap on an unplugged accessory reverts within 5 s, with a toast', async () => {
  const app = new App('iPad');
  await app.dashboard([spot]);
  app.standIn.behave(2, { neverConfirm: true, neverAnswer: true });
  await app.tap(app.tile('2.10'), { pauseMs: 0 });
  expect(app.tile('2.10').texts).toContain('On');
  await pass(5000);
  expect(app.tile('2.10').texts).not.toContain('On');
  expect(app.toasts).toEqual(['Couldn\'t reach Spot']);
  expect(app.system.spoken).toContain('Couldn\'t reach Spot');
});
