import type { ReactNode } from 'react';
import type { ControlProps } from '../../common/look';
import type { Setpoint } from './setpoints';
import { DiscButton } from '@/components/ui';
import { tick } from '@/lib/haptics';
import { useWording } from '@/lib/i18n';
import { sendCommand } from '@/stores/live';
import { activeSetpoints, pressed } from './setpoints';

type Props = ControlProps & { setpoint: Setpoint; direction: 1 | -1; name: string; big?: boolean };

export function StepButton({ accessory, setpoint, direction, name, big }: Props): ReactNode {
  const { t, unit } = useWording();
  const next = pressed(accessory, setpoint, direction, unit);

  function step(): void {
    tick();
    sendCommand(accessory.id, { [setpoint]: next }, 'step');
  }

  const label = t(direction > 0 ? 'action.warmer' : 'action.cooler', { name });
  return <DiscButton repeats big={big} glyph={direction > 0 ? 'plus' : 'minus'} label={label} disabled={next === undefined} onPress={step} />;
}

export function QuickSteps({ accessory, name }: ControlProps & { name: string }): ReactNode {
  const [setpoint] = activeSetpoints(accessory);
  return setpoint && ([-1, 1] as const).map(direction => <StepButton key={direction} accessory={accessory} setpoint={setpoint} direction={direction} name={name} />);
}
