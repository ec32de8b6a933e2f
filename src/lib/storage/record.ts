import { createMMKV } from 'react-native-mmkv';
import * as z from 'zod/mini';

const FORMAT_VERSION = 1;

export const disk = createMMKV();

export type StorageProblem = 'unreadable' | 'newer' | 'partial';

export type StoredRecord<T> = {
  value: T;
  problem?: StorageProblem;
  /** Throws when the device has no room. */
  save: (value: T) => void;
};

const envelope = z.object({ version: z.number(), data: z.optional(z.unknown()) });

function decode<T>(text: string, schema: z.ZodMiniType<T>): { value: T } | { problem: StorageProblem } {
  try {
    const { version, data } = envelope.parse(JSON.parse(text));
    return version > FORMAT_VERSION ? { problem: 'newer' } : { value: schema.parse(data) };
  }
  catch {
    return { problem: 'unreadable' };
  }
}

/** Opening never writes. What can't be used stays untouched under its key, and work goes on under `<key>+`. */
export function openRecord<T>(key: string, schema: z.ZodMiniType<T>, initial: T): StoredRecord<T> {
  const text = disk.getString(key);
  const result = text === undefined ? { value: initial } : decode(text, schema);
  if ('value' in result)
    return { value: result.value, save: data => disk.set(key, JSON.stringify({ version: FORMAT_VERSION, data })) };

  const spareKey = `${key}+`;
  const spare = openRecord(spareKey, schema, initial);
  return disk.contains(spareKey) ? spare : { ...spare, problem: result.problem };
}

/** A damaged entry costs only itself, and is written back as it was found. */
export function openList<T extends { id: string }>(key: string, schema: z.ZodMiniType<T>): StoredRecord<T[]> {
  const record = openRecord(key, z.array(z.unknown()), []);
  const valid = new Map<string, T>();
  const damaged: unknown[] = [];
  for (const entry of record.value) {
    const { data } = schema.safeParse(entry);
    if (data && !valid.has(data.id))
      valid.set(data.id, data);
    else
      damaged.push(entry);
  }
  return {
    value: [...valid.values()],
    problem: record.problem ?? (damaged.length > 0 ? 'partial' : undefined),
    save: entries => record.save([...entries, ...damaged]),
  };
}

// MMKV's keys can't hold a backslash on the web.
export const homeKey = (homeId: string, name: string): string => `home/${encodeURIComponent(homeId)}/${name}`;
