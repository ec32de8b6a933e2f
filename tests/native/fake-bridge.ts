import type { BridgeFunctions, BridgeStatus } from '@modules/homekit-driver';
import type { HomeDriver } from '@/lib/home/driver';
import { MODULE_NAME } from '@modules/homekit-driver';
import { createNativeDriver } from '@/lib/home/native/native-driver';
import { createExpoEvents } from './expo-events';

export const UNDECIDED: BridgeStatus = { determined: false, restricted: false, authorized: false, homesLoaded: false };
export const LOADING: BridgeStatus = { ...UNDECIDED, determined: true, authorized: true };
export const LOADED: BridgeStatus = { ...LOADING, homesLoaded: true };
export const DENIED: BridgeStatus = { ...UNDECIDED, determined: true };

type Answers = Partial<Record<keyof BridgeFunctions, (...args: never[]) => Promise<unknown>>>;

/** The native driver over a module that gives these answers, which need not be well-formed. */
export function driverOver(answers: Answers) {
  const { addListener, deliver, queue, listenerCount } = createExpoEvents();

  // Expo looks for native modules here.
  const { modules } = globalThis.expo;
  modules[MODULE_NAME] = { ...answers, addListener };
  const driver: HomeDriver | undefined = createNativeDriver();
  delete modules[MODULE_NAME];
  if (!driver)
    throw new Error('The driver did not find the module');

  return { driver, send: deliver, queue, listenerCount };
}
