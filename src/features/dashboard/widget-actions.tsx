import type { Wording } from '@/lib/i18n';
import type { Widget } from '@/types/layout';
import { offerUndo, openSheet } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { removeWidget } from '@/stores/layout/widget-store';
import { WidgetEditor } from './components/widget-editor';

export function widgetName({ customName, kind, lastKnown }: Widget, { t }: Wording): string {
  return customName || (kind === 'accessory' ? lastKnown?.name ?? t('state.unknown') : t(`widget.${kind}`));
}

export function customizeWidget(widget: Widget): void {
  openSheet(<WidgetEditor widget={widget} ownName={widgetName({ ...widget, customName: undefined }, useWording.getState())} />);
}

export function removeWithUndo(widget: Widget): void {
  offerUndo(widgetName(widget, useWording.getState()), removeWidget(widget));
}
