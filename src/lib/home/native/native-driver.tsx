import type { Bridge, HomeKitModule } from '@modules/homekit-driver';
import type { DriverEvent, HomeDriver, PictureProps } from '../driver';
import type { EventOrder } from './event-order';
import type { Permission } from '@/types/home';
import { loadHomeKitModule } from '@modules/homekit-driver';
import { StyleSheet } from 'react-native';
import { ask, tell, watch } from './bridge-calls';
import { createEventOrder } from './event-order';
import * as payloads from './payloads';
import { awaitPermission, permissionOf } from './permission';

const styles = StyleSheet.create({
  picture: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
});

function pictureOf({ SnapshotView }: HomeKitModule) {
  return function Picture({ cameraId, takenAt }: PictureProps) {
    return <SnapshotView cameraId={cameraId} takenAt={takenAt} style={styles.picture} />;
  };
}

function eventsOf(bridge: Bridge, order: EventOrder): Pick<HomeDriver, 'connect' | 'listen'> {
  const listeners = new Set<(event: DriverEvent) => void>();
  const emit = (event: DriverEvent) => [...listeners].forEach(listener => listener(event));
  let known: Permission | undefined;
  let connecting: Promise<Permission> | undefined;

  watch(bridge, 'onHomeKitValue', payloads.reading, (reading) => {
    if (!order.isStaleValue(reading))
      emit({ type: 'value', characteristicId: reading.characteristicId, value: reading.value });
  });
  watch(bridge, 'onHomeKitReachability', payloads.reachability, (change) => {
    if (!order.isStaleReachability(change))
      emit({ type: 'reachability', deviceId: change.deviceId, reachable: change.reachable });
  });
  bridge.addListener('onHomeKitStructure', () => emit({ type: 'structure' }));
  // The status comes with every reload of the homes. Only a change is news, and `connect` gives its own answer.
  watch(bridge, 'onHomeKitStatus', payloads.status, (status) => {
    const permission = permissionOf(status);
    if (!permission || permission === known || connecting)
      return;
    known = permission;
    emit({ type: 'permission', permission });
  });

  return {
    connect: () => connecting ??= awaitPermission(bridge)
      .then(permission => known = permission)
      .finally(() => connecting = undefined),
    listen: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** `undefined` when the HomeKit module is not in the binary. Nothing reaches HomeKit before `connect`. */
export function createNativeDriver(): HomeDriver | undefined {
  const homeKit = loadHomeKitModule();
  if (!homeKit)
    return undefined;
  const { bridge } = homeKit;
  const order = createEventOrder();

  return {
    isDemo: false,
    ...eventsOf(bridge, order),
    listHomes: () => ask(() => bridge.listHomes(), payloads.homeList),
    listDevices: homeId => ask(() => bridge.listDevices(homeId), payloads.deviceList),
    listScenes: homeId => ask(() => bridge.listScenes(homeId), payloads.sceneList),
    async read(id) {
      const answer = await ask(() => bridge.read(id), payloads.reading);
      order.noteAnswer(answer);
      return answer.value;
    },
    async write(id, value) {
      const answer = await ask(() => bridge.write(id, Number(value)), payloads.completedWrite);
      // The written value, because HomeKit's cache may not hold it yet.
      if (answer)
        order.noteAnswer({ ...answer, value });
    },
    setNotifications: (id, enabled) => tell(() => bridge.setNotifications(id, enabled)),
    runScene: sceneId => tell(() => bridge.runScene(sceneId)),
    takeSnapshot: cameraId => ask(() => bridge.takeSnapshot(cameraId), payloads.snapshot),
    Picture: pictureOf(homeKit),
  };
}
