import type { ReactNode } from 'react';
import type { Widget } from '@/types/layout';
import { View } from 'react-native';
import { PageScroll, useGrowingCount } from '@/components/ui';
import { TILE_GAP, useTileWidths } from '../use-tile-widths';
import { WidgetTile } from './widget-tile';

const TILES_PER_FRAME = 12;

export function TileGrid({ widgets, listKey }: { widgets: Widget[]; listKey: string }): ReactNode {
  const { widthOf, screenful } = useTileWidths();
  const count = useGrowingCount(widgets.length, screenful, TILES_PER_FRAME, listKey);
  return (
    <PageScroll listKey={listKey}>
      <View className="flex-row flex-wrap" style={{ gap: TILE_GAP }}>
        {widgets.slice(0, count).map(widget => <WidgetTile key={widget.id} widget={widget} width={widthOf(widget)} />)}
      </View>
    </PageScroll>
  );
}
