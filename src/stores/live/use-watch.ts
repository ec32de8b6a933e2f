import { useEffect } from 'react';
import { watchAccessories } from './sync';

/** Keeps these accessories up to date while the component is mounted. */
export function useWatch(ids: string[]): void {
  const key = ids.join('\n');
  useEffect(() => key ? watchAccessories(key.split('\n')) : undefined, [key]);
}
