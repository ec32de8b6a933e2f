import type { Bridge, BridgeEvents, BridgeFailureCode, BridgeFunctions, BridgeStatus } from '@modules/homekit-driver';
import type { HomeDriver } from '@/lib/home/driver';
import { EventEmitter } from 'node:events';
import { MODULE_NAME } from '@modules/homekit-driver';
import { createNativeDriver } from '@/lib/home/native/native-driver';

export const UNDECIDED: BridgeStatus = { determined: false, restricted: false, authorized: false, homesLoaded: false };
export const LOADING: BridgeStatus = { ...UNDECIDED, determined: true, authorized: true };
export const LOADED: BridgeStatus = { ...LOADING, homesLoaded: true };
export const DENIED: BridgeStatus = { ...UNDECIDED, determined: true };

/** A rejection as Expo delivers it: an Error that carries the Swift's code. */
export function failure(code: BridgeFailureCode, message: string = code): Error {
  return Object.assign(new Error(message), { code });
}

type Answers = Partial<Record<keyof BridgeFunctions, (...args: never[]) => Promise<unknown>>>;

/** The native driver over a module that gives these answers, which need not be well-formed. */
export function driverOver(answers: Answers) {
  const events = new EventEmitter();
  const addListener: Bridge['addListener'] = (name, listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };

  // Expo looks for native modules here.
  const { modules } = globalThis.expo;
  modules[MODULE_NAME] = { ...answers, addListener };
  const driver: HomeDriver | undefined = createNativeDriver();
  delete modules[MODULE_NAME];
  if (!driver)
    throw new Error('The driver did not find the module');

  return {
    driver,
    send: (name: keyof BridgeEvents, payload: unknown) => void events.emit(name, payload),
    listenerCount: (name: keyof BridgeEvents) => events.listenerCount(name),
  };
}
