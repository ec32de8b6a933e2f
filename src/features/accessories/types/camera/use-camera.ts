import type { Accessory } from '@/types/accessory';
import type { Snapshot } from '@/types/home';
import { useEffect } from 'react';
import { useForeground } from '@/lib/foreground';
import { useWording } from '@/lib/i18n';
import { useMinute } from '@/lib/time/minute';
import { formatStamp } from '@/lib/time/stamp';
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
  return { snapshot, silent, status: joined(trouble, formatStamp(snapshot.takenAt, locale, moment, 'medium')) };
}
