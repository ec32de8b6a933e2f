import { device, light, lock, outlet } from '@/lib/home/stand-in/blueprints';
import { App, fromApp, pass } from './support/app';
import { isMounted, subviewsOf } from './support/native-views';

const lamp = device(1, 'Lamp', 'Hall', light({ on: true, brightness: 40 }));
const door = device(2, 'Door', 'Hall', lock());
const socket = device(3, 'Socket', 'Hall', outlet());

const bottomOf = ({ frame }) => frame.y + frame.height;

describe('the keyboard', () => {
  it('does not hide a sheet that opens while it is up', async () => {
    const app = new App('iPhone');
    await app.enter([door]);
    await app.tap('Search');
    await app.type('Search', 'door');
    expect(app.keyboard.height).toBeGreaterThan(0);
    await app.tap(/^Unlock, Door/);
    await app.tap('Confirm');
    expect(app.written()).toEqual([[12, 0]]);
  });

  it('lifts a sheet that opens while another app in Split View keeps it up', async () => {
    const app = new App('iPad');
    await app.dashboard([door]);
    app.keyboard.setHeight(400);
    await pass(800);
    await app.tap(app.tile('2.10'));
    expect(bottomOf(app.sheet)).toBeCloseTo(app.keyboard.floor, 0);
  });

  it.each([0, 150])('lifts a sheet by what it covers of a window that ends %i above the screen\'s edge', async (gapBelow) => {
    const app = new App('iPad', { window: { width: 900, height: 640 }, gapBelow });
    await app.dashboard([lamp]);
    await app.tap('Details, Lamp');
    await app.tap('Customize');
    await app.type('Name', 'Reading');
    expect(bottomOf(app.sheet)).toBeCloseTo(640 - app.keyboard.height + gapBelow, 0);
    expect(app.sheet.frame.y).toBeGreaterThanOrEqual(app.system.insets.top);
  });

  it('leaves a toast in sight', async () => {
    const app = new App('iPhone');
    await app.enter([socket]);
    await app.tap('Search');
    await app.type('Search', 'socket');
    await app.tap('Add, Socket');
    await app.tap(/^Remove.*Socket/);
    expect(app.keyboard.height).toBeGreaterThan(0);
    await app.tap('Undo');
    expect(app.all('button', /^Remove.*Socket/)).toHaveLength(1);
  });
});

describe('with VoiceOver', () => {
  it('a sheet takes the focus, hides the screen but not a toast, and closes on the escape gesture', async () => {
    const app = new App('iPad', { voiceOver: true });
    await app.dashboard([lamp, socket]);
    await app.tap('Edit');
    await app.tap('Remove, Socket');
    await app.tap('Customize, Lamp');
    expect(app.system.voiceOverFocus).toBe(app.sheet);
    expect(isMounted(app.sheet)).toBe(true);
    expect(app.sheet.ancestry.some(({ props }) => props.accessibilityViewIsModal)).toBe(true);
    expect(app.all('button', /^(Settings|Undo)$/).map(({ name }) => name)).toEqual(['Undo']);
    expect(app.system.spoken).toContain('Removed Socket');

    await app.escape(app.button('Save'));
    expect([app.sheet, app.all('button', 'Settings').length]).toEqual([undefined, 1]);
  });

  it('a slider is adjustable, and speaks its value', async () => {
    const app = new App('iPad', { voiceOver: true });
    await app.dashboard([lamp]);
    await app.tap('Details, Lamp');
    const slider = app.find('slider', 'Brightness');
    expect([slider.props.accessibilityRole, slider.props.role]).toEqual(['adjustable', undefined]);
    await app.perform(slider, 'increment');
    expect([app.standIn.get(1, 12), slider.props.accessibilityValue.text]).toEqual([45, '45%']);
  });
});

it('opening a sheet moves no screen to another native parent', async () => {
  const app = new App('iPad');
  await app.dashboard([lamp]);
  const parentsOfScreens = () => app.tile('1.10').ancestry.filter(view => isMounted(view) && subviewsOf(view).length > 0).map(({ tag }) => tag);
  const before = parentsOfScreens();
  await app.tap('Details, Lamp');
  expect(parentsOfScreens()).toEqual(before);
});

it('a draft outlasts a sheet that is pushed over it', async () => {
  const app = new App('iPad');
  await app.dashboard([lamp, door]);
  await app.tap('Details, Lamp');
  await app.tap('Customize');
  await app.type('Name', 'Reading');
  const { hasUnsavedDraft, pushSheet, Sheet } = fromApp('@/components/ui');
  pushSheet(fromApp('react').createElement(Sheet, { title: 'Over' }));
  await pass(800);
  expect([app.sheet.name, hasUnsavedDraft()]).toEqual(['Over', true]);
  await app.tap('Dismiss');
  await app.tap('Save');
  expect(app.tile('1.10').texts).toContain('Reading');
  expect(hasUnsavedDraft()).toBe(false);
});

it('a tile takes a view for its wash only while that fades', async () => {
  const app = new App('iPad');
  await app.dashboard([socket]);
  const layers = () => app.tile('3.10').all.filter(({ props }) => props.experimental_backgroundImage?.length);
  expect(layers()).toEqual([]);
  await app.tap(app.tile('3.10'), { pauseMs: 100 });
  expect(layers().map(({ parent }) => parent)).toEqual([app.tile('3.10')]);
  await pass(800);
  expect(layers()).toEqual([app.tile('3.10')]);
});
