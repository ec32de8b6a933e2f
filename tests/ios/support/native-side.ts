import type { System } from './system';
import { randomUUID } from 'node:crypto';
import { createSystem } from './system';

// All that needs a native binary, each part replaced as near to that binary as is practical.

type Running = {
  system: System;
  /** React Native's native modules, by name, that belong to one launch. */
  modules: Record<string, object>;
  networkListeners: Set<(state: object) => void>;
};

export const running: Running = { system: createSystem('iPad'), modules: {}, networkListeners: new Set() };

function nothing() {}
export const emitter = { addListener: nothing, removeListeners: nothing };

export function dimensionsOf({ window, screen, scale, fontScale }: System) {
  return { window: { ...window, scale, fontScale }, screen: { ...screen, scale, fontScale } };
}

export const safeAreaOf = ({ window, insets }: System) => ({ frame: { x: 0, y: 0, ...window }, insets });
export const networkOf = ({ online }: System) => ({ type: online ? 'WIFI' : 'NONE', isConnected: online, isInternetReachable: online });

const speak = (text: string) => running.system.spoken.push(text);

const systemModules = {
  AccessibilityManager: {
    announceForAccessibility: speak,
    announceForAccessibilityWithOptions: speak,
    getCurrentReduceMotionState: answer => answer(running.system.reduceMotion),
    getCurrentVoiceOverState: answer => answer(running.system.voiceOver),
  },
  AppState: { ...emitter, getConstants: () => ({ initialAppState: running.system.appState }), getCurrentAppState: nothing },
  DeviceInfo: { getConstants: () => ({ Dimensions: dimensionsOf(running.system) }) },
  // Animations that would run natively end at once, and leave the shadow tree as it was.
  get NativeAnimatedTurboModule() { return jest.requireActual('react-native').NativeModules.NativeAnimatedModule; },
  PlatformConstants: {
    getConstants: () => ({ interfaceIdiom: running.system.idiom, osVersion: '18.0', isTesting: false, reactNativeVersion: { major: 0, minor: 86, patch: 0 } }),
  },
  RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: safeAreaOf(running.system) }) },
};

function createMMKV() {
  const { system } = running;
  return {
    getString: (key: string) => system.disk.get(key),
    contains: (key: string) => system.disk.has(key),
    getAllKeys: () => [...system.disk.keys()],
    remove: (key: string) => system.disk.delete(key),
    set(key: string, value: string) {
      if (system.diskIsFull)
        throw new Error(`Failed to set value for key "${key}"!`);
      system.disk.set(key, value);
    },
  };
}

const locationPermission = async () => running.system.place ? { granted: true, status: 'granted' } : { granted: false, status: 'denied' };

const packages = {
  'react-native-mmkv': { createMMKV },
  'expo-crypto': { randomUUID },
  // eslint-disable-next-line react/no-unnecessary-use-prefix -- the package's name for it
  'expo-font': { useFonts: () => [true, null], isLoaded: () => true, loadAsync: async () => {} },
  'expo-haptics': { selectionAsync: async () => {} },
  'expo-keep-awake': {
    activateKeepAwakeAsync: async () => void (running.system.keptAwake = true),
    deactivateKeepAwake: async () => void (running.system.keptAwake = false),
  },
  'expo-localization': { getLocales: () => [running.system.locale], getCalendars: () => [running.system.calendar] },
  'expo-location': {
    Accuracy: { Low: 2 },
    PermissionStatus: { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' },
    getForegroundPermissionsAsync: locationPermission,
    requestForegroundPermissionsAsync: locationPermission,
    getCurrentPositionAsync: async () => ({ coords: running.system.place }),
  },
};

const ExpoNetwork = {
  getNetworkStateAsync: async () => networkOf(running.system),
  addListener(_event, listener) {
    running.networkListeners.add(listener);
    return { remove: () => running.networkListeners.delete(listener) };
  },
};

/** A canvas takes its room and draws nothing. */
function skia() {
  const { createElement } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const parts = { Canvas: ({ style }) => createElement(View, { style, collapsable: false }), vec: (x, y) => ({ x, y }) };
  return new Proxy(parts, { get: (target, name) => target[name] ?? nothing });
}

export function installNativeSide() {
  Object.entries(packages).forEach(([name, exports]) => jest.doMock(name, () => exports));
  jest.doMock('@shopify/react-native-skia', skia);
  Object.assign(globalThis, { __turboModuleProxy: (name: string) => running.modules[name] ?? systemModules[name], RN$registerCallableModule: nothing });
  // No view of the old architecture is linked, nor any for debugging.
  Object.assign(globalThis, { RN$LegacyInterop_UIManager_getConstants: () => ({}), __nativeComponentRegistry__hasComponent: () => false });
  Object.assign(globalThis.expo.modules, { ExpoNetwork });
  globalThis.expo.getViewConfig = () => ({ validAttributes: { cameraId: true, takenAt: true, colors: true }, directEventTypes: {} });
}
