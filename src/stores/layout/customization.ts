import type { Accessory } from '@/types/accessory';
import type { Scene } from '@/types/home';
import type { Customization, PhoneItem, Widget } from '@/types/layout';
import { usePhoneItems } from './phone-store';
import { useWidgets } from './widget-store';

// Only this device's own layout is ever opened, so at most one of the two lists has entries.
const inWidgets = (list: Widget[], id: string): Customization | undefined => list.find(widget => widget.accessoryId === id);
const inPhoneItems = (list: PhoneItem[], id: string): Customization | undefined => list.find(item => item.targetId === id);

export function useCustomization(id: string): Customization | undefined {
  const widget = useWidgets(list => inWidgets(list, id));
  const item = usePhoneItems(list => inPhoneItems(list, id));
  return widget ?? item;
}

/** The name that the user knows an accessory or scene by. */
export function displayName({ id, name }: Accessory | Scene): string {
  return (inWidgets(useWidgets.getState(), id) ?? inPhoneItems(usePhoneItems.getState(), id))?.customName || name;
}
