import type { ReactNode } from 'react';
import type { PhoneEntry } from '../phone-entries';
import type { PhoneItem } from '@/types/layout';
import { View } from 'react-native';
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
  const reconnect = t('action.reconnect');
  // Reconnect has a line of its own, since beside the name it leaves a small phone no room for that.
  return (
    <View testID={`tile:${entry.targetId}`}>
      <Row
        title={name}
        detail={t('state.removed')}
        icon={{ glyph: 'link-variant-off' }}
        trailing={item && <DiscButton kind="danger" glyph="trash-can-outline" label={`${t('common.delete')}, ${name}`} onPress={toggle} />}
      />
      {item?.targetType === 'accessory' && (
        <Button tight label={reconnect} aria-label={`${reconnect}, ${name}`} onPress={() => openReconnect(item)} className="mx-4 mb-3" />
      )}
    </View>
  );
}
