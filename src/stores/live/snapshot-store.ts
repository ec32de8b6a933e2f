import type { Snapshot } from '@/types/home';
import pTimeout from 'p-timeout';
import { create } from 'zustand';
import { gateway } from '../gateway';
import { entryOf } from './live-store';
import { confirmValues } from './reports';

const SNAPSHOT_EVERY_MS = 10_000;

/** Some cameras take 15 s. */
const SNAPSHOT_TIMEOUT_MS = 20_000;

/** Each camera's last good snapshot, and whether the request after it failed. */
export const useSnapshots = create<Record<string, { snapshot?: Snapshot; failed?: boolean; asking?: boolean }>>(() => ({}));

const polls = new Map<string, { viewers: number; timer: ReturnType<typeof setInterval> }>();

/** Asks for a picture, unless one is on its way. A failure greys the camera and raises no toast. */
export async function takeSnapshot(id: string): Promise<void> {
  const entry = entryOf(id);
  if (!entry || useSnapshots.getState()[id]?.asking)
    return;
  useSnapshots.setState(cameras => ({ [id]: { ...cameras[id], asking: true } }));
  try {
    const snapshot = await pTimeout(gateway().cameraSnapshot(id), { milliseconds: SNAPSHOT_TIMEOUT_MS });
    useSnapshots.setState({ [id]: { snapshot, failed: false } });
    confirmValues(entry, {});
  }
  catch {
    useSnapshots.setState(cameras => ({ [id]: { ...cameras[id], failed: true, asking: false } }));
  }
}

/** Takes a snapshot now and every 10 s, until the returned function is called. Viewers of one camera share a timer. */
export function pollSnapshots(id: string): () => void {
  const poll = polls.get(id) ?? { viewers: 0, timer: setInterval(takeSnapshot, SNAPSHOT_EVERY_MS, id) };
  polls.set(id, poll);
  poll.viewers++;
  void takeSnapshot(id);
  return () => {
    if (--poll.viewers > 0)
      return;
    clearInterval(poll.timer);
    polls.delete(id);
  };
}
