import type { Section } from '@/features/accessories/accessory-types';
import type { Titled } from '@/features/accessories/by-room';
import type { Wording } from '@/lib/i18n';
import type { PhoneTarget } from '@/stores/layout/phone-store';
import type { Accessory, Variant } from '@/types/accessory';
import type { Scene } from '@/types/home';
import type { LastKnown, LightGroup, PhoneItem } from '@/types/layout';
import type { Settings } from '@/types/settings';
import { accessoryTypes, sections } from '@/features/accessories/accessory-types';
import { byRoom } from '@/features/accessories/by-room';
import { lastKnownOf } from '@/stores/layout/placement';
import { parentLabel } from '@/types/accessory';
import { categoryOf } from '@/types/layout';

/** One row of the phone's lists. */
export type PhoneEntry = PhoneTarget & {
  lastKnown: LastKnown;
  /** The name in the Home app, numbered where two would look the same. */
  title: string;
  parent?: string;
  variant?: Variant;
};

export type Grouping = NonNullable<Settings['phoneGrouping']>;

export const entryKey = ({ targetType, targetId }: PhoneTarget): string => `${targetType}:${targetId}`;

/** Every accessory and scene of the home. */
export function homeEntries(accessories: Accessory[], scenes: Scene[]): PhoneEntry[] {
  return [
    ...accessories.map((accessory): PhoneEntry => ({
      targetType: 'accessory',
      targetId: accessory.id,
      lastKnown: lastKnownOf(accessory),
      title: accessory.name,
      parent: parentLabel(accessory),
      variant: accessory.variant,
    })),
    ...scenes.map(({ id, name }): PhoneEntry => ({ targetType: 'scene', targetId: id, lastKnown: { name, roomName: '' }, title: name })),
  ];
}

/** What the user added, whether or not the home still has it. A group is in a room if all its lights are. */
export function addedEntries(items: PhoneItem[], groups: LightGroup[], all: PhoneEntry[]): PhoneEntry[] {
  const known = new Map(all.map(entry => [entryKey(entry), entry]));
  return items.flatMap(({ targetType, targetId, lastKnown = { name: '', roomName: '' } }): PhoneEntry[] => {
    if (targetType !== 'group')
      return [known.get(entryKey({ targetType, targetId })) ?? { targetType, targetId, lastKnown, title: lastKnown.name }];
    return groups.filter(({ id }) => id === targetId).map(({ name, memberIds }) => {
      const [room = '', another] = new Set(memberIds.flatMap(id => known.get(entryKey({ targetType: 'accessory', targetId: id }))?.lastKnown.roomName ?? []));
      return { targetType, targetId, title: name, lastKnown: { name, roomName: another === undefined ? room : '', category: 'light' } };
    });
  });
}

/** A removed accessory of a type that this release doesn't know is filed under Info. */
export function sectionOf({ targetType, lastKnown }: PhoneEntry): Section {
  if (targetType === 'scene')
    return 'scenes';
  const category = categoryOf(lastKnown);
  return category ? accessoryTypes[category].section : 'info';
}

export function grouped(entries: PhoneEntry[], grouping: Grouping, wording: Wording): Titled<PhoneEntry>[] {
  function under(section: Section): Titled<PhoneEntry> {
    return { title: wording.t(`section.${section}`), entries: entries.filter(entry => sectionOf(entry) === section) };
  }
  const lists = grouping === 'category'
    ? sections.map(under)
    : [...byRoom(entries.filter(entry => sectionOf(entry) !== 'scenes'), entry => entry.lastKnown.roomName, wording), under('scenes')];
  return lists.filter(list => list.entries.length > 0);
}
