import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { useStorageProblems } from '@/stores/persisted';

/** Tells the user of stored data that couldn't be used. */
export function StorageNotices(): ReactNode {
  const { t } = useWording();
  const problems = useStorageProblems();
  return problems.map(problem => (
    <Banner key={problem} text={t(`storage.${problem}`)} action={{ label: t('common.ok'), onPress: () => useStorageProblems.setState(problems.filter(other => other !== problem), true) }} />
  ));
}
