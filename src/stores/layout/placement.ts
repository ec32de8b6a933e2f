import type { Accessory } from '@/types/accessory';
import type { Customization, LastKnown, Widget } from '@/types/layout';
import { hasPickedIcon } from '@/types/layout';

/** What widgets and phone items have in common. */
export type Placed = Customization & Pick<Widget, 'id' | 'homeId' | 'sortIndex' | 'lastKnown'>;

/** The id of the accessory, scene or group that an entry stands for. A clock has none. */
export type TargetOf<T> = (entry: T) => string | undefined;

export const inOrder = <T extends Placed>(entries: T[]): T[] => [...entries].sort((a, b) => a.sortIndex - b.sortIndex);

export function lastKnownOf({ name, roomName, category }: Accessory): LastKnown {
  return { name, roomName, category };
}

export function isSameAs(lastKnown: LastKnown | undefined, { name, roomName, category }: Accessory): boolean {
  return lastKnown?.name === name && lastKnown.roomName === roomName && lastKnown.category === category;
}

export function customizationOf({ customName, iconKey, iconPicked }: Customization): Customization {
  return { customName, iconKey, iconPicked };
}

/** Only what the person chose: a typed name, and a picked icon. */
export function choicesOf(customization: Customization): Customization {
  const { customName, iconKey } = customization;
  return { ...customName ? { customName } : {}, ...hasPickedIcon(customization) && { iconKey, iconPicked: true } };
}

export function patched<T extends { id: string }>(entries: T[], id: string, change: Partial<T>): T[] {
  return entries.map(entry => entry.id === id ? { ...entry, ...change } : entry);
}

/** The same array where nothing changed, so that nothing is saved or redrawn. */
export function mapped<T>(entries: T[], change: (entry: T) => T): T[] {
  const next = entries.map(change);
  return next.some((entry, index) => entry !== entries[index]) ? next : entries;
}

/** `id` takes the place of `ontoId`, and the others keep their order. */
export function movedOnto(order: string[], id: string, ontoId: string): string[] {
  const place = order.indexOf(ontoId);
  if (place < 0 || !order.includes(id))
    return order;
  const others = order.filter(other => other !== id);
  return [...others.slice(0, place), id, ...others.slice(place)];
}

/** Sorts and numbers the entries by `order`, which may name more than there are. */
export function arranged<T extends Placed>(entries: T[], order: string[]): T[] {
  const byId = new Map(entries.map(entry => [entry.id, entry]));
  return order.flatMap((id, sortIndex) => {
    const entry = byId.get(id);
    if (!entry)
      return [];
    return entry.sortIndex === sortIndex ? entry : { ...entry, sortIndex };
  });
}

/** The earlier layout keeps its places. It takes the names and icons chosen meanwhile, and what was added follows it. */
export function mergeLayouts<T extends Placed>(earlier: T[], meanwhile: T[], identify: (entry: T) => string): T[] {
  const merged = new Map(inOrder(earlier).map(entry => [entry.id, entry]));
  const counterparts = new Map(earlier.map(entry => [identify(entry), entry]));
  for (const entry of inOrder(meanwhile)) {
    const counterpart = counterparts.get(identify(entry));
    const joined = counterpart ? { ...counterpart, ...choicesOf(entry) } : entry;
    merged.set(joined.id, joined);
  }
  return arranged([...merged.values()], [...merged.keys()]);
}
