import type { HomeDriver, RawValue } from './driver';
import type { MappedAccessory, Port } from './map-device';
import type { SceneRisk } from './scene-risk';
import type { Accessory, Characteristic, Unsupported, Value, Values } from '@/types/accessory';
import type { HomeRef, Permission, Scene, Snapshot } from '@/types/home';
import { DriverError } from './driver';
import { mapDevice } from './map-device';
import { numberTwins } from './number-twins';
import { riskOf } from './scene-risk';

export type HomeChange
  = | { type: 'structure' }
    | { type: 'permission'; permission: Permission }
    | { type: 'reachability'; accessoryIds: string[]; reachable: boolean };

export type HomeGateway = Pick<HomeDriver, 'isDemo' | 'connect' | 'Picture'> & {
  /** The primary home comes first. */
  getHomes: () => Promise<HomeRef[]>;
  getAccessories: (homeId: string) => Promise<{ accessories: Accessory[]; unsupported: Unsupported[] }>;
  getScenes: (homeId: string) => Promise<Scene[]>;
  /** What a scene would do if it ran now. */
  getSceneActions: (scene: Scene) => Promise<{ accessoryIds: string[]; risks: SceneRisk[] }>;
  /** Asks the device for every value. Rejects only when it gives none. */
  read: (id: string) => Promise<Values>;
  /** Snaps a number to the device's limits, and rejects unsent what the device can't take. */
  write: (id: string, characteristic: Characteristic, value: Value) => Promise<void>;
  runScene: (id: string) => Promise<void>;
  cameraSnapshot: (id: string) => Promise<Snapshot>;
  /** Subscribing again replaces the callback and renews a subscription that may have lapsed. False if the device refused. */
  subscribe: (id: string, onReport: (values: Values) => void) => Promise<boolean>;
  unsubscribe: (id: string) => Promise<boolean>;
  onChange: (listener: (change: HomeChange) => void) => () => void;
};

const decoded = ({ codec }: Port, raw: RawValue): Values => ({ [codec.characteristic]: codec.decode(raw) });

export function createHomeGateway(driver: HomeDriver): HomeGateway {
  const known = new Map<string, MappedAccessory>();
  const unreachableDevices = new Set<string>();
  const reporters = new Map<string, (raw: RawValue) => void>();

  const portsOf = (id: string): Port[] => known.get(id)?.ports ?? [];

  function noteReachability(deviceId: string, reachable: boolean): void {
    unreachableDevices[reachable ? 'delete' : 'add'](deviceId);
  }

  // A device that won't send events can still be read, so a refusal here doesn't reject.
  async function setNotifications(id: string, enabled: boolean): Promise<boolean> {
    const notifying = portsOf(id).filter(port => port.source.notifies);
    const results = await Promise.allSettled(notifying.map(port => driver.setNotifications(port.source.id, enabled)));
    return results.every(result => result.status === 'fulfilled');
  }

  driver.listen((event) => {
    if (event.type === 'value')
      reporters.get(event.characteristicId)?.(event.value);
    else if (event.type === 'reachability')
      noteReachability(event.deviceId, event.reachable);
  });

  return {
    isDemo: driver.isDemo,
    connect: driver.connect,
    Picture: driver.Picture,
    runScene: driver.runScene,
    cameraSnapshot: driver.takeSnapshot,

    async getHomes() {
      const homes = await driver.listHomes();
      return [...homes.filter(home => home.isPrimary), ...homes.filter(home => !home.isPrimary)];
    },

    async getAccessories(homeId) {
      const devices = await driver.listDevices(homeId);
      devices.forEach(device => noteReachability(device.id, device.reachable));
      const results = devices.map(device => mapDevice(homeId, device));
      const mapped = results.flatMap(result => result.mapped);
      mapped.forEach(entry => known.set(entry.accessory.id, entry));
      return {
        accessories: numberTwins(mapped.map(entry => entry.accessory)),
        unsupported: results.flatMap(result => result.unsupported),
      };
    },

    async getScenes(homeId) {
      return (await driver.listScenes(homeId)).map(({ id, name }) => ({ id, homeId, name }));
    },

    async getSceneActions({ id, homeId }) {
      const actions = (await driver.listScenes(homeId)).find(scene => scene.id === id)?.actions ?? [{}];
      return {
        accessoryIds: [...new Set(actions.flatMap(action => action.serviceId ?? []))],
        risks: [...new Set(actions.flatMap(action => riskOf(action) ?? []))],
      };
    },

    async read(id) {
      const ports = portsOf(id).filter(port => port.source.readable);
      const answers = await Promise.allSettled(ports.map(port => driver.read(port.source.id)));
      // A camera has nothing to read, so the framework's flag is all there is to go by.
      const responded = ports.length > 0
        ? answers.some(answer => answer.status === 'fulfilled')
        : !unreachableDevices.has(known.get(id)?.deviceId ?? '');
      if (!responded)
        throw new DriverError('unreachable', `${id} answered no read`);
      return ports.reduce<Values>((values, port, index) => {
        const answer = answers[index];
        return { ...values, ...decoded(port, answer?.status === 'fulfilled' ? answer.value : null) };
      }, {});
    },

    async write(id, characteristic, value) {
      const port = portsOf(id).find(({ codec }) => codec.characteristic === characteristic);
      const raw = port?.limits.writable ? port.codec.encode(value, port.limits, port.source) : undefined;
      if (!port || raw === undefined)
        throw new DriverError('refused', `${id} can't take ${characteristic} = ${value}`);
      await driver.write(port.source.id, raw);
    },

    subscribe(id, onReport) {
      portsOf(id).forEach(port => reporters.set(port.source.id, raw => onReport(decoded(port, raw))));
      return setNotifications(id, true);
    },

    async unsubscribe(id) {
      // A row that scrolled past before its turn was never subscribed to, and its bridge is spared the call.
      const subscribed = portsOf(id).filter(port => reporters.delete(port.source.id));
      return subscribed.length === 0 || setNotifications(id, false);
    },

    onChange: listener => driver.listen((event) => {
      if (event.type === 'reachability') {
        const accessoryIds = [...known.values()].filter(entry => entry.deviceId === event.deviceId).map(entry => entry.accessory.id);
        listener({ type: 'reachability', accessoryIds, reachable: event.reachable });
      }
      else if (event.type !== 'value') {
        listener(event);
      }
    }),
  };
}
