import { device, light, lock, outlet, thermostat } from '../../src/lib/home/stand-in/blueprints';
import { effectsOn, launchBusyPanel } from './support/busy-panel';
import { expect, phone, test } from './support/fixtures';
import { doubleTap, drag, longPress, pause, pointIn, pointOn, press, tapAgain } from './support/touch';

const sockets = (count: number, first = 1) => Array.from({ length: count }, (_, index) => device(first + index, `Socket ${first + index}`, 'Hall', outlet()));
const storedList = async (app, name: string) => JSON.parse(await app.stored(`home/home/${name}`)).data;

async function expectNothingSent(app) {
  await pause(300);
  expect(await effectsOn(app)).toMatchObject({ writes: [], scenes: [] });
}

for (const gapMs of [100, 400]) {
  test.describe(`two taps ${gapMs} ms apart`, () => {
    test('close the camera viewer, Save and Cancel, and switch no socket beneath', async ({ app }) => {
      await launchBusyPanel(app);
      const socket = await pointIn(app.tile('208.10'));
      await doubleTap(app.tile('18.10'), gapMs);
      await expect(app.sheet).toHaveAccessibleName('Driveway');
      await press(app.page, socket);
      await tapAgain(app.page, socket, gapMs);
      await expect(app.sheet).toHaveCount(0);

      for (const button of ['Save', 'Cancel']) {
        await app.details('2.10');
        await doubleTap(app.button('Customize'), gapMs);
        await app.field('Name').fill(button);
        await doubleTap(app.button(button), gapMs);
        await expect(app.sheet).toHaveCount(0);
        await expect(app.tile('2.10')).toContainText('Save');
      }
      await expectNothingSent(app);
    });

    test('on a notice\'s OK, Reconnect and Delete switch no socket that slides into place', async ({ app }) => {
      await launchBusyPanel(app, { notice: true });
      await doubleTap(app.button('OK'), gapMs);
      await expect(app.button('OK')).toHaveCount(0);
      const before = await storedList(app, 'widgets');
      const removed = app.tile('99.10');

      await doubleTap(removed.getByRole('button', { name: 'Reconnect' }), gapMs);
      await expect(app.sheet).toHaveAccessibleName('Reconnect');
      await app.finish();
      await doubleTap(removed.getByRole('button', { name: 'Delete' }), gapMs);
      await expect.poll(() => storedList(app, 'widgets')).toHaveLength(before.length - 1);
      await expectNothingSent(app);
    });

    test('take one step of onboarding each', async ({ app }) => {
      await app.launch();
      await doubleTap(app.button('Continue'), gapMs);
      await doubleTap(app.button('Lake Cabin'), gapMs);
      await expect(app.text('Your dashboard is empty')).toBeVisible();
      await expect(app.sheet).toHaveCount(0);
    });

    test('act once on the bin, Unpin and a move arrow', async ({ app }) => {
      await app.dashboard(sockets(5));
      await app.tap('Edit');
      await doubleTap(app.button('Remove, Socket 1'), gapMs);
      await expect.poll(app.order).toEqual(['2.10', '3.10', '4.10', '5.10']);
      await doubleTap(app.button('Unpin, Socket 2'), gapMs);
      await expect.poll(app.order).toEqual(['3.10', '4.10', '5.10']);
      await doubleTap(app.button('Move later, Socket 3'), gapMs);
      await app.tap('Done');
      await expect.poll(app.order).toEqual(['4.10', '3.10', '5.10']);
    });

    test('run a scene once, and open and stop a curtain once', async ({ app }) => {
      await launchBusyPanel(app);
      await app.standIn.behave(3, { travelMs: 600_000 });
      await doubleTap(app.button(/^Film/), gapMs);
      await pause(300);
      expect(await app.standIn.sceneRuns()).toEqual(['demo-film']);

      const writesTo = async (aid: number) => (await app.standIn.writes()).filter(write => write.aid === aid).map(({ value }) => value);
      await app.standIn.behave(14, { travelMs: 600_000 });
      await doubleTap(app.tile('14.10'), gapMs);
      await app.shows('14.10', /^Opening/);
      await expect(app.sheet).toHaveCount(0);
      expect(await writesTo(14)).toEqual([100]);

      const earlier = await writesTo(3);
      await doubleTap(app.button('Stop, Curtains'), gapMs);
      await pause(300);
      expect(await writesTo(3)).toEqual([...earlier, true]);
    });

    test('both count on a toggle, a stepper and neighbouring tiles', async ({ app }) => {
      await app.dashboard([...sockets(2), device(3, 'Stove', 'Hall', thermostat({ target: 20 }))]);
      await doubleTap(app.tile('1.10'), gapMs);
      await expect.poll(app.written).toEqual([[11, true], [11, false]]);

      const [left, right] = [await pointIn(app.tile('1.10'), 0.96), await pointIn(app.tile('2.10'), 0.04)];
      expect(right.x - left.x).toBeLessThan(44);
      await press(app.page, left);
      await tapAgain(app.page, right, gapMs);
      await app.shows('1.10', 'On');
      await app.shows('2.10', 'On');

      await doubleTap(app.button('Warmer, Stove'), gapMs);
      await expect.poll(() => app.standIn.get(3, 12)).toBe(21);
    });

    test.describe('on the phone', () => {
      test.use(phone);

      test('tick a search result once', async ({ app }) => {
        await app.enter(sockets(2));
        await app.tap('Search');
        await app.field('Search').fill('socket');
        await doubleTap(app.button('Add, Socket 1'), gapMs);
        await pause(300);
        expect(await storedList(app, 'phone-items')).toMatchObject([{ targetId: '1.10' }]);
      });
    });
  });
}

