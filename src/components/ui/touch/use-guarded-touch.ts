import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Control, Touch } from './guard';
import { useLayoutEffect, useRef } from 'react';
import { touchGuard } from './guard';

type Options = { repeats: boolean; disabled?: boolean | null; meaning?: string };

type GuardedTouch = {
  ref: RefObject<View | null>;
  /** For the view's `onStartShouldSetResponderCapture`. It leaves the touch to whoever wants it. */
  claim: () => false;
  /** The latest touch on the view, until it is spent. */
  peek: () => Touch | undefined;
  spend: () => Touch | undefined;
};

/** Puts a view under the guard against double taps. */
export function useGuardedTouch({ repeats, disabled, meaning }: Options): GuardedTouch {
  const ref = useRef<View>(null);
  const controlRef = useRef<Control>(undefined);
  const touchRef = useRef<Touch>(undefined);

  useLayoutEffect(() => {
    const locate = () => disabled ? undefined : ref.current?.getBoundingClientRect?.();
    // One object for the view's whole life, since the guard knows a control by it.
    controlRef.current = Object.assign(controlRef.current ?? {}, { repeats, since: touchGuard.count, locate });
  }, [repeats, disabled, meaning]);

  function claim(): false {
    touchRef.current = disabled || !controlRef.current ? undefined : touchGuard.claim(controlRef.current);
    return false;
  }

  function spend(): Touch | undefined {
    const touch = touchRef.current;
    touchRef.current = undefined;
    return touch;
  }

  return { ref, claim, peek: () => touchRef.current, spend };
}
