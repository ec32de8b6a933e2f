import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { Page, PageHeader, SearchField, Text, useAnnouncement } from '@/components/ui';
import { UnsavedNotice } from '@/features/home-header/storage-notices';
import { useWording } from '@/lib/i18n';
import { useNavigator } from '@/lib/navigation';
import { useLightGroups, usePhoneItems } from '@/stores/layout/phone-store';
import { EntryList } from './components/entry-list';
import { addedEntries } from './phone-entries';
import { createSearch } from './search';
import { useHomeEntries } from './use-home-entries';

export function SearchScreen(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigator = useNavigator();
  const entries = useHomeEntries();
  const items = usePhoneItems();
  const groups = useLightGroups();
  const search = useMemo(() => {
    const groupEntries = addedEntries(items, groups, entries).filter(({ targetType }) => targetType === 'group');
    return createSearch([...groupEntries, ...entries], items, wording);
  }, [entries, items, groups, wording]);

  const [text, setText] = useState('');
  const query = text.trim();
  const found = query ? search(query) : [];
  const noResults = query !== '' && found.length === 0 ? t('phone.noResults', { query }) : undefined;
  useAnnouncement(noResults);
  return (
    <Page>
      <PageHeader title={t('phone.search')} onBack={navigator.goBack} />
      <UnsavedNotice />
      <SearchField onPage autoFocus label={t('phone.search')} placeholder={t('phone.searchPlaceholder')} value={text} onChangeText={setText} />
      {found.length === 0 && <Text tone="muted" className="p-6 text-center">{noResults ?? t('phone.searchHelp')}</Text>}
      <EntryList lists={[{ title: t('phone.results', { count: found.length }), entries: found }]} listKey={query} mode="both" showRoom />
    </Page>
  );
}
