import type { IconLibrary } from './icon-library';
import type { Accessory } from '@/types/accessory';
import { accessoryTypes } from '@/features/accessories/accessory-types';
import { fetchIconLibrary } from './icon-library';

/** The icon that a name calls for. Under Security the type's own icon stays, since it tells the state. */
export function autoIcon(library: IconLibrary, accessory: Accessory, name = accessory.plainName): string | undefined {
  const { section, icons } = accessoryTypes[accessory.category];
  return section === 'security' ? undefined : library.iconForName({ name, room: accessory.roomName, usual: icons(accessory.variant) });
}

/** Hands `offer` the icons, by id, that these newly added accessories start with. Adding never waits for the library. */
export function offerAutoIcons(accessories: Accessory[], offer: (iconKeys: Map<string, string>) => void): void {
  function offerFrom(library: IconLibrary): void {
    offer(new Map(accessories.flatMap((accessory) => {
      const iconKey = autoIcon(library, accessory);
      return iconKey ? [[accessory.id, iconKey] as const] : [];
    })));
  }
  // Without the library they keep their types' icons.
  fetchIconLibrary().then(offerFrom, () => {});
}
