import type { ReactNode } from 'react';
import type { LightGroup } from '@/types/layout';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, closeSheet, Row, Sheet, Text, useGrowingCount } from '@/components/ui';
import { joined } from '@/features/accessories/common/look';
import { NameField } from '@/features/widget-editor/components/name-field';
import { useWording } from '@/lib/i18n';
import { cleanName, MAX_NAME_LENGTH, nameLength } from '@/lib/text/name';
import { toggled } from '@/lib/toggled';
import { createLightGroup, findPhoneItem, updateLightGroup, usePhoneItems } from '@/stores/layout/phone-store';
import { MIN_GROUP_SIZE } from '@/types/layout';
import { useHomeEntries } from '../use-home-entries';

/** Makes a group, or changes one's name and lights. */
export function GroupEditorSheet({ group }: { group?: LightGroup }): ReactNode {
  const { t } = useWording();
  const items = usePhoneItems();
  const allLights = useHomeEntries().filter(({ lastKnown }) => lastKnown.category === 'light');
  const lights = [...allLights.filter(light => findPhoneItem(items, light)), ...allLights.filter(light => !findPhoneItem(items, light))];
  const [text, setText] = useState(group?.name ?? '');
  const [memberIds, setMemberIds] = useState(group?.memberIds ?? []);
  const [attempted, setAttempted] = useState(false);
  const count = useGrowingCount(lights.length, 12, 24);

  const name = cleanName(text);
  const tooFew = lights.filter(({ targetId }) => memberIds.includes(targetId)).length < MIN_GROUP_SIZE;

  function save(): void {
    setAttempted(true);
    if (!name || tooFew || nameLength(name) > MAX_NAME_LENGTH)
      return;
    if (group)
      updateLightGroup(group.id, { name, memberIds });
    else
      createLightGroup({ name, memberIds });
    closeSheet();
  }

  return (
    <Sheet
      fill
      title={t(group ? 'group.edit' : 'group.new')}
      guarded={name !== (group?.name ?? '') || memberIds.join() !== (group?.memberIds.join() ?? '')}
      footer={(
        <>
          <Button label={t('common.cancel')} onPress={closeSheet} className="flex-1" />
          <Button kind="primary" label={t('common.save')} onPress={save} className="flex-1" />
        </>
      )}
    >
      <NameField value={text} onChange={setText} placeholder={t('group.namePlaceholder')} error={attempted && !name ? t('group.needsName') : undefined} />
      <Text aria-live="polite" type="small" tone={attempted && tooFew ? 'danger' : 'muted'} className="pt-1">{t(lights.length < MIN_GROUP_SIZE ? 'group.tooFewLights' : 'group.needsTwo')}</Text>
      <View className="-mx-4 flex-1">
        <ScrollView keyboardShouldPersistTaps="handled">
          {lights.slice(0, count).map(light => (
            <Row
              key={light.targetId}
              role="checkbox"
              title={findPhoneItem(items, light)?.customName || light.title}
              detail={joined(light.lastKnown.roomName, light.parent)}
              checked={memberIds.includes(light.targetId)}
              onPress={() => setMemberIds(toggled(memberIds, light.targetId))}
            />
          ))}
        </ScrollView>
      </View>
    </Sheet>
  );
}
