import type { StoreApi, UseBoundStore } from 'zustand';
import type { StorageProblem, StoredRecord } from '@/lib/storage/record';
import { create } from 'zustand';
import { showToast } from '@/components/ui';
import { useWording } from '@/lib/i18n';

/** What went wrong when the active home's records were read, until the user dismisses it. */
export const useStorageProblems = create<StorageProblem[]>(() => []);

export type Persisted<T> = {
  use: UseBoundStore<StoreApi<T>>;
  open: (record: StoredRecord<T>) => void;
  /** Changes the value and saves it. A failed save is shown, and the change stays on screen. */
  update: (change: (value: T) => T) => void;
};

/** A store whose whole state is one stored record. */
export function createPersisted<T>(initial: T): Persisted<T> {
  const use = create<T>(() => initial);
  let save: StoredRecord<T>['save'] | undefined;

  return {
    use,
    open({ value, problem, save: saveRecord }) {
      save = saveRecord;
      use.setState(value, true);
      if (problem)
        useStorageProblems.setState(problems => [...new Set([...problems, problem])], true);
    },
    update(change) {
      const value = change(use.getState());
      if (value === use.getState())
        return;
      use.setState(value, true);
      try {
        save?.(value);
      }
      catch {
        showToast(useWording.getState().t('storage.saveFailed'));
      }
    },
  };
}
