import * as z from 'zod/mini';
import { recordFault } from '../faults';
import { readText, removeText, storedKeys, writeText } from './disk';

const FORMAT_VERSION = 1;

/** `merged`: a record that couldn't be used opens again, and the work done beside it has been put into it. */
export type StorageProblem = 'unreadable' | 'newer' | 'partial' | 'merged';

export type StoredRecord<T> = {
  value: T;
  problem?: StorageProblem;
  /** The user has read of the problem, and isn't told of the same one again. */
  acknowledge: () => void;
  /** False if the device refused. It is then tried again until it succeeds. */
  save: (value: T) => boolean;
};

/** Joins a record with the work that was done while it couldn't be used. */
export type Merge<T> = (earlier: T, meanwhile: T) => T;

/** `evidence` is the damaged text, which tells one fault from the next. */
type Fault = { problem: StorageProblem; evidence?: string };

type Slot<T> = { key: string; stored?: { value: T }; fault?: Fault };

const envelope = z.object({ version: z.number(), data: z.optional(z.unknown()) });

function readSlot<T>(key: string, schema: z.ZodMiniType<T>): Slot<T> {
  let text: string | undefined;
  try {
    text = readText(key);
    if (text === undefined)
      return { key };
    const { version, data } = envelope.parse(JSON.parse(text));
    return version > FORMAT_VERSION ? { key, fault: { problem: 'newer', evidence: text } } : { key, stored: { value: schema.parse(data) } };
  }
  catch (error) {
    recordFault('load', error, key);
    return { key, fault: { problem: 'unreadable', evidence: text } };
  }
}

/** The keys that hold work done beside a record, oldest first, and one that is still free. */
function sparesOf(key: string): { taken: string[]; free: string } {
  try {
    const taken = storedKeys().filter(other => other.startsWith(`${key}+`)).sort();
    return { taken, free: `${taken.at(-1) ?? key}+` };
  }
  catch {
    // Any of the usual keys may hold work.
    return { taken: [], free: `${key}+${Date.now()}` };
  }
}

function fingerprint(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++)
    hash = (Math.imul(hash, 31) + text.charCodeAt(index)) | 0;
  return `${text.length}:${hash}`;
}

const encode = (data: unknown): string => JSON.stringify({ version: FORMAT_VERSION, data });

/** Reports a fault at every launch until the user acknowledges it, and not after. */
function reportOnce(key: string, fault: Fault | undefined): Pick<StoredRecord<unknown>, 'problem' | 'acknowledge'> {
  const toldKey = `${key}/told`;
  const told = readSlot(toldKey, z.string()).stored?.value;
  const mark = fault?.evidence === undefined ? undefined : fingerprint(fault.evidence);
  if (told !== undefined && told !== mark)
    removeText(toldKey);
  return {
    problem: mark !== undefined && told === mark ? undefined : fault?.problem,
    acknowledge: () => mark !== undefined && writeText(toldKey, encode(mark)),
  };
}

type Opened<T> = Pick<StoredRecord<T>, 'value' | 'save'> & { fault?: Fault };

/** What can't be used stays untouched under its key, and work goes on under a spare one until it can. */
function openSlots<T>(key: string, schema: z.ZodMiniType<T>, initial: T, merge: Merge<T>): Opened<T> {
  const spares = sparesOf(key);
  const slots = [key, ...spares.taken].map(slotKey => readSlot(slotKey, schema));
  const [working, ...others] = slots.filter(slot => !slot.fault);
  const save = (value: T): boolean => writeText(working?.key ?? spares.free, encode(value));

  const [first = initial, ...later] = slots.flatMap(({ stored }) => stored ? [stored.value] : []);
  const value = later.reduce((earlier, meanwhile) => merge(earlier, meanwhile), first);
  if (others.length === 0)
    return { value, save, fault: slots.find(slot => slot.fault)?.fault };
  save(value);
  others.forEach(slot => removeText(slot.key));
  return { value, save, fault: { problem: 'merged' } };
}

/** It never throws. Without `merge`, work done beside the record replaces it. */
export function openRecord<T>(key: string, schema: z.ZodMiniType<T>, initial: T, merge: Merge<T> = (_, meanwhile) => meanwhile): StoredRecord<T> {
  const { fault, ...record } = openSlots(key, schema, initial, merge);
  return { ...record, ...reportOnce(key, fault) };
}

type Entry = { id: string };

function sortOut<T extends Entry>(entries: unknown[], schema: z.ZodMiniType<T>): { valid: T[]; damaged: unknown[] } {
  const valid = new Map<string, T>();
  const damaged: unknown[] = [];
  for (const entry of entries) {
    const { data } = schema.safeParse(entry);
    if (data && !valid.has(data.id))
      valid.set(data.id, data);
    else
      damaged.push(entry);
  }
  return { valid: [...valid.values()], damaged };
}

function mergeById<T extends Entry>(earlier: T[], meanwhile: T[]): T[] {
  return [...new Map([...earlier, ...meanwhile].map(entry => [entry.id, entry])).values()];
}

/** A damaged entry costs only itself, and is written back as it was found. */
export function openList<T extends Entry>(key: string, schema: z.ZodMiniType<T>, merge: Merge<T[]> = mergeById): StoredRecord<T[]> {
  const record = openSlots(key, z.array(z.unknown()), [], (earlierEntries, laterEntries) => {
    const earlier = sortOut(earlierEntries, schema);
    const later = sortOut(laterEntries, schema);
    return [...merge(earlier.valid, later.valid), ...earlier.damaged, ...later.damaged];
  });
  const { valid, damaged } = sortOut(record.value, schema);
  const partial: Fault | undefined = damaged.length > 0 ? { problem: 'partial', evidence: JSON.stringify(damaged) } : undefined;
  return { value: valid, save: entries => record.save([...entries, ...damaged]), ...reportOnce(key, record.fault ?? partial) };
}

// MMKV's keys can't hold a backslash on the web.
export const homeKey = (homeId: string, name: string): string => `home/${encodeURIComponent(homeId)}/${name}`;
