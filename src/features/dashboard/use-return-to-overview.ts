import { useEffect, useEffectEvent } from 'react';
import { closeAllSheets, hasUnsavedDraft, onActivity } from '@/components/ui';
import { useViewedCamera } from '@/features/accessories/types/camera/viewer-store';
import { useNavigator } from '@/lib/navigation';
import { useWidgets } from '@/stores/layout/widget-store';
import { useSettings } from '@/stores/settings-store';
import { isUnder } from './widget-kinds';

const IDLE_MS = 2 * 60_000;

function mustStay(): boolean {
  const overviewIsEmpty = !useWidgets.getState().some(widget => isUnder('overview', widget));
  return hasUnsavedDraft() || useViewedCamera.getState() !== null || overviewIsEmpty;
}

/** A panel that is kept awake goes back to the top of Overview when nobody has touched it for two minutes. */
export function useReturnToOverview(showOverview: () => void): void {
  const keepAwake = useSettings(settings => settings.keepAwake);
  const navigator = useNavigator();

  const onIdle = useEffectEvent(() => {
    if (mustStay())
      return;
    closeAllSheets();
    if (!navigator.isFocused())
      navigator.popToTop();
    showOverview();
  });

  useEffect(() => {
    if (!keepAwake)
      return;
    // An interval, because what prevents the return can end without a touch.
    let timer = setInterval(onIdle, IDLE_MS);
    const stopListening = onActivity(() => {
      clearInterval(timer);
      timer = setInterval(onIdle, IDLE_MS);
    });
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [keepAwake]);
}
