import { action, alarm, battery, detector, device, garageDoor, light, lock } from '../../src/lib/home/stand-in/blueprints';
import { homeOf } from './support/app';
import { expect, phone, test } from './support/fixtures';
import { doubleTap } from './support/touch';

const [STATE, TARGET] = [11, 12];
const door = (state = 1) => device(1, 'Front Door', 'Hall', lock(state));
const arrive = { id: 'arrive', name: 'Arrive', actions: [action(door(), 'lockTarget', 0)] };

/** Nothing is sent before Confirm or after Cancel, and a double tap on Confirm sends once. */
async function expectGate(app, ask: () => Promise<void>, sent = app.written) {
  await ask();
  await expect(app.button('Confirm')).toBeEnabled();
  expect(await sent()).toEqual([]);
  await app.tap('Cancel');
  await expect(app.button('Confirm')).toHaveCount(0);
  expect(await sent()).toEqual([]);

  await ask();
  await expect(app.button('Confirm')).toBeEnabled();
  await doubleTap(app.button('Confirm'), 80);
  await app.shows('1.10', /^(?:Unlocked|Open$)/);
  expect(await sent()).toHaveLength(1);
  await expect(app.button('Confirm')).toHaveCount(0);
}

async function unlock(app, behaviour) {
  await app.page.clock.install();
  await app.dashboard([door()]);
  await app.shows('1.10', 'Locked');
  await app.standIn.behave(1, behaviour);
  await app.tile('1.10').tap();
  await expect(app.button('Confirm')).toBeEnabled();
  await app.page.clock.pauseAt(await app.page.evaluate(() => Date.now() + 2000));
  await app.tap('Confirm');
  await app.shows('1.10', 'Unlocking…');
}

test('acceptance 7: only Confirm unlocks, and locking needs none', async ({ app }) => {
  await app.dashboard([door()]);
  await app.shows('1.10', 'Locked');
  await expectGate(app, () => app.tile('1.10').tap());
  await app.tile('1.10').tap();
  await app.shows('1.10', 'Locked');
  expect(await app.written()).toEqual([[TARGET, 0], [TARGET, 1]]);
});

test('a lock that accepts at 1 s and finishes at 12 s raises no toast', async ({ app }) => {
  await unlock(app, { latencyMs: 1000, travelMs: 11_000 });
  await app.page.clock.runFor(6000);
  await app.shows('1.10', 'Unlocking…');
  await expect(app.toast).toHaveCount(0);
  await app.page.clock.runFor(6100);
  await app.shows('1.10', 'Unlocked');
  expect(await app.written()).toEqual([[TARGET, 0]]);
});

test('a lock that accepts at 7 s reverts at 5 s, then shows the late result', async ({ app }) => {
  await unlock(app, { latencyMs: 7000 });
  await app.page.clock.runFor(4900);
  await app.shows('1.10', 'Unlocking…');
  await app.page.clock.runFor(200);
  await app.shows('1.10', 'No response');
  await expect(app.toast).toHaveText('Couldn\'t reach Front Door');
  await app.page.clock.runFor(3000);
  await app.shows('1.10', 'Unlocked');
  expect(await app.written()).toEqual([[TARGET, 0]]);
});

test('a lock that never moves shows its real state and a toast at 30 s', async ({ app }) => {
  await unlock(app, { travelMs: Infinity });
  await app.page.clock.runFor(29_000);
  await app.shows('1.10', 'Unlocking…');
  await app.page.clock.runFor(1500);
  await app.shows('1.10', 'Locked');
  await expect(app.toast).toHaveText('Front Door didn\'t unlock. It reports: Locked');
});

test('after a write that never answers, the next tap works', async ({ app }) => {
  await unlock(app, { neverConfirm: true });
  await app.page.clock.runFor(5500);
  await app.page.clock.resume();
  await app.standIn.behave(1, {});
  await app.shows('1.10', 'Locked');
  await app.tile('1.10').tap();
  await app.tap('Confirm');
  await app.shows('1.10', 'Unlocked');
});

