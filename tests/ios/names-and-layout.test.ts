import { device, light, outlet } from '@/lib/home/stand-in/blueprints';
import { App, homeOf, pass } from './support/app';

const lamp = (aid, name, room = 'Hall') => device(aid, name, room, light());
const home = [lamp(1, 'Main Lights'), device(2, 'Socket', 'Hall', outlet()), lamp(3, 'Main Lights', 'Study')];

const storedWidgets = app => JSON.parse(app.system.disk.get('home/home/widgets')).data;

async function openEditor(app, id) {
  await app.hold(app.tile(id));
  await app.tap('Customize');
}

async function rename(app, id, name) {
  await openEditor(app, id);
  await app.type('Name', name);
  await app.tap('Save');
}

it('keeps the keyboard in the name field through Next, and saves each name with its icon', async () => {
  const app = new App('iPad');
  await app.dashboard(home);
  await openEditor(app, '1.10');
  await app.type('Name', 'Desk Lamp');
  const field = app.keyboard.input;
  await app.tap('Next');
  expect(app.keyboard.input).toBe(field);
  expect(app.system.spoken).toContain('Hall · Socket');

  await app.type('Name', 'Kettle');
  app.send(field, 'topSubmitEditing', { text: 'Kettle' });
  await pass(800);
  expect(app.sheet.texts).toContain('Study · Main Lights');
  expect([app.keyboard.input, app.keyboard.height > 0]).toEqual([field, true]);
  await app.tap('Call it Study Main Lights');
  await app.tap('Save');
  expect(storedWidgets(app)).toMatchObject([
    { customName: 'Desk Lamp', iconKey: 'desk-lamp' },
    { customName: 'Kettle', iconKey: 'kettle' },
    { customName: 'Study Main Lights' },
  ]);
});

it('hands the keyboard from the icon search to the next name', async () => {
  const app = new App('iPad');
  await app.dashboard(home);
  await openEditor(app, '1.10');
  await app.type('Search icons', 'sofa');
  await app.choose('radio', 'Sofa');
  await app.tap('Next');
  expect(app.keyboard.input?.name).toBe('Name');
  expect(storedWidgets(app)[0].iconKey).toBe('sofa');
});

it('switches the real light from the editor', async () => {
  const app = new App('iPad');
  await app.dashboard(home);
  await openEditor(app, '3.10');
  await app.tap('Turn on, Main Lights');
  expect(app.standIn.writes()).toEqual([{ aid: 3, iid: 11, value: true }]);
});

it('tells VoiceOver that a name is too long', async () => {
  const app = new App('iPad', { voiceOver: true });
  await app.dashboard(home);
  await openEditor(app, '1.10');
  await app.type('Name', 'a'.repeat(30));
  await app.type('Name', 'a'.repeat(31));
  expect(app.system.spoken).toContain('A name can have 30 characters at most.');
});

it('adds what a search finds, unpinned, with the keyboard up', async () => {
  const app = new App('iPad');
  await app.enter(home);
  await app.tap('Add widget');
  await app.type('Search accessories', 'main study');
  await app.choose('checkbox', /Main Lights/);
  await app.choose('switch', /Pin to Overview/);
  await app.tap('Add 1');
  expect(storedWidgets(app)).toMatchObject([{ accessoryId: '3.10', pinned: false }]);
  expect(app.order()).toEqual(['3.10']);
});

it('brings a removed widget back by Undo, and its name by adding it again', async () => {
  const app = new App('iPad');
  await app.dashboard(home);
  await rename(app, '2.10', 'Mine');
  await app.tap('Edit');
  await app.tap('Remove, Mine');
  await app.tap(/^Undo/);
  await app.tap('Done');
  expect(app.order()).toEqual(['1.10', '2.10', '3.10']);
  await app.tap('Edit');
  await app.tap('Remove, Mine');
  await app.launch();
  await app.add();
  expect(app.tile('2.10').texts).toContain('Mine');
});

it('reconnects a widget to the accessory that the person chooses', async () => {
  const app = new App('iPad');
  await app.dashboard(home);
  await rename(app, '1.10', 'Mine');
  app.standIn.setHomes([homeOf([lamp(9, 'Hue lamp', 'Default Room'), ...home.slice(1)])]);
  await pass(3000);
  await app.tap(/^Reconnect/);
  await app.tap(/^Hue lamp/);
  expect(app.order()).toEqual(['9.10', '2.10', '3.10']);
  expect(app.tile('9.10').texts).toContain('Mine');
});

it('warns while the disk is full, and saves by itself once it is not', async () => {
  const app = new App('iPad');
  const warns = () => app.texts.some(text => text.startsWith('Couldn\'t save your latest changes'));
  await app.dashboard(home);
  app.system.diskIsFull = true;
  await rename(app, '1.10', 'Mine');
  await pass(60_000);
  expect(warns()).toBe(true);
  app.system.diskIsFull = false;
  await pass(2500);
  expect(warns()).toBe(false);
  await app.launch();
  expect(app.tile('1.10').texts).toContain('Mine');
});

it('renames on a phone, upright and on its side, with the keyboard up', async () => {
  const app = new App('iPhone');
  await app.enter(home);
  await app.tap('Add devices');
  await app.choose('checkbox', /^Main Lights/);
  await app.choose('checkbox', /^Socket/);
  await app.tap('Done');
  await app.tap(/^Main Lights, off/);
  await app.tap('Customize');
  await app.type('Name', 'Upright');
  await app.tap('Next');

  app.system.insets = { top: 0, right: 47, bottom: 21, left: 47 };
  await app.resize({ width: 844, height: 390 });
  app.keyboard.setHeight(209);
  await app.type('Name', 'Sideways');
  await app.tap('Save');
  expect([app.tile('1.10').texts[0], app.tile('2.10').texts[0]]).toEqual(['Upright', 'Sideways']);
});
