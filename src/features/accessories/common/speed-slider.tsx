import type { ReactNode } from 'react';
import type { ControlProps } from './look';
import { accents, Slider } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { sendCommand } from '@/stores/live';
import { percent } from './look';
import { speedPercent } from './speed';

/** With `zeroIsOff` the slider is also the fan's power. */
export function SpeedSlider({ accessory, zeroIsOff }: ControlProps & { zeroIsOff?: boolean }): ReactNode {
  const { t } = useWording();
  const { id, characteristics: { on }, limits: { speed } } = accessory;
  if (!speed?.writable || speed.max <= 0)
    return null;
  const step = speed.step / speed.max * 100;
  return (
    <Slider
      label={t('control.speed')}
      value={zeroIsOff && on === false ? 0 : speedPercent(accessory)}
      grid={{ min: zeroIsOff ? 0 : Math.min(100, step), max: 100, step }}
      describe={percent}
      colours={[accents.green]}
      onCommit={share => sendCommand(id, { speed: share / 100 * speed.max })}
    />
  );
}
