import type { Snapshot } from '@/types/home';
import { useEffect } from 'react';
import { useForeground } from '@/lib/foreground';
import { useWording } from '@/lib/i18n';
import { formatInstant, formatTime } from '@/lib/time/format';
import { useMinute } from '@/lib/time/minute';
import { pollSnapshots, useSnapshots } from '@/stores/live/snapshot-store';

/** The camera's last picture and when it was taken. It is renewed while `visible`, in the foreground. */
export function useCamera(id: string, visible: boolean): { snapshot?: Snapshot; time?: string } {
  const { locale } = useWording();
  const moment = useMinute();
  const polling = useForeground() && visible;
  const snapshot = useSnapshots(snapshots => snapshots[id]);
  useEffect(() => polling ? pollSnapshots(id) : undefined, [id, polling]);
  if (!snapshot)
    return {};

  // Yesterday's picture must not pass for today's.
  const dayOf = (instant: number): string => formatInstant(instant, locale, { timeZone: moment.timeZone, day: 'numeric', month: 'short' });
  const time = formatTime(snapshot.takenAt, locale, moment, 'medium');
  return { snapshot, time: dayOf(snapshot.takenAt) === dayOf(moment.now) ? time : `${dayOf(snapshot.takenAt)}, ${time}` };
}
