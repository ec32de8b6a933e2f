import type { ReactNode } from 'react';
import type { Action } from '@/components/ui';
import { Linking, Platform } from 'react-native';
import { Message, Page, PageScroll, showToast } from '@/components/ui';
import { StorageNotices } from '@/features/home-header/storage-notices';
import { useWording } from '@/lib/i18n';
import { reconnect } from '@/stores/connection-store';

const glyphs = {
  loading: 'home-search-outline',
  denied: 'home-lock',
  withdrawn: 'home-lock',
  failed: 'home-alert-outline',
  noHomes: 'home-plus-outline',
  noDriver: 'alert-circle-outline',
  crashed: 'alert-circle-outline',
} as const;

type Props = { status: keyof typeof glyphs; onRetry?: () => void };

/** Each reason for which there is no home to show, with the way on from it. */
export function StatusScreen({ status, onRetry = () => void reconnect() }: Props): ReactNode {
  const { t } = useWording();
  const openSettings = { label: t('status.openSettings'), onPress: () => Platform.OS === 'web' ? showToast(t('status.noSettings')) : void Linking.openSettings() };
  const retry = { label: t('status.retry'), onPress: onRetry };
  const actions: Partial<Record<Props['status'], Action>> = { denied: openSettings, withdrawn: openSettings, failed: retry, noHomes: retry, crashed: retry };
  return (
    <Page>
      <StorageNotices />
      <PageScroll>
        <Message glyph={glyphs[status]} title={t(`status.${status}.title`)} text={t(`status.${status}.text`)} action={actions[status]} />
      </PageScroll>
    </Page>
  );
}
