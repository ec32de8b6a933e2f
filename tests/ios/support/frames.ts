const FRAME_MS = 16;

/** Enough for a value to pass down a chain of Reanimated's hooks. */
const FRAMES_AFTER_A_CHANGE = 4;

const nextFrame = (callback: (time: number) => void) => setTimeout(() => callback(performance.now()), FRAME_MS);

/**
 * Installs the display's frames. On a device Reanimated runs its mappers in every one. Under jest it leaves some waiting,
 * so the result runs them for a few frames: endless frames would make an idle hour slow to pass.
 */
export function installFrames() {
  let framesLeft = 0;

  function runMappers() {
    globalThis.__mapperRun?.();
    if (--framesLeft > 0)
      nextFrame(runMappers);
  }

  function wake() {
    if (framesLeft === 0)
      nextFrame(runMappers);
    framesLeft = FRAMES_AFTER_A_CHANGE;
  }

  function requestFrame(callback: (time: number) => void) {
    wake();
    return nextFrame(callback);
  }

  // Worklets would put a frame of no length in its place, and animations would cost a thousand frames a second.
  Object.defineProperty(globalThis, 'requestAnimationFrame', { configurable: true, get: () => requestFrame, set() {} });
  Object.assign(globalThis, { cancelAnimationFrame: clearTimeout });
  return wake;
}
