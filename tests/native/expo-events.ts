import type { Bridge, BridgeEvents, BridgeFailureCode } from '@modules/homekit-driver';
import { EventEmitter } from 'node:events';

/** A rejection as Expo delivers it: an Error that carries the Swift's code. */
export function failure(code: BridgeFailureCode, message: string = code): Error {
  return Object.assign(new Error(message), { code });
}

/** A module's events as Expo delivers them. */
export function createExpoEvents() {
  const events = new EventEmitter();
  const addListener: Bridge['addListener'] = (name, listener) => {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  };
  const deliver = (name: keyof BridgeEvents, payload: unknown) => void events.emit(name, payload);

  return {
    addListener,
    deliver,
    /** An event waits its turn, while a promise settles at once. So an answer given after it can arrive before it. */
    queue: <Name extends keyof BridgeEvents>(name: Name, payload: BridgeEvents[Name]) => void setTimeout(deliver, 0, name, payload),
    listenerCount: (name: keyof BridgeEvents) => events.listenerCount(name),
  };
}
