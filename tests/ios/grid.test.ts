import { camera, device, light, outlet } from '@/lib/home/stand-in/blueprints';
import { App, homeOf, pass } from './support/app';
import { isMounted, reachableIn } from './support/native-views';

const lamps = count => Array.from({ length: count }, (_, index) => device(index + 1, `Lamp ${String(index + 1).padStart(3, '0')}`, 'Hall', light()));
const grid = app => app.byTestId('tile-grid');
const chip = app => app.root.all.find(({ role, state }) => role === 'tab' && state.selected).name;
const readOut = app => reachableIn(app.root).flatMap(({ props }) => props.testID?.match(/^tile:(\d+)/)?.[1] ?? []).map(Number);

/** The first tile whose middle is on the screen. */
const topTile = app => app.order().find(id => app.tile(id).centre.y > grid(app).frame.y);

async function dashboard(accessories, system?) {
  const app = new App('iPad', system);
  await app.dashboard(accessories);
  return app;
}

async function panel(accessories) {
  const app = await dashboard(accessories);
  await app.tap('Settings');
  await app.choose('switch', 'Keep screen awake');
  await app.tap('Back');
  return app;
}

describe('the grid', () => {
  it('mounts as many views for 300 tiles as for 60, also in edit mode', async () => {
    const counts = [];
    for (const count of [60, 300]) {
      const app = await dashboard(lamps(count));
      const live = grid(app).all.filter(isMounted).length;
      await app.tap('Edit');
      counts.push([live, grid(app).all.filter(isMounted).length]);
    }
    expect(counts[1]).toEqual(counts[0]);
  });

  it('lets VoiceOver reach every tile, in order, while it scrolls down and up again', async () => {
    const app = await dashboard(lamps(100));
    const reached = new Set<number>();
    for (const step of [400, -400]) {
      do {
        const aids = readOut(app);
        expect(aids).toEqual(aids.map((_, index) => aids[0] + index));
        aids.forEach(aid => reached.add(aid));
      } while (await app.scrollBy(grid(app), step));
    }
    expect(reached.size).toBe(100);
  });

  it.each([1, 2])('has equally high tiles that hold their text, in rows that do not overlap, at %d times the text size', async (fontScale) => {
    const wordy = device(1, 'The very long name of the lamp beside the old green sofa', 'Hall', light());
    const app = await dashboard([wordy, ...lamps(8).slice(1)], { fontScale });
    for (const button of ['Edit', 'Done']) {
      await app.tap(button);
      const [first, ...others] = app.order().map(id => app.tile(id).frame);
      const textBottom = Math.max(...app.tile('1.10').all.filter(({ type }) => type === 'RCTText').map(({ frame }) => frame.y + frame.height));
      expect(textBottom).toBeLessThanOrEqual(first.y + first.height);
      expect(others[0].height).toBeCloseTo(first.height, -0.5);
      expect(others.find(({ y }) => y > first.y).y).toBeGreaterThan(first.y + first.height);
    }
  });

  it('keeps its place into and out of edit mode', async () => {
    const app = await dashboard(lamps(150));
    await app.scrollBy(grid(app), 2000);
    const top = topTile(app);
    expect(top).not.toBe('1.10');
    await app.tap('Edit');
    expect(topTile(app)).toBe(top);
    await app.tap('Done');
    expect(topTile(app)).toBe(top);
  });

  it('brings a new widget into view', async () => {
    const app = await dashboard(lamps(80));
    app.standIn.setHomes([homeOf([...lamps(80), device(99, 'Kettle', 'Kitchen', outlet())])]);
    await pass(3000);
    await app.add();
    const kettle = app.tile('99.10');
    expect(app.viewAt(kettle.centre).ancestry).toContain(kettle);
  });

  it('offers Reconnect for a removed widget in edit mode', async () => {
    const app = await dashboard(lamps(2));
    app.standIn.setHomes([homeOf([lamps(2)[1], device(7, 'New Lamp', 'Hall', light())])]);
    await pass(3000);
    await app.tap('Edit');
    await app.tap('Reconnect, Lamp 001');
    await app.tap(/^New Lamp/);
    await app.tap('Done');
    expect(app.order()).toEqual(['7.10', '2.10']);
  });

  it('gives the editor its chip, so that Next stays under it', async () => {
    const [first, , third] = lamps(3);
    const app = await dashboard([first, device(2, 'Lamp 002 Socket', 'Hall', outlet()), third]);
    await app.choose('tab', 'Lights');
    await app.tap('Edit');
    await app.tap('Customize, Lamp 001');
    await app.tap('Next');
    expect(app.find('textbox', 'Name').props.placeholder).toBe('Lamp 003');
  });
});

describe('a panel that is kept awake', () => {
  it('closes the sheet, ends edit mode and shows Overview two minutes after the last touch', async () => {
    const app = await panel(lamps(2));
    await app.choose('tab', 'Lights');
    await app.tap('Edit');
    await pass(100_000);
    await app.tap('Customize, Lamp 001');
    await pass(118_000);
    expect(app.sheet).toBeDefined();
    await pass(3000);
    expect([app.sheet, chip(app), app.all('button', 'Edit').length]).toEqual([undefined, 'Overview', 1]);
  });

  it('comes back from Settings to the top of Overview', async () => {
    const app = await panel(lamps(80));
    await app.scrollBy(grid(app), 1000);
    await app.tap('Settings');
    await pass(121_000);
    expect(topTile(app)).toBe('1.10');
  });

  it('stays with an unsaved name, and with an enlarged camera', async () => {
    const app = await panel([...lamps(1), device(2, 'Yard', 'Yard', camera())]);
    await app.choose('tab', 'Lights');
    await app.hold(app.tile('1.10'));
    await app.tap('Customize');
    await app.type('Name', 'Half a na');
    await pass(250_000);
    await app.tap('Save');
    expect([chip(app), app.tile('1.10').texts.includes('Half a na')]).toEqual(['Lights', true]);

    await app.choose('tab', 'Cameras');
    await app.tap(app.tile('2.10'));
    await pass(250_000);
    expect([chip(app), app.all('button', 'Refresh').length]).toEqual(['Cameras', 1]);
  });
});
