import type { Bridge, BridgeStatus } from '@modules/homekit-driver';
import type { Permission } from '@/types/home';
import { AppState } from 'react-native';
import { DriverError } from '../driver';
import { ask, watch } from './bridge-calls';
import * as payloads from './payloads';

export const HOMES_TIMEOUT_MS = 15_000;

/** `undefined` while the prompt may be up, or the homes are loading: an early "granted" would read as "no homes". */
export function permissionOf(status: BridgeStatus): Permission | undefined {
  if (status.authorized)
    return status.homesLoaded ? 'granted' : undefined;
  return status.determined || status.restricted ? 'denied' : undefined;
}

export function awaitPermission(bridge: Bridge): Promise<Permission> {
  const subscriptions: { remove: () => void }[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  return new Promise<Permission>((resolve, reject) => {
    const consider = (status: BridgeStatus) => {
      const permission = permissionOf(status);
      if (permission)
        resolve(permission);
      // The clock starts with the grant, because a person may leave the prompt up for any time.
      else if (status.authorized)
        timer ??= setTimeout(() => reject(new DriverError('refused', 'HomeKit did not load the homes')), HOMES_TIMEOUT_MS);
    };
    const check = () => void ask(() => bridge.start(), payloads.status).then(consider, reject);

    subscriptions.push(
      watch(bridge, 'onHomeKitStatus', payloads.status, consider),
      // Closing the prompt makes the app active again, which covers a callback that never comes.
      AppState.addEventListener('change', state => state === 'active' && check()),
    );
    check();
  }).finally(() => {
    clearTimeout(timer);
    subscriptions.forEach(subscription => subscription.remove());
  });
}
