import type { Accessory } from '@/types/accessory';
import { foldText } from '@/lib/text/fold';

export type ListLabel = { title: string; parent?: string };

/** Names for a list: the parent's beneath where it differs, and a number on entries that would still look the same. */
export function tellApart(accessories: Accessory[]): Map<string, ListLabel> {
  const twins = new Map<string, Accessory[]>();
  for (const accessory of accessories) {
    const key = foldText([accessory.name, accessory.parentName, accessory.roomName].join('\n'));
    twins.set(key, [...twins.get(key) ?? [], accessory]);
  }
  return new Map([...twins.values()].flatMap(group => group.map(({ id, name, parentName }, index): [string, ListLabel] => [
    id,
    { title: group.length > 1 ? `${name} ${index + 1}` : name, parent: parentName === name ? undefined : parentName },
  ])));
}
