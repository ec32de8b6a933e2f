import { controls, driver, enterHome, pass, statusOf, tapTile } from '@tests/support/live-home';
import { showToast } from '@/components/ui';
import { useForeground } from '@/lib/foreground';
import { device, light, lock } from '@/lib/home/stand-in/blueprints';
import { useLiveAccessories } from './live-store';

const lamp = aid => device(aid, 'Lamp', 'Hall', light());
const door = (aid, state = 1) => device(aid, 'Door', 'Hall', lock(state));

function returnFromBackground() {
  useForeground.setState(false);
  useForeground.setState(true);
}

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
  const subscribe = jest.spyOn(driver, 'setNotifications').mockRejectedValue(new Error('busy'));
  await enterHome([lamp(7)]);
  expect(controls.subscriptions()).toEqual([]);
  subscribe.mockRestore();
  await pass(61_000);
  expect(controls.subscriptions()).toEqual(['7.11']);
});

it('ignores late answers from a home that was left', async () => {
  await enterHome([door(1, 0)]);
  controls.behave(1, { latencyMs: 100, travelMs: Infinity });
  tapTile('1.10');
  await pass(200);
  showToast.mockClear();
  controls.setHomes([]);
  await enterHome([lamp(2)]);
  await pass(60_000);
  expect(Object.keys(useLiveAccessories.getState())).toEqual(['2.10']);
  expect(showToast).not.toHaveBeenCalled();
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
