import type { BridgeAction, BridgeCharacteristic, BridgeDevice, BridgeFunctions, BridgeReading, BridgeService, BridgeValue } from '@modules/homekit-driver';
import type { HomeDriver } from '@/lib/home/driver';
import type { HapAccessory, HapCharacteristic, HapService, HapWrite, StandInHome, StandInSetup } from '@/lib/home/stand-in/setup';
import type { StandInControls } from '@/lib/home/stand-in/stand-in';
import { characteristicType, serviceType } from '@/lib/home/hap-types';
import { failure } from './expo-events';
import { DENIED, driverOver, LOADED, UNDECIDED } from './fake-bridge';

// Plays HomeKit and the Swift together: UUIDs for ids, long types, nulls, and coded rejections.
// It shares no logic with the stand-in, so that the contract compares two implementations.

export type Rig = {
  driver: HomeDriver;
  controls: Pick<StandInControls, 'get' | 'set' | 'behave' | 'setHomes' | 'setPermission'>;
};

// The numbers are arbitrary: the driver treats alike every code that the Swift gives no name.
const INVALID_VALUE = 'HMErrorDomain:43';
const PARTIAL_SUCCESS = 'HMErrorDomain:64';

const hex = (number: number, length: number) => number.toString(16).toUpperCase().padStart(length, '0');
const uuid = (aid: number, iid = 0) => `${hex(aid, 8)}-AAAA-4BBB-8CCC-${hex(iid, 12)}`;
const longType = (type: string) => `${type.padStart(8, '0')}-0000-1000-8000-0026BB765291`;

/** As `Values.fromHomeKit`. */
function toBridgeValue(value: unknown, format: string | undefined): BridgeValue {
  if (typeof value !== 'number' && typeof value !== 'boolean')
    return typeof value === 'string' ? value : null;
  if (format === 'bool')
    return Boolean(value);
  return Number.isFinite(Number(value)) ? Number(value) : null;
}

/** As `Values.toHomeKit`. */
function toHomeKitValue(value: number, format: string | undefined): number | boolean {
  if (!Number.isFinite(value))
    throw failure('invalidValue');
  if (format === 'bool')
    return Math.round(value) !== 0;
  return format === undefined || format === 'float' ? value : Math.round(value);
}

function nameOf(service: HapService | undefined): string {
  return String(service?.characteristics.find(({ type }) => type === characteristicType.name)?.value ?? '');
}

function found<Thing>(thing: Thing | undefined): Thing {
  if (thing === undefined)
    throw failure('notFound');
  return thing;
}

