import { controls, driver, enterHome, live, pass, statusOf, tapTile, writes } from '@tests/support/live-home';
import fc from 'fast-check';
import { showToast } from '@/components/ui';
import { useForeground } from '@/lib/foreground';
import { action, alarm, curtain, device, garageDoor, light, lock } from '@/lib/home/stand-in/blueprints';
import { runScene, sendCommand } from './commands';
import { useConfirmation } from './confirmation-store';

const [LAMP, DOOR, ALARM, BLIND] = ['1.10', '2.10', '3.10', '4.10'];
const home = [
  device(1, 'Lamp', 'Hall', light({ brightness: 50, hue: 0, saturation: 0 })),
  device(2, 'Door', 'Hall', lock()),
  device(3, 'Alarm', 'Hall', alarm(1)),
  device(4, 'Blind', 'Hall', curtain({ canStop: true })),
];
const values = () => writes().map(({ value }) => value);

beforeEach(async () => {
  jest.restoreAllMocks();
  await enterHome(home);
  showToast.mockClear();
});

it('ends on each device\'s real value, and never unlocks or disarms unconfirmed, however things interleave', async () => {
  const aid = fc.integer({ min: 1, max: 4 });
  const step = fc.oneof(
    { weight: 4, arbitrary: fc.tuple(fc.constant('tap'), aid) },
    { weight: 3, arbitrary: fc.tuple(fc.constant('command'), fc.oneof(
      fc.tuple(fc.constant(LAMP), fc.record({ brightness: fc.constantFrom(0, 10, 20, 250) }), fc.constantFrom('tap', 'drag', 'drop')),
      fc.tuple(fc.constant(DOOR), fc.record({ lockTarget: fc.constantFrom('locked', 'unlocked') })),
      fc.tuple(fc.constant(ALARM), fc.record({ alarmTarget: fc.constantFrom('home', 'disarmed') })),
      fc.tuple(fc.constant(BLIND), fc.constantFrom({ targetPosition: 40 }, { hold: true })),
    )) },
    { weight: 2, arbitrary: fc.tuple(fc.constant('answer'), fc.boolean()) },
    { weight: 3, arbitrary: fc.tuple(fc.constant('outside'), fc.oneof(
      fc.tuple(fc.constant(1), fc.constant(11), fc.boolean()),
      fc.tuple(fc.constant(1), fc.constant(12), fc.constantFrom(10, 20, 77)),
      fc.tuple(fc.constant(2), fc.constant(11), fc.nat(3)),
      fc.tuple(fc.constant(3), fc.constant(11), fc.nat(4)),
      fc.tuple(fc.constant(4), fc.constant(11), fc.nat(100)),
    )) },
    { weight: 3, arbitrary: fc.tuple(fc.constant('behave'), fc.tuple(aid, fc.oneof(
      fc.record({ latencyMs: fc.constantFrom(0, 400, 3000, 7000, 12_000), travelMs: fc.constantFrom(0, 9000, Infinity) }),
      fc.constantFrom({}, { fail: true }, { neverConfirm: true }, { neverAnswer: true }, { unreachable: true }, { fail: true, latencyMs: 6000 }),
    ))) },
    { weight: 4, arbitrary: fc.tuple(fc.constant('wait'), fc.constantFrom(1, 50, 500, 2500, 5000, 31_000)) },
    { weight: 1, arbitrary: fc.tuple(fc.constant('background'), fc.nat(3000)) },
  );

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 50, size: 'max' }), async (steps) => {
    await enterHome(home);
    const confirmed = { unlock: 0, disarm: 0 };
    const sent = (target, value) => writes().filter(write => write.aid === target && write.value === value).length;
    const run = {
      tap: target => tapTile(`${target}.10`),
      command: command => sendCommand(...command),
      outside: report => controls.set(...report),
      behave: behaviour => controls.behave(...behaviour),
      wait: pass,
      answer(yes) {
        const open = useConfirmation.getState();
        if (open && yes)
          confirmed[open.question.kind]++;
        open?.answer(yes);
      },
      async background(ms) {
        useForeground.setState(false);
        await pass(ms);
        useForeground.setState(true);
      },
    };
    for (const [name, argument] of steps) {
      await run[name](argument);
      await pass(0);
      expect(sent(2, 0)).toBeLessThanOrEqual(confirmed.unlock);
      expect(sent(3, 3)).toBeLessThanOrEqual(confirmed.disarm);
      if (statusOf(DOOR) === 'Locked')
        expect(controls.get(2, 11)).toBe(1);
    }

    // Short of the 10-minute refresh, which would mend any fault.
    home.forEach(({ aid: each }) => controls.behave(each, {}));
    await pass(150_000);
    const position = controls.get(4, 11);
    expect([LAMP, DOOR, ALARM, BLIND].map(statusOf)).toEqual([
      controls.get(1, 11) ? `${controls.get(1, 12)}%` : 'Off',
      ['Unlocked', 'Locked', 'Jammed', 'Unknown'][controls.get(2, 11)],
      ['Armed · Home', 'Armed · Away', 'Armed · Night', 'Disarmed', 'Triggered'][controls.get(3, 11)],
      { 0: 'Closed', 100: 'Open' }[position] ?? `${position}% open`,
    ]);
    expect(writes().filter(write => write.aid === 1 && write.iid === 12 && !(write.value >= 1 && write.value <= 100))).toEqual([]);
  }), { numRuns: Number(process.env.PROPERTY_RUNS ?? 300) });
}, 600_000);

