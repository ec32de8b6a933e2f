import type { PhoneEntry } from './phone-entries';
import type { PhoneItem } from '@/types/layout';
import { offerUndo } from '@/components/ui';
import { addPhoneItem, findPhoneItem, removePhoneItem, usePhoneItems } from '@/stores/layout/phone-store';

/** An entry's place on the phone's home, if it has one, and the way to give or take that. */
export function useMembership({ targetType, targetId, lastKnown, title }: PhoneEntry): { item?: PhoneItem; name: string; toggle: () => void } {
  const item = usePhoneItems(items => findPhoneItem(items, { targetType, targetId }));
  const name = item?.customName || title;

  function toggle(): void {
    if (item)
      offerUndo(name, removePhoneItem(item));
    else
      addPhoneItem({ targetType, targetId }, lastKnown);
  }

  return { item, name, toggle };
}
