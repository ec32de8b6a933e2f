import type * as z from 'zod/mini';
import type { StoreApi, UseBoundStore } from 'zustand';
import type { Placed, TargetOf } from './placement';
import type { Accessory } from '@/types/accessory';
import type { Customization, KeptCustomization } from '@/types/layout';
import { randomUUID } from 'expo-crypto';
import { homeKey, openList } from '@/lib/storage/record';
import { hasPickedIcon, keptCustomizationSchema } from '@/types/layout';
import { createPersisted } from '../persisted';
import { arranged, choicesOf, customizationOf, inOrder, isSameAs, lastKnownOf, mapped, mergeLayouts, movedOnto, patched } from './placement';

export type Undo = () => void;

type Unplaced<T> = Omit<T, 'id' | 'homeId' | 'sortIndex'>;

type Kind<T> = {
  /** The last part of its storage key. */
  name: string;
  schema: z.ZodMiniType<T>;
  targetOf: TargetOf<Unplaced<T>>;
  /** The fields that make an entry stand for this accessory. */
  pointAt: (accessoryId: string) => Partial<T>;
  /** What makes two entries without a target the same one. */
  identify?: (entry: T) => string;
  /** The fields that every change sets. */
  stamp?: () => Partial<T>;
  /** Brings up to date what else an entry remembers of the home. */
  refresh?: (entry: T) => T;
};

export type PlacedList<T> = {
  use: UseBoundStore<StoreApi<T[]>>;
  open: (homeId: string) => void;
  /** In constant time. */
  find: (entries: T[], targetId: string) => T | undefined;
  /** The name and icon that a target gets back when it is added again. */
  keptFor: (targetId: string) => Customization | undefined;
  /** Returns the new entries. A target that has one gets no second. */
  add: (drafts: Unplaced<T>[]) => T[];
  update: (id: string, change: Partial<T>) => void;
  remove: (id: string) => Undo;
  /** The entry takes the other's place, and the rest keep their order. */
  move: (id: string, ontoId: string) => void;
  /** Binds an entry to another accessory, in place of any entry that the accessory has. */
  reconnect: (id: string, accessory: Accessory) => Undo;
  /** Gives icons, by target id, to the entries that have none and whose icon nobody chose. */
  offerIcons: (iconKeys: Map<string, string>) => void;
  /** Follows renames and moves made in the Home app. It writes only when there is one. */
  follow: (accessories: Map<string, Accessory>) => void;
};

/** Builds a look-up once for each state of a list. */
function createFinder<T>(keyOf: TargetOf<T>): (entries: T[], key: string) => T | undefined {
  const indexes = new WeakMap<T[], Map<string | undefined, T>>();
  return (entries, key) => {
    const index = indexes.get(entries) ?? new Map(entries.map(entry => [keyOf(entry), entry]));
    indexes.set(entries, index);
    return index.get(key);
  };
}

