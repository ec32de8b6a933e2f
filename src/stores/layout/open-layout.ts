import type { Accessory } from '@/types/accessory';
import type { Scene } from '@/types/home';
import { isTablet } from '@/lib/form-factor';
import { noteHomeNames } from './known-names';
import { openPhoneLayout, rememberInPhoneItems } from './phone-store';
import { openWidgets, rememberInWidgets } from './widget-store';

/** Opens the home's layout for this kind of device. */
export function openLayout(homeId: string): void {
  if (isTablet)
    openWidgets(homeId);
  else
    openPhoneLayout(homeId);
}

/** Keeps the last-known names, rooms and categories up to date, for when the home no longer has them. */
export function rememberAccessories(accessories: Accessory[], scenes: Scene[] = []): void {
  const byId = new Map(accessories.map(accessory => [accessory.id, accessory]));
  noteHomeNames([...accessories, ...scenes]);
  rememberInWidgets(byId);
  rememberInPhoneItems(byId);
}
