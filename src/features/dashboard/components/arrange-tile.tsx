import type { ComponentType, ReactNode } from 'react';
import type { Widget } from '@/types/layout';
import { memo } from 'react';
import { View } from 'react-native';
import { DiscButton } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { updateWidget } from '@/stores/layout/widget-store';
import { useLiveAccessories } from '@/stores/live';
import { customizeWidget, removeWithUndo, widgetName } from '../widget-actions';
import { WidgetTile } from './widget-tile';

type Props = { Handle: ComponentType<{ children: ReactNode }>; widget: Widget; width: number; first: boolean; last: boolean; onMove: (id: string, by: 1 | -1) => void };

/** A tile in edit mode. It is the handle for dragging; the arrows reorder it without a drag. */
export const ArrangeTile = memo(({ Handle, widget, width, first, last, onMove }: Props): ReactNode => {
  const wording = useWording();
  const { t } = wording;
  const { id, pinned, accessoryId } = widget;
  const removed = useLiveAccessories(accessories => accessoryId !== undefined && !accessories[accessoryId]);
  const name = widgetName(widget, wording);
  return (
    <View className="rounded-xl bg-well">
      <Handle>
        <View className="web:cursor-grab"><WidgetTile widget={widget} width={width} /></View>
      </Handle>
      <View className="absolute top-2 right-2 flex-row gap-1">
        <DiscButton glyph="arrow-left" label={t('arrange.earlier', { name })} disabled={first} onPress={() => onMove(id, -1)} />
        <DiscButton glyph="arrow-right" label={t('arrange.later', { name })} disabled={last} onPress={() => onMove(id, 1)} />
      </View>
      <View className="flex-row justify-evenly py-0.5">
        <DiscButton kind={pinned ? 'primary' : 'link'} glyph={pinned ? 'pin' : 'pin-outline'} label={t(pinned ? 'arrange.unpin' : 'arrange.pin', { name })} onPress={() => updateWidget(id, { pinned: !pinned })} />
        <DiscButton kind="link" glyph="pencil-outline" label={t('arrange.customize', { name })} disabled={removed} onPress={() => customizeWidget(widget)} />
        <DiscButton kind="danger" glyph="trash-can-outline" label={t('arrange.remove', { name })} onPress={() => removeWithUndo(widget)} />
      </View>
    </View>
  );
});
