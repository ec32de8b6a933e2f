import type { ReactNode } from 'react';
import type { Look } from '@/features/accessories/common/look';
import type { LiveAccessory } from '@/types/accessory';
import type { LightGroup, PhoneItem } from '@/types/layout';
import { accents, Button, closeSheet, offerUndo, openSheet, Sheet, Text } from '@/components/ui';
import { accessoryTypes } from '@/features/accessories/accessory-types';
import { PowerSwitch } from '@/features/accessories/common/power-row';
import { StateHeader } from '@/features/accessories/common/state-header';
import { posed } from '@/features/accessories/look-of';
import { Dimmer } from '@/features/accessories/types/light/dimmer';
import { EditorSheet } from '@/features/widget-editor/editor-sheet';
import { useWording } from '@/lib/i18n';
import { displayName } from '@/stores/layout/customization';
import { deleteLightGroup, updateLightGroup, updatePhoneItem } from '@/stores/layout/phone-store';
import { canDim, commandAll, describeGroup, dimAll, litMembers, useMembers } from '../light-group';
import { GroupEditorSheet } from './group-editor-sheet';
import { RowPreview } from './row-preview';

type Props = { group: LightGroup; item: PhoneItem };

function customize({ group, item }: Props, members: LiveAccessory[]): void {
  function lookWhen(on: boolean, iconKey: string | undefined): Look {
    return describeGroup(members.map(member => posed(member, { on })), useWording.getState(), iconKey);
  }
  openSheet(
    <EditorSheet
      initial={{ customName: group.name, iconKey: item.iconKey }}
      ownName={group.name}
      usualIcons={accessoryTypes.light.icons()}
      renderPreview={({ customName = group.name, iconKey }) => <RowPreview name={customName} looks={[lookWhen(true, iconKey), lookWhen(false, iconKey)]} />}
      onSave={({ customName = group.name, iconKey }) => {
        updateLightGroup(group.id, { name: customName });
        updatePhoneItem(item.id, { iconKey });
      }}
    />,
  );
}

export function GroupSheet({ group, item }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const members = useMembers(group);
  const look = describeGroup(members, wording, item.iconKey);
  const dimmable = members.filter(canDim);
  const brightest = Math.max(0, ...litMembers(dimmable).map(member => member.characteristics.brightness ?? 0));

  function remove(): void {
    closeSheet();
    offerUndo(group.name, deleteLightGroup(item));
  }

  return (
    <Sheet
      title={group.name}
      header={<StateHeader name={group.name} status={look.status} icon={look} />}
      footer={(
        <>
          <Button label={t('editor.title')} onPress={() => customize({ group, item }, members)} className="grow" />
          <Button label={t('group.edit')} onPress={() => openSheet(<GroupEditorSheet group={group} />)} className="grow" />
          <Button kind="danger" label={t('group.delete')} onPress={remove} className="mt-2 w-full" />
        </>
      )}
    >
      <PowerSwitch on={litMembers(members).length > 0} onChange={on => commandAll(members, { on })} />
      {dimmable.length > 0 && <Dimmer value={brightest} step={1} colour={accents.amber} onChange={(level, gesture) => dimAll(members, level, gesture)} />}
      <Text type="note" tone="muted">{members.map(displayName).join(', ')}</Text>
    </Sheet>
  );
}
