import type { HomeDriver } from './driver';
import type { MappedAccessory } from './map-device';
import type { Port } from './ports';
import type { SceneRisk } from './scene-risk';
import type { HomeRules } from './type-rules';
import type { Accessory, Category, Characteristic, Unsupported, Value, Values } from '@/types/accessory';
import type { HomeRef, Permission, Scene, Snapshot } from '@/types/home';
import { DriverError } from './driver';
import { createDeviceMapper } from './map-device';
import { numberTwins } from './number-twins';
import { receive } from './ports';
import { riskOfAction } from './scene-risk';

export type HomeChange
  = | { type: 'structure' }
    | { type: 'permission'; permission: Permission }
    | { type: 'reachability'; accessoryIds: string[]; reachable: boolean };

export type SceneAction = { accessoryId?: string; risk?: SceneRisk };

/** `errors` are those of the values that the device didn't give, which are then `undefined`. */
export type Reading = { values: Values; errors: unknown[] };

export type HomeGateway = Pick<HomeDriver, 'isDemo' | 'connect' | 'Picture'> & {
  /** The primary home comes first. */
  getHomes: () => Promise<HomeRef[]>;
  getAccessories: (homeId: string) => Promise<{ accessories: Accessory[]; unsupported: Unsupported[] }>;
  getScenes: (homeId: string) => Promise<Scene[]>;
  /** What a scene would do if it ran now. Rejects for one that is gone. */
  getSceneActions: (scene: Scene) => Promise<SceneAction[]>;
  /** Asks the device for every value. Rejects when it gives none, or withholds one that must not be stale. */
  read: (id: string) => Promise<Reading>;
  /** Snaps a number to the device's limits, and rejects unsent what the device can't take. */
  write: (id: string, characteristic: Characteristic, value: Value) => Promise<void>;
  runScene: (id: string) => Promise<void>;
  cameraSnapshot: (id: string) => Promise<Snapshot>;
  /** Subscribing again replaces the callback and renews a subscription that may have lapsed. */
  subscribe: (id: string, onReport: (values: Values) => void) => Promise<unknown>;
  unsubscribe: (id: string) => Promise<unknown>;
  /** Reports reach their subscribers only while someone listens here. */
  onChange: (listener: (change: HomeChange) => void) => () => void;
};

const uniqueBy = <T>(items: T[], idOf: (item: T) => string): T[] => [...new Map(items.map(item => [idOf(item), item])).values()];

/** `typeName` names an accessory that has no name, and whose parent has none. */
export function createHomeGateway(driver: HomeDriver, rules: HomeRules, typeName: (category: Category) => string): HomeGateway {
  const mapDevice = createDeviceMapper(rules, typeName);
  const known = new Map<string, MappedAccessory>();
  const unreachableDevices = new Set<string>();
  // By characteristic, then by accessory: all of a device's accessories share its battery.
  const subscribers = new Map<string, Map<string, (values: Values) => void>>();

  const portsOf = (id: string): Port[] => known.get(id)?.ports ?? [];

  function noteReachability(deviceId: string, reachable: boolean): void {
    unreachableDevices[reachable ? 'delete' : 'add'](deviceId);
  }

  function setNotifications(ports: Port[], enabled: boolean): Promise<unknown> {
    return Promise.all(ports.filter(port => port.source.notifies).map(port => driver.setNotifications(port.source.id, enabled)));
  }

  async function read(id: string): Promise<Reading> {
    const entry = known.get(id);
    const ports = portsOf(id).filter(port => port.source.readable);
    // A camera may have nothing to read, and then the framework's flag is all there is to go by.
    if (!entry || (ports.length === 0 && unreachableDevices.has(entry.deviceId)))
      throw new DriverError('unreachable', 'HomeKit lists it as not reachable');

    const { stale } = rules.types[entry.accessory.category].rules;
    const failures: { port: Port; error: unknown }[] = [];
    const answers = await Promise.all(ports.map(port => driver.read(port.source.id).catch((error: unknown) => {
      failures.push({ port, error });
      return null;
    })));
    const fatal = failures.find(({ port }) => failures.length === ports.length || stale.includes(port.codec.characteristic));
    if (fatal)
      throw fatal.error;
    const values = ports.reduce<Values>((all, port, index) => ({ ...all, ...receive(ports, port, answers[index] ?? null) }), {});
    return { values, errors: failures.map(({ error }) => error) };
  }

  return {
    isDemo: driver.isDemo,
    connect: driver.connect,
    Picture: driver.Picture,
    runScene: id => driver.runScene(id),
    cameraSnapshot: id => driver.takeSnapshot(id),
    read,

    async getHomes() {
      const homes = await driver.listHomes();
      return [...homes.filter(home => home.isPrimary), ...homes.filter(home => !home.isPrimary)];
    },

    async getAccessories(homeId) {
      const devices = await driver.listDevices(homeId);
      devices.forEach(device => noteReachability(device.id, device.reachable));
      const results = devices.map(device => mapDevice(homeId, device));
      const mapped = uniqueBy(results.flatMap(result => result.mapped), entry => entry.accessory.id);
      mapped.forEach(entry => known.set(entry.accessory.id, entry));
      return {
        accessories: numberTwins(mapped.map(entry => entry.accessory)),
        unsupported: uniqueBy(results.flatMap(result => result.unsupported), service => service.id),
      };
    },

    async getScenes(homeId) {
      return uniqueBy(await driver.listScenes(homeId), scene => scene.id).map(({ id, name }) => ({ id, homeId, name }));
    },

    async getSceneActions({ id, homeId }) {
      const listed = (await driver.listScenes(homeId)).filter(scene => scene.id === id);
      if (listed.length === 0)
        throw new DriverError('refused', 'The home no longer has this scene');
      return listed.flatMap(scene => scene.actions).map(action => ({ accessoryId: action.serviceId, risk: riskOfAction(rules, action) }));
    },

    async write(id, characteristic, value) {
      const port = portsOf(id).find(({ codec }) => codec.characteristic === characteristic);
      const raw = port?.limits.writable ? port.codec.encode(value, port.limits, port.source) : undefined;
      if (!port || raw === undefined)
        throw new DriverError('refused', `It can't take ${characteristic} = ${value}`);
      await driver.write(port.source.id, raw);
    },

    subscribe(id, onReport) {
      for (const { source } of portsOf(id))
        subscribers.set(source.id, (subscribers.get(source.id) ?? new Map()).set(id, onReport));
      return setNotifications(portsOf(id), true);
    },

    unsubscribe(id) {
      // A row that scrolled past before its turn was never subscribed to, and its bridge is spared the call.
      const left = portsOf(id).filter(({ source }) => subscribers.get(source.id)?.delete(id));
      return setNotifications(left.filter(({ source }) => subscribers.get(source.id)?.size === 0), false);
    },

    onChange: listener => driver.listen((event) => {
      if (event.type === 'value') {
        subscribers.get(event.characteristicId)?.forEach((onReport, id) => {
          const port = portsOf(id).find(({ source }) => source.id === event.characteristicId);
          if (port)
            onReport(receive(portsOf(id), port, event.value));
        });
      }
      else if (event.type === 'reachability') {
        noteReachability(event.deviceId, event.reachable);
        const accessoryIds = [...known.values()].filter(entry => entry.deviceId === event.deviceId).map(entry => entry.accessory.id);
        listener({ type: 'reachability', accessoryIds, reachable: event.reachable });
      }
      else {
        listener(event);
      }
    }),
  };
}
