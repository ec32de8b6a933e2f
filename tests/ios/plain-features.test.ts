import { action, camera, device, light, lock, outlet, thermostat } from '@/lib/home/stand-in/blueprints';
import { App, homeOf, pass } from './support/app';

const yard = device(1, 'Yard', 'Garden', camera());
const porch = device(2, 'Porch', 'Garden', camera());
const dimmer = device(3, 'Dimmer', 'Hall', light({ brightness: 50 }));
const bulb = device(4, 'Bulb', 'Hall', light());
const spot = device(5, 'Spot', 'Den', light());
const door = device(6, 'Door', 'Hall', lock());

const textOf = (app, kind) => app.byTestId(`widget:${kind}`).texts.join(' | ');

async function makeGroup(app, name, ...members) {
  await app.tap('New group');
  for (const member of members)
    await app.choose('checkbox', new RegExp(`^${member}`));
  await app.type('Name', name);
  await app.tap('Save');
}

describe('the camera viewer', () => {
  it('is all that VoiceOver reaches, says that it refreshes, and closes on the escape gesture', async () => {
    const app = new App('iPad', { voiceOver: true });
    await app.dashboard([yard, bulb]);
    app.standIn.behave(1, { latencyMs: 15_000 });
    await app.tap(app.tile('1.10'));
    expect(app.all('button').map(({ name }) => name)).toEqual(['Dismiss', 'Refresh']);
    await app.tap('Refresh');
    expect(app.button('Refresh').state).toMatchObject({ busy: true });
    expect(app.system.spoken).toContain('Refreshing…');
    await app.escape(app.button('Refresh'));
    expect(app.all('button', 'Refresh')).toEqual([]);
    expect(app.all('button', /^Bulb,/)).toHaveLength(1);
  });

  it('closes for good when its camera is removed, and the others go on', async () => {
    const app = new App('iPad');
    await app.dashboard([yard, porch]);
    await app.tap(app.tile('1.10'));
    app.standIn.setHomes([homeOf([porch])]);
    await pass(2000);
    const before = app.standIn.snapshotRequests().length;
    await pass(20_000);
    expect(app.standIn.snapshotRequests().slice(before)).toEqual([2, 2]);
    app.standIn.setHomes([homeOf([yard, porch])]);
    await pass(2000);
    expect(app.all('button', 'Refresh')).toEqual([]);
  });
});

describe('the weather', () => {
  it('names the day of a reading from days ago, and drops it for another city', async () => {
    const app = new App('iPad');
    await app.enter([]);
    await app.add('Weather');
    await app.setOnline(false);
    await app.setForeground(false);
    jest.setSystemTime(Date.parse('2027-01-09T09:00Z'));
    await app.setForeground(true);
    expect(textOf(app, 'weather')).toMatch(/Updated Wed,? 6 Jan, 12:00/);
    await app.tap('Settings');
    await app.tap(/^Weather location/);
    await app.choose('radio', 'Oslo');
    await app.tap('Back');
    expect(textOf(app, 'weather')).toBe('Weather | Weather unavailable');
  });

  it('says that location is denied, and takes it up once it is allowed in Settings', async () => {
    const app = new App('iPad', { place: undefined });
    await app.enter([]);
    await app.add('Weather');
    await app.tap(/Choose a city/);
    expect(app.find('radio', /^Device location.*Location access is off/).state).toMatchObject({ checked: false });
    expect(app.all('button', 'Open Settings')).toHaveLength(1);
    await app.setForeground(false);
    app.system.place = { latitude: 51.5, longitude: -0.1 };
    await app.setForeground(true);
    await pass(1000);
    expect(app.find('radio', 'Device location').state).toMatchObject({ checked: true });
    expect(textOf(app, 'weather')).toContain('12°');
  });
});

it('words the date in English on a French system, day first', async () => {
  const app = new App('iPad', { locale: { languageTag: 'fr-FR', languageCode: 'fr', regionCode: 'FR', temperatureUnit: 'celsius' } });
  await app.enter([]);
  await app.add('Clock');
  expect(textOf(app, 'clock')).toMatch(/^12:00 \| Wednesday,? 6 January$/);
});

