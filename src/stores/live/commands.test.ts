import { controls, driver, enterHome, leaveHome, live, look, outcomes, pass, statusOf, tapTile, valuesWritten as values, writes } from '@tests/support/live-home';
import { accents } from '@/components/ui';
import { useFaults } from '@/lib/faults';
import { useForeground } from '@/lib/foreground';
import { alarm, curtain, device, light, lock, outlet, thermostat } from '@/lib/home/stand-in/blueprints';
import { systemClock } from '@/lib/time/timers';
import { sendCommand, useConfirmation } from '.';

const [LAMP, BLIND, SOCKET, HEATING] = ['1.10', '4.10', '5.10', '6.10'];
const home = [
  device(1, 'Lamp', 'Hall', light({ brightness: 50, hue: 0, saturation: 0, mired: 250 })),
  device(2, 'Door', 'Hall', lock()),
  device(3, 'Alarm', 'Hall', alarm(1)),
  device(4, 'Blind', 'Hall', curtain({ canStop: true })),
  device(5, 'Socket', 'Hall', outlet()),
  device(6, 'Heating', 'Hall', thermostat()),
];
const failures = () => outcomes.map(({ type, accessory }) => `${type} ${accessory.name}`);

beforeEach(async () => {
  jest.restoreAllMocks();
  await enterHome(home);
});

it('keeps one write in flight, with only the newest value behind it', async () => {
  controls.set(1, 11, true);
  controls.behave(1, { latencyMs: 400 });
  [10, 20, 30, 40].forEach(brightness => sendCommand(LAMP, { brightness }, 'drag'));
  expect([statusOf(LAMP), values()]).toEqual(['40%', [10]]);
  await pass(1000);
  expect(values()).toEqual([10, 40]);
});

it('drops what waits when its time is up', async () => {
  controls.behave(1, { neverConfirm: true });
  sendCommand(LAMP, { brightness: 10 });
  sendCommand(LAMP, { brightness: 20 });
  await pass(20_000);
  expect([statusOf(LAMP), values()]).toEqual(['Off', [10]]);
  expect(failures()).toEqual(['writeFailed Lamp']);
});

it('updates the tile on a late success, after the toast', async () => {
  controls.behave(1, { latencyMs: 7000 });
  tapTile(LAMP);
  await pass(5000);
  expect(statusOf(LAMP)).toBe('No response');
  expect(failures()).toEqual(['writeFailed Lamp']);
  await pass(2100);
  expect(statusOf(LAMP)).toBe('50%');
});

it('isn\'t pulled back by a bridge that reports the earlier values of a drag', async () => {
  const read = jest.spyOn(driver, 'read');
  controls.set(1, 11, true);
  sendCommand(LAMP, { brightness: 20 }, 'drag');
  sendCommand(LAMP, { brightness: 80 }, 'drop');
  await pass(500);
  controls.set(1, 12, 20);
  controls.set(1, 12, 80, { silent: true });
  await pass(1);
  expect(statusOf(LAMP)).toBe('80%');
  await pass(1000);
  expect(statusOf(LAMP)).toBe('80%');
  expect(read).toHaveBeenCalled();
});

it('sends nothing that the device lacks or can\'t take', async () => {
  sendCommand(LAMP, { speed: 10, lockTarget: 'unlocked' });
  sendCommand(BLIND, { targetPosition: Number.NaN, position: 5 });
  await pass(1000);
  expect([writes(), useConfirmation.getState()]).toEqual([[], null]);
});

describe('the last command', () => {
  const [RED, PINK, PURPLE] = [{ hue: 0, saturation: 100 }, { hue: 325, saturation: 65 }, { hue: 275, saturation: 85 }];

  async function inTurn(id, ...commands) {
    for (const command of commands) {
      sendCommand(id, command);
      await pass(300);
    }
    await pass(15_000);
  }

  it('to a slow curtain is Stop, after which no position is written', async () => {
    controls.behave(4, { latencyMs: 1500, travelMs: 20_000 });
    await inTurn(BLIND, { targetPosition: 100 }, { targetPosition: 30 }, { hold: true });
    expect([values(), statusOf(BLIND), outcomes]).toEqual([[100, true], 'Closed', []]);
  });

  it('to a slow lamp arrives whole, with no toast', async () => {
    controls.set(1, 11, true);
    controls.behave(1, { latencyMs: 1800 });
    await inTurn(LAMP, RED, PURPLE);
    expect([values(), outcomes]).toEqual([[100, 0, 85, 275], []]);
  });

  it('replaces a waiting colour with a warmth, and keeps the power that was to follow', async () => {
    controls.behave(1, { latencyMs: 1800 });
    await inTurn(LAMP, RED, PINK, { colorTemperature: 375 });
    expect([values(), look(LAMP).accent, outcomes]).toEqual([[100, 0, true, 375], accents.amber, []]);
  });

  it('stands in for a refused one, and takes over its power', async () => {
    controls.behave(1, { fail: true, latencyMs: 400 });
    sendCommand(LAMP, { brightness: 10 });
    controls.behave(1, {});
    await inTurn(LAMP, { brightness: 20 });
    expect([values(), statusOf(LAMP), outcomes]).toEqual([[10, 20, true], '20%', []]);
  });
});

