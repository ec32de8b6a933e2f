import { useShallow } from 'zustand/react/shallow';
import { usePhoneItems } from '@/stores/layout/phone-store';
import { useWidgets } from '@/stores/layout/widget-store';

/** The accessories that have a widget or a phone item, in their order. Only these are spoken of. */
export function usePlacedIds(): string[] {
  const onTablet = useWidgets(useShallow(widgets => widgets.flatMap(widget => widget.accessoryId ?? [])));
  const onPhone = usePhoneItems(useShallow(items => items.flatMap(item => item.targetType === 'accessory' ? item.targetId : [])));
  return onTablet.length > 0 ? onTablet : onPhone;
}
