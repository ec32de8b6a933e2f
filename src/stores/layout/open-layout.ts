import type { Accessory } from '@/types/accessory';
import type { Scene } from '@/types/home';
import { withdrawUndos } from '@/components/ui';
import { isTablet } from '@/lib/form-factor';
import { noteHomeNames } from './known-names';
import { openPhoneLayout, rememberInPhoneItems } from './phone-store';
import { openWidgets, rememberInWidgets } from './widget-store';

/** Opens the home's layout for this kind of device. What could be undone belonged to the layout before it. */
export function openLayout(homeId: string): void {
  withdrawUndos();
  if (isTablet)
    openWidgets(homeId);
  else
    openPhoneLayout(homeId);
}

/** Keeps the last-known names, rooms and categories up to date, for when the home no longer has them. */
export function rememberAccessories(accessories: Accessory[], scenes: Scene[]): void {
  const byId = new Map(accessories.map(accessory => [accessory.id, accessory]));
  noteHomeNames([...accessories, ...scenes]);
  rememberInWidgets(byId);
  rememberInPhoneItems(byId);
}
