import type { ReactNode } from 'react';
import type { GlyphName } from '@/lib/icons/glyphs';
import type { Accessory } from '@/types/accessory';
import type { PlainWidgetKind } from '@/types/layout';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { accents, Button, closeSheet, Heading, Row, Sheet, Text, useGrowingCount } from '@/components/ui';
import { accessoryTypes } from '@/features/accessories/accessory-types';
import { byRoom } from '@/features/accessories/by-room';
import { useWording } from '@/lib/i18n';
import { toggled } from '@/lib/toggled';
import { useConnection } from '@/stores/connection-store';
import { addWidgets, useWidgets } from '@/stores/layout/widget-store';
import { parentLabel } from '@/types/accessory';
import { plainKinds } from '../widget-kinds';

type Addable = Accessory | PlainWidgetKind;
type Choice = { pick: Addable; heading?: string; title: string; detail?: string; glyph: GlyphName; accent?: string };

const keyOf = (pick: Addable): string => typeof pick === 'string' ? pick : pick.id;

const ChoiceRow = memo(({ choice, checked, onToggle }: { choice: Choice; checked: boolean; onToggle: (key: string) => void }): ReactNode => {
  const { pick, heading, title, detail, glyph, accent } = choice;
  return (
    <>
      {heading ? <Heading>{heading}</Heading> : null}
      <Row role="checkbox" title={title} detail={detail} icon={{ glyph, accent }} checked={checked} onPress={() => onToggle(keyOf(pick))} />
    </>
  );
});

/** What can still be added: the accessories by room, then the other widgets. */
function useChoices(): Choice[] {
  const wording = useWording();
  const { t } = wording;
  const { accessories } = useConnection();
  const widgets = useWidgets();
  const shown = new Set(widgets.map(widget => widget.accessoryId ?? widget.kind));

  const rooms = byRoom(accessories.filter(({ id }) => !shown.has(id)), ({ roomName }) => roomName, wording);
  const kinds = (Object.keys(plainKinds) as PlainWidgetKind[]).filter(kind => plainKinds[kind].repeats || !shown.has(kind));
  return [
    ...rooms.flatMap(({ title: room, entries }) => entries.map((pick, index): Choice => {
      return { pick, heading: index === 0 ? room : undefined, title: pick.name, detail: parentLabel(pick), ...accessoryTypes[pick.category].emblem };
    })),
    ...kinds.map((pick, index): Choice => ({ pick, heading: index === 0 ? t('add.more') : undefined, title: t(`widget.${pick}`), glyph: plainKinds[pick].glyph, accent: accents.violet })),
  ];
}

export function AddSheet({ onAdded }: { onAdded: () => void }): ReactNode {
  const { t } = useWording();
  const choices = useChoices();
  const unsupportedCount = useConnection(connection => connection.unsupported.length);
  const [keys, setKeys] = useState<ReadonlySet<string>>(() => new Set());
  const count = useGrowingCount(choices.length, 12, 24);

  const picks = choices.map(({ pick }) => pick).filter(pick => keys.has(keyOf(pick)));
  const accessoryKeys = choices.flatMap(({ pick }) => typeof pick === 'string' ? [] : pick.id);
  const allPicked = accessoryKeys.every(key => keys.has(key));
  const toggle = (key: string): void => setKeys(current => new Set(toggled([...current], key)));

  function add(): void {
    addWidgets(picks);
    setKeys(new Set());
    closeSheet();
    onAdded();
  }

  return (
    <Sheet
      title={t('add.title')}
      guarded={picks.length > 0}
      footer={(
        <>
          {unsupportedCount > 0 && <Text type="note" tone="muted" className="w-full pb-1">{t('add.unsupported', { count: unsupportedCount })}</Text>}
          {accessoryKeys.length > 0 && <Button label={t(allPicked ? 'add.selectNone' : 'add.selectAll')} onPress={() => setKeys(new Set(allPicked ? [] : [...keys, ...accessoryKeys]))} className="flex-1" />}
          <Button kind="primary" label={picks.length > 0 ? t('add.confirmCount', { total: picks.length }) : t('add.confirm')} disabled={picks.length === 0} onPress={add} className="flex-1" />
        </>
      )}
    >
      {accessoryKeys.length === 0 && <Text tone="muted">{t('add.nothingLeft')}</Text>}
      <View className="-mx-4 -mt-4">
        {choices.slice(0, count).map(choice => <ChoiceRow key={keyOf(choice.pick)} choice={choice} checked={keys.has(keyOf(choice.pick))} onToggle={toggle} />)}
      </View>
    </Sheet>
  );
}
