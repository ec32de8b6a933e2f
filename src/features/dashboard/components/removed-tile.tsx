import type { ReactNode } from 'react';
import type { Widget } from '@/types/layout';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { TileFrame } from '@/features/accessories/common/tile-frame';
import { useTileMode } from '@/features/accessories/common/tile-mode';
import { useWording } from '@/lib/i18n';
import { openReconnect, removeWithUndo, widgetName } from '../widget-actions';

export function RemovedTile({ widget, testID }: { widget: Widget; testID: string }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const live = useTileMode() === 'live';
  const name = widgetName(widget, wording);
  return (
    <TileFrame testID={testID} surface="dormant">
      <View className={`gap-0.5 ${live ? '' : 'mt-auto'}`}>
        <Text type="name" tone="muted" numberOfLines={3}>{name}</Text>
        <Text type="small" tone="muted">{t('state.removed')}</Text>
      </View>
      {live && (
        <View className="gap-1">
          <Button tight kind="primary" label={t('action.reconnect')} onPress={() => openReconnect(widget)} />
          <Button tight kind="raised" label={t('common.delete')} onPress={() => removeWithUndo(widget)} />
        </View>
      )}
    </TileFrame>
  );
}
