import type { ReactNode } from 'react';
import type { ControlProps } from '../../common/look';
import type { AlarmMode } from '@/types/accessory';
import { Button, Segmented } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { sendCommand } from '@/stores/live';
import { alarmGlyphs } from './describe-alarm';

const MODES: AlarmMode[] = ['home', 'away', 'night', 'disarmed'];

export function AlarmDetails({ accessory: { id, updating, characteristics: { alarmState }, limits } }: ControlProps): ReactNode {
  const { t } = useWording();
  const choose = (alarmTarget: AlarmMode): void => sendCommand(id, { alarmTarget });
  if (!limits.alarmTarget?.writable)
    return null;
  if (alarmState === 'triggered')
    return <Button kind="primary" label={t('alarm.disarmed')} glyph={alarmGlyphs.disarmed} onPress={() => choose('disarmed')} />;
  return (
    <Segmented
      commands
      label={t('control.mode')}
      segments={MODES.filter(mode => limits.alarmTarget?.allowed?.includes(mode)).map(mode => ({ value: mode, label: t(`alarm.${mode}`), glyph: alarmGlyphs[mode] }))}
      value={updating ? undefined : alarmState}
      onChange={choose}
    />
  );
}
