import fc from 'fast-check';
import { homeRules } from '@/features/accessories/accessory-types';
import { createHomeGateway } from './home-gateway';
import { alarm, camera, device, fan, heaterCooler, hygrometer, light, lock, outlet, thermometer, thermostat, wallSwitch } from './stand-in/blueprints';
import { createStandIn } from './stand-in/stand-in';

async function open(...accessories) {
  const { driver, controls } = createStandIn({ latencyMs: 0, homes: [{ id: 'home', name: 'Home', accessories }] });
  const gateway = createHomeGateway(driver, homeRules, String);
  return { gateway, controls, ...await gateway.getAccessories('home') };
}

const of = (...blueprints) => open(device(1, 'Parent', 'Room', ...blueprints));
const withPart = (blueprint, index, change) => ({ ...blueprint, parts: blueprint.parts.map((part, at) => at === index ? { ...part, ...change } : part) });

async function rawWrite(blueprint, characteristic, value) {
  const { gateway, controls } = await of(blueprint);
  await gateway.write('1.10', characteristic, value);
  return controls.writes()[0].value;
}

it('makes an accessory of each service, named after it or else its parent', async () => {
  const { accessories } = await of({ ...outlet(), name: ' USB ' }, fan(), { ...light(), name: '' });
  expect(accessories.map(({ id, plainName, category }) => [id, plainName, category])).toEqual([['1.10', 'USB', 'switch'], ['1.20', 'Parent', 'fan'], ['1.30', 'Parent', 'light']]);
});

it('makes one camera of several streams', async () => {
  expect((await of(camera(), camera())).accessories).toMatchObject([{ id: '1.10', category: 'camera' }]);
});

it('merges exactly one thermometer with exactly one hygrometer', async () => {
  expect((await of(hygrometer(40), thermometer(20))).accessories).toMatchObject([{ id: '1.20', characteristics: { temperature: 20, humidity: 40 } }]);
  expect((await of(hygrometer(40), thermometer(20), thermometer(5))).accessories).toHaveLength(3);
});

it('takes UUIDs short or long in either case, but no vendor\'s, whatever it holds', async () => {
  const types = ['43', '00000043', '00000043-0000-1000-8000-0026bb765291', '00000043-0000-1000-8000-001D4B474349'];
  expect((await of(...types.map(type => ({ ...light(), type })))).accessories.map(({ id }) => id)).toEqual(['1.10', '1.20', '1.30']);
});

it('files a switch where its owner shows it', async () => {
  expect((await of({ ...outlet(), associatedType: '43' }, { ...wallSwitch(), associatedType: '40' })).accessories.map(({ category }) => category)).toEqual(['light', 'fan']);
});

it('counts a faucet\'s heater as unsupported', async () => {
  expect(await of({ type: 'D7', linked: [20], parts: [] }, heaterCooler())).toMatchObject({ accessories: [], unsupported: [{ id: '1.10' }, { id: '1.20' }] });
});

it('reads a heater-cooler\'s mode 0 as auto, and gives it no target', async () => {
  const [{ characteristics, limits }] = (await of(heaterCooler({ mode: 0 }))).accessories;
  expect([characteristics.mode, Object.keys(limits)]).toEqual(['auto', ['on', 'temperature', 'mode', 'activity']]);
});

it('gives each threshold its own range', async () => {
  expect((await of(thermostat({ low: 19, high: 24 }))).accessories[0].limits).toMatchObject({ heatThreshold: { min: 5, max: 28 }, coolThreshold: { min: 15, max: 35 } });
});

it('reads 0 and 1 as booleans, and never a missing value as 0', async () => {
  const { accessories } = await of(withPart(outlet(), 0, { value: 1 }), withPart(lock(), 0, { value: null }), withPart(alarm(), 0, { value: undefined }), lock(3));
  expect(accessories.map(({ characteristics: { on, lockState, alarmState } }) => on ?? lockState ?? alarmState)).toEqual([true, undefined, undefined, 'unknown']);
});

