import type { ReactNode } from 'react';
import type { PhoneEntry } from '../phone-entries';
import type { RowMode } from './row-mode';
import { Segmented } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { updateSettings, useSettings } from '@/stores/settings-store';
import { grouped } from '../phone-entries';
import { EntryList } from './entry-list';

/** A list by category or by room, under the control that chooses. */
export function GroupedList({ entries, mode }: { entries: PhoneEntry[]; mode: RowMode }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const grouping = useSettings(({ phoneGrouping }) => phoneGrouping ?? 'category');
  const segments = (['category', 'room'] as const).map(value => ({ value, label: t(`phone.${value}`) }));
  return (
    <>
      <Segmented onPage label={t('phone.groupBy')} segments={segments} value={grouping} onChange={phoneGrouping => updateSettings({ phoneGrouping })} />
      <EntryList key={grouping} lists={grouped(entries, grouping, wording)} mode={mode} showRoom={grouping === 'category'} />
    </>
  );
}
