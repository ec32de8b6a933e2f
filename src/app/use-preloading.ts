import { useEffect } from 'react';
import { loadDeferredParts } from '@/components/ui';
import { loadIconLibrary } from '@/features/widget-editor/icon-library';
import { systemClock, Timers } from '@/lib/time/timers';

/** Loads sheets and icons before the first long-press. It counts from the screen's first frame, so that they don't hold that up on a slow device. */
export function usePreloading(): void {
  useEffect(() => {
    const timers = new Timers(systemClock);
    requestAnimationFrame(() => {
      timers.after(300, loadDeferredParts);
      timers.after(700, loadIconLibrary);
    });
    return () => timers.stop();
  }, []);
}