/** A home's ordered entries with their names and icons: the tablet's widgets, or the phone's items. */
export function createPlacedList<T extends Placed>(kind: Kind<T>): PlacedList<T> {
  const { name, schema, targetOf, pointAt, identify, stamp, refresh = entry => entry } = kind;
  const list = createPersisted<T[]>([]);
  const kept = createPersisted<KeptCustomization[]>([]);
  const find = createFinder<T>(targetOf);
  const findKept = createFinder<KeptCustomization>(({ id }) => id);
  const identityOf = (entry: T): string => targetOf(entry) ?? identify?.(entry) ?? entry.id;

  // A removed entry's id stays in `order`, so that Undo finds its neighbours whatever has moved since.
  let opened = { homeId: '', order: [] as string[] };

  const entryWith = (id: string): T | undefined => list.use.getState().find(entry => entry.id === id);

  function entryFor(targetId: string | undefined): T | undefined {
    return targetId === undefined ? undefined : find(list.use.getState(), targetId);
  }

  function keptFor(targetId: string | undefined): Customization | undefined {
    const found = targetId === undefined ? undefined : findKept(kept.use.getState(), targetId);
    return found && customizationOf(found);
  }

  function keepCustomization(entry: T): void {
    const id = targetOf(entry);
    if (id === undefined)
      return;
    const before = findKept(kept.use.getState(), id);
    const worthKeeping = Boolean(entry.customName) || entry.iconKey !== undefined || hasPickedIcon(entry);
    const after = worthKeeping ? [{ ...before, id, ...customizationOf(entry) }] : [];
    if (before || worthKeeping)
      kept.update(all => [...all.filter(other => other !== before), ...after]);
  }

  /** Puts entries into their places, in place of any with the same id or target. */
  function put(...incoming: T[]): void {
    const displaced = incoming.map(entry => entryFor(targetOf(entry)));
    list.update(entries => arranged([...entries.filter(entry => !displaced.includes(entry)), ...incoming], opened.order));
  }

  /** An undo acts once, and only on the layout that it came from. */
  function undoing(restore: () => void): Undo {
    let origin: typeof opened | undefined = opened;
    return () => {
      if (origin === opened)
        restore();
      origin = undefined;
    };
  }

  /** If its target was added again meanwhile, that entry has the latest name and icon. */
  function returning(entry: T): T {
    const addedAgain = entryFor(targetOf(entry));
    return addedAgain ? { ...entry, ...customizationOf(addedAgain) } : entry;
  }

  function open(homeId: string): void {
    const record = openList(homeKey(homeId, name), schema, (earlier, meanwhile) => mergeLayouts(earlier, meanwhile, identityOf));
    const entries = inOrder(record.value);
    opened = { homeId, order: entries.map(({ id }) => id) };
    kept.open(openList<KeptCustomization>(homeKey(homeId, `${name}-kept`), keptCustomizationSchema));
    list.open({ ...record, value: entries });
  }

  function add(drafts: Unplaced<T>[]): T[] {
    const firstIndex = Math.floor(list.use.getState().at(-1)?.sortIndex ?? -1) + 1;
    const unique = new Map(drafts.map((draft, index) => [targetOf(draft) ?? index, draft]));
    const added = [...unique.values()].filter(draft => !entryFor(targetOf(draft))).map((draft, offset) => {
      const place = { id: randomUUID(), homeId: opened.homeId, sortIndex: firstIndex + offset };
      return { ...draft, ...keptFor(targetOf(draft)), ...place } as T;
    });
    opened.order = [...opened.order, ...added.map(({ id }) => id)];
    list.update(entries => added.length > 0 ? [...entries, ...added] : entries);
    return added;
  }

  function remove(id: string): Undo {
    const entry = entryWith(id);
    if (!entry)
      return () => {};
    keepCustomization(entry);
    list.update(entries => entries.filter(other => other !== entry));
    return undoing(() => put(returning(entry)));
  }

  function move(id: string, ontoId: string): void {
    opened.order = movedOnto(opened.order, id, ontoId);
    list.update(entries => arranged(patched(entries, id, stamp?.() ?? {}), opened.order));
  }

  function reconnect(id: string, accessory: Accessory): Undo {
    const lost = entryWith(id);
    const replaced = entryFor(accessory.id);
    if (!lost || lost === replaced)
      return () => {};
    // What was chosen for the accessory fills in only where the lost entry has no choice of its own.
    const choices = { ...choicesOf(replaced ?? keptFor(accessory.id) ?? {}), ...choicesOf(lost) };
    const lastKnown = { ...lost.lastKnown, ...lastKnownOf(accessory) };
    keepCustomization(lost);
    put({ ...lost, ...choices, ...pointAt(accessory.id), lastKnown, ...stamp?.() });
    return undoing(() => put(lost, ...replaced ? [replaced] : []));
  }

  function offerIcons(iconKeys: Map<string, string>): void {
    list.update(entries => mapped(entries, (entry) => {
      const iconKey = iconKeys.get(targetOf(entry) ?? '');
      return iconKey && entry.iconKey === undefined && !hasPickedIcon(entry) ? { ...entry, iconKey, iconPicked: false } : entry;
    }));
  }

  function follow(accessories: Map<string, Accessory>): void {
    list.update(entries => mapped(entries, (entry) => {
      const accessory = accessories.get(targetOf(entry) ?? '');
      const outdated = accessory && !isSameAs(entry.lastKnown, accessory);
      return refresh(outdated ? { ...entry, lastKnown: { ...entry.lastKnown, ...lastKnownOf(accessory) } } : entry);
    }));
  }

  function update(id: string, change: Partial<T>): void {
    list.update(entries => mapped(entries, entry => entry.id === id ? refresh({ ...entry, ...change, ...stamp?.() }) : entry));
  }

  return { use: list.use, open, find, keptFor, add, update, remove, move, reconnect, offerIcons, follow };
}
