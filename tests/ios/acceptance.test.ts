import { device, light, lock } from '@/lib/home/stand-in/blueprints';
import { App, homeOf } from './support/app';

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
