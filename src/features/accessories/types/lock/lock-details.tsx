import type { ReactNode } from 'react';
import type { ControlProps } from '../../common/look';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { sendCommand } from '@/stores/live';

export function LockDetails({ accessory: { id, characteristics, limits } }: ControlProps): ReactNode {
  const { t } = useWording();
  return (
    <>
      {characteristics.lockState === 'jammed' && <Text tone="danger">{t('control.jammedHelp')}</Text>}
      {limits.lockTarget?.writable && (
        <View className="flex-row gap-3">
          <Button kind="primary" label={t('action.lock')} onPress={() => sendCommand(id, { lockTarget: 'locked' })} className="flex-1" />
          <Button label={t('action.unlock')} onPress={() => sendCommand(id, { lockTarget: 'unlocked' })} className="flex-1" />
        </View>
      )}
    </>
  );
}
