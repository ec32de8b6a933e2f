import { controls, enterHome, live, outcomes, pass, returnFromBackground, statusOf, tapTile, valuesWritten } from '@tests/support/live-home';
import { alarm, curtain, device, garageDoor, lock } from '@/lib/home/stand-in/blueprints';
import { sendCommand, useConfirmation } from '.';

const [STATE, TARGET, MOVEMENT] = [11, 12, 13];
const ID = '1.10';
const misses = () => outcomes.map(({ type, sentTo }) => `${type} ${sentTo}`);

async function send(blueprint, changes, behaviour) {
  await enterHome([device(1, 'Device', 'Hall', blueprint)]);
  controls.behave(1, behaviour);
  sendCommand(ID, changes);
  useConfirmation.getState()?.answer(true);
  await pass(100);
}

describe.each([
  ['an alarm that is armed', alarm(3), { alarmTarget: 'away' }, 'Arming…', 'Disarmed'],
  ['an alarm that is disarmed', alarm(1), { alarmTarget: 'disarmed' }, 'Disarming…', 'Armed · Away'],
  ['a lock that is unlocked', lock(1), { lockTarget: 'unlocked' }, 'Unlocking…', 'Locked'],
  ['a lock that is locked', lock(0), { lockTarget: 'locked' }, 'Locking…', 'Unlocked'],
  ['a curtain that is opened', curtain(), { targetPosition: 100 }, 'Opening…', 'Closed'],
])('%s', (_, blueprint, changes, underWay, atRest) => {
  const told = 'targetPosition' in changes ? [] : [`missedTarget ${Object.values(changes)[0]}`];

  it('shows its real state as soon as it takes its target back', async () => {
    await send(blueprint, changes, { relents: true, travelMs: 45_000 });
    expect(statusOf(ID)).toBe(underWay);
    await pass(500);
    expect([statusOf(ID), misses()]).toEqual([atRest, told]);
  });

  it('is found out by a read if it does so quietly', async () => {
    await send(blueprint, changes, { relents: true, quiet: true, travelMs: 45_000 });
    await pass(3500);
    expect([statusOf(ID), misses()]).toEqual([atRest, told]);
  });

  it('is no longer said to be on its way 11 s after its last word', async () => {
    await send(blueprint, changes, { neverAnswer: true, quiet: true, travelMs: Infinity });
    await pass(10_900);
    expect(statusOf(ID)).toBe('Updating…');
  });

  it('shows its real state at the deadline if it stalls', async () => {
    await send(blueprint, changes, { travelMs: Infinity });
    await pass('lockTarget' in changes ? 29_000 : 119_000);
    expect([statusOf(ID), outcomes]).toEqual([underWay, []]);
    await pass(1500);
    expect([statusOf(ID), misses()]).toEqual([atRest, told]);
  });
});

it('says that an alarm armed Home when it was sent Away', async () => {
  await send(alarm(3), { alarmTarget: 'away' }, { settlesOn: 0, travelMs: 0 });
  await pass(200);
  expect([statusOf(ID), misses()]).toEqual(['Armed · Home', ['missedTarget away']]);
});

it('asks for the target at once when an alarm reports only another state', async () => {
  await send(alarm(3), { alarmTarget: 'away' }, { travelMs: 45_000 });
  controls.set(1, TARGET, 0, { silent: true });
  controls.set(1, STATE, 0);
  await pass(100);
  expect(statusOf(ID)).toBe('Armed · Home');
});

it('follows a gate buzzer that unlocks and locks again, with no toast', async () => {
  await send(lock(), { lockTarget: 'unlocked' }, {});
  await pass(1000);
  expect(statusOf(ID)).toBe('Unlocked');
  controls.set(1, TARGET, 1);
  expect(statusOf(ID)).toBe('Locking…');
  controls.set(1, STATE, 1);
  expect([statusOf(ID), outcomes]).toEqual(['Locked', []]);
});

it.each([['an event', false], ['a read', true]])('shows an alarm that is armed at its keypad, by %s', async (_, silent) => {
  await enterHome([device(1, 'Alarm', 'Hall', alarm(3))]);
  controls.set(1, TARGET, 1, { silent });
  if (silent)
    returnFromBackground();
  await pass(25_000);
  expect([statusOf(ID), live(ID).characteristics.alarmTarget]).toEqual(['Arming…', 'away']);
  controls.set(1, TARGET, 3);
  expect([statusOf(ID), outcomes]).toEqual(['Disarmed', []]);
});

it('shows no travel for a bridge that never updates its target', async () => {
  await send(lock(0), { lockTarget: 'locked' }, {});
  await pass(1000);
  controls.set(1, TARGET, 0, { silent: true });
  returnFromBackground();
  await pass(1000);
  expect([statusOf(ID), outcomes]).toEqual(['Locked', []]);
});

it('takes a blind that stops a point short to have arrived, and opens one that rests a point open', async () => {
  await send(curtain(), { targetPosition: 100 }, { stopsShortBy: 1 });
  await pass(2500);
  expect(statusOf(ID)).toBe('99% open');
  tapTile(ID);
  await pass(2500);
  expect(statusOf(ID)).toBe('1% open');
  tapTile(ID);
  expect(valuesWritten()).toEqual([100, 0, 100]);
});

it('shows a curtain that its own remote sets moving', async () => {
  await enterHome([device(1, 'Blind', 'Hall', curtain())]);
  controls.set(1, MOVEMENT, 1);
  await pass(15_000);
  expect(statusOf(ID)).toBe('Opening…');
  controls.set(1, STATE, 45);
  controls.set(1, MOVEMENT, 2);
  await pass(300);
  expect([statusOf(ID), live(ID).travelling]).toEqual(['45% open', false]);
});

describe('a garage door', () => {
  it('travels and arrives with no toast', async () => {
    await send(garageDoor(), { doorTarget: 'open' }, { travelMs: 20_000 });
    await pass(15_000);
    expect(statusOf(ID)).toBe('Opening…');
    await pass(5000);
    expect([statusOf(ID), outcomes]).toEqual(['Open', []]);
  });

  it('that meets an obstacle and opens again says that it didn\'t close', async () => {
    await send(garageDoor(0), { doorTarget: 'closed' }, { travelMs: 20_000 });
    controls.set(1, 13, true);
    controls.set(1, STATE, 2);
    expect(statusOf(ID)).toBe('Obstructed · Opening…');
    controls.set(1, STATE, 0);
    expect([statusOf(ID), misses()]).toEqual(['Obstructed · Open', ['missedTarget closed']]);
  });

  it('that is stopped halfway says so', async () => {
    await send(garageDoor(0), { doorTarget: 'closed' }, { travelMs: 20_000 });
    controls.set(1, STATE, 4);
    expect([statusOf(ID), misses()]).toEqual(['Stopped', ['missedTarget closed']]);
  });

  it('that takes its target back reads as it stands', async () => {
    await send(garageDoor(), { doorTarget: 'open' }, { relents: true, quiet: true });
    await pass(3500);
    expect([statusOf(ID), misses()]).toEqual(['Closed', ['missedTarget open']]);
  });
});