test('a bolt that jams never reads Locked', async ({ app }) => {
  await app.dashboard([door(0)]);
  await app.shows('1.10', 'Unlocked');
  await app.standIn.behave(1, { travelMs: Infinity });
  const seen = await app.record('1.10');
  await app.tile('1.10').tap();
  await expect.poll(() => app.standIn.get(1, TARGET)).toBe(1);
  await app.standIn.set(1, STATE, 2);
  await app.shows('1.10', 'Jammed');
  await app.setForeground(false);
  await app.setForeground(true);
  await app.tile('1.10').tap();
  await expect(app.button('Lock')).toBeVisible();
  await expect(app.button('Unlock')).toBeVisible();
  expect(await seen()).toEqual(['Front DoorLocking…', 'Front DoorJammed']);
});

test('unlocking from the details passes the gate', async ({ app }) => {
  await app.dashboard([door()]);
  await app.details('1.10');
  await expectGate(app, () => app.tap('Unlock'));
});

test('unlocking as a screen reader does it passes the gate', async ({ app }) => {
  await app.dashboard([door()]);
  await expectGate(app, () => app.button('Front Door, Locked').dispatchEvent('click'));
});

test('a scene that unlocks passes the gate', async ({ app }) => {
  await app.dashboard([door()], { scenes: [arrive] });
  await app.add('Scenes');
  await app.tap(/Choose scenes/);
  await app.choose('checkbox', 'Arrive');
  await app.finish('Save');
  await expectGate(app, () => app.tap('Arrive'), app.standIn.sceneRuns);
});

test.describe('on the phone', () => {
  test.use(phone);

  test('unlocking from a row passes the gate', async ({ app }) => {
    await app.enter([door()]);
    await app.tap('Add devices');
    await app.choose('checkbox', /^Front Door/);
    await app.tap('Done');
    await expectGate(app, () => app.tap('Unlock, Front Door'));
  });

  test('unlocking from a search result passes the gate', async ({ app }) => {
    await app.enter([door()]);
    await app.tap('Search');
    await app.field('Search').fill('door');
    await expectGate(app, () => app.tap('Unlock, Front Door'));
  });

  test('a scene that unlocks passes the gate on the phone', async ({ app }) => {
    await app.enter([door()], { scenes: [arrive] });
    await app.tap('Browse');
    await expectGate(app, () => app.tap('Run, Arrive'), app.standIn.sceneRuns);
  });
});

test('the second tap of a double tap can\'t land on Confirm', async ({ app }) => {
  await app.dashboard([door()]);
  await app.details('1.10');
  // Unlock in the details lies where Confirm is about to appear.
  await app.button('Unlock').evaluate(async (button: HTMLElement) => {
    button.click();
    await new Promise(resolve => setTimeout(resolve, 300));
    [...document.querySelectorAll('button')].find(({ textContent }) => textContent === 'Confirm').click();
  });
  await expect(app.button('Confirm')).toBeEnabled();
  expect(await app.written()).toEqual([]);
});

test('the question cancels itself after 30 s, and in the background', async ({ app }) => {
  await app.page.clock.install();
  await app.dashboard([door()]);
  for (const leave of [() => app.page.clock.fastForward(30_000), () => app.setForeground(false)]) {
    await app.tap('Front Door, Locked');
    await expect(app.sheet).toHaveAccessibleName('Unlock Front Door?');
    await leave();
    await expect(app.sheet).toHaveCount(0);
  }
  expect(await app.written()).toEqual([]);
});

test('an alarm offers its own modes, arms at once, and disarms only on Confirm', async ({ app }) => {
  await app.dashboard([device(1, 'Alarm', 'Hall', alarm(3, [1, 3]))]);
  await app.shows('1.10', 'Disarmed');
  const seen = await app.record('1.10');
  await app.tile('1.10').tap();
  await expect(app.sheet.getByRole('group').getByRole('button')).toHaveText([/Away/, /Disarm/]);
  await app.tap('Away');
  await app.shows('1.10', 'Armed · Away');

  await app.standIn.set(1, STATE, 4);
  await expect(app.button('Away')).toHaveCount(0);
  await app.tap('Disarm');
  await expect(app.sheet).toHaveAccessibleName('Disarm Alarm?');
  expect(await app.written()).toEqual([[TARGET, 1]]);
  await app.tap('Confirm');
  await app.shows('1.10', 'Disarmed');
  expect(await seen()).toEqual(['Arming…', 'Armed · Away', 'Triggered', 'Triggered · Disarming…', 'Disarmed'].map(status => `Alarm${status}`));
});

