import type { ReactNode } from 'react';
import type { LightChoice } from './light-choices';
import type { LightGroup } from '@/types/layout';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button, closeSheet, Sheet, Text, useAnnouncement } from '@/components/ui';
import { joined } from '@/features/accessories/common/look';
import { NameField } from '@/features/widget-editor/components/name-field';
import { useWording } from '@/lib/i18n';
import { cleanName, MAX_NAME_LENGTH, nameLength } from '@/lib/text/name';
import { createLightGroup, updateLightGroup, usePhoneItems } from '@/stores/layout/phone-store';
import { MIN_GROUP_SIZE } from '@/types/layout';
import { entryKey } from '../phone-entries';
import { useHomeEntries } from '../use-home-entries';
import { LightChoices } from './light-choices';

/** Every light of the home, those on the phone first. */
function useLights(): LightChoice[] {
  const items = new Map(usePhoneItems().map(item => [entryKey(item), item]));
  const lights = useHomeEntries().filter(({ lastKnown }) => lastKnown.category === 'light');
  return [...lights.filter(light => items.has(entryKey(light))), ...lights.filter(light => !items.has(entryKey(light)))].map(light => ({
    id: light.targetId,
    title: items.get(entryKey(light))?.customName || light.title,
    detail: joined(light.lastKnown.roomName, light.parent),
  }));
}

/** Makes a group, or changes one's name and lights. On a phone that lies on its side, the lights get a column of their own. */
export function GroupEditorSheet({ group }: { group?: LightGroup }): ReactNode {
  const { t } = useWording();
  const { width, height } = useWindowDimensions();
  const sideways = width > height && width >= 560;
  const lights = useLights();
  const [text, setText] = useState(group?.name ?? '');
  const [memberIds, setMemberIds] = useState(group?.memberIds ?? []);
  const [attempted, setAttempted] = useState(false);

  const name = cleanName(text);
  const tooFew = lights.filter(({ id }) => memberIds.includes(id)).length < MIN_GROUP_SIZE;
  const lightsHint = t(lights.length < MIN_GROUP_SIZE ? 'group.tooFewLights' : 'group.needsTwo');
  useAnnouncement(attempted && tooFew && lightsHint);
  const changed = name !== (group?.name ?? '') || memberIds.join() !== (group?.memberIds.join() ?? '');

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

  const title = t(group ? 'group.edit' : 'group.new');
  const buttonShape = sideways ? { tight: true } : { className: 'grow' };
  const buttons = (
    <>
      <Button {...buttonShape} label={t('common.cancel')} onPress={closeSheet} />
      <Button {...buttonShape} kind="primary" label={t('common.save')} onPress={save} />
    </>
  );
  // Above the keyboard, a phone on its side has no height to spare for a footer.
  const header = (
    <View className="flex-1 flex-row items-center gap-2">
      <Text role="heading" aria-level={2} type="headline" className="flex-1">{title}</Text>
      {sideways && buttons}
    </View>
  );
  return (
    <Sheet fill wide={sideways} title={title} header={header} unsaved={changed} footer={!sideways && buttons}>
      <View className={`flex-1 ${sideways ? 'flex-row gap-8' : 'gap-2'}`}>
        <ScrollView keyboardShouldPersistTaps="handled" style={sideways ? { flex: 1 } : { flexGrow: 0 }} contentContainerClassName="gap-1">
          <NameField value={text} onChange={setText} placeholder={t('group.namePlaceholder')} error={attempted && !name ? t('group.needsName') : undefined} />
          <Text type="small" tone={attempted && tooFew ? 'danger' : 'muted'}>{lightsHint}</Text>
        </ScrollView>
        <View className="-mx-4 flex-1">
          <LightChoices lights={lights} group={group} value={memberIds} onChange={setMemberIds} />
        </View>
      </View>
    </Sheet>
  );
}
