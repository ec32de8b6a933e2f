import { controls, enterHome, live, look, outcomes, pass, returnFromBackground, statusOf, tapTile, writes } from '@tests/support/live-home';
import { realDevices } from '@tests/support/real-devices';
import fc from 'fast-check';
import { accessoryTypes, homeRules } from '@/features/accessories/accessory-types';
import { snap } from '@/lib/home/limits';
import { createDeviceMapper } from '@/lib/home/map-device';
import { alarm, curtain, device, fan, garageDoor, heaterCooler, light, lock, outlet, thermostat } from '@/lib/home/stand-in/blueprints';
import { simulateDevice, toRawDevice } from '@/lib/home/stand-in/simulated-device';
import { sendCommand, useConfirmation } from '.';

const numRuns = Number(process.env.PROPERTY_RUNS ?? 300);
const mapDevice = createDeviceMapper(homeRules, String);

/** Each controllable accessory of these devices, with the ports that let a test look into it. */
function subjectsOf(devices) {
  return devices.flatMap(spec => mapDevice('home', toRawDevice(simulateDevice(spec), true)).mapped.filter(({ ports }) => ports.some(port => port.limits.writable)).map(({ accessory: { id, category }, ports }) => ({ spec, id, ports, ...accessoryTypes[category].rules, [fc.toStringMethod]: () => `${category} ${id}` })));
}

const own = subjectsOf([
  light({ brightness: 50, hue: 0, saturation: 0, mired: 250 }),
  outlet(),
  fan({ speed: 1, range: [0, 3, 1] }),
  thermostat({ low: 19, high: 24 }),
  heaterCooler({ low: 18, high: 24, speed: 40 }),
  curtain({ canStop: true, tilt: 0 }),
  lock(),
  alarm(),
  garageDoor(),
].map(blueprint => device(1, 'Device', 'Hall', blueprint)));
const real = subjectsOf(realDevices.flatMap(({ accessories }) => accessories));

// Those that travel have the most ways to go wrong.
const subject = fc.oneof(...[own, own.filter(each => each.travel), real].filter(list => list.length > 0).map(list => fc.constantFrom(...list)));

const iidOf = port => Number(port.source.id.split('.')[1]);
const portOf = ({ ports }, key) => ports.find(({ codec }) => codec.characteristic === key);
const realValue = (who, key) => portOf(who, key)?.codec.decode(controls.get(who.spec.aid, iidOf(portOf(who, key))) ?? null);
const realValues = who => Object.fromEntries(who.ports.filter(port => port.source.readable).map(({ codec: { characteristic: key } }) => [key, realValue(who, key)]));

/** A command for one of its writable characteristics, chosen by two numbers from 0 to 99. */
function commandFor(who, [which, share]) {
  const writable = who.ports.filter(port => port.limits.writable);
  const { codec: { characteristic: key, decode }, limits } = writable[which % writable.length];
  if (typeof decode(1) === 'boolean')
    return { [key]: key === 'hold' || share % 2 === 0 };
  return { [key]: limits.allowed?.[share % limits.allowed.length] ?? snap(limits.min + (limits.max - limits.min) * Math.max(20, share) / 99, limits) };
}

const pick = fc.tuple(fc.nat(99), fc.nat(99));
const latencyMs = fc.constantFrom(0, 60, 400, 1800, 4000);
const travelMs = fc.constantFrom(0, 600, 9000, 25_000);
const pause = fc.constantFrom(0, 50, 300, 1500, 5000, 12_000);
const commands = fc.array(fc.tuple(pick, fc.constantFrom('tap', 'tap', 'step', 'drag'), pause), { minLength: 1, maxLength: 8 });

async function command(who, changes, gesture) {
  sendCommand(who.id, changes, gesture);
  useConfirmation.getState()?.answer(true);
  await pass(0);
}

async function enter(who, behaviour) {
  await enterHome([who.spec]);
  controls.behave(who.spec.aid, behaviour);
}

function expectTileOnDevice(who, quiet = false) {
  const real = realValues(who);
  // A curtain has arrived within 2 points, and a quiet one doesn't tell of the rest.
  if (quiet && real.position !== undefined) {
    expect(Math.abs(live(who.id).characteristics.position - real.position)).toBeLessThanOrEqual(2);
    delete real.position;
    delete real.movement;
  }
  expect(live(who.id)).toMatchObject({ characteristics: real, pending: false, travelling: false, updating: false, reachable: true });
}

it('leaves a slow or quiet device on its last command, and never calls that a failure', async () => {
  await fc.assert(fc.asyncProperty(subject, fc.record({ latencyMs, travelMs, quiet: fc.boolean(), describesWhite: fc.boolean() }), commands, async (who, behaviour, steps) => {
    await enter(who, behaviour);
    let last;
    for (const [index, [numbers, gesture, ms]] of steps.entries()) {
      last = commandFor(who, numbers);
      await command(who, last, index === steps.length - 1 ? 'tap' : gesture);
      await pass(ms);
    }
    await pass(150_000);
    expect(outcomes).toEqual([]);
    // A bridge that describes its white does so after the fact, over any colour that came in between.
    if (last.hold)
      expect(writes().at(-1).iid).toBe(iidOf(portOf(who, 'hold')));
    else if (!behaviour.describesWhite || !('hue' in last || 'saturation' in last))
      expect(realValues(who)).toMatchObject(last);
    expectTileOnDevice(who, behaviour.quiet);
  }), { numRuns });
}, 600_000);

