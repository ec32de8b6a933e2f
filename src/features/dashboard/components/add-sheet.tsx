import type { FlashListRef } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import type { AddLine } from '../add/add-lines';
import type { Widget } from '@/types/layout';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Button, Chip, closeSheet, SearchField, Sheet, Text, useAnnouncement, useSheetRoom } from '@/components/ui';
import { offerAutoIcons } from '@/features/widget-editor/auto-icon';
import { PinSwitch } from '@/features/widget-editor/components/pin-switch';
import { useWording } from '@/lib/i18n';
import { ListCell } from '@/lib/list-cell';
import { useConnection } from '@/stores/connection-store';
import { addWidgets, offerWidgetIcons, useWidgets } from '@/stores/layout/widget-store';
import { AddLineView } from '../add/add-line-view';
import { addable, createAddSearch, linesOf } from '../add/add-lines';

/** With less height than this, as above a keyboard, the pin switch shares the buttons' line. */
const ROOMY_HEIGHT = 500;

export function AddSheet({ onAdded }: { onAdded: (added: Widget[]) => void }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const roomy = useSheetRoom() >= ROOMY_HEIGHT;
  const accessories = useConnection(connection => connection.accessories);
  const unsupported = useConnection(connection => connection.unsupported);
  // Taken once, so that the rows stay put while the sheet slides away.
  const [widgets] = useState(useWidgets());
  const list = useRef<FlashListRef<AddLine>>(null);
  const [query, setQuery] = useState('');
  const [pinned, setPinned] = useState(true);
  const [keys, setKeys] = useState<ReadonlySet<string>>(() => new Set());

  const all = useMemo(() => addable(accessories, unsupported, widgets, wording), [accessories, unsupported, widgets, wording]);
  const search = useMemo(() => createAddSearch(all, wording), [all, wording]);
  const searching = query.trim() !== '';
  const found = useMemo(() => searching ? search(query) : all, [all, query, search, searching]);
  const lines = useMemo(() => linesOf(found, wording), [found, wording]);

  const pickedAccessories = all.accessories.filter(({ id }) => keys.has(id));
  const picks = [...pickedAccessories, ...all.kinds.filter(kind => keys.has(kind))];
  const foundIds = found.accessories.map(({ id }) => id);
  const allPicked = foundIds.length > 0 && foundIds.every(id => keys.has(id));
  const isPicked = (line: AddLine): boolean => line.type === 'room' ? line.ids.every(id => keys.has(id)) : keys.has(line.key);

  function pick(changing: string[], picked: boolean): void {
    setKeys((current) => {
      const next = new Set(current);
      changing.forEach(key => picked ? next.add(key) : next.delete(key));
      return next;
    });
  }

  function changeQuery(text: string): void {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function add(): void {
    const added = addWidgets(picks, pinned);
    offerAutoIcons(pickedAccessories, offerWidgetIcons);
    setKeys(new Set());
    closeSheet();
    onAdded(added);
  }

  const noMatch = searching && lines.length + found.kinds.length === 0 && t('add.noMatch', { query: query.trim() });
  useAnnouncement(noMatch);
  const top = (
    <View className="gap-2 px-4">
      <View role="group" aria-label={t('add.more')} className="flex-row flex-wrap gap-x-2">
        {found.kinds.map(kind => (
          <Chip key={kind} role="checkbox" label={t(`widget.${kind}`)} selected={keys.has(kind)} onPress={() => pick([kind], !keys.has(kind))} />
        ))}
      </View>
      {noMatch && <Text tone="muted" className="p-4 text-center">{noMatch}</Text>}
      {!searching && foundIds.length === 0 && <Text tone="muted">{t('add.nothingLeft')}</Text>}
    </View>
  );

  return (
    <Sheet
      fill
      title={t('add.title')}
      unsaved={picks.length > 0}
      footer={(
        <>
          <PinSwitch pinned={pinned} onChange={setPinned} className={roomy ? 'w-full' : 'grow'} />
          {all.accessories.length > 0 && (
            <Button
              label={t(allPicked ? 'add.selectNone' : 'add.selectAll')}
              disabled={foundIds.length === 0}
              onPress={() => pick(foundIds, !allPicked)}
              className="grow"
            />
          )}
          <Button
            kind="primary"
            label={picks.length > 0 ? t('add.confirmCount', { total: picks.length }) : t('add.confirm')}
            disabled={picks.length === 0}
            onPress={add}
            className="min-w-28 grow"
          />
        </>
      )}
    >
      <SearchField label={t('add.search')} value={query} onChangeText={changeQuery} />
      <View className="-mx-4 flex-1 pt-2">
        <FlashList
          ref={list}
          data={lines}
          extraData={keys}
          keyExtractor={line => line.key}
          getItemType={line => line.type}
          renderItem={({ item }) => <AddLineView line={item} picked={isPicked(item)} onPick={pick} />}
          CellRendererComponent={ListCell}
          ListHeaderComponent={top}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      </View>
    </Sheet>
  );
}
