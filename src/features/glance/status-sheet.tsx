import type { ReactNode } from 'react';
import type { Concern } from './home-status';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Heading, pushSheet, Sheet, Text } from '@/components/ui';
import { DetailSheet } from '@/features/accessories/detail-sheet';
import { lookOf } from '@/features/accessories/look-of';
import { StateRow } from '@/features/accessories/state-row';
import { useWording } from '@/lib/i18n';
import { ListCell } from '@/lib/list-cell';
import { useCustomization } from '@/stores/layout/customization';
import { sendCommand, useLiveAccessories, useLiveAccessory, useSnapshots } from '@/stores/live';
import { concernOf, concerns } from './home-status';
import { usePlacedIds } from './use-placed-ids';

/** More rows than this fill the sheet, and only those in sight are drawn. */
const FEW_ROWS = 8;

type Line = { id: string; heading?: Concern };

function StatusRow({ id, heading }: Line): ReactNode {
  const wording = useWording();
  const accessory = useLiveAccessory(id);
  const customization = useCustomization(id);
  const look = accessory && lookOf(accessory, wording, customization?.iconKey);
  return (
    <View>
      {heading && <Heading>{wording.t(`glance.heading.${heading}`)}</Heading>}
      {accessory && look && (
        <StateRow
          testID={`status:${id}`}
          title={customization?.customName || accessory.name}
          look={look}
          icon={look.icon}
          note={accessory.roomName}
          onPress={() => pushSheet(<DetailSheet id={id} />)}
          onAct={changes => sendCommand(id, changes)}
        />
      )}
    </View>
  );
}

/** A row that has been dealt with keeps its place, so that no other slides under the finger. */
function useLines(): Line[] {
  const ids = usePlacedIds();
  const cameras = useSnapshots();
  const current = useLiveAccessories(useShallow(accessories => ids.map(id => accessories[id] && concernOf(accessories[id], cameras[id]?.failed))));
  const [listed, setListed] = useState<ReadonlyMap<string, Concern>>(() => new Map());

  // Only something more pressing moves a row.
  const rank = (concern: Concern | undefined): number => concern ? concerns.indexOf(concern) : Infinity;
  const news = ids.flatMap((id, index): [string, Concern][] => {
    const concern = current[index];
    return concern && rank(concern) < rank(listed.get(id)) && (concern !== 'unsure' || !listed.has(id)) ? [[id, concern]] : [];
  });
  if (news.length > 0)
    setListed(new Map([...listed, ...news]));

  return concerns.flatMap(concern => [...listed].filter(([, each]) => each === concern).map(([id], index) => ({ id, heading: index === 0 ? concern : undefined })));
}

/** What the status line speaks of, each with its control. */
export function StatusSheet(): ReactNode {
  const { t } = useWording();
  const lines = useLines();
  const many = lines.length > FEW_ROWS;
  return (
    <Sheet fill={many} title={t('glance.title')}>
      {lines.length === 0 && <Text tone="muted">{t('glance.calmHelp')}</Text>}
      <View className={many ? '-mx-4 flex-1' : '-mx-4 -mt-4'}>
        {many
          ? (
              <FlashList
                data={lines}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <StatusRow {...item} />}
                CellRendererComponent={ListCell}
                maintainVisibleContentPosition={{ disabled: true }}
              />
            )
          : lines.map(line => <StatusRow key={line.id} {...line} />)}
      </View>
    </Sheet>
  );
}
