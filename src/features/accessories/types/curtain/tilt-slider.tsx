import type { ReactNode } from 'react';
import type { ControlProps } from '../../common/look';
import { useEffect, useState } from 'react';
import { accents, Slider } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { sendCommand } from '@/stores/live';

/** The thumb waits this long for the slats, so that their reports on the way don't pull it back. */
const TURNING_MS = 10_000;

const angle = (degrees: number): string => `${Math.round(degrees)}°`;

export function TiltSlider({ accessory: { id, characteristics: { tilt, targetTilt }, limits } }: ControlProps): ReactNode {
  const { t } = useWording();
  const [turning, setTurning] = useState<{ to: number }>();

  useEffect(() => {
    const timer = turning && setTimeout(setTurning, TURNING_MS, undefined);
    return () => clearTimeout(timer);
  }, [turning]);

  function turn(to: number): void {
    setTurning({ to });
    sendCommand(id, { targetTilt: to });
  }

  const value = turning ? targetTilt : tilt ?? targetTilt;
  return limits.targetTilt?.writable && <Slider label={t('control.tilt')} value={value} grid={limits.targetTilt} describe={angle} colours={[accents.blue]} onCommit={turn} />;
}
