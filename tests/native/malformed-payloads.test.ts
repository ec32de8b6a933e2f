import type { BridgeAction, BridgeCharacteristic, BridgeDevice, BridgeScene, BridgeService } from '@modules/homekit-driver';
import fc from 'fast-check';
import { DriverError } from '@/lib/home/driver';
import { driverOver } from './fake-bridge';

const power: BridgeCharacteristic = { id: 'power', type: '25', format: 'bool', value: true, readable: true, writable: true, notifies: true, min: null, max: null, step: null, validValues: null };
const bulb: BridgeService = { id: 'bulb', type: '43', name: 'Bulb', associatedType: null, linkedIds: [], characteristics: [power] };
const lamp: BridgeDevice = { id: 'lamp', name: 'Lamp', room: null, reachable: true, services: [bulb], cameraIds: [] };
const unlock: BridgeAction = { serviceId: 'lock', serviceType: '45', characteristicType: '1E', value: 0 };
const arrive: BridgeScene = { id: 'arrive', name: 'Arrive', isTriggerOwned: false, actions: [unlock] };

function answering(answer: unknown) {
  const reply = async () => answer;
  return driverOver({ start: reply, listHomes: reply, listDevices: reply, listScenes: reply, read: reply, takeSnapshot: reply }).driver;
}

const devicesFrom = (devices: unknown) => answering(devices).listDevices('home');
const scenesFrom = (scenes: unknown) => answering(scenes).listScenes('home');
const idsOf = (items: { id: string }[] | undefined) => items?.map(({ id }) => id);

async function characteristicsFrom(characteristics: unknown[]) {
  const [device] = await devicesFrom([{ ...lamp, services: [{ ...bulb, characteristics }] }]);
  return device?.services[0]?.characteristics;
}

describe('a malformed item costs only itself', () => {
  it.each([null, 'text', { id: '' }, { type: 37 }, { writable: 'yes' }])('characteristic %j', async (fault) => {
    const broken = typeof fault === 'object' && fault ? { ...power, id: 'broken', ...fault } : fault;
    expect(idsOf(await characteristicsFrom([broken, power]))).toEqual(['power']);
  });

  it.each([{ id: null }, { type: undefined }, { characteristics: {} }])('service %j', async (fault) => {
    const [device] = await devicesFrom([{ ...lamp, services: [{ ...bulb, id: 'broken', ...fault }, bulb] }]);
    expect(idsOf(device?.services)).toEqual(['bulb']);
  });

  it.each([{ id: 7 }, { name: null }, { reachable: 1 }, { services: null }])('device %j', async (fault) => {
    expect(idsOf(await devicesFrom([{ ...lamp, id: 'broken', ...fault }, lamp]))).toEqual(['lamp']);
  });

  it('a camera id or a link', async () => {
    const [device] = await devicesFrom([{ ...lamp, cameraIds: [null, 'porch'], services: [{ ...bulb, linkedIds: [3, 'fan'] }] }]);
    expect([device?.cameraIds, device?.services[0]?.linkedIds]).toEqual([['porch'], ['fan']]);
  });

  it('a home', async () => {
    const homes = await answering([{ id: 'nameless' }, { id: 'maple', name: 'Maple', isPrimary: false }]).listHomes();
    expect(homes).toEqual([{ homeId: 'maple', name: 'Maple', isPrimary: false }]);
  });

  it('whatever stands beside a sound device, and whichever field of another is spoilt', async () => {
    const [sound] = await devicesFrom([lamp]);
    await fc.assert(fc.asyncProperty(fc.anything(), fc.constantFrom(...Object.keys(lamp)), async (junk, field) => {
      expect((await devicesFrom([junk, { ...lamp, [field]: junk }, lamp])).at(-1)).toEqual(sound);
    }));
  });
});

it.each([undefined, Number.NaN, Infinity, {}, new Uint8Array(2)])('the value %p is unknown, and its characteristic stays', async (value) => {
  expect(await characteristicsFrom([{ ...power, value }])).toMatchObject([{ id: 'power', value: null }]);
  expect(await answering({ characteristicId: 'power', value, sequence: 1 }).read('power')).toBeNull();
});

it.each([Number.NaN, Infinity, -Infinity, 'low'])('the limit %p is absent, and its characteristic stays', async (limit) => {
  const absent = { min: undefined, max: undefined, step: undefined, validValues: undefined };
  const spoilt = [{ ...power, min: limit, max: limit, step: limit, validValues: [limit] }, { ...power, min: 0, max: limit, validValues: [0, limit, 3] }];
  expect(await characteristicsFrom(spoilt)).toMatchObject([absent, { ...absent, min: 0, validValues: [0, 3] }]);
});

it('a write that HomeKit accepted succeeds, whatever its answer holds', async () => {
  await expect(driverOver({ write: async () => null }).driver.write('power', true)).resolves.toBeUndefined();
});

it('an answer that is not a list rejects, because an empty list would mark every widget removed', async () => {
  const driver = answering(null);
  for (const call of [driver.connect, driver.listHomes, () => driver.listDevices('home'), () => driver.listScenes('home')])
    await expect(call()).rejects.toBeInstanceOf(DriverError);
});

describe('scenes', () => {
  it.each([
    null,
    { serviceId: null, serviceType: null, characteristicType: null, value: null },
    { ...unlock, value: null },
    { ...unlock, characteristicType: 30 },
  ])('keep the action %j as unreadable', async (action) => {
    const [scene] = await scenesFrom([{ ...arrive, actions: [action, unlock] }]);
    expect(scene?.actions).toStrictEqual([{}, unlock]);
  });

  it.each([undefined, null, 'none', {}])('have one unreadable action when their list is %j', async (actions) => {
    expect(await scenesFrom([{ ...arrive, actions }])).toStrictEqual([{ id: 'arrive', name: 'Arrive', actions: [{}] }]);
  });

  it('are left out when malformed, empty or owned by an automation', async () => {
    const others = [{ id: null }, { id: 'empty', actions: [] }, { id: 'owned', isTriggerOwned: true }].map(change => ({ ...arrive, ...change }));
    expect(idsOf(await scenesFrom([...others, arrive]))).toEqual(['arrive']);
  });
});

describe('a snapshot', () => {
  it.each([null, 0, -1])('with the aspect ratio %p is taken for 16:9', async (aspectRatio) => {
    expect(await answering({ takenAt: 5, aspectRatio }).takeSnapshot('porch')).toEqual({ takenAt: 5, aspectRatio: 16 / 9 });
  });

  it('with no time rejects', async () => {
    await expect(answering({ aspectRatio: 1 }).takeSnapshot('porch')).rejects.toBeInstanceOf(DriverError);
  });
});

it('malformed events are skipped, and later ones still arrive', () => {
  const { driver, send } = driverOver({});
  const heard = jest.fn();
  driver.listen(heard);
  send('onHomeKitValue', { value: 1 });
  send('onHomeKitReachability', { deviceId: 'lamp' });
  send('onHomeKitStatus', { determined: true });
  send('onHomeKitValue', { characteristicId: 'power', value: false, sequence: 1 });
  expect(heard.mock.calls).toEqual([[{ type: 'value', characteristicId: 'power', value: false }]]);
});
