import type { ReactNode } from 'react';
import { accents, Glyph, Page, PageHeader, PageScroll, Row, RowGroup } from '@/components/ui';
import { joined } from '@/features/accessories/common/look';
import { StorageNotices } from '@/features/home-header/storage-notices';
import { useWording } from '@/lib/i18n';
import { chooseHome, useConnection } from '@/stores/connection-store';

type Props = {
  onBack?: () => void;
  /** The home that is open already was chosen. */
  onStay?: () => void;
};

export function HomePickerScreen({ onBack, onStay }: Props): ReactNode {
  const { t } = useWording();
  const { homes, home: active, isDemo } = useConnection();
  return (
    <Page>
      <PageHeader title={t('homes.title')} onBack={onBack} />
      <StorageNotices />
      <PageScroll>
        <RowGroup>
          {homes.map(({ homeId, name, isPrimary }) => (
            <Row
              key={homeId}
              aria-label={name}
              title={name}
              detail={joined(isPrimary && t('homes.primary'), isDemo && t('common.demo'))}
              icon={{ glyph: 'home-variant', accent: isPrimary ? accents.lime : accents.blue }}
              accessory={<Glyph name={homeId === active?.homeId ? 'check' : 'chevron-right'} tone="muted" />}
              onPress={homeId === active?.homeId ? onStay : () => void chooseHome(homeId)}
            />
          ))}
        </RowGroup>
      </PageScroll>
    </Page>
  );
}