describe('on the phone', () => {
  it('says that a scene runs only once it is confirmed', async () => {
    const app = new App('iPhone');
    await app.enter([door], { scenes: [{ id: 'arrive', name: 'Arrive', actions: [action(door, 'lockTarget', 0)] }] });
    app.standIn.behave(6, { latencyMs: 2000 });
    await app.tap('Browse');
    await app.tap('Run, Arrive');
    await pass(1000);
    expect(app.texts).not.toContain('Running…');
    await app.tap('Confirm', { pauseMs: 0 });
    expect(app.texts).toContain('Running…');
    await pass(2500);
    expect(app.system.spoken).toContain('Done');
  });

  it('speaks what a group still lacks', async () => {
    const app = new App('iPhone', { voiceOver: true });
    await app.enter([dimmer, bulb]);
    await app.tap('New group');
    await app.tap('Save');
    expect(app.system.spoken).toEqual(expect.arrayContaining(['Give the group a name.', 'Choose at least two lights.']));
  });

  it('switches a group\'s plain light as the group is dimmed', async () => {
    const app = new App('iPhone');
    await app.enter([dimmer, bulb]);
    await makeGroup(app, 'Both', 'Dimmer', 'Bulb');
    await app.tap('Both, Off');
    await app.tap('40%');
    expect([3, 4].map(aid => app.standIn.get(aid, 11))).toEqual([true, true]);
    await app.slide('Brightness', 0);
    expect([3, 4].map(aid => app.standIn.get(aid, 11))).toEqual([false, false]);
  });

  it('counts both taps of a double tap on a group\'s power, and one on a scene', async () => {
    const app = new App('iPhone');
    await app.enter([dimmer, bulb], { scenes: [{ id: 'film', name: 'Film', actions: [action(dimmer, 'brightness', 5)] }], latencyMs: 10 });
    await makeGroup(app, 'Both', 'Dimmer', 'Bulb');
    async function doubleTap(name) {
      const { centre } = app.button(name);
      await app.tapAt(centre);
      await pass(200);
      await app.tapAt(centre);
      await pass(1000);
    }
    await doubleTap('Turn on, Both');
    expect(app.standIn.writes().filter(({ aid }) => aid === 4).map(({ value }) => value)).toEqual([true, false]);
    await app.tap('Browse');
    await doubleTap('Run, Film');
    expect(app.standIn.sceneRuns()).toEqual(['film']);
  });

  it.each([{ width: 320, height: 568, keyboardHeight: 253 }, { width: 844, height: 390, keyboardHeight: 200 }])(
    'makes a group on a screen of $width by $height, with the keyboard up',
    async ({ keyboardHeight, ...window }) => {
      const app = new App('iPhone', { keyboardHeight, insets: { top: window.width === 320 ? 20 : 0, right: 0, bottom: 0, left: 0 } });
      await app.enter([dimmer, bulb, spot]);
      await app.resize(window);
      await app.tap('New group');
      await app.type('Name', 'Pair');
      await app.choose('checkbox', /^Dimmer/);
      await app.choose('checkbox', /^Spot/);
      await app.tap('Save');
      expect(app.all('button', 'Turn on, Pair')).toHaveLength(1);
    },
  );

  it('finds a plug, steps a thermostat among the results, and speaks when nothing matches', async () => {
    const app = new App('iPhone', { voiceOver: true });
    await app.enter([device(7, 'Kettle', 'Den', outlet()), device(8, 'Floor', 'Den', thermostat()), bulb]);
    await app.tap('Search');
    await app.type('Search', 'plug');
    expect(app.all('button', /^Add, /).map(({ name }) => name)).toEqual(['Add, Kettle']);
    await app.type('Search', 'heating');
    await app.tap('Warmer, Floor');
    expect(app.written()).toEqual([[12, 22]]);
    await app.type('Search', 'zzz');
    expect(app.system.spoken.at(-1)).toBe('Nothing matches “zzz”.');
  });

  it('keeps the Room view for the next start', async () => {
    const app = new App('iPhone');
    await app.enter([bulb, spot]);
    await app.addDevices(/^Bulb/, /^Spot/);
    await app.choose('radio', 'Room');
    await app.launch();
    expect(app.find('radio', 'Room').state).toMatchObject({ checked: true });
    expect(app.order()).toEqual(['5.10', '4.10']);
  });
});
