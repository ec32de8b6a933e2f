import type { Accessory } from '@/types/accessory';
import type { Scene } from '@/types/home';
import type { Customization } from '@/types/layout';
import { findPhoneItem, usePhoneItems } from './phone-store';
import { findWidget, useWidgets } from './widget-store';

// Only this device's own layout is ever opened, so at most one of the two lists has entries.

/** The widget or phone item of an accessory or scene, if it has one. */
export function useCustomization(id: string): Customization | undefined {
  const widget = useWidgets(list => findWidget(list, id));
  const item = usePhoneItems(list => findPhoneItem(list, { targetId: id }));
  return widget ?? item;
}

export function currentCustomization(id: string): Customization | undefined {
  return findWidget(useWidgets.getState(), id) ?? findPhoneItem(usePhoneItems.getState(), { targetId: id });
}

/** The name that the user knows an accessory or scene by. */
export function displayName({ id, name }: Accessory | Scene): string {
  return currentCustomization(id)?.customName || name;
}
