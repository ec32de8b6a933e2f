type Naming = { knownNames?: Record<string, string> };

/** The names that the home had for its accessories and scenes when it was last loaded. */
let homeNames = new Map<string, string>();

export function noteHomeNames(things: { id: string; name: string }[]): void {
  homeNames = new Map(things.map(({ id, name }) => [id, name]));
}

/** Keeps the names of a widget's scenes or a group's lights, to show once the home lacks them. It is the same entry if they are known. */
export function withKnownNames<T extends Naming>(entry: T, ids: string[]): T {
  const before = entry.knownNames ?? {};
  const names = ids.flatMap((id) => {
    const name = homeNames.get(id) ?? before[id];
    return name === undefined ? [] : [[id, name] as const];
  });
  const known = names.length === Object.keys(before).length && names.every(([id, name]) => before[id] === name);
  return known ? entry : { ...entry, knownNames: Object.fromEntries(names) };
}
