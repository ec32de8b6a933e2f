import { device, light, lock, outlet } from '@/lib/home/stand-in/blueprints';
import { App, pass } from './support/app';

function many(count: number, name: string, blueprint) {
  return Array.from({ length: count }, (_, index) => device(index + 1, `${name} ${index + 1}`, 'Hall', blueprint()));
}

const sockets = (count: number) => many(count, 'Socket', outlet);

async function tapInTurn(app: App, points, gapMs: number) {
  for (const point of points) {
    await app.tapAt(point);
    await pass(gapMs);
  }
  await pass(800);
}

describe.each([100, 400])('two taps %i ms apart', (gapMs) => {
  const doubleTap = async (app: App, view) => tapInTurn(app, Array.from({ length: 2 }).fill(await app.reveal(view)), gapMs);

  it('open a sheet, go on to the editor and close that, and switch no socket', async () => {
    const app = new App('iPad');
    await app.dashboard(sockets(36));
    await doubleTap(app, app.button('Details, Socket 1'));
    await doubleTap(app, app.button('Customize'));
    expect(app.sheet.name).toBe('Customize');
    const point = app.button('Dismiss').centre;
    await doubleTap(app, app.button('Dismiss'));
    expect([app.sheet, app.written()]).toEqual([undefined, []]);

    await tapInTurn(app, [{ ...point, y: point.y + 120 }], 0);
    expect(app.written()).toEqual([[11, true]]);
  });

  it('remove one widget', async () => {
    const app = new App('iPad');
    await app.dashboard(sockets(3));
    await app.tap('Edit');
    await doubleTap(app, app.button('Remove, Socket 1'));
    expect(app.order()).toEqual(['2.10', '3.10']);
  });

  it('both count on a toggle, and on neighbouring tiles', async () => {
    const app = new App('iPad');
    await app.dashboard(sockets(2));
    await doubleTap(app, app.tile('1.10'));
    expect(app.written()).toEqual([[11, true], [11, false]]);

    const { frame, centre } = app.tile('2.10');
    await tapInTurn(app, [{ x: frame.x - 18, y: centre.y }, { x: frame.x + 6, y: centre.y }], gapMs);
    expect([app.standIn.get(1, 11), app.standIn.get(2, 11)]).toEqual([true, true]);
  });
});

it('the second half of a double tap does not move a slider that has come to lie beneath', async () => {
  const app = new App('iPad');
  await app.dashboard(many(36, 'Lamp', () => light({ on: true, brightness: 100 })));
  await app.hold(app.tile('1.10'));
  const slider = app.find('slider', 'Brightness').centre;
  await app.tap('Dismiss');

  // The sheet comes up under the finger that holds a tile.
  await app.tapAt({ ...slider, x: slider.x + 40 }, 800);
  await tapInTurn(app, [{ ...slider, x: slider.x + 40 }], 0);
  expect(app.written()).toEqual([]);
  expect(app.viewAt(slider).ancestry).toContain(app.find('slider', 'Brightness'));
});

it('the second half of a double tap leaves no keyboard up for a field that has come to lie beneath', async () => {
  const app = new App('iPad');
  await app.enter(sockets(20));
  await app.add('Socket 1');
  await app.tap('Add widget');
  const field = app.find('textbox').frame;
  await app.tap('Dismiss');

  // No button lies where the field appears, so the sheet is opened by a key while a finger is down there.
  const point = { x: field.x + 20, y: field.y + 20 };
  const finger = app.touch(point);
  app.send(app.button('Add widget'), 'topClick', {});
  await pass(400);
  finger.lift();
  await tapInTurn(app, [point], 0);
  expect(app.keyboard.height).toBe(0);
  await tapInTurn(app, [point], 0);
  expect(app.keyboard.input).toBe(app.find('textbox'));
});

it('a touch that a scroll takes over, or that ends a long-press, switches nothing', async () => {
  const app = new App('iPad');
  await app.dashboard(sockets(1));
  app.touch(app.tile('1.10').centre).cancel();
  await pass(800);
  await app.hold(app.tile('1.10'));
  expect([app.sheet.name, app.written()]).toEqual(['Socket 1', []]);
});

it('drumming on a lock that lies where Confirm appears, or a press that outlasts the wait, does not unlock it', async () => {
  const app = new App('iPad');
  await app.dashboard(many(36, 'Door', lock));
  await app.tap(app.tile('1.10'));
  const { centre } = app.button('Confirm');
  await app.tap('Cancel');
  const isOnLock = at => app.viewAt(at).ancestry.some(({ role, name }) => role === 'button' && name.startsWith('Door'));
  const point = [-20, 20].flatMap(dy => [-70, 70].map(dx => ({ x: centre.x + dx, y: centre.y + dy }))).find(isOnLock);

  await tapInTurn(app, Array.from({ length: 5 }).fill(point), 200);
  await app.tap('Cancel');

  await app.tapAt(point);
  await pass(650);
  await app.tapAt(point, 900);
  await pass(600);
  expect(app.written()).toEqual([]);
  await app.tapAt(point);
  await pass(800);
  expect(app.written()).toEqual([[12, 0]]);
});

it('touching a slider\'s thumb changes nothing', async () => {
  const app = new App('iPad');
  await app.dashboard([device(1, 'Lamp', 'Hall', light({ on: true, brightness: 10 }))]);
  await app.hold(app.tile('1.10'));
  const thumb = app.find('slider', 'Brightness').all.at(-1);
  await tapInTurn(app, [thumb.centre], 0);
  expect(app.written()).toEqual([]);
});
