import type { Accessory } from '@/types/accessory';
import { foldText } from '../text/fold';

// Shorter ids first keeps the stand-in's `9.10` before its `10.10`.
const byId = (a: string, b: string): number => a.length - b.length || (a < b ? -1 : 1);

/** Numbers the accessories that share a name, a parent's name and a room. It goes by id, as HomeKit lists in no fixed order. */
export function numberTwins(accessories: Accessory[]): Accessory[] {
  const twins = new Map<string, string[]>();
  for (const { id, name, parentName, roomName } of accessories) {
    const key = foldText([name, parentName, roomName].join('\n'));
    twins.set(key, [...twins.get(key) ?? [], id]);
  }
  const groups = [...twins.values()].filter(ids => ids.length > 1);
  const numbers = new Map(groups.flatMap(ids => ids.sort(byId).map((id, index) => [id, index + 1])));
  return accessories.map(accessory => numbers.has(accessory.id) ? { ...accessory, name: `${accessory.name} ${numbers.get(accessory.id)}` } : accessory);
}
