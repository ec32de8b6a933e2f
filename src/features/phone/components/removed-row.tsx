import type { ReactNode } from 'react';
import type { PhoneEntry } from '../phone-entries';
import { Button, DiscButton, Row } from '@/components/ui';
import { useSuccessor } from '@/features/accessories/use-successor';
import { useWording } from '@/lib/i18n';
import { updatePhoneItem, usePhoneItems } from '@/stores/layout/phone-store';
import { useMembership } from '../use-membership';

export function RemovedRow({ entry }: { entry: PhoneEntry }): ReactNode {
  const { t } = useWording();
  const { item, name, toggle } = useMembership(entry);
  const successor = useSuccessor(entry.lastKnown, usePhoneItems().map(({ targetId }) => targetId));
  return (
    <Row
      testID={`tile:${entry.targetId}`}
      title={name}
      detail={t('state.removed')}
      icon={{ glyph: 'link-variant-off' }}
      trailing={item && (
        <>
          {successor && <Button kind="link" label={t('action.reconnect')} onPress={() => updatePhoneItem(item.id, { targetId: successor.id })} />}
          <DiscButton kind="danger" glyph="trash-can-outline" label={`${t('common.delete')}, ${name}`} onPress={toggle} />
        </>
      )}
    />
  );
}
