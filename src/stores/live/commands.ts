import type { Entry } from './live-store';
import type { Values } from '@/types/accessory';
import type { Scene } from '@/types/home';
import pTimeout from 'p-timeout';
import { showToast } from '@/components/ui';
import { snap } from '@/lib/home/limits';
import { useWording } from '@/lib/i18n';
import { characteristicsOf } from '@/types/accessory';
import { gateway } from '../gateway';
import { displayName } from '../layout/customization';
import { askToConfirm } from './confirmation-store';
import { entriesOf, entryOf, isCurrent, shownValues } from './live-store';
import { withPowerRules } from './power-rules';
import { refresh } from './sync';
import { CONFIRM_TIMEOUT_MS, enqueue } from './write-lane';

// The one path by which every screen controls the home. The confirmation gate is in here, so none can skip it.

const GATHER_MS = 400;

/** `drag`: a finger is still moving. `drop`: it has lifted. `step`: a press of − or +, gathered with the next. */
export type Gesture = 'tap' | 'drag' | 'drop' | 'step';

/** Keeps what the device has and takes, with numbers on its grid. */
function fitted(entry: Entry, changes: Values, gesture: Gesture): Values {
  const shown = shownValues(entry);
  return Object.fromEntries(characteristicsOf(changes).flatMap((key) => {
    const limits = entry.accessory.limits[key];
    const wanted = changes[key];
    if (!limits?.writable || wanted === undefined || Number.isNaN(wanted))
      return [];
    const value = typeof wanted === 'number' ? snap(wanted, limits) : wanted;
    const repeated = (gesture === 'drag' || gesture === 'drop') && value === shown[key];
    return repeated || limits.allowed?.includes(value) === false ? [] : [[key, value]];
  }));
}

export function sendCommand(id: string, wanted: Values, gesture: Gesture = 'tap'): void {
  const entry = entryOf(id);
  if (!entry)
    return;
  const changes = fitted(entry, withPowerRules(entry, wanted, gesture === 'drag'), gesture);
  const kind = changes.lockTarget === 'unlocked' ? 'unlock' : changes.alarmTarget === 'disarmed' ? 'disarm' : undefined;
  if (!kind)
    return enqueue(entry, changes, gesture === 'step' ? GATHER_MS : 0);

  void askToConfirm({ kind, name: displayName(entry.accessory), roomName: entry.accessory.roomName }).then((confirmed) => {
    if (confirmed && isCurrent(entry))
      enqueue(entry, changes);
  });
}

/** `onStart` is called once the scene is past its confirmation. */
export async function runScene(scene: Scene, onStart?: () => void): Promise<'ran' | 'failed' | 'cancelled'> {
  const name = displayName(scene);
  const inTime = { milliseconds: CONFIRM_TIMEOUT_MS };
  try {
    // Asked at each run, because the Home app can add a lock to a scene at any time.
    const { risks, accessoryIds } = await pTimeout(gateway().getSceneActions(scene), inTime);
    if (risks.length > 0 && !await askToConfirm({ kind: 'scene', name, risks }))
      return 'cancelled';
    onStart?.();
    // A scene's writes raise no events, and one that failed may have run in part.
    const reread = (): void => entriesOf(accessoryIds).forEach(refresh);
    await pTimeout(gateway().runScene(scene.id).finally(reread), inTime).catch((error: unknown) => {
      reread();
      throw error;
    });
    return 'ran';
  }
  catch {
    showToast(useWording.getState().t('toast.sceneFailed', { name }));
    return 'failed';
  }
}
