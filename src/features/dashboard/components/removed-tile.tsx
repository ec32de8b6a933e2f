import type { ReactNode } from 'react';
import type { Widget } from '@/types/layout';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { TileFrame } from '@/features/accessories/common/tile-frame';
import { useTileMode } from '@/features/accessories/common/tile-mode';
import { useSuccessor } from '@/features/accessories/use-successor';
import { useWording } from '@/lib/i18n';
import { updateWidget, useWidgets } from '@/stores/layout/widget-store';
import { removeWithUndo, widgetName } from '../widget-actions';

export function RemovedTile({ widget, testID }: { widget: Widget; testID: string }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const live = useTileMode() === 'live';
  const successor = useSuccessor(widget.lastKnown, useWidgets().map(({ accessoryId }) => accessoryId));
  return (
    <TileFrame testID={testID} surface="dormant">
      <View className="gap-0.5">
        <Text type="name" tone="muted" numberOfLines={3}>{widgetName(widget, wording)}</Text>
        <Text type="small" tone="muted">{t('state.removed')}</Text>
      </View>
      {live && (
        <View className="gap-1">
          {successor && <Button tight kind="primary" label={t('action.reconnect')} onPress={() => updateWidget(widget.id, { accessoryId: successor.id })} />}
          <Button tight kind="raised" label={t('common.delete')} onPress={() => removeWithUndo(widget)} />
        </View>
      )}
    </TileFrame>
  );
}
