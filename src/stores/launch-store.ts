import type { Launch } from '@/types/settings';
import { openRecord } from '@/lib/storage/record';
import { launchSchema } from '@/types/settings';
import { createPersisted } from './persisted';

const firstLaunch: Launch = { onboarded: false };
const launch = createPersisted(firstLaunch);

export const useLaunch = launch.use;

export function openLaunch(): void {
  launch.open(openRecord<Launch>('launch', launchSchema, firstLaunch));
}

export function updateLaunch(change: Partial<Launch>): void {
  launch.update(current => ({ ...current, ...change }));
}

export function activeHomeId(): string {
  return useLaunch.getState().activeHomeId ?? '';
}
