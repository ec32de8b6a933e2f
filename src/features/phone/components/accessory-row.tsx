import type { ReactNode } from 'react';
import type { EntryRowProps } from './row-mode';
import type { Accessory } from '@/types/accessory';
import type { PhoneItem } from '@/types/layout';
import { openSheet } from '@/components/ui';
import { accessoryTypes } from '@/features/accessories/accessory-types';
import { joined } from '@/features/accessories/common/look';
import { DetailSheet } from '@/features/accessories/detail-sheet';
import { lookOf } from '@/features/accessories/look-of';
import { AccessoryEditor } from '@/features/widget-editor/accessory-editor';
import { useWording } from '@/lib/i18n';
import { updatePhoneItem } from '@/stores/layout/phone-store';
import { sendCommand, useLiveAccessory, useWatch } from '@/stores/live';
import { useMembership } from '../use-membership';
import { MembershipButton } from './membership-button';
import { RemovedRow } from './removed-row';
import { RowPreview } from './row-preview';
import { StateRow } from './state-row';

function customize(accessory: Accessory, { id, customName, iconKey }: PhoneItem): void {
  openSheet(
    <AccessoryEditor
      accessory={accessory}
      initial={{ customName, iconKey }}
      renderStates={(states, name, icon) => <RowPreview name={name} looks={states.map(state => lookOf(state, useWording.getState(), icon))} />}
      onSave={draft => updatePhoneItem(id, draft)}
    />,
  );
}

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
  const onCustomize = item && (() => customize(accessory, item));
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
