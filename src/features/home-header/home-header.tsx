import type { ReactNode } from 'react';
import { DiscButton, PageHeader } from '@/components/ui';
import { StatusLine } from '@/features/glance/status-line';
import { isTablet } from '@/lib/form-factor';
import { useWording } from '@/lib/i18n';
import { useNavigator } from '@/lib/navigation';
import { useConnection } from '@/stores/connection-store';
import { StorageNotices } from './storage-notices';

/** The top of the dashboard and of the phone's home: the home's name, the screen's buttons, and Settings. */
export function HomeHeader({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useWording();
  const navigator = useNavigator();
  const name = useConnection(({ home }) => home?.name ?? '');
  const isDemo = useConnection(connection => connection.isDemo);
  return (
    <>
      <PageHeader title={name} badge={isDemo ? t('common.demo') : undefined} status={isTablet ? <StatusLine /> : undefined}>
        {children}
        <DiscButton kind="raised" glyph="cog-outline" label={t('settings.title')} onPress={() => navigator.navigate('Settings')} />
      </PageHeader>
      <StorageNotices />
    </>
  );
}
