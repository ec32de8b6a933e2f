import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useWording } from '@/lib/i18n';

/** `urgent` sensors say that the app is no siren. */
export function DetectorReading({ status, urgent }: { status: string; urgent: boolean }): ReactNode {
  const { t } = useWording();
  return (
    <>
      <View accessible className="items-center gap-1 rounded-2xl bg-well p-3">
        <Text type="small" tone="muted">{t('control.lastReport')}</Text>
        <Text type="title">{status}</Text>
      </View>
      {urgent && <Text type="note" tone="muted">{t('control.noSiren')}</Text>}
    </>
  );
}
