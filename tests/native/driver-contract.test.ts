import type { Rig } from './fake-homekit';
import type { DriverEvent, RawDevice } from '@/lib/home/driver';
import type { StandInHome, StandInSetup } from '@/lib/home/stand-in/setup';
import fc from 'fast-check';
import { DriverError } from '@/lib/home/driver';
import { characteristicType as hap, serviceType, shortType } from '@/lib/home/hap-types';
import { action, camera, device, light, lock, thermometer, wallSwitch } from '@/lib/home/stand-in/blueprints';
import { createStandIn } from '@/lib/home/stand-in/stand-in';
import { createFakeHomeKit } from './fake-homekit';

const lamp = device(1, 'Sofa Lamp', 'Lounge', light({ on: false, brightness: 40 }));
const door = device(2, 'Front Door', 'Hall', lock());
const relay = device(3, 'Relay', undefined, { ...wallSwitch(), name: 'Extractor', associatedType: serviceType.fan, linked: [20] }, thermometer(21.5));
const porch = device(4, 'Porch', 'Garden', camera());

const POWER = action(lamp, 'on', null).iid;
const BRIGHTNESS = action(lamp, 'brightness', null).iid;

const maple: StandInHome = {
  id: 'maple',
  name: 'Maple Street',
  isPrimary: true,
  accessories: [lamp, door, relay, porch],
  scenes: [
    { id: 'evening', name: 'Evening', actions: [action(lamp, 'on', true), action(relay, 'on', true)] },
    { id: 'orphan', name: 'Orphan', actions: [{ aid: 99, iid: 1, value: 0 }] },
  ],
};
const cabin: StandInHome = { id: 'cabin', name: 'Cabin', accessories: [] };

const rigs: [string, (setup: StandInSetup) => Rig][] = [
  ['the stand-in', createStandIn],
  ['the native driver', createFakeHomeKit],
];

function kindOf(call: Promise<unknown>): Promise<unknown> {
  return call.then(() => 'resolved', (error: unknown) => error instanceof DriverError ? error.kind : error);
}

function characteristicOf({ name, services }: RawDevice, type: string) {
  const match = services.flatMap(service => service.characteristics).find(candidate => shortType(candidate.type) === type);
  if (!match)
    throw new Error(`${name} has no characteristic ${type}`);
  return match;
}

