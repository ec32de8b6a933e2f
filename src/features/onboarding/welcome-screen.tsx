import type { ReactNode } from 'react';
import { View } from 'react-native';
import { accents, Message, Page, PageScroll, Row, RowGroup } from '@/components/ui';
import { StorageNotices } from '@/features/home-header/storage-notices';
import { useWording } from '@/lib/i18n';
import { finishOnboarding } from '@/stores/connection-store';

const points = [
  { key: 'access', icon: { glyph: 'home-lightbulb-outline', accent: accents.amber } },
  { key: 'private', icon: { glyph: 'cloud-off-outline', accent: accents.blue } },
  { key: 'safe', icon: { glyph: 'shield-key-outline', accent: accents.green } },
] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useWording();
  return (
    <Page>
      <StorageNotices />
      <PageScroll>
        <Message glyph="view-dashboard-outline" title={t('welcome.title')} text={t('welcome.text')} action={{ label: t('welcome.continue'), onPress: () => void finishOnboarding() }}>
          <View className="mt-3 w-full">
            <RowGroup>
              {points.map(({ key, icon }) => <Row key={key} icon={icon} title={t(`welcome.${key}.title`)} detail={t(`welcome.${key}.text`)} />)}
            </RowGroup>
          </View>
        </Message>
      </PageScroll>
    </Page>
  );
}
