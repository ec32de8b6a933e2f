import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { saveWaiting, useUnsaved } from '@/lib/storage/disk';
import { acknowledgeProblem, useStorageProblems } from '@/stores/persisted';

/** Stays for as long as a change isn't saved. It belongs on every screen that changes something. */
export function UnsavedNotice(): ReactNode {
  const { t } = useWording();
  return useUnsaved() && <Banner text={t('storage.unsaved')} action={{ label: t('storage.retry'), onPress: saveWaiting }} />;
}

/** Tells the user of stored data that couldn't be used, and of changes that aren't saved. */
export function StorageNotices(): ReactNode {
  const { t } = useWording();
  const problems = useStorageProblems();
  return (
    <>
      <UnsavedNotice />
      {problems.map(problem => (
        <Banner key={problem} text={t(`storage.${problem}`)} action={{ label: t('common.ok'), onPress: () => acknowledgeProblem(problem) }} />
      ))}
    </>
  );
}
