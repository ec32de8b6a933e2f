import type { Bridge, BridgeStatus } from '@modules/homekit-driver';
import type { DriverEvent, HomeDriver, RawCharacteristic, RawDevice, RawScene } from '@/lib/home/driver';
import { createExpoEvents, failure } from '@tests/native/expo-events';

// The number is arbitrary: the driver treats alike every code that the Swift gives no name.
const REFUSED = 'HMErrorDomain:43';

/** Plays the Swift module for one run of the app, with the stand-in as its HomeKit. Ids stay the stand-in's. */
export function bridgeOver(homeKit: HomeDriver): { bridge: Bridge; stop: () => void } {
  const events = createExpoEvents();
  const known = new Map<string, { deviceId: string; format?: string }>();
  let status: BridgeStatus = { determined: false, restricted: false, authorized: false, homesLoaded: false };
  let sequence = 0;
  let stopListening: (() => void) | undefined;

  const isBool = (id: string) => known.get(id)?.format === 'bool';
  const bridgeValue = (id: string, value) => value === null || typeof value === 'string' ? value : isBool(id) ? Boolean(value) : Number(value);
  const readingOf = (id: string, value) => ({ characteristicId: id, deviceId: known.get(id)?.deviceId ?? null, value: bridgeValue(id, value), sequence: ++sequence });

  function decide(granted: boolean) {
    status = { ...status, determined: true, authorized: granted, homesLoaded: granted };
    events.queue('onHomeKitStatus', status);
  }

  function forward(event: DriverEvent) {
    if (event.type === 'value')
      events.queue('onHomeKitValue', readingOf(event.characteristicId, event.value));
    else if (event.type === 'reachability')
      events.queue('onHomeKitReachability', { deviceId: event.deviceId, reachable: event.reachable, sequence: ++sequence });
    else if (event.type === 'permission')
      decide(event.permission === 'granted');
    else
      events.queue('onHomeKitStructure', {});
  }

  function toCharacteristic(deviceId: string, { format, min, max, step, validValues, ...rest }: RawCharacteristic) {
    known.set(rest.id, { deviceId, format });
    const metadata = { format: format ?? null, min: min ?? null, max: max ?? null, step: step ?? null, validValues: validValues ?? null };
    return { ...rest, ...metadata, value: bridgeValue(rest.id, rest.value) };
  }

  function toDevice(device: RawDevice) {
    const services = device.services.map(service => ({
      ...service,
      name: service.name ?? '',
      associatedType: service.associatedType ?? null,
      characteristics: service.characteristics.map(characteristic => toCharacteristic(device.id, characteristic)),
    }));
    return { ...device, room: device.room ?? null, services };
  }

  function toScene({ actions, ...scene }: RawScene) {
    const unreadable = { serviceId: null, serviceType: null, characteristicType: null, value: null };
    return { ...scene, isTriggerOwned: false, actions: actions.map(action => ({ ...unreadable, ...action })) };
  }

  function answer<Value>(call: Promise<Value>): Promise<Value> {
    return call.catch(({ kind, message }) => Promise.reject(failure(kind === 'unreachable' ? 'accessoryNotReachable' : REFUSED, message)));
  }

  const bridge: Bridge = {
    addListener: events.addListener,
    async start() {
      // The first answer comes before HomeKit has made up its mind.
      if (!stopListening) {
        stopListening = homeKit.listen(forward);
        void homeKit.connect().then(permission => decide(permission === 'granted'));
      }
      return status;
    },
    listHomes: async () => (await answer(homeKit.listHomes())).map(({ homeId, ...home }) => ({ id: homeId, ...home })),
    listDevices: async homeId => (await answer(homeKit.listDevices(homeId))).map(toDevice),
    listScenes: async homeId => (await answer(homeKit.listScenes(homeId))).map(toScene),
    read: async id => readingOf(id, await answer(homeKit.read(id))),
    async write(id, value) {
      await answer(homeKit.write(id, isBool(id) ? value !== 0 : value));
      return readingOf(id, value);
    },
    setNotifications: (id, enabled) => answer(homeKit.setNotifications(id, enabled)).then(() => null),
    runScene: id => answer(homeKit.runScene(id)).then(() => null),
    takeSnapshot: id => answer(homeKit.takeSnapshot(id)),
  };

  return { bridge, stop: () => stopListening?.() };
}
