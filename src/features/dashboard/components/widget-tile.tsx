import type { ReactNode } from 'react';
import type { Widget } from '@/types/layout';
import { memo, use } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Text } from '@/components/ui';
import { AccessoryTile } from '@/features/accessories/accessory-tile';
import { TileFrame } from '@/features/accessories/common/tile-frame';
import { TileWidthContext } from '@/features/accessories/common/tile-width';
import { useWording } from '@/lib/i18n';
import { useLiveAccessory } from '@/stores/live';
import { FilterContext } from '../filter-context';
import { customizeWidget, widgetName } from '../widget-actions';
import { plainKinds } from '../widget-kinds';
import { RemovedTile } from './removed-tile';

type Props = { widget: Widget };

function Content({ widget }: Props): ReactNode {
  const { t } = useWording();
  const accessory = useLiveAccessory(widget.accessoryId);
  const filter = use(FilterContext);
  const onCustomize = (): void => customizeWidget(widget, filter);

  if (widget.kind !== 'accessory') {
    const { Tile } = plainKinds[widget.kind];
    return <Tile widget={widget} testID={`widget:${widget.kind}`} customize={{ label: t('editor.title'), onPress: onCustomize }} />;
  }
  const testID = `tile:${widget.accessoryId}`;
  return accessory
    ? <AccessoryTile accessory={accessory} name={widget.customName || accessory.name} iconKey={widget.iconKey} testID={testID} onCustomize={onCustomize} />
    : <RemovedTile widget={widget} testID={testID} />;
}

function BrokenTile({ widget, retry }: Props & { retry: () => void }): ReactNode {
  const wording = useWording();
  return (
    <TileFrame surface="dormant" onPress={retry}>
      <Text type="name" tone="muted">{widgetName(widget, wording)}</Text>
      <Text type="small" tone="muted">{wording.t('dashboard.brokenTile')}</Text>
    </TileFrame>
  );
}

/** A fault in one tile costs only that tile. */
export const WidgetTile = memo(({ widget, width }: Props & { width: number }): ReactNode => (
  <TileWidthContext value={width}>
    <ErrorBoundary resetKeys={[widget]} fallbackRender={({ resetErrorBoundary }) => <BrokenTile widget={widget} retry={resetErrorBoundary} />}>
      <Content widget={widget} />
    </ErrorBoundary>
  </TileWidthContext>
));
