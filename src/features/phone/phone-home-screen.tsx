import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, DiscButton, Message, openSheet, Page, PageScroll } from '@/components/ui';
import { HomeHeader } from '@/features/home-header/home-header';
import { useWording } from '@/lib/i18n';
import { useNavigator } from '@/lib/navigation';
import { useLightGroups, usePhoneItems } from '@/stores/layout/phone-store';
import { useWatch } from '@/stores/live';
import { GroupEditorSheet } from './components/group-editor-sheet';
import { GroupedList } from './components/grouped-list';
import { addedEntries } from './phone-entries';
import { useHomeEntries } from './use-home-entries';

export function PhoneHomeScreen(): ReactNode {
  const { t } = useWording();
  const navigator = useNavigator();
  const items = usePhoneItems();
  const groups = useLightGroups();
  const entries = addedEntries(items, groups, useHomeEntries());
  useWatch([...items.flatMap(item => item.targetType === 'accessory' ? item.targetId : []), ...groups.flatMap(group => group.memberIds)]);

  const add = { label: t('phone.add'), onPress: () => navigator.navigate('Add') };
  return (
    <Page>
      <HomeHeader>
        {entries.length > 0 && <DiscButton kind="raised" glyph="plus" {...add} />}
        <DiscButton kind="raised" glyph="magnify" label={t('phone.search')} onPress={() => navigator.navigate('Search')} />
      </HomeHeader>
      <View className="flex-row flex-wrap gap-2 pb-3">
        <Button tight kind="raised" glyph="format-list-bulleted" label={t('phone.browse')} onPress={() => navigator.navigate('Browse')} className="grow" />
        <Button tight kind="raised" glyph="lightbulb-group-outline" label={t('group.new')} onPress={() => openSheet(<GroupEditorSheet />)} className="grow" />
      </View>
      {entries.length > 0
        ? <GroupedList entries={entries} mode="control" />
        : <PageScroll><Message glyph="home-plus-outline" title={t('phone.empty.title')} text={t('phone.empty.text')} action={add} /></PageScroll>}
    </Page>
  );
}
