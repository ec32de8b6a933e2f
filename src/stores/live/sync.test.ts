import { controls, driver, enterHome, live, look, outcomes, pass, returnFromBackground, statusOf, tapTile } from '@tests/support/live-home';
import { useFaults } from '@/lib/faults';
import { useForeground } from '@/lib/foreground';
import { action, alarm, battery, device, hygrometer, light, lock, thermometer, withHealth } from '@/lib/home/stand-in/blueprints';
import { runScene, useLiveAccessories } from '.';
import { useConnection } from '../connection-store';

const lamp = aid => device(aid, 'Lamp', 'Hall', light());
const door = (aid, state = 1) => device(aid, 'Door', 'Hall', lock(state));

afterEach(() => jest.restoreAllMocks());

it('reads a few devices at a time, locks first', async () => {
  await enterHome([...Array.from({ length: 30 }, (_, index) => lamp(index + 1)), door(99)]);
  const read = jest.spyOn(driver, 'read');
  returnFromBackground();
  await pass(1);
  const devices = new Set(read.mock.calls.map(([id]) => id.split('.')[0]));
  expect([devices.size, [...devices][0]]).toEqual([6, '99']);
});

it('gives "No response" for a read that times out, which a cached value doesn\'t clear', async () => {
  await enterHome([door(1)]);
  controls.behave(1, { neverAnswer: true });
  returnFromBackground();
  await pass(9000);
  expect(statusOf('1.10')).toBe('Updating…');
  await pass(1100);
  expect(statusOf('1.10')).toBe('No response');
  returnFromBackground();
  await pass(1000);
  expect(statusOf('1.10')).toBe('No response');

  controls.behave(1, {});
  await pass(70_000);
  expect(statusOf('1.10')).toBe('Locked');
});

it('doesn\'t take a read from before the background for a fresh one', async () => {
  await enterHome([door(1)]);
  controls.behave(1, { latencyMs: 2000 });
  returnFromBackground();
  await pass(1500);
  returnFromBackground();
  await pass(1000);
  expect(statusOf('1.10')).toBe('Updating…');
  await pass(1100);
  expect(statusOf('1.10')).toBe('Locked');
});

it('doesn\'t let a slow read overwrite a newer report', async () => {
  await enterHome([lamp(1)]);
  jest.spyOn(driver, 'read').mockImplementation(() => new Promise(resolve => setTimeout(resolve, 2000, false)));
  returnFromBackground();
  await pass(500);
  controls.set(1, 11, true);
  await pass(3000);
  expect(statusOf('1.10')).toBe('On');
});

it('doesn\'t let an answer from before a device dropped out clear "No response"', async () => {
  await enterHome([door(1)]);
  returnFromBackground();
  await pass(1);
  controls.behave(1, { unreachable: true });
  await pass(1000);
  expect(statusOf('1.10')).toBe('No response');
});

it('subscribes again within a minute where a device refused', async () => {
  await enterHome([lamp(7)]);
  const subscribe = jest.spyOn(driver, 'setNotifications').mockRejectedValue(new Error('busy'));
  controls.loseSubscriptions();
  returnFromBackground();
  await pass(1000);
  expect([controls.subscriptions(), useFaults.getState()]).toMatchObject([[], [{ operation: 'subscribe', cause: 'busy' }]]);
  subscribe.mockRestore();
  await pass(61_000);
  expect(controls.subscriptions()).toEqual(['7.11']);
});

it('ignores late answers from a home that was left', async () => {
  await enterHome([door(1, 0)]);
  controls.behave(1, { latencyMs: 100, travelMs: Infinity });
  tapTile('1.10');
  await pass(200);
  controls.setHomes([]);
  await pass(60_000);
  expect(Object.keys(useLiveAccessories.getState())).toEqual([]);
  expect(outcomes).toEqual([]);
});

it('gathers a flood of reports into few renders, while a lock never waits', async () => {
  await enterHome([lamp(1), door(2)]);
  const onRender = jest.fn();
  const stop = useLiveAccessories.subscribe(onRender);
  for (let report = 0; report < 101; report++) {
    controls.set(1, 11, report % 2 === 0);
    await pass(10);
  }
  expect(onRender.mock.calls.length).toBeLessThanOrEqual(5);
  controls.set(2, 11, 0);
  expect(statusOf('2.10')).toBe('Unlocked');
  await pass(250);
  expect(statusOf('1.10')).toBe('On');
  stop();
});