const misbehaviour = fc.record({ latencyMs, travelMs, quiet: fc.boolean() }).chain(usual => fc.constantFrom(
  { fail: true },
  { unreachable: true },
  { neverConfirm: true },
  { neverConfirm: true, neverAnswer: true },
  { neverAnswer: true },
  { relents: true },
  { settlesOn: 0 },
  { settlesOn: 1 },
  { settlesOn: 30 },
  { travelMs: Infinity },
  { stopsShortBy: 1 },
  { stopsShortBy: 20 },
  {},
).map(fault => ({ ...usual, ...fault })));

it('never lets a failed command pass in silence', async () => {
  await fc.assert(fc.asyncProperty(subject, misbehaviour, pick, async (who, behaviour, numbers) => {
    await enter(who, behaviour);
    const changes = commandFor(who, numbers);
    await command(who, changes);
    await pass(5000);
    const accepted = !(behaviour.fail || behaviour.unreachable || behaviour.neverConfirm);
    expect(outcomes.filter(({ type }) => type === 'writeFailed')).toHaveLength(accepted ? 0 : 1);

    await pass(150_000);
    if (!accepted || !who.travel?.tellsOfMiss)
      return;
    const arrived = who.travel.hasArrived(realValues(who), changes[who.travel.target]);
    // A device that answers no read and sends no event can't show that it arrived.
    if (!arrived || !behaviour.neverAnswer)
      expect(outcomes.map(({ type }) => type)).toEqual(arrived ? [] : ['missedTarget']);
  }), { numRuns });
}, 600_000);

const step = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(fc.constant('command'), pick) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('tap'), fc.boolean()) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('outside'), pick) },
  { weight: 3, arbitrary: fc.tuple(fc.constant('behave'), fc.oneof(misbehaviour, fc.constantFrom({ latencyMs: 7000 }, { latencyMs: 12_000 }, { fail: true, latencyMs: 6000 }))) },
  { weight: 5, arbitrary: fc.tuple(fc.constant('wait'), fc.constantFrom(0, 1, 2, 10, 24, 62)) },
  { weight: 1, arbitrary: fc.tuple(fc.constant('background')) },
);

it('ends on the device\'s state, claims no travel 11 s past its target, and sends nothing risky unconfirmed, however things interleave', async () => {
  await fc.assert(fc.asyncProperty(subject, fc.array(step, { minLength: 5, maxLength: 30, size: 'max' }), async (who, steps) => {
    await enter(who, {});
    const { aid } = who.spec;
    let confirmed = 0;
    let quietSinceRead = false;
    let lastTrueAt = performance.now();

    function check() {
      const { travelling, pending, characteristics: shown } = live(who.id);
      const target = who.travel?.target;
      const realNow = realValues(who);
      const headed = () => shown[target] === realNow[target] || who.travel.headingOf(realNow, realNow) !== undefined;
      if (!travelling || pending || look(who.id).silent || headed())
        lastTrueAt = performance.now();
      expect(performance.now() - lastTrueAt).toBeLessThanOrEqual(11_000);
      if (statusOf(who.id) === 'Locked' && !quietSinceRead)
        expect(realNow.lockState).toBe('locked');
    }

    function answer(yes) {
      confirmed += Number(yes && useConfirmation.getState() !== null);
      useConfirmation.getState()?.answer(yes);
    }

    const run = {
      command(numbers) {
        sendCommand(who.id, commandFor(who, numbers));
        answer(true);
      },
      tap(yes) {
        tapTile(who.id);
        answer(yes);
      },
      outside(numbers) {
        const [[key, value]] = Object.entries(commandFor(who, numbers));
        const port = portOf(who, key);
        if (port.source.readable && port.source.notifies)
          controls.set(aid, iidOf(port), port.codec.encode(value, port.limits, port.source));
      },
      behave(behaviour) {
        quietSinceRead ||= behaviour.quiet;
        controls.behave(aid, behaviour);
      },
      async wait(halfSeconds) {
        for (let half = 0; half < halfSeconds; half++) {
          await pass(500);
          check();
        }
      },
      background: returnFromBackground,
    };
    for (const [name, argument] of steps) {
      await run[name](argument);
      await pass(1);
      check();
    }

    const risky = writes().filter(({ iid, value }) => who.ports.some(port => iidOf(port) === iid && who.risk(port.codec.characteristic, port.codec.decode(value))));
    expect(risky.length).toBeLessThanOrEqual(confirmed);
    controls.behave(aid, {});
    await pass(200_000);
    // What a device did quietly and unasked, only the 10-minute refresh can find.
    if (quietSinceRead)
      await pass(730_000);
    expectTileOnDevice(who);
  }), { numRuns });
}, 600_000);