export function createFakeHomeKit(setup: StandInSetup): Rig {
  let { homes } = setup;
  let status = UNDECIDED;
  let sequence = 0;
  const real = new Map<string, unknown>();
  const cached = new Map<string, unknown>();
  const subscribed = new Set<string>();
  const unreachable = new Set<number>();

  const visibleHomes = (): StandInHome[] => status.authorized ? homes : [];
  const accessories = () => visibleHomes().flatMap(home => home.accessories);
  const homeAt = (id: string) => found(visibleHomes().find(home => home.id === id));
  const streamOf = ({ services }: HapAccessory) => services.find(({ type }) => type === serviceType.cameraStream);
  const valueIn = (values: Map<string, unknown>, id: string, spec: HapCharacteristic) => values.has(id) ? values.get(id) : spec.value;
  const cachedValue = (id: string, spec: HapCharacteristic) => toBridgeValue(valueIn(cached, id, spec), spec.format);

  function lookUp(id: string) {
    return accessories()
      .flatMap(({ aid, services }) => services.flatMap(service => service.characteristics.map(spec => ({ aid, service, spec }))))
      .find(({ aid, spec }) => uuid(aid, spec.iid) === id);
  }

  function readingOf(id: string): BridgeReading {
    const { aid, spec } = found(lookUp(id));
    return { characteristicId: id, deviceId: uuid(aid), value: cachedValue(id, spec), sequence: ++sequence };
  }

  function reach<Target extends { aid: number }>(target: Target | undefined): Target {
    if (unreachable.has(found(target).aid))
      throw failure('accessoryNotReachable');
    return found(target);
  }

  function toCharacteristic(aid: number, spec: HapCharacteristic): BridgeCharacteristic {
    const id = uuid(aid, spec.iid);
    return {
      id,
      type: longType(spec.type),
      format: spec.format ?? null,
      value: cachedValue(id, spec),
      readable: spec.perms.includes('pr'),
      writable: spec.perms.includes('pw'),
      notifies: spec.perms.includes('ev'),
      min: spec.minValue ?? null,
      max: spec.maxValue ?? null,
      step: spec.minStep ?? null,
      validValues: spec['valid-values'] ?? null,
    };
  }

  function toService(aid: number, service: HapService): BridgeService {
    return {
      id: uuid(aid, service.iid),
      type: longType(service.type),
      name: nameOf(service),
      associatedType: service.associatedType ? longType(service.associatedType) : null,
      linkedIds: (service.linked ?? []).map(iid => uuid(aid, iid)),
      characteristics: service.characteristics.map(spec => toCharacteristic(aid, spec)),
    };
  }

  function toDevice(accessory: HapAccessory): BridgeDevice {
    const { aid, room, services } = accessory;
    const stream = streamOf(accessory);
    return {
      id: uuid(aid),
      name: nameOf(services.find(({ type }) => type === serviceType.information)),
      room: room ?? null,
      reachable: !unreachable.has(aid),
      services: services.map(service => toService(aid, service)),
      cameraIds: stream ? [uuid(aid, stream.iid)] : [],
    };
  }

  function toAction({ aid, iid, value }: HapWrite): BridgeAction {
    const target = lookUp(uuid(aid, iid));
    return {
      serviceId: target ? uuid(aid, target.service.iid) : null,
      serviceType: target ? longType(target.service.type) : null,
      characteristicType: target ? longType(target.spec.type) : null,
      value: target ? toBridgeValue(value, target.spec.format) : null,
    };
  }

  const functions: BridgeFunctions = {
    async start() {
      // The first answer comes before the person has answered the prompt.
      if (status === UNDECIDED)
        setTimeout(decide, 0, setup.permission !== 'deny');
      return status;
    },
    listHomes: async () => visibleHomes().map(({ id, name, isPrimary = false }) => ({ id, name, isPrimary })),
    listDevices: async homeId => homeAt(homeId).accessories.map(toDevice),
    listScenes: async homeId => [
      ...(homeAt(homeId).scenes ?? []).map(({ id, name, actions }) => ({ id, name, isTriggerOwned: false, actions: actions.map(toAction) })),
      { id: 'built-in', name: 'Good Morning', isTriggerOwned: false, actions: [] },
    ],
    async read(id) {
      const { spec } = reach(lookUp(id));
      cached.set(id, valueIn(real, id, spec));
      return readingOf(id);
    },
    async write(id, value) {
      const { spec } = reach(lookUp(id));
      const converted = toHomeKitValue(value, spec.format);
      const inRange = value >= (spec.minValue ?? value) && value <= (spec.maxValue ?? value);
      if (!spec.perms.includes('pw') || !inRange || spec['valid-values']?.includes(value) === false)
        throw failure(INVALID_VALUE);
      real.set(id, converted);
      cached.set(id, converted);
      return readingOf(id);
    },
    async setNotifications(id, enabled) {
      reach(lookUp(id));
      subscribed[enabled ? 'add' : 'delete'](id);
      return null;
    },
    async runScene(sceneId) {
      const { actions } = found(visibleHomes().flatMap(home => home.scenes ?? []).find(({ id }) => id === sceneId));
      const results = await Promise.allSettled(actions.map(({ aid, iid, value }) => functions.write(uuid(aid, iid), Number(value))));
      if (results.some(result => result.status === 'rejected'))
        throw failure(PARTIAL_SUCCESS);
      return null;
    },
    async takeSnapshot(cameraId) {
      reach(accessories().find(accessory => toDevice(accessory).cameraIds.includes(cameraId)));
      return { takenAt: Date.now() + 0.5, aspectRatio: 4 / 3 };
    },
  };

  const { driver, queue: send } = driverOver(functions);

  function reload(): void {
    send('onHomeKitStatus', status);
    send('onHomeKitStructure', {});
  }

  function decide(granted: boolean): void {
    status = granted ? LOADED : DENIED;
    send('onHomeKitStatus', status);
  }

  return {
    driver,
    controls: {
      get: (aid, iid) => valueIn(real, uuid(aid, iid), found(lookUp(uuid(aid, iid))).spec),
      set(aid, iid, value, { silent = false } = {}) {
        const id = uuid(aid, iid);
        real.set(id, value);
        if (silent || !subscribed.has(id))
          return;
        cached.set(id, value);
        send('onHomeKitValue', readingOf(id));
      },
      behave(aid, behaviour) {
        unreachable[behaviour.unreachable ? 'add' : 'delete'](aid);
        send('onHomeKitReachability', { deviceId: uuid(aid), reachable: !behaviour.unreachable, sequence: ++sequence });
      },
      setHomes(content) {
        homes = content;
        reload();
      },
      setPermission: permission => decide(permission === 'granted'),
    },
  };
}