describe.each([30, 100])('behind %i lamps whose reads hang', (count) => {
  const dead = Array.from({ length: count }, (_, index) => lamp(index + 1));
  const alive = lamp(500);
  const scene = { id: 'on', homeId: 'home', name: 'On', actions: [...dead, alive].map(each => action(each, 'on', true)) };
  const causes = {
    'in the background': () => {
      useForeground.setState(false);
      controls.set(500, 11, true, { silent: true });
      useForeground.setState(true);
    },
    'by a scene': () => void runScene(scene),
  };

  beforeEach(async () => {
    await enterHome([...dead, alive], [scene]);
    dead.forEach(({ aid }) => controls.behave(aid, { neverAnswer: true, neverConfirm: true }));
  });

  it.each(Object.keys(causes))('a lamp changed %s is right within 3 s, if they are known to be silent', async (cause) => {
    returnFromBackground();
    // Into their next retry, so that hung reads hold turns.
    await pass(59_000);
    expect(statusOf(`${count}.10`)).toBe('No response');
    causes[cause]();
    await pass(3000);
    expect(statusOf('500.10')).toBe('On');
  });

  it.each(Object.keys(causes))('a lamp changed %s is in doubt by 3 s and right by 15 s, if they died unnoticed', async (cause) => {
    causes[cause]();
    await pass(3000);
    expect(statusOf('500.10')).toBe('Updating…');
    await pass(12_000);
    expect(statusOf('500.10')).toBe('On');
  });

  it('their bridge gets fewer than ten new reads a second', async () => {
    const read = jest.spyOn(driver, 'read');
    returnFromBackground();
    await pass(3000);
    expect(read.mock.calls.length).toBeLessThanOrEqual(30);
  });
});

describe('a service that isn\'t well', () => {
  it('says "Inactive" or "Fault" in place of its state, and stays tappable', async () => {
    await enterHome([
      device(1, 'Cellar', 'Hall', withHealth(thermometer(0), { active: false })),
      device(2, 'Lamp', 'Hall', withHealth(light(), { fault: true })),
      device(3, 'Both', 'Hall', withHealth(thermometer(20)), withHealth(hygrometer(0), { active: false })),
    ]);
    expect(['1.10', '2.10', '3.10'].map(statusOf)).toEqual(['Inactive', 'Fault', 'Inactive']);
    expect(look('1.10').figure).toBeUndefined();
    tapTile('2.10');
    controls.set(1, 12, true);
    await pass(300);
    expect([statusOf('1.10'), controls.get(2, 11)]).toEqual(['0.0°', true]);
  });

  it('says it beside the state of a lock or alarm', async () => {
    await enterHome([device(1, 'Door', 'Hall', withHealth(lock(0), { fault: true })), device(2, 'Alarm', 'Hall', withHealth(alarm(4), { active: false }))]);
    expect(['1.10', '2.10'].map(statusOf)).toEqual(['Unlocked · Fault', 'Triggered · Inactive']);
  });

  it('marks every accessory of a device whose battery runs low', async () => {
    await enterHome([device(1, 'Door', 'Hall', lock(), thermometer(20), battery(80))]);
    expect(look('1.10').flag).toBeUndefined();
    controls.set(1, 31, 4);
    controls.set(1, 32, 1);
    await pass(300);
    expect([look('1.10').flag, look('1.20').flag, live('1.10').characteristics.batteryLevel]).toEqual(['Battery low', 'Battery low', 4]);
  });

  it('is silent if it gives its battery but not its state', async () => {
    await enterHome([device(1, 'Alarm', 'Hall', alarm(4), battery(80))]);
    const { read } = driver;
    jest.spyOn(driver, 'read').mockImplementation(id => id === '1.11' ? Promise.reject(new Error('busy')) : read(id));
    returnFromBackground();
    await pass(1000);
    expect(statusOf('1.10')).toBe('Triggered · No response');
  });
});

describe('reloading the home', () => {
  beforeEach(() => enterHome([lamp(1), door(2)]));

  it('that fails leaves the tiles up, in doubt, and recovers by itself', async () => {
    controls.failListings(1);
    controls.announce(1);
    await pass(100);
    expect([useConnection.getState().status, statusOf('1.10'), statusOf('2.10')]).toEqual(['ready', 'Updating…', 'Updating…']);
    expect(useFaults.getState()).toMatchObject([{ operation: 'list', cause: 'The home could not be listed' }]);
    await pass(3000);
    expect([statusOf('1.10'), statusOf('2.10')]).toEqual(['Off', 'Locked']);
  });

  it('happens a few times for a burst of 200 changes, and takes in the last', async () => {
    const before = controls.listings();
    for (let event = 0; event < 199; event++) {
      controls.announce(1);
      await pass(5);
    }
    controls.setHomes([{ id: 'home', name: 'Home', accessories: [lamp(3)] }]);
    await pass(2000);
    expect([controls.listings() - before, Object.keys(useLiveAccessories.getState())]).toEqual([3, ['3.10']]);
  });
});
