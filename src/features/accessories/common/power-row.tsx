import type { ReactNode } from 'react';
import type { ControlProps } from './look';
import { View } from 'react-native';
import { Row } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { sendCommand } from '@/stores/live';

export function PowerSwitch({ on, onChange }: { on: boolean; onChange: (on: boolean) => void }): ReactNode {
  const { t } = useWording();
  return <View className="rounded-2xl bg-well"><Row role="switch" title={t('control.power')} checked={on} onPress={() => onChange(!on)} /></View>;
}

export function PowerRow({ accessory: { id, characteristics, limits } }: ControlProps): ReactNode {
  return limits.on?.writable && <PowerSwitch on={characteristics.on === true} onChange={on => sendCommand(id, { on })} />;
}