test('an alarm armed at its keypad marks the mode on its way, and one that gives up says so', async ({ app }) => {
  await app.dashboard([device(1, 'Alarm', 'Hall', alarm(3))]);
  await app.tile('1.10').tap();
  await expect(app.button('Disarm')).toHaveAttribute('aria-current', 'true');
  await app.standIn.set(1, TARGET, 1);
  await app.shows('1.10', 'Arming…');
  await expect(app.button('Away')).toContainText('on its way');

  await app.standIn.behave(1, { relents: true });
  await app.standIn.set(1, TARGET, 3);
  await app.tap('Night');
  await expect(app.toast).toHaveText('Alarm didn\'t arm for Night. It reports: Disarmed');
  await app.shows('1.10', 'Disarmed');
});

test('a garage door opens only on Confirm, and closes only from its details', async ({ app }) => {
  await app.dashboard([device(1, 'Garage', 'Yard', garageDoor())]);
  await app.shows('1.10', 'Closed');
  await expectGate(app, () => app.tile('1.10').tap());
  await app.tile('1.10').tap();
  expect(await app.written()).toEqual([[TARGET, 0]]);
  await app.tap('Close');
  await app.shows('1.10', 'Closing…');
  await app.shows('1.10', 'Closed');
  await app.standIn.set(1, 13, true);
  await app.shows('1.10', 'Obstructed · Closed');
});

test('the question says which of two locks is meant, and goes with a message when its lock does', async ({ app }) => {
  const locks = [1, 2].map(aid => device(aid, 'Smart Lock', 'Hall', lock()));
  await app.dashboard(locks);
  await app.shows('2.10', 'Locked');
  await app.tile('2.10').tap();
  await expect(app.sheet).toHaveAccessibleName('Unlock Smart Lock 2?');
  await app.standIn.setHomes([homeOf(locks.slice(0, 1))]);
  await expect(app.sheet).toHaveCount(0);
  await expect(app.toast).toHaveText('Smart Lock 2 is no longer in your home, so nothing was sent');
});

test('a scene that arms the alarm and misses a lamp says that it ran in part', async ({ app }) => {
  const [siren, lamp] = [device(1, 'Alarm', 'Hall', alarm(3)), device(2, 'Lamp', 'Hall', light())];
  await app.dashboard([siren, lamp], { scenes: [{ id: 'night', name: 'Night', actions: [action(siren, 'alarmTarget', 2), action(lamp, 'on', false)] }] });
  await app.add('Scenes');
  await app.tap(/Choose scenes/);
  await app.choose('checkbox', 'Night');
  await app.finish('Save');
  await app.standIn.behave(2, { unreachable: true });
  await app.tap('Night');
  await expect(app.toast).toHaveText('Night may have run only in part. Check its devices.');
  await app.shows('1.10', 'Armed · Night');
});

test('a low battery marks the tile, and the details give its level', async ({ app }) => {
  await app.dashboard([device(1, 'Front Door', 'Hall', lock(), battery(4))]);
  await app.shows('1.10', 'Battery low');
  await app.details('1.10');
  await expect(app.sheet).toContainText('Battery low · 4%');
});

test('each two-state sensor has its two words, and reads Unknown for a value that is missing or malformed', async ({ app }) => {
  const words = { contact: 'Open', motion: 'Motion', occupancy: 'Occupied', leak: 'Leak', smoke: 'Smoke', carbonMonoxide: 'Carbon monoxide' };
  await app.dashboard(Object.keys(words).map((kind, index) => device(index + 1, `Sensor ${index}`, 'Hall', detector(kind))));
  for (const [index, raised] of Object.values(words).entries()) {
    const id = `${index + 1}.10`;
    for (const [raw, status] of [[1, raised], [null, 'Unknown'], [0, index === 0 ? 'Closed' : 'Clear'], [7, 'Unknown']]) {
      await app.standIn.set(index + 1, STATE, raw);
      await app.shows(id, status);
    }
  }
});
