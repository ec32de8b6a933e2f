import type { Accessory } from '@/types/accessory';
import type { LastKnown, LightGroup, PhoneItem } from '@/types/layout';
import { randomUUID } from 'expo-crypto';
import { homeKey, openList } from '@/lib/storage/record';
import { lightGroupSchema, phoneItemSchema } from '@/types/layout';
import { activeHomeId } from '../launch-store';
import { createPersisted } from '../persisted';
import { appended, bySortIndex, inOrder, patched, rememberAccessories } from './placement';

const items = createPersisted<PhoneItem[]>([]);
const groups = createPersisted<LightGroup[]>([]);

/** What the user added to the phone, in its order. */
export const usePhoneItems = items.use;
export const useLightGroups = groups.use;

export type PhoneTarget = Pick<PhoneItem, 'targetType' | 'targetId'>;

export function findPhoneItem(list: PhoneItem[], { targetType, targetId }: PhoneTarget): PhoneItem | undefined {
  return list.find(item => item.targetId === targetId && item.targetType === targetType);
}

export function openPhoneLayout(homeId: string): void {
  items.open(inOrder(openList<PhoneItem>(homeKey(homeId, 'phone-items'), phoneItemSchema)));
  groups.open(openList<LightGroup>(homeKey(homeId, 'light-groups'), lightGroupSchema));
}

export function addPhoneItem(target: PhoneTarget, lastKnown?: LastKnown): void {
  items.update(list => findPhoneItem(list, target) ? list : appended(list, [{ ...target, lastKnown }]));
}

export function updatePhoneItem(id: string, change: Partial<PhoneItem>): void {
  items.update(list => patched(list, id, change));
}

/** Returns the undo, which puts the item back with its name and icon. */
export function removePhoneItem(item: PhoneItem): () => void {
  items.update(list => list.filter(({ id }) => id !== item.id));
  return () => items.update((list) => {
    const addedAgain = findPhoneItem(list, item);
    return item.homeId === activeHomeId() ? [item, ...list.filter(other => other !== addedAgain)].sort(bySortIndex) : list;
  });
}

export function createLightGroup(fields: Pick<LightGroup, 'name' | 'memberIds'>): void {
  const id = randomUUID();
  groups.update(list => [...list, { ...fields, id, homeId: activeHomeId() }]);
  addPhoneItem({ targetType: 'group', targetId: id });
}

export function updateLightGroup(id: string, change: Partial<LightGroup>): void {
  groups.update(list => patched(list, id, change));
}

/** Returns the undo. */
export function deleteLightGroup(item: PhoneItem): () => void {
  const removed = useLightGroups.getState().filter(group => group.id === item.targetId);
  const restoreItem = removePhoneItem(item);
  const without = (list: LightGroup[]): LightGroup[] => list.filter(group => group.id !== item.targetId);
  groups.update(without);
  return () => {
    groups.update(list => item.homeId === activeHomeId() ? [...without(list), ...removed] : list);
    restoreItem();
  };
}

export function rememberInPhoneItems(accessories: Map<string, Accessory>): void {
  rememberAccessories(items, item => item.targetType === 'accessory' ? accessories.get(item.targetId) : undefined);
}