describe.each(rigs)('%s', (_name, createRig) => {
  /** Ids differ between drivers, so they are found by listing, as the gateway finds them. */
  async function connected() {
    const { driver, controls } = createRig({ latencyMs: 0, homes: [maple, cabin] });
    const heard: DriverEvent[] = [];
    const stopListening = driver.listen(event => heard.push(event));
    const events = () => new Promise<DriverEvent[]>(resolve => setTimeout(resolve, 0, heard));
    const permission = await driver.connect();

    const listed = async (name: string) => {
      const match = (await driver.listDevices('maple')).find(candidate => candidate.name === name);
      if (!match)
        throw new Error(`${name} is not listed`);
      return match;
    };
    const idOf = async (name: string, type: string) => characteristicOf(await listed(name), type).id;
    const power = await idOf('Sofa Lamp', hap.on);
    const brightness = await idOf('Sofa Lamp', hap.brightness);
    return { driver, controls, events, stopListening, permission, listed, idOf, power, brightness };
  }

  describe('permission', () => {
    it('is granted with the homes ready, and is granted again on a second call', async () => {
      const { driver, permission, events } = await connected();
      expect([permission, await driver.connect()]).toEqual(['granted', 'granted']);
      expect(await events()).toEqual([]);
      expect(await driver.listHomes()).toEqual([
        { homeId: 'maple', name: 'Maple Street', isPrimary: true },
        { homeId: 'cabin', name: 'Cabin', isPrimary: false },
      ]);
    });

    it('is denied without an error, and shows no homes', async () => {
      const { driver } = createRig({ permission: 'deny', homes: [maple] });
      expect(await driver.connect()).toBe('denied');
      expect(await driver.listHomes()).toEqual([]);
    });

    it('is granted to a person who has no homes', async () => {
      const { driver } = createRig({ homes: [] });
      expect(await driver.connect()).toBe('granted');
      expect(await driver.listHomes()).toEqual([]);
    });

    it('raises an event when withdrawn and when restored, and refuses writes in between', async () => {
      const { driver, controls, events, power } = await connected();
      controls.setPermission('denied');
      expect(await kindOf(driver.write(power, true))).toBe('refused');
      controls.setPermission('granted');
      expect(await events()).toEqual([{ type: 'permission', permission: 'denied' }, { type: 'permission', permission: 'granted' }]);
    });
  });

  describe('listing', () => {
    it('gives a characteristic with its format, rights and limits', async () => {
      const { listed } = await connected();
      expect(characteristicOf(await listed('Sofa Lamp'), hap.brightness)).toEqual({
        id: expect.any(String),
        type: expect.any(String),
        format: 'int',
        value: 40,
        readable: true,
        writable: true,
        notifies: true,
        min: 0,
        max: 100,
        step: 1,
      });
      expect(characteristicOf(await listed('Front Door'), hap.lockState)).toMatchObject({ writable: false, validValues: [0, 1, 2, 3], min: undefined });
    });

    it('gives rooms, service names, linked services and associated types, and leaves out what is absent', async () => {
      const { listed } = await connected();
      const { room, services: [, extractor, sensor] } = await listed('Relay');
      expect([room, (await listed('Sofa Lamp')).room]).toEqual([undefined, 'Lounge']);
      expect(extractor).toMatchObject({ name: 'Extractor', linkedIds: [sensor?.id] });
      expect(shortType(extractor?.associatedType ?? '')).toBe(serviceType.fan);
      expect(sensor).toMatchObject({ name: undefined, associatedType: undefined, linkedIds: [] });
    });

    it('answers from the cache until a read refreshes it', async () => {
      const { driver, controls, listed, brightness } = await connected();
      const cachedLevel = async () => characteristicOf(await listed('Sofa Lamp'), hap.brightness).value;
      controls.set(1, BRIGHTNESS, 75, { silent: true });
      expect([await cachedLevel(), await driver.read(brightness), await cachedLevel()]).toEqual([40, 75, 75]);
    });

    it('raises only a structure event when the homes reload', async () => {
      const { driver, controls, events } = await connected();
      controls.setHomes([{ ...maple, accessories: [door] }]);
      expect(await events()).toEqual([{ type: 'structure' }]);
      expect((await driver.listDevices('maple')).map(({ name }) => name)).toEqual(['Front Door']);
    });

    it('refuses every call on an id that it does not know', async () => {
      const { driver } = await connected();
      const id = '99.1';
      const calls = [driver.listDevices(id), driver.listScenes(id), driver.read(id), driver.write(id, 1), driver.setNotifications(id, true), driver.runScene(id), driver.takeSnapshot(id)];
      expect(await Promise.all(calls.map(kindOf))).toEqual(calls.map(() => 'refused'));
    });
  });

  describe('values', () => {
    it('reach the device in their own type, with no event for our own write', async () => {
      const { driver, controls, events, power, brightness } = await connected();
      await driver.setNotifications(power, true);
      await driver.write(power, true);
      await driver.write(brightness, 1);
      expect([controls.get(1, POWER), controls.get(1, BRIGHTNESS)]).toEqual([true, 1]);
      expect([await driver.read(power), await driver.read(brightness)]).toEqual([true, 1]);
      expect(await events()).toEqual([]);
    });

    it.each([
      ['above the limit', 'Sofa Lamp', hap.brightness, 101],
      ['that is not a number', 'Sofa Lamp', hap.brightness, Number.NaN],
      ['that is not allowed', 'Front Door', hap.lockTarget, 2],
      ['to a read-only characteristic', 'Front Door', hap.lockState, 0],
    ])('refuse a write %s, and stay as they were', async (_case, name, type, value) => {
      const { driver, idOf } = await connected();
      const id = await idOf(name, type);
      const before = await driver.read(id);
      expect(await kindOf(driver.write(id, value))).toBe('refused');
      expect(await driver.read(id)).toBe(before);
    });

    it('read as null, never 0, when the device has none', async () => {
      const { driver, controls, brightness } = await connected();
      controls.set(1, BRIGHTNESS, undefined);
      expect(await driver.read(brightness)).toBeNull();
    });

    it('are reported once, and only while subscribed', async () => {
      const { driver, controls, events, brightness } = await connected();
      controls.set(1, BRIGHTNESS, 10);
      await driver.setNotifications(brightness, true);
      await driver.setNotifications(brightness, true);
      controls.set(1, BRIGHTNESS, 20);
      await driver.setNotifications(brightness, false);
      controls.set(1, BRIGHTNESS, 30);
      expect(await events()).toEqual([{ type: 'value', characteristicId: brightness, value: 20 }]);
    });

    it('are not reported to a listener that has left', async () => {
      const { driver, controls, events, stopListening, brightness } = await connected();
      const stayed = jest.fn();
      driver.listen(stayed);
      await driver.setNotifications(brightness, true);
      stopListening();
      controls.set(1, BRIGHTNESS, 20);
      expect(await events()).toEqual([]);
      expect(stayed).toHaveBeenCalledTimes(1);
    });
  });

  describe('an event that an answer has overtaken', () => {
    /** What a caller believes who takes every event and every answer for the newest. */
    async function believed(steps: ('reportOn' | 'reportOff' | 'writeOn' | 'writeOff' | 'read')[]) {
      const { driver, controls, events, power } = await connected();
      let belief: unknown = false;
      driver.listen(event => event.type === 'value' && (belief = event.value));
      await driver.setNotifications(power, true);
      for (const step of steps) {
        const on = step.endsWith('On');
        if (step === 'read')
          belief = await driver.read(power);
        else if (step.startsWith('write'))
          belief = await driver.write(power, on).then(() => on);
        else
          controls.set(1, POWER, on);
      }
      await events();
      return { belief, truth: controls.get(1, POWER) };
    }

    it('does not put an old "off" on a confirmed "on"', async () => {
      expect(await believed(['reportOff', 'writeOn'])).toEqual({ belief: true, truth: true });
    });

    it('leaves the device\'s real value, in any mix of reports, writes and reads', async () => {
      const steps = fc.array(fc.constantFrom('reportOn', 'reportOff', 'writeOn', 'writeOff', 'read'), { maxLength: 6 });
      await fc.assert(fc.asyncProperty(steps, async (mix) => {
        const { belief, truth } = await believed(mix);
        expect(belief).toBe(truth);
      }));
    });

    it('still reports another characteristic', async () => {
      const { driver, controls, events, power, brightness } = await connected();
      await driver.setNotifications(brightness, true);
      controls.set(1, BRIGHTNESS, 20);
      await driver.write(power, true);
      expect(await events()).toEqual([{ type: 'value', characteristicId: brightness, value: 20 }]);
    });

    it('does not call a device unreachable that has answered since', async () => {
      const { driver, controls, events, power } = await connected();
      controls.behave(1, { unreachable: true });
      controls.behave(1, {});
      await driver.read(power);
      const afterwards = jest.fn();
      driver.listen(afterwards);
      await events();
      expect(afterwards).not.toHaveBeenCalledWith(expect.objectContaining({ reachable: false }));
    });
  });

  it('flags an unreachable device, fails its calls as unreachable, and announces its return', async () => {
    const { driver, controls, events, listed, power } = await connected();
    controls.behave(1, { unreachable: true });
    const { id: deviceId, reachable } = await listed('Sofa Lamp');
    const calls = [driver.read(power), driver.write(power, true), driver.setNotifications(power, true)];
    expect(reachable).toBe(false);
    expect(await Promise.all(calls.map(kindOf))).toEqual(calls.map(() => 'unreachable'));

    controls.behave(1, {});
    expect(await events()).toEqual([{ type: 'reachability', deviceId, reachable: false }, { type: 'reachability', deviceId, reachable: true }]);
  });

  describe('scenes', () => {
    it('list what each action writes, and keep an unreadable action with no fields', async () => {
      const { driver, listed } = await connected();
      const scenes = await driver.listScenes('maple');
      const first = scenes[0]?.actions[0];
      expect(scenes.map(({ name }) => name)).toEqual(['Evening', 'Orphan']);
      expect(first).toMatchObject({ serviceId: (await listed('Sofa Lamp')).services[1]?.id, value: true });
      expect([first?.serviceType, first?.characteristicType].map(type => shortType(type ?? ''))).toEqual([serviceType.lightbulb, hap.on]);
      expect(scenes[1]?.actions).toStrictEqual([{}]);
    });

    it('run their actions', async () => {
      const { driver, controls } = await connected();
      await driver.runScene('evening');
      expect(controls.get(1, POWER)).toBe(true);
    });

    it('reject when they ran only in part', async () => {
      const { driver, controls } = await connected();
      controls.behave(3, { unreachable: true });
      expect(await kindOf(driver.runScene('evening'))).toBe('refused');
      expect(controls.get(1, POWER)).toBe(true);
    });
  });

  it('takes a snapshot of a camera, unless it is unreachable', async () => {
    const { driver, controls, listed } = await connected();
    const [cameraId = ''] = (await listed('Porch')).cameraIds;
    const askedAt = Date.now();
    const { takenAt, aspectRatio } = await driver.takeSnapshot(cameraId);
    expect(takenAt).toBeGreaterThanOrEqual(askedAt);
    expect(aspectRatio).toBeGreaterThan(1);
    expect((await listed('Sofa Lamp')).cameraIds).toEqual([]);

    controls.behave(4, { unreachable: true });
    expect(await kindOf(driver.takeSnapshot(cameraId))).toBe('unreachable');
  });
});
