import type { Filter } from './widget-kinds';
import type { Wording } from '@/lib/i18n';
import type { Widget } from '@/types/layout';
import { offerUndo, openSheet } from '@/components/ui';
import { ReconnectSheet } from '@/features/widget-editor/reconnect-sheet';
import { useWording } from '@/lib/i18n';
import { reconnectWidget, removeWidget, useWidgets } from '@/stores/layout/widget-store';
import { WidgetEditor } from './components/widget-editor';
import { isUnder } from './widget-kinds';

export function widgetName({ customName, kind, lastKnown }: Widget, { t }: Wording): string {
  return customName || (kind === 'accessory' ? lastKnown?.name ?? t('state.unknown') : t(`widget.${kind}`));
}

/** Next goes on through the tiles under `filter`. */
export function customizeWidget(widget: Widget, filter: Filter = 'overview'): void {
  const widgets = useWidgets.getState().filter(other => other.id === widget.id || isUnder(filter, other));
  openSheet(<WidgetEditor widgets={widgets} startId={widget.id} />);
}

export function openReconnect(widget: Widget): void {
  openSheet(<ReconnectSheet lost={widget} reconnect={accessory => reconnectWidget(widget.id, accessory)} />);
}

export function removeWithUndo(widget: Widget): void {
  offerUndo(widgetName(widget, useWording.getState()), removeWidget(widget));
}