describe('a lamp with colour and warmth', () => {
  async function turnBlue() {
    sendCommand(LAMP, { hue: 225, saturation: 95 });
    await pass(5000);
    expect(look(LAMP).accent).not.toBe(accents.amber);
  }

  it.each([['says nothing more', {}], ['describes that white', { describesWhite: true }]])('shows the warmth that it was given, if it %s', async (_, behaviour) => {
    await turnBlue();
    controls.behave(1, behaviour);
    sendCommand(LAMP, { colorTemperature: 375 });
    expect(look(LAMP).accent).toBe(accents.amber);
    await pass(10_000);
    expect(look(LAMP).accent).toBe(accents.amber);
  });

  it('shows whichever was changed last from elsewhere', async () => {
    await turnBlue();
    controls.set(1, 15, 375);
    await pass(5000);
    expect(live(LAMP).characteristics.lampMode).toBe('warmth');
    controls.set(1, 13, 120);
    await pass(300);
    expect(live(LAMP).characteristics.lampMode).toBe('colour');
  });
});

describe('the 5 s', () => {
  it('start again with each accepted write', async () => {
    controls.behave(1, { latencyMs: 2700 });
    sendCommand(LAMP, { brightness: 60 });
    await pass(20_000);
    expect([statusOf(LAMP), outcomes]).toEqual(['60%', []]);
  });

  it('aren\'t extended by further taps', async () => {
    controls.behave(5, { neverConfirm: true, neverAnswer: true });
    tapTile(SOCKET);
    await pass(3000);
    tapTile(SOCKET);
    await pass(1999);
    expect(outcomes).toEqual([]);
    await pass(1);
    expect([statusOf(SOCKET), failures(), values()]).toEqual(['No response', ['writeFailed Socket'], [true]]);
  });

  it('don\'t run while presses are still being gathered', async () => {
    for (let press = 1; press <= 20; press++) {
      sendCommand(HEATING, { targetTemperature: 10 + press }, 'step');
      await pass(300);
    }
    await pass(1000);
    expect([values(), outcomes]).toEqual([[30], []]);
  });

  it('don\'t follow the wall clock', async () => {
    sendCommand(HEATING, { targetTemperature: 22 }, 'step');
    jest.setSystemTime(Date.now() + 6000);
    await pass(1000);
    expect([values(), outcomes]).toEqual([[22], []]);
  });

  it('are over when the app wakes up, so what waited is not sent', async () => {
    tapTile(SOCKET);
    tapTile(SOCKET);
    jest.spyOn(systemClock, 'now').mockReturnValue(performance.now() + 3_600_000);
    await pass(1000);
    expect([values(), statusOf(SOCKET), failures()]).toEqual([[true], 'On', ['writeFailed Socket']]);
  });
});

it('sends a gathered press as the app leaves the foreground', () => {
  sendCommand(HEATING, { targetTemperature: 22 }, 'step');
  useForeground.setState(false);
  expect(values()).toEqual([22]);
});

it('finds out that a quiet lamp settled somewhere else', async () => {
  controls.behave(1, { settlesOn: 35, quiet: true });
  sendCommand(LAMP, { brightness: 40 });
  await pass(4000);
  expect(statusOf(LAMP)).toBe('35%');
});

it('keeps the cause of a failure, and only the last 200', async () => {
  controls.behave(5, { fail: true });
  for (let tap = 0; tap < 205; tap++) {
    tapTile(SOCKET);
    await pass(100);
  }
  expect(useFaults.getState()).toHaveLength(200);
  expect(useFaults.getState()[0]).toMatchObject({ key: 205, operation: 'write', subject: 'Socket, Hall', cause: 'The device refused' });
});

it('leaves no timer or subscription when it is stopped, and sends nothing more', async () => {
  sendCommand(LAMP, { brightness: 10 });
  sendCommand(HEATING, { targetTemperature: 22 }, 'step');
  tapTile('2.10');
  leaveHome();
  await pass(100);
  expect([jest.getTimerCount(), controls.subscriptions(), useConfirmation.getState(), values()]).toEqual([0, [], null, [10]]);
});
