import type { Accessory } from '@/types/accessory';
import { useState } from 'react';
import { useConnection } from '@/stores/connection-store';

/** Where the editor is in a run of tiles or rows. `next` is missing at the last. */
export type Walk = { place: number; total: number; next?: () => void };

type Stop<T> = { entry: T; accessory?: Accessory };

/** Goes through entries from `startId` on, past those whose accessory is gone. */
export function useWalk<T extends { id: string }>(entries: T[], startId: string, accessoryIdOf: (entry: T) => string | undefined): [Stop<T>?, Walk?] {
  const all = useConnection(connection => connection.accessories);
  // Taken once, so that neither a device's report nor a reload of the home disturbs the typing.
  const [stops] = useState(() => {
    const accessories = new Map(all.map(accessory => [accessory.id, accessory]));
    return entries
      .map((entry): Stop<T> => ({ entry, accessory: accessories.get(accessoryIdOf(entry) ?? '') }))
      .filter(({ entry, accessory }) => accessory !== undefined || accessoryIdOf(entry) === undefined);
  });
  const [index, setIndex] = useState(() => stops.findIndex(({ entry }) => entry.id === startId));
  const next = index + 1 < stops.length ? () => setIndex(index + 1) : undefined;
  return [stops[index], stops.length > 1 ? { place: index + 1, total: stops.length, next } : undefined];
}
