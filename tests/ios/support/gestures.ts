import type { Point, View } from './view';

const state = { undetermined: 0, began: 2, active: 4, end: 5 };

type Recognizer = { handlerTag: number; kind: string; viewTag?: number; config: { enabled?: boolean } };

/** Gesture Handler's native module. It recognizes a tap and a pan, and gives each to the innermost view that listens. */
export function createGestures(emit: (name: string, payload: object) => void) {
  const recognizers = new Map<number, Recognizer>();

  /** Returns the way to report that gesture's progress, if some view around `touched` listens for it. */
  function begin(kind: 'Tap' | 'Pan', touched: View, start: Point) {
    const listening = [...recognizers.values()].filter(({ config, ...rest }) => rest.kind === `${kind}GestureHandler` && config.enabled !== false);
    const view = touched.ancestry.find(({ tag }) => listening.some(({ viewTag }) => viewTag === tag));
    if (!view)
      return undefined;
    const { handlerTag } = listening.find(({ viewTag }) => viewTag === view.tag);
    let current = state.undetermined;

    function report(next: number, { x, y }: Point) {
      const place = { x: x - view.frame.x, y: y - view.frame.y, absoluteX: x, absoluteY: y };
      const motion = { translationX: x - start.x, translationY: y - start.y, velocityX: 0, velocityY: 0 };
      const event = { handlerTag, state: next, numberOfPointers: 1, ...place, ...motion };
      if (next === current)
        emit('onGestureHandlerEvent', event);
      else
        emit('onGestureHandlerStateChange', { ...event, oldState: current });
      current = next;
    }

    report(state.began, start);
    return { move: (point: Point) => report(state.active, point), end: (point: Point) => report(state.end, point) };
  }

  const module = {
    createGestureHandler: (kind, handlerTag, config) => recognizers.set(handlerTag, { handlerTag, kind, config }),
    attachGestureHandler: (handlerTag, viewTag) => Object.assign(recognizers.get(handlerTag), { viewTag }),
    updateGestureHandler: (handlerTag, config) => Object.assign(recognizers.get(handlerTag), { config }),
    dropGestureHandler: handlerTag => recognizers.delete(handlerTag),
    install: () => true,
    flushOperations() {},
    handleSetJSResponder() {},
    handleClearJSResponder() {},
  };

  return { module, begin };
}
