import type { ReactNode } from 'react';
import type { Fault } from '@/lib/faults';
import { FlashList } from '@shopify/flash-list';
import { Share, View } from 'react-native';
import { Button, Message, Page, PageHeader, PageScroll, showToast, Text, usePageMetrics } from '@/components/ui';
import { joined } from '@/features/accessories/common/look';
import { useFaults } from '@/lib/faults';
import { useWording } from '@/lib/i18n';
import { ListCell } from '@/lib/list-cell';
import { useNavigator } from '@/lib/navigation';
import { formatInstant, formatTime } from '@/lib/time/format';
import { useMinute } from '@/lib/time/minute';

const asLine = ({ at, operation, subject = '', cause }: Fault): string => [new Date(at).toISOString(), operation, subject, cause].join('\t');

function FaultRow({ fault: { at, operation, subject, cause } }: { fault: Fault }): ReactNode {
  const { t, locale } = useWording();
  const moment = useMinute();
  const day = formatInstant(at, locale, { timeZone: moment.timeZone, day: 'numeric', month: 'short' });
  return (
    <View accessible testID="fault" className="mb-2 gap-0.5 rounded-2xl bg-tile px-4 py-3">
      <Text selectable type="name">{joined(subject, t(`faults.operation.${operation}`))}</Text>
      <Text selectable type="note">{cause}</Text>
      <Text selectable type="caption" tone="muted">{joined(day, formatTime(at, locale, moment, 'medium'))}</Text>
    </View>
  );
}

export function FaultsScreen(): ReactNode {
  const { t } = useWording();
  const navigator = useNavigator();
  const faults = useFaults();
  const { bottom } = usePageMetrics();

  function share(): void {
    // A browser rejects with AbortError when the user closes its share sheet.
    Share.share({ message: faults.map(asLine).join('\n') }).catch((error: Error) => error.name !== 'AbortError' && showToast(t('faults.cantShare')));
  }

  return (
    <Page>
      <PageHeader title={t('faults.title')} onBack={navigator.goBack}>
        {faults.length > 0 && <Button tight kind="primary" glyph="export-variant" label={t('faults.share')} onPress={share} />}
      </PageHeader>
      {faults.length === 0
        ? <PageScroll><Message glyph="check-circle-outline" title={t('faults.none')} text={t('faults.help')} /></PageScroll>
        : (
            <FlashList
              data={faults}
              keyExtractor={({ key }) => String(key)}
              renderItem={({ item }) => <FaultRow fault={item} />}
              CellRendererComponent={ListCell}
              ListHeaderComponent={<Text type="note" tone="muted" className="px-4 pb-3">{t('faults.help')}</Text>}
              maintainVisibleContentPosition={{ disabled: true }}
              tabIndex={0}
              contentContainerStyle={{ paddingBottom: bottom }}
            />
          )}
    </Page>
  );
}