it('keeps one write in flight, with only the newest value behind it', async () => {
  controls.set(1, 11, true);
  controls.behave(1, { latencyMs: 400 });
  [10, 20, 30, 40].forEach(brightness => sendCommand(LAMP, { brightness }, 'drag'));
  expect([statusOf(LAMP), values()]).toEqual(['40%', [10]]);
  await pass(1000);
  expect(values()).toEqual([10, 40]);
});

it('never lets an old timeout undo a newer tap', async () => {
  controls.behave(1, { neverConfirm: true });
  sendCommand(LAMP, { on: false });
  await pass(4000);
  controls.behave(1, { latencyMs: 500 });
  sendCommand(LAMP, { on: true });
  await pass(1200);
  expect(statusOf(LAMP)).toBe('50%');
  await pass(1000);
  expect([statusOf(LAMP), values()]).toEqual(['50%', [false, true]]);
  expect(showToast).not.toHaveBeenCalled();
});

it('drops a waiting value whose own 5 s are up', async () => {
  controls.behave(1, { neverConfirm: true });
  sendCommand(LAMP, { brightness: 10 });
  sendCommand(LAMP, { brightness: 20 });
  await pass(20_000);
  expect([statusOf(LAMP), values()]).toEqual(['Off', [10]]);
  expect(showToast).toHaveBeenCalledTimes(1);
});

it('updates the tile on a late success, after the toast', async () => {
  controls.behave(1, { latencyMs: 7000 });
  tapTile(LAMP);
  await pass(5000);
  expect(statusOf(LAMP)).toBe('No response');
  expect(showToast).toHaveBeenCalledWith('Couldn\'t reach Lamp');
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

it('shows a curtain that its own remote sets moving', async () => {
  controls.set(4, 13, 1);
  await pass(300);
  expect(statusOf(BLIND)).toBe('Opening…');
  controls.set(4, 11, 45);
  controls.set(4, 13, 2);
  await pass(300);
  expect([statusOf(BLIND), live(BLIND).travelling]).toEqual(['45% open', false]);
});

describe('a scene', () => {
  const [garage, gate] = [device(5, 'Garage', 'Yard', garageDoor()), device(6, 'Gate', 'Yard', curtain({ type: '81' }))];

  it.each([
    ['unlocks', action(home[1], 'lockTarget', 0), ['unlock']],
    ['unlocks with a boolean', action(home[1], 'lockTarget', false), ['unlock']],
    ['disarms', action(home[2], 'alarmTarget', 3), ['disarm']],
    ['opens the garage', action(garage, 'doorTarget', 0), ['open']],
    ['opens a door', action(gate, 'targetPosition', 30), ['open']],
    ['can\'t be read', { aid: 99, iid: 1, value: 1 }, ['unreadable']],
    ['locks', action(home[1], 'lockTarget', 1), undefined],
    ['arms', action(home[2], 'alarmTarget', 0), undefined],
    ['opens a blind', action(home[3], 'targetPosition', 100), undefined],
  ])('that %s asks, or doesn\'t', async (_, sceneAction, risks) => {
    const homeId = await enterHome([...home, garage, gate], [{ id: 'scene', name: 'Scene', actions: [sceneAction] }]);
    const result = runScene({ id: 'scene', homeId, name: 'Scene' });
    await pass(1000);
    expect(useConfirmation.getState()?.question.risks).toEqual(risks);
    await pass(30_000);
    expect(await result).toBe(risks ? 'cancelled' : 'ran');
  });
});