test('a second tap that strays off a closing sheet\'s button reaches no tile, and a later one does', async ({ app }) => {
  await app.dashboard(sockets(36));
  await app.details('1.10');
  const point = await pointIn(app.button('Dismiss'));
  const astray = { x: point.x - 30, y: point.y + 10 };
  await press(app.page, point);
  await tapAgain(app.page, astray, 100);
  await tapAgain(app.page, astray, 400);
  await expectNothingSent(app);
  await tapAgain(app.page, astray, 600);
  await expect.poll(app.written).toEqual([[11, true]]);
});

test('a mouse works after a finger, and its double click is one decision too', async ({ app }) => {
  await app.dashboard(sockets(4));
  await app.tap('Edit');
  await app.button('Remove, Socket 1').click();
  await expect.poll(app.order).toEqual(['2.10', '3.10', '4.10']);
  await app.button('Remove, Socket 2').dblclick({ delay: 20 });
  await pause(300);
  expect(await app.order()).toEqual(['3.10', '4.10']);
});

test.describe('a lock\'s tile that lies where Confirm appears', () => {
  async function pointOnBoth(app) {
    await app.dashboard(Array.from({ length: 36 }, (_, index) => device(index + 1, `Door ${index + 1}`, 'Hall', lock())));
    await app.tile('1.10').tap();
    await expect(app.button('Confirm')).toBeEnabled();
    const point = await pointIn(app.button('Confirm'));
    await app.finish('Cancel');
    return point;
  }

  test('stays locked under five taps 240 ms apart', async ({ app }) => {
    const point = await pointOnBoth(app);
    await press(app.page, point);
    for (let taps = 1; taps < 5; taps++)
      await tapAgain(app.page, point, 240);
    await expect(app.button('Confirm')).toBeEnabled();
    await expectNothingSent(app);
    await press(app.page, point);
    await expect.poll(app.written).toEqual([[12, 0]]);
  });

  test('stays locked under a press from 430 to 930 ms after the first tap', async ({ app }) => {
    const point = await pointOnBoth(app);
    await press(app.page, point);
    await tapAgain(app.page, point, 430, 500);
    await expect(app.button('Confirm')).toBeEnabled();
    await expectNothingSent(app);
  });

  test('is unlocked with the keyboard alone', async ({ app }) => {
    await pointOnBoth(app);
    await app.button(/^Door 1,/).press('Enter');
    await expect(app.button('Confirm')).toBeEnabled();
    await app.button('Confirm').press('Enter');
    await expect.poll(app.written).toEqual([[12, 0]]);
  });
});

for (const brightness of [10, 100]) {
  test(`touching a slider's thumb at ${brightness}% changes nothing, and a drag goes on from there`, async ({ app }) => {
    await app.dashboard([device(1, 'Lamp', 'Hall', light({ on: true, brightness }))]);
    await longPress(app.tile('1.10'));
    const slider = app.slider('Brightness');
    const centre = await pointOn(slider, brightness / 100);
    const edge = { ...centre, x: centre.x + 15 };
    await press(app.page, centre);
    await press(app.page, edge);
    await expectNothingSent(app);

    await drag(app.page, edge, { ...edge, x: (await pointOn(slider, 0.5)).x + 15 }, { restMs: 100 });
    await expect.poll(() => app.standIn.get(1, 12)).toBe(50);
  });
}
