import type { ReactNode } from 'react';
import type { ControlProps } from '../../common/look';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { sendCommand } from '@/stores/live';

export function GarageDetails({ accessory: { id, characteristics: { obstructed }, limits } }: ControlProps): ReactNode {
  const { t } = useWording();
  return (
    <>
      <Text tone={obstructed ? 'danger' : 'muted'}>{t(obstructed ? 'control.obstructedHelp' : 'control.garageHelp')}</Text>
      {limits.doorTarget?.writable && (
        <View className="flex-row gap-3">
          <Button kind="primary" label={t('action.close')} glyph="arrow-down" onPress={() => sendCommand(id, { doorTarget: 'closed' })} className="flex-1" />
          <Button label={t('action.open')} glyph="arrow-up" onPress={() => sendCommand(id, { doorTarget: 'open' })} className="flex-1" />
        </View>
      )}
    </>
  );
}
