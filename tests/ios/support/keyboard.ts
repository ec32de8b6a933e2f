import type { System } from './system';
import type { View } from './view';
import { emitter } from './native-side';

const SLIDE_MS = 250;

type Wiring = { system: System; emit: (name: string, payload: object) => void; send: (view: View, type: string, payload?: object) => void };

/** The on-screen keyboard, as React Native and react-native-keyboard-controller each report it. */
export function createKeyboard({ system, emit, send }: Wiring) {
  let height = 0;
  let input: View | undefined;
  let timer: ReturnType<typeof setTimeout>;

  /** In the window's coordinates, as React Native gives it. */
  const top = () => system.window.height + system.gapBelow - height;

  function announce(phase: 'Will' | 'Did') {
    const name = `keyboard${phase}${height > 0 ? 'Show' : 'Hide'}`;
    const endCoordinates = { screenX: 0, screenY: top(), width: system.screen.width, height: height || system.keyboardHeight };
    const frames = { startCoordinates: endCoordinates, endCoordinates, duration: SLIDE_MS, easing: 'keyboard', isEventFromThisApp: true };
    emit(`keyboard${phase}ChangeFrame`, frames);
    emit(name, frames);
    emit(`KeyboardController::${name}`, { height, duration: SLIDE_MS, timestamp: Date.now(), target: input?.tag ?? -1, type: 'default', appearance: 'light' });
  }

  function setHeight(next: number) {
    if (next === height)
      return;
    height = next;
    clearTimeout(timer);
    announce('Will');
    timer = setTimeout(announce, SLIDE_MS, 'Did');
  }

  /** Gives the focus to an input, or to none. The app hears of it a moment later. */
  function focus(next: View | undefined) {
    const previous = input;
    if (next === previous)
      return;
    input = next;
    setImmediate(() => {
      if (previous?.yoga)
        send(previous, 'topBlur');
      if (next?.yoga)
        send(next, 'topFocus');
      setHeight(input ? height || system.keyboardHeight : 0);
    });
  }

  return {
    get height() { return height; },
    /** Where what can be seen of the window ends. */
    get floor() { return Math.min(top(), system.window.height); },
    get input() { return input; },
    focus,
    blur: (view: View) => view === input && focus(undefined),
    setHeight,
    controllerModule: {
      ...emitter,
      getConstants: () => ({ keyboardBorderRadius: 0 }),
      dismiss: () => focus(undefined),
      setInputMode() {},
      setDefaultMode() {},
      preload() {},
    },
  };
}
