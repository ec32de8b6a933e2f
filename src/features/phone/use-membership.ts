import type { PhoneEntry } from './phone-entries';
import type { PhoneItem } from '@/types/layout';
import { offerUndo } from '@/components/ui';
import { offerAutoIcons } from '@/features/widget-editor/auto-icon';
import { useConnection } from '@/stores/connection-store';
import { addPhoneItem, findPhoneItem, offerPhoneIcons, removePhoneItem, usePhoneItems } from '@/stores/layout/phone-store';

/** An entry's place on the phone's home, if it has one, and the way to give or take that. */
export function useMembership({ targetType, targetId, lastKnown, title }: PhoneEntry): { item?: PhoneItem; name: string; toggle: () => void } {
  const item = usePhoneItems(items => findPhoneItem(items, { targetType, targetId }));
  const name = item?.customName || title;

  function add(): void {
    addPhoneItem({ targetType, targetId }, lastKnown);
    offerAutoIcons(useConnection.getState().accessories.filter(({ id }) => id === targetId), offerPhoneIcons);
  }

  function toggle(): void {
    if (item)
      offerUndo(name, removePhoneItem(item));
    else
      add();
  }

  return { item, name, toggle };
}
