import type { ReactNode } from 'react';
import type { ControlProps } from '../../common/look';
import { accents, Slider } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { sendCommand } from '@/stores/live';
import { percent } from '../../common/look';
import { PowerRow } from '../../common/power-row';
import { speedPercent } from './speed';

export function FanDetails({ accessory }: ControlProps): ReactNode {
  const { t } = useWording();
  const { id, characteristics: { on }, limits: { speed } } = accessory;
  return (
    <>
      <PowerRow accessory={accessory} />
      {speed?.writable && speed.max > 0 && (
        <Slider
          label={t('control.speed')}
          value={on === false ? 0 : speedPercent(accessory)}
          grid={{ min: 0, max: 100, step: speed.step / speed.max * 100 }}
          describe={percent}
          colours={[accents.green]}
          onCommit={share => sendCommand(id, { speed: share / 100 * speed.max })}
        />
      )}
    </>
  );
}
