import type { Accessory } from '@/types/accessory';
import type { Snapshot } from '@/types/home';
import { useEffect } from 'react';
import { useForeground } from '@/lib/foreground';
import { useWording } from '@/lib/i18n';
import { formatInstant, formatTime } from '@/lib/time/format';
import { useMinute } from '@/lib/time/minute';
import { pollSnapshots, useSnapshots } from '@/stores/live';
import { joined } from '../../common/look';

/** The camera's last picture and when it was taken. It is renewed while `visible`, in the foreground. */
export function useCamera({ id, reachable }: Accessory, visible: boolean): { snapshot?: Snapshot; silent: boolean; status: string } {
  const { t, locale } = useWording();
  const moment = useMinute();
  const polling = useForeground() && visible;
  const { snapshot, failed = false } = useSnapshots(cameras => cameras[id]) ?? {};
  const silent = failed || !reachable;
  const trouble = silent && t('state.noResponse');
  useEffect(() => polling ? pollSnapshots(id) : undefined, [id, polling]);
  if (!snapshot)
    return { silent, status: trouble || t('camera.waiting') };

  // Yesterday's picture must not pass for today's.
  const dayOf = (instant: number): string => formatInstant(instant, locale, { timeZone: moment.timeZone, day: 'numeric', month: 'short' });
  const time = formatTime(snapshot.takenAt, locale, moment, 'medium');
  const day = dayOf(snapshot.takenAt);
  return { snapshot, silent, status: joined(trouble, day !== dayOf(moment.now) && day, time) };
}
