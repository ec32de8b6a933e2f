import type { ReactNode } from 'react';
import type { EntryRowProps } from './row-mode';
import { openSheet } from '@/components/ui';
import { accessoryTypes } from '@/features/accessories/accessory-types';
import { joined } from '@/features/accessories/common/look';
import { DetailSheet } from '@/features/accessories/detail-sheet';
import { lookOf } from '@/features/accessories/look-of';
import { StateRow } from '@/features/accessories/state-row';
import { useWording } from '@/lib/i18n';
import { sendCommand, useLiveAccessory, useWatch } from '@/stores/live';
import { customizeAccessory } from '../customize-accessory';
import { useMembership } from '../use-membership';
import { MembershipButton } from './membership-button';
import { RemovedRow } from './removed-row';

export function AccessoryRow({ entry, mode, showRoom }: EntryRowProps): ReactNode {
  const wording = useWording();
  const id = entry.targetId;
  const accessory = useLiveAccessory(id);
  const { item, name, toggle } = useMembership(entry);
  useWatch([id]);
  if (!accessory)
    return <RemovedRow entry={entry} />;

  const look = lookOf(accessory, wording, item?.iconKey);
  const shared = { testID: `tile:${id}`, title: name, look, icon: look.icon, note: joined(showRoom && accessory.roomName, entry.parent) };
  if (mode === 'pick')
    return <StateRow {...shared} role="checkbox" checked={item !== undefined} onPress={toggle} />;

  const { quick } = accessoryTypes[accessory.category];
  const onCustomize = item && (() => customizeAccessory(id));
  return (
    <StateRow
      {...shared}
      onPress={() => openSheet(<DetailSheet id={id} onCustomize={onCustomize} extraButton={<MembershipButton inSheet entry={entry} />} />)}
      onAct={changes => sendCommand(id, changes)}
      quickControls={quick?.applies(accessory) && <quick.Controls accessory={accessory} name={name} />}
      trailing={mode === 'both' && <MembershipButton entry={entry} />}
    />
  );
}
