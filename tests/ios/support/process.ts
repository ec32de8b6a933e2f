import type { System } from './system';
import type { Point, View } from './view';
import type { HomeDriver } from '@/lib/home/driver';
import { bridgeOver } from './bridge';
import { installFrames } from './frames';
import { createGestures } from './gestures';
import { createKeyboard } from './keyboard';
import { running } from './native-side';
import { createShadowTree, ROOT_TAG } from './shadow-tree';

/** Loads a module of the running app, such as `@/components/ui`. A plain import would get another copy. */
export const fromApp = (name: string) => jest.requireActual(name);

/** Uniwind passes over a class that it has no styles for, in silence. */
function watchClasses(missing: Set<string>) {
  const { UniwindStore } = fromApp('../../../node_modules/uniwind/src/core/native');
  const getStyles = UniwindStore.getStyles.bind(UniwindStore);
  UniwindStore.getStyles = (className = '', ...rest) => {
    className.split(/\s+/).filter(name => name && !name.startsWith('web:') && !(name in UniwindStore.stylesheet)).forEach(name => missing.add(name));
    return getStyles(className, ...rest);
  };
}

/** One run of the app: every module is evaluated afresh, and only `system` and `homeKit` are older. */
export function startProcess(system: System, homeKit: HomeDriver, missingClasses: Set<string>) {
  const emit = (name: string, payload: unknown) => fromApp('react-native').DeviceEventEmitter.emit(name, payload);
  const gestures = createGestures(emit);
  const { bridge, stop: stopBridge } = bridgeOver(homeKit);
  const size = () => ({ ...system.window, fontScale: system.fontScale });
  const tree = createShadowTree({ size, onChange: installFrames(), onCommand, onMount, onUnmount, onVoiceOverFocus });
  const keyboard = createKeyboard({ system, emit, send: tree.send });

  function scrollTo(scroller: View, { x, y }: Point) {
    const content = scroller.children.at(-1).layout;
    const { width, height } = scroller.layout;
    const underKeyboard = Math.max(0, scroller.frame.y + height - keyboard.floor);
    const inset = scroller.props.automaticallyAdjustKeyboardInsets ? underKeyboard : 0;
    const within = (offset: number, most: number) => Math.max(0, Math.min(offset, most));
    const contentOffset = { x: within(x, content.width - width), y: within(y, content.height + inset - height) };
    if (contentOffset.x === scroller.scrolled.x && contentOffset.y === scroller.scrolled.y)
      return false;
    scroller.scrolled = contentOffset;
    const event = { contentOffset, contentSize: content, layoutMeasurement: { width, height }, zoomScale: 1 };
    setImmediate(() => scroller.yoga && tree.send(scroller, 'topScroll', event));
    return true;
  }

  function onCommand(view: View, name: string, [x, y]: number[]) {
    const commands = {
      focus: () => keyboard.focus(view),
      blur: () => keyboard.blur(view),
      scrollTo: () => scrollTo(view, { x, y }),
      scrollToEnd: () => scrollTo(view, { x: Infinity, y: Infinity }),
    };
    if (view.yoga)
      commands[name]?.();
  }

  function onMount(view: View) {
    if (view.isInput && view.props.autoFocus)
      keyboard.focus(view);
  }

  function onUnmount(view: View) {
    keyboard.blur(view);
  }

  function onVoiceOverFocus(view: View) {
    system.voiceOverFocus = view;
  }

  running.system = system;
  running.networkListeners.clear();
  running.modules = { NativeDOMCxx: tree.dom, KeyboardController: keyboard.controllerModule, RNGestureHandlerModule: gestures.module };
  globalThis.expo.modules.HomeKitDriver = bridge;
  Object.assign(globalThis, { nativeFabricUIManager: tree.uiManager });

  // Last, because it wakes Expo's lazy globals, which load parts of React Native and so read the device.
  jest.resetModules();
  watchClasses(missingClasses);
  const renderer = fromApp('react-native/Libraries/Renderer/shims/ReactFabric').default;
  const onError = (error: unknown) => console.error(error);
  const app = fromApp('react').createElement(fromApp('@/app/app').App);
  renderer.render(app, ROOT_TAG, null, true, { onUncaughtError: onError, onCaughtError: onError, onRecoverableError: onError });

  /** As when iOS ends the app: nothing of it runs again, and it gets no last word. */
  function kill() {
    stopBridge();
    // Reanimated keeps these in the global scope, where the next launch would find them.
    delete globalThis.__mapperRegistry;
    delete globalThis.__mapperRun;
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    tree.root.yoga.freeRecursive();
  }

  return { tree, keyboard, gestures, emit, scrollTo, kill };
}
