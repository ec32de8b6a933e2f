import type { StoreApi, UseBoundStore } from 'zustand';
import type { StorageProblem, StoredRecord } from '@/lib/storage/record';
import { create } from 'zustand';
import { showToast } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { closeDisk } from '@/lib/storage/disk';

/** What went wrong when the open records were read, until the user acknowledges it. */
export const useStorageProblems = create<StorageProblem[]>(() => []);

export type Persisted<T> = {
  use: UseBoundStore<StoreApi<T>>;
  open: (record: StoredRecord<T>) => void;
  /** Changes the value and saves it. If the save fails, the user is told, and the change stays and is tried again. */
  update: (change: (value: T) => T) => void;
};

type OpenRecord = Pick<StoredRecord<unknown>, 'problem' | 'acknowledge'> & { close: () => void };

/** By the store that shows it. */
const openRecords = new Map<unknown, OpenRecord>();

function publishProblems(): void {
  useStorageProblems.setState([...new Set([...openRecords.values()].flatMap(({ problem }) => problem ?? []))], true);
}

export function acknowledgeProblem(problem: StorageProblem): void {
  for (const record of openRecords.values()) {
    if (record.problem === problem) {
      record.acknowledge();
      record.problem = undefined;
    }
  }
  publishProblems();
}

/** Leaves every store as it was before it was opened, with nothing running. */
export function closeStorage(): void {
  closeDisk();
  openRecords.forEach(({ close }) => close());
  openRecords.clear();
  publishProblems();
}

/** A store whose whole state is one stored record. */
export function createPersisted<T>(initial: T, onChange?: (value: T) => void): Persisted<T> {
  const use = create<T>(() => initial);
  let save: StoredRecord<T>['save'] | undefined;

  function show(value: T): void {
    use.setState(value, true);
    onChange?.(value);
  }

  function close(): void {
    save = undefined;
    show(initial);
  }

  return {
    use,
    open(record) {
      save = record.save;
      show(record.value);
      openRecords.set(use, { problem: record.problem, acknowledge: record.acknowledge, close });
      publishProblems();
    },
    update(change) {
      const value = change(use.getState());
      if (value === use.getState())
        return;
      show(value);
      // The notice that stays may be behind a sheet.
      if (save?.(value) === false)
        showToast(useWording.getState().t('storage.saveFailed'));
    },
  };
}
