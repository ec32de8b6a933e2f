import type { ReactNode } from 'react';
import type { LightGroup } from '@/types/layout';
import { FlashList } from '@shopify/flash-list';
import { Row } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { ListCell } from '@/lib/list-cell';
import { toggled } from '@/lib/toggled';

export type LightChoice = { id: string; title: string; detail: string };

type Props = { lights: LightChoice[]; group?: LightGroup; value: string[]; onChange: (memberIds: string[]) => void };

/** The home's lights, after the group's members that it no longer has, so that those can be let go. */
export function LightChoices({ lights, group, value, onChange }: Props): ReactNode {
  const { t } = useWording();
  const removed = (group?.memberIds ?? [])
    .filter(id => !lights.some(light => light.id === id))
    .map(id => ({ id, title: group?.knownNames?.[id] ?? t('category.light'), detail: t('state.removed') }));
  return (
    <FlashList
      data={[...removed, ...lights]}
      extraData={value}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, ...row } }) => <Row {...row} role="checkbox" checked={value.includes(id)} onPress={() => onChange(toggled(value, id))} />}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
