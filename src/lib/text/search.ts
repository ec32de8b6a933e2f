import { foldText } from './fold';

export type Searchable = {
  names: (string | undefined)[];
  /** Such as the room and the type. */
  more: (string | undefined)[];
};

/** Finds the items that hold every word of a query, in any order. Matches by name lead, and an empty query finds all. */
export function createTextSearch<T>(items: T[], describe: (item: T) => Searchable): (query: string) => T[] {
  const index = items.map((item) => {
    const { names, more } = describe(item);
    return { item, names: foldText(names.join(' ')), all: foldText([...names, ...more].join(' ')) };
  });
  return (query) => {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    const holdsAll = (text: string): boolean => words.every(word => text.includes(word));
    const found = index.filter(({ all }) => holdsAll(all));
    return [...found.filter(({ names }) => holdsAll(names)), ...found.filter(({ names }) => !holdsAll(names))].map(({ item }) => item);
  };
}
