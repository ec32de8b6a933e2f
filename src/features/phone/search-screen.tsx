import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { Page, PageHeader, SearchField, Text } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { useNavigator } from '@/lib/navigation';
import { usePhoneItems } from '@/stores/layout/phone-store';
import { EntryList } from './components/entry-list';
import { createSearch } from './phone-entries';
import { useHomeEntries } from './use-home-entries';

export function SearchScreen(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigator = useNavigator();
  const entries = useHomeEntries();
  const items = usePhoneItems();
  const search = useMemo(() => createSearch(entries, items, wording), [entries, items, wording]);
  const [query, setQuery] = useState('');
  const found = search(query);
  return (
    <Page>
      <PageHeader title={t('phone.search')} onBack={navigator.goBack} />
      <SearchField onPage autoFocus label={t('phone.search')} placeholder={t('phone.searchPlaceholder')} value={query} onChangeText={setQuery} />
      {found.length === 0 && <Text role="status" tone="muted" className="p-6 text-center">{query.trim() ? t('phone.noResults', { query: query.trim() }) : t('phone.searchHelp')}</Text>}
      <EntryList lists={[{ title: t('phone.results', { count: found.length }), entries: found }]} mode="both" showRoom />
    </Page>
  );
}
