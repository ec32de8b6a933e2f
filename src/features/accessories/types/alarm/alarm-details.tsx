import type { ReactNode } from 'react';
import type { ControlProps } from '../../common/look';
import type { AlarmMode } from '@/types/accessory';
import { Button, Segmented } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { sendCommand } from '@/stores/live';
import { alarmModes } from './alarm-rules';
import { alarmGlyphs } from './describe-alarm';

export function AlarmDetails({ accessory }: ControlProps): ReactNode {
  const { t } = useWording();
  const { id, updating, travelling, characteristics, limits } = accessory;
  const { alarmState } = characteristics;
  const choose = (alarmTarget: AlarmMode): void => sendCommand(id, { alarmTarget });
  if (!limits.alarmTarget?.writable)
    return null;
  if (alarmState === 'triggered')
    return <Button kind="primary" label={t('alarm.disarmed')} glyph={alarmGlyphs.disarmed} onPress={() => choose('disarmed')} />;
  const modes = alarmModes.filter(mode => limits.alarmTarget?.allowed?.includes(mode));
  return (
    <Segmented
      commands
      label={t('control.mode')}
      segments={modes.map(mode => ({ value: mode, label: t(`alarm.${mode}`), glyph: alarmGlyphs[mode] }))}
      value={updating ? undefined : alarmState}
      coming={travelling ? { value: characteristics.alarmTarget, note: t('control.onItsWay') } : undefined}
      onChange={choose}
    />
  );
}
