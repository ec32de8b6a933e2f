import type { ComponentType, ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Widget } from '@/types/layout';
import { memo, use } from 'react';
import { View } from 'react-native';
import { Button, DiscButton, Glyph } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { updateWidget } from '@/stores/layout/widget-store';
import { useLiveAccessories } from '@/stores/live';
import { FilterContext } from '../filter-context';
import { customizeWidget, openReconnect, removeWithUndo, widgetName } from '../widget-actions';
import { WidgetTile } from './widget-tile';

type Props = {
  Handle: ComponentType<{ children: ReactNode }>;
  widget: Widget;
  width: number;
  /** Its row's height. A tile that needs more takes it, and tells `onTaller`. */
  height: number;
  first: boolean;
  last: boolean;
  onStep: (id: string, by: 1 | -1) => void;
  onTaller: (id: string, height: number) => void;
};

/** A tile in edit mode, between two bars of buttons that cover none of it. The tile is the handle for dragging; the arrows move it without a drag. */
export const ArrangeTile = memo(({ Handle, widget, width, height, first, last, onStep, onTaller }: Props): ReactNode => {
  const wording = useWording();
  const { t } = wording;
  const { id, pinned, accessoryId } = widget;
  const removed = useLiveAccessories(accessories => accessoryId !== undefined && !accessories[accessoryId]);
  const filter = use(FilterContext);
  const name = widgetName(widget, wording);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.height > height + 1)
      onTaller(id, layout.height);
  }

  return (
    <View className="rounded-xl bg-well web:cursor-grab" style={{ width, minHeight: height }} onLayout={onLayout}>
      <Handle>
        <View className="grow flex-row pt-11">
          <Glyph name="drag-horizontal" tone="muted" className="absolute inset-x-0 top-2.5" />
          <WidgetTile widget={widget} width={width} />
        </View>
      </Handle>
      <DiscButton
        kind="link"
        glyph="arrow-left"
        label={t('arrange.earlier', { name })}
        disabled={first}
        onPress={() => onStep(id, -1)}
        className="absolute top-0 left-1"
      />
      <DiscButton
        kind="link"
        glyph="arrow-right"
        label={t('arrange.later', { name })}
        disabled={last}
        onPress={() => onStep(id, 1)}
        className="absolute top-0 right-1"
      />
      {removed && (
        <Button
          tight
          kind="primary"
          label={t('action.reconnect')}
          aria-label={t('arrange.reconnect', { name })}
          onPress={() => openReconnect(widget)}
          className="mx-1 mt-1"
        />
      )}
      <View className="flex-row justify-between px-1 py-0.5">
        <DiscButton
          kind={pinned ? 'primary' : 'link'}
          glyph={pinned ? 'pin' : 'pin-outline'}
          label={t(pinned ? 'arrange.unpin' : 'arrange.pin', { name })}
          onPress={() => updateWidget(id, { pinned: !pinned })}
        />
        {!removed && <DiscButton kind="link" glyph="pencil-outline" label={t('arrange.customize', { name })} onPress={() => customizeWidget(widget, filter)} />}
        <DiscButton kind="danger" glyph="trash-can-outline" label={t('arrange.remove', { name })} onPress={() => removeWithUndo(widget)} />
      </View>
    </View>
  );
});
