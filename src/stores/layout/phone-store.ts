import type { Undo } from './placed-list';
import type { Accessory } from '@/types/accessory';
import type { LastKnown, LightGroup, PhoneItem } from '@/types/layout';
import { randomUUID } from 'expo-crypto';
import { homeKey, openList } from '@/lib/storage/record';
import { lightGroupSchema, phoneItemSchema } from '@/types/layout';
import { activeHomeId } from '../launch-store';
import { createPersisted } from '../persisted';
import { withKnownNames } from './known-names';
import { createPlacedList } from './placed-list';
import { mapped, patched } from './placement';

const items = createPlacedList<PhoneItem>({
  name: 'phone-items',
  schema: phoneItemSchema,
  targetOf: item => item.targetId,
  pointAt: targetId => ({ targetId }),
});
const groups = createPersisted<LightGroup[]>([]);

/** What the user added to the phone, in its order. */
export const usePhoneItems = items.use;
export const useLightGroups = groups.use;

export const { update: updatePhoneItem, offerIcons: offerPhoneIcons } = items;

export type PhoneTarget = Pick<PhoneItem, 'targetType' | 'targetId'>;

/** Accessories, scenes and groups never share an id. */
export function findPhoneItem(list: PhoneItem[], { targetId }: Partial<PhoneTarget> & { targetId: string }): PhoneItem | undefined {
  return items.find(list, targetId);
}

export function openPhoneLayout(homeId: string): void {
  items.open(homeId);
  groups.open(openList<LightGroup>(homeKey(homeId, 'light-groups'), lightGroupSchema));
}

const withMemberNames = (group: LightGroup): LightGroup => withKnownNames(group, group.memberIds);

function updateGroups(change: (list: LightGroup[]) => LightGroup[]): void {
  groups.update(list => mapped(change(list), withMemberNames));
}

export function rememberInPhoneItems(accessories: Map<string, Accessory>): void {
  items.follow(accessories);
  updateGroups(list => list);
}

export function addPhoneItem(target: PhoneTarget, lastKnown?: LastKnown): void {
  items.add([{ ...target, lastKnown }]);
}

export function removePhoneItem({ id }: PhoneItem): Undo {
  return items.remove(id);
}

/** Returns the ids of the groups that changed. One that has both lights stays as it is. */
function swapMember(from: string, to: string, among: (group: LightGroup) => boolean = () => true): string[] {
  const changing = useLightGroups.getState().filter(group => among(group) && group.memberIds.includes(from) && !group.memberIds.includes(to));
  const swapped = (group: LightGroup): LightGroup => ({ ...group, memberIds: group.memberIds.map(id => id === from ? to : id) });
  updateGroups(list => mapped(list, group => changing.includes(group) ? swapped(group) : group));
  return changing.map(({ id }) => id);
}

/** The accessory also takes the lost one's place in its groups. */
export function reconnectPhoneItem({ id, targetId }: PhoneItem, accessory: Accessory): Undo {
  const restoreItem = items.reconnect(id, accessory);
  const groupIds = swapMember(targetId, accessory.id);
  return () => {
    restoreItem();
    swapMember(accessory.id, targetId, group => groupIds.includes(group.id));
  };
}

export function createLightGroup(fields: Pick<LightGroup, 'name' | 'memberIds'>): void {
  const id = randomUUID();
  updateGroups(list => [...list, { ...fields, id, homeId: activeHomeId() }]);
  addPhoneItem({ targetType: 'group', targetId: id });
}

export function updateLightGroup(id: string, change: Partial<LightGroup>): void {
  updateGroups(list => patched(list, id, change));
}

export function deleteLightGroup(item: PhoneItem): Undo {
  const removed = useLightGroups.getState().filter(group => group.id === item.targetId);
  const restoreItem = removePhoneItem(item);
  const without = (list: LightGroup[]): LightGroup[] => list.filter(group => group.id !== item.targetId);
  groups.update(without);
  return () => {
    restoreItem();
    groups.update(list => findPhoneItem(usePhoneItems.getState(), item) ? [...without(list), ...removed] : list);
  };
}
