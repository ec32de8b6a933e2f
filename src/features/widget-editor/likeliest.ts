import type { Accessory } from '@/types/accessory';
import type { Customization, LastKnown } from '@/types/layout';
import { foldText } from '@/lib/text/fold';
import { categoryOf } from '@/types/layout';

export type Lost = Customization & { lastKnown?: LastKnown };

const points = { sameName: 8, sharedWords: 6, sameRoom: 3, namedByPerson: -4, shown: -1 };

const wordsOf = (text: string): string[] => foldText(text).split(/[\s\p{P}]+/u).filter(Boolean);

/** From 0 to 1. */
function overlap(some: string[], others: string[]): number {
  const all = new Set([...some, ...others]);
  return [...all].filter(word => some.includes(word) && others.includes(word)).length / Math.max(1, all.size);
}

/** The accessories of the lost one's type, likeliest first. `shownAs` gives the widget or phone item that one already has. */
export function likeliestFirst({ lastKnown, customName }: Lost, accessories: Accessory[], shownAs: (id: string) => Customization | undefined): Accessory[] {
  const category = categoryOf(lastKnown);
  const lostNames = [lastKnown?.name, customName].flatMap(name => name ? [wordsOf(name)] : []);
  const lostRoom = foldText(lastKnown?.roomName ?? '');

  function score({ id, name, plainName, roomName }: Accessory): number {
    const likeness = Math.max(0, ...lostNames.flatMap(lostName => [overlap(lostName, wordsOf(name)), overlap(lostName, wordsOf(plainName))]));
    const shown = shownAs(id);
    return likeness * points.sharedWords
      + Number(likeness === 1) * points.sameName
      + Number(foldText(roomName) === lostRoom) * points.sameRoom
      + Number(shown !== undefined) * points.shown
      + Number(Boolean(shown?.customName)) * points.namedByPerson;
  }

  const { compare } = new Intl.Collator(undefined, { numeric: true });
  return accessories
    .filter(accessory => category === undefined || accessory.category === category)
    .map(accessory => ({ accessory, score: score(accessory) }))
    .sort((a, b) => b.score - a.score || compare(a.accessory.name, b.accessory.name))
    .map(({ accessory }) => accessory);
}
