import type { ReactNode } from 'react';
import { Button, Message, Page, PageHeader } from '@/components/ui';
import { UnsavedNotice } from '@/features/home-header/storage-notices';
import { useWording } from '@/lib/i18n';
import { useNavigator } from '@/lib/navigation';
import { GroupedList } from './components/grouped-list';
import { useHomeEntries } from './use-home-entries';

export function BrowseScreen({ adding }: { adding?: boolean }): ReactNode {
  const { t } = useWording();
  const navigator = useNavigator();
  const entries = useHomeEntries();
  return (
    <Page>
      <PageHeader title={t(adding ? 'phone.add' : 'phone.browse')} onBack={navigator.goBack}>
        {adding && <Button tight kind="primary" label={t('common.done')} onPress={navigator.goBack} className="min-w-20" />}
      </PageHeader>
      <UnsavedNotice />
      {entries.length > 0
        ? <GroupedList entries={entries} mode={adding ? 'pick' : 'control'} />
        : <Message glyph="home-outline" title={t('phone.bare.title')} text={t('phone.bare.text')} />}
    </Page>
  );
}
