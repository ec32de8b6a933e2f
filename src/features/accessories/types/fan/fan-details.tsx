import type { ReactNode } from 'react';
import type { ControlProps } from '../../common/look';
import { PowerRow } from '../../common/power-row';
import { SpeedSlider } from '../../common/speed-slider';

export function FanDetails({ accessory }: ControlProps): ReactNode {
  return (
    <>
      <PowerRow accessory={accessory} />
      <SpeedSlider zeroIsOff accessory={accessory} />
    </>
  );
}
