import type { ReactNode } from 'react';
import type { Lost } from './likeliest';
import type { Undo } from '@/stores/layout/placed-list';
import type { Accessory } from '@/types/accessory';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { closeSheet, Row, Sheet, showToast, Text } from '@/components/ui';
import { joined } from '@/features/accessories/common/look';
import { lookOf } from '@/features/accessories/look-of';
import { useWording } from '@/lib/i18n';
import { ListCell } from '@/lib/list-cell';
import { useConnection } from '@/stores/connection-store';
import { currentCustomization, displayName, useCustomization } from '@/stores/layout/customization';
import { useLiveAccessory, useWatch } from '@/stores/live';
import { parentLabel } from '@/types/accessory';
import { PowerButton } from './components/power-button';
import { likeliestFirst } from './likeliest';

/** Up to this many, the sheet is only as tall as its rows. */
const SHORT_LIST = 6;

function Candidate({ id, onChoose }: { id: string; onChoose: () => void }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const accessory = useLiveAccessory(id);
  const shown = useCustomization(id);
  useWatch([id]);
  if (!accessory)
    return null;
  const look = lookOf(accessory, wording, shown?.iconKey);
  const replaces = shown && (shown.customName ? t('reconnect.shownAs', { name: shown.customName }) : t('reconnect.shown'));
  const detail = joined(accessory.roomName, parentLabel(accessory), look.status, replaces);
  return <Row title={accessory.name} detail={detail} icon={look.icon} trailing={<PowerButton id={id} />} onPress={onChoose} />;
}

type Props = { lost: Lost; reconnect: (accessory: Accessory) => Undo };

/** Lets the person choose which accessory a widget or phone item stands for from now on. */
export function ReconnectSheet({ lost, reconnect }: Props): ReactNode {
  const { t } = useWording();
  const accessories = useConnection(connection => connection.accessories);
  const candidates = likeliestFirst(lost, accessories, currentCustomization);
  const long = candidates.length > SHORT_LIST;
  const { name = t('state.unknown'), roomName } = lost.lastKnown ?? {};

  function choose(accessory: Accessory): void {
    const undo = reconnect(accessory);
    closeSheet();
    showToast(t('reconnect.done', { name: displayName(accessory) }), { label: t('common.undo'), onPress: undo });
  }

  const sentences = [
    t('reconnect.lost', { name }),
    roomName && t('reconnect.room', { room: roomName }),
    t(candidates.length > 0 ? 'reconnect.help' : 'reconnect.none'),
  ];
  const explanation = <Text tone="muted" className="px-4 pb-2">{sentences.filter(Boolean).join(' ')}</Text>;
  const renderRow = (accessory: Accessory) => <Candidate key={long ? undefined : accessory.id} id={accessory.id} onChoose={() => choose(accessory)} />;
  return (
    <Sheet fill={long} title={joined(t('reconnect.title'), lost.customName)}>
      <View className={`-mx-4 ${long ? 'flex-1' : ''}`}>
        {long
          ? (
              <FlashList
                data={candidates}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => renderRow(item)}
                CellRendererComponent={ListCell}
                ListHeaderComponent={explanation}
              />
            )
          : (
              <>
                {explanation}
                {candidates.map(renderRow)}
              </>
            )}
      </View>
    </Sheet>
  );
}
