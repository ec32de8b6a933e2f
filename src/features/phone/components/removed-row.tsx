import type { ReactNode } from 'react';
import type { PhoneEntry } from '../phone-entries';
import type { PhoneItem } from '@/types/layout';
import { Button, DiscButton, openSheet, Row } from '@/components/ui';
import { ReconnectSheet } from '@/features/widget-editor/reconnect-sheet';
import { useWording } from '@/lib/i18n';
import { reconnectPhoneItem } from '@/stores/layout/phone-store';
import { useMembership } from '../use-membership';

function openReconnect(item: PhoneItem): void {
  openSheet(<ReconnectSheet lost={item} reconnect={accessory => reconnectPhoneItem(item, accessory)} />);
}

export function RemovedRow({ entry }: { entry: PhoneEntry }): ReactNode {
  const { t } = useWording();
  const { item, name, toggle } = useMembership(entry);
  return (
    <Row
      testID={`tile:${entry.targetId}`}
      title={name}
      detail={t('state.removed')}
      icon={{ glyph: 'link-variant-off' }}
      trailing={item && (
        <>
          {item.targetType === 'accessory' && <Button kind="link" label={t('action.reconnect')} onPress={() => openReconnect(item)} />}
          <DiscButton kind="danger" glyph="trash-can-outline" label={`${t('common.delete')}, ${name}`} onPress={toggle} />
        </>
      )}
    />
  );
}
