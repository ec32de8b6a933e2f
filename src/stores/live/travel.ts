import type { Entry } from './live-store';
import type { Values } from '@/types/accessory';
import { showToast } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { displayName } from '../layout/customization';
import { isCurrent, show } from './live-store';
import { doubt, refreshNow } from './sync';

const LOCK_DEADLINE_MS = 30_000;
const DEADLINE_MS = 120_000;

function hasArrived(goal: Values, { lockState, alarmState, position, targetPosition }: Values): boolean {
  if (goal.lockTarget)
    return lockState === goal.lockTarget;
  return goal.alarmTarget ? alarmState === goal.alarmTarget : position === targetPosition;
}

function endTravel(entry: Entry): void {
  clearTimeout(entry.travel?.deadline);
  entry.travel = undefined;
}

async function giveUp(entry: Entry, goal: Values): Promise<void> {
  endTravel(entry);
  doubt(entry);
  show(entry);
  await refreshNow(entry);
  const target = goal.lockTarget ?? goal.alarmTarget;
  if (target && isCurrent(entry) && !entry.travel && !hasArrived(goal, entry.accessory.characteristics)) {
    const outcome = target === 'locked' || target === 'unlocked' || target === 'disarmed' ? target : 'armed';
    showToast(useWording.getState().t(`toast.never.${outcome}`, { name: displayName(entry.accessory) }));
  }
}

// A curtain's goal is empty: it follows its target, whoever sets that.
function beginTravel(entry: Entry, goal: Values): void {
  endTravel(entry);
  entry.travel = { goal, deadline: setTimeout(() => void giveUp(entry, goal), goal.lockTarget ? LOCK_DEADLINE_MS : DEADLINE_MS) };
}

/** Starts or stops the journey that an accepted write calls for. `before` holds the values when it was sent. */
export function travelAfterWrite(entry: Entry, written: Values, before: Values): void {
  const { targetPosition, lockTarget, alarmTarget, hold } = written;
  if ((targetPosition ?? lockTarget ?? alarmTarget ?? hold) === undefined)
    return;
  endTravel(entry);
  const now = entry.accessory.characteristics;
  const goal = targetPosition === undefined ? written : {};
  const jammedMeanwhile = now.lockState === 'jammed' && before.lockState !== 'jammed';
  if (hold)
    void refreshNow(entry);
  else if (!jammedMeanwhile && !hasArrived(goal, now))
    beginTravel(entry, goal);
}

/** Ends a journey on arrival or mishap, and starts one for a curtain that something else has set moving. */
export function travelAfterReport(entry: Entry, news: Values): void {
  const { travel, accessory } = entry;
  const moved = (news.position ?? news.lockState ?? news.alarmState) !== undefined;
  if (news.movement === 'stopped' || news.lockState === 'jammed' || (moved && hasArrived(travel?.goal ?? {}, accessory.characteristics)))
    endTravel(entry);
  else if (!travel && (news.movement === 'opening' || news.movement === 'closing'))
    beginTravel(entry, {});
}