it.each([
  ['a fan\'s Active', fan(), 'on', true, 1],
  ['a fan\'s On', { ...wallSwitch(), type: '40' }, 'on', true, true],
  ['an On with no format', withPart(wallSwitch(), 0, { format: undefined }), 'on', true, true],
  ['a speed in steps of 25', fan({ speed: 0, range: [0, 100, 25] }), 'speed', 60, 50],
  ['a speed in thirds', fan({ speed: 0, range: [0, 100, 100 / 3] }), 'speed', 99, 100],
  ['a brightness in steps of 10', withPart(light({ brightness: 0 }), 1, { minStep: 10 }), 'brightness', 44, 40],
  ['a brightness with no range', withPart(light({ brightness: 0 }), 1, { minValue: undefined, maxValue: undefined, minStep: undefined }), 'brightness', 140.5, 100],
  ['a hue that ends at 359', withPart(light({ hue: 0 }), 1, { maxValue: 359 }), 'hue', 360, 359],
  ['a target above limits off the grid', thermostat({ range: [7.2, 33.3, 0.1] }), 'targetTemperature', 40, 33],
  ['a target below 32-bit limits', thermostat({ range: [7.2, 33.3, 0.1].map(Math.fround) }), 'targetTemperature', 0, 7.5],
  ['a target on a coarser device', thermostat({ range: [16, 30, 1] }), 'targetTemperature', 21.4, 21],
])('writes %s as the device takes it', async (_, blueprint, characteristic, value, raw) => {
  expect(await rawWrite(blueprint, characteristic, value)).toBe(raw);
});

it('sends no mode that the device doesn\'t allow, and nothing to what is read-only', async () => {
  const { gateway, controls, accessories } = await of(alarm(3, [1, 3]));
  expect(accessories[0].limits.alarmTarget.allowed).toEqual(['away', 'disarmed']);
  await expect(gateway.write('1.10', 'alarmTarget', 'night')).rejects.toThrow('can\'t take');
  await expect(gateway.write('1.10', 'alarmState', 'away')).rejects.toThrow('can\'t take');
  expect(controls.writes()).toEqual([]);
});

it('follows a device that loses a service or an ability', async () => {
  const { gateway, controls } = await of(light({ brightness: 5, hue: 0 }), fan());
  controls.setHomes([{ id: 'home', name: 'Home', accessories: [device(1, 'Parent', 'Room', light({ brightness: 5 }))] }]);
  expect((await gateway.getAccessories('home')).accessories.map(({ limits }) => Object.keys(limits))).toEqual([['on', 'brightness']]);
  await expect(gateway.write('1.10', 'hue', 10)).rejects.toThrow('can\'t take');
});

it('writes any target inside any thermostat\'s limits', async () => {
  const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map(value => value / 10);
  await fc.assert(fc.asyncProperty(tenths(0, 18), tenths(20, 40), fc.constantFrom(undefined, 0.1, 0.2, 0.5, 5 / 9, 1), tenths(-20, 60), async (min, max, step, wanted) => {
    const raw = await rawWrite(thermostat({ range: [min, max, step] }), 'targetTemperature', wanted);
    expect(Math.abs(raw - Math.min(max, Math.max(min, wanted)))).toBeLessThan(1);
  }));
});

it('numbers accessories that would look the same, by id and not by HomeKit\'s order', async () => {
  const twins = [9, 10, 2].map(aid => device(aid, 'Smart Lock', 'Hall', lock()));
  for (const listed of [twins, [...twins].reverse()]) {
    const { accessories } = await open(...listed, device(3, 'Smart Lock', 'Garden', lock()));
    expect(Object.fromEntries(accessories.map(({ id, name }) => [id, name])))
      .toEqual({ '2.10': 'Smart Lock 1', '9.10': 'Smart Lock 2', '10.10': 'Smart Lock 3', '3.10': 'Smart Lock' });
  }
});

it('names an accessory after its type where neither it nor its parent has a name', async () => {
  expect((await open(device(1, ' ', 'Hall', fan()))).accessories[0].name).toBe('fan');
});

it('gives one accessory for two services with one id', async () => {
  const lamp = device(1, 'Lamp', 'Hall', light());
  expect((await open({ ...lamp, services: [...lamp.services, lamp.services[1]] })).accessories).toMatchObject([{ id: '1.10', name: 'Lamp' }]);
});

it('takes a limit that is not a finite number as absent', async () => {
  const odd = withPart(light({ brightness: 5 }), 1, { minValue: Number.NaN, maxValue: Infinity, minStep: Number.NaN });
  expect((await of(odd)).accessories[0].limits.brightness).toMatchObject({ min: 0, max: 100, step: 1, writable: true });
});
