import type { ReactNode } from 'react';
import type { TileProps } from './common/look';
import { View } from 'react-native';
import { IconSquare, openSheet, Text } from '@/components/ui';
import { tick } from '@/lib/haptics';
import { useWording } from '@/lib/i18n';
import { sendCommand } from '@/stores/live';
import { accessoryTypes } from './accessory-types';
import { TileFrame } from './common/tile-frame';
import { useTileMode } from './common/tile-mode';
import { DetailSheet } from './detail-sheet';
import { lookOf, spokenLabel } from './look-of';
import { TileName } from './tile-name';
import { DetailsButton, TileCorner, TileState } from './tile-parts';
import { tileTones } from './tile-tones';
import { useRoomCaption } from './use-room-caption';

function UsualTile({ accessory, name, iconKey, testID, onCustomize }: TileProps): ReactNode {
  const wording = useWording();
  const mode = useTileMode();
  const room = useRoomCaption(name, accessory.roomName);
  const { id } = accessory;
  const look = lookOf(accessory, wording, iconKey);
  const { action, surface, flag, icon } = look;
  const { strong, weak } = tileTones[surface];
  const { quick } = accessoryTypes[accessory.category];
  const Quick = mode === 'live' && surface !== 'dormant' && quick?.applies(accessory) ? quick.Controls : undefined;
  const showDetails = (): void => openSheet(<DetailSheet id={id} onCustomize={onCustomize} />);

  function onPress(): void {
    tick();
    if (action)
      sendCommand(id, action.changes);
    else
      showDetails();
  }

  return (
    <TileFrame
      testID={testID}
      label={room ? `${spokenLabel(name, look)}, ${room}` : spokenLabel(name, look)}
      surface={surface}
      // What is merely secure has a green square, and doesn't glow.
      wash={surface === 'normal' && look.security !== 'secure' ? look.accent : undefined}
      onPress={onPress}
      repeats={action?.repeats}
      hold={{ label: wording.t('action.showDetails'), onPress: showDetails }}
      buttons={Quick
        ? <View className="absolute top-2 right-2 flex-row gap-1"><Quick accessory={accessory} name={name} /></View>
        : mode === 'live' && <DetailsButton name={name} tone={weak} onPress={showDetails} />}
      className="justify-end pt-15"
    >
      <IconSquare glyph={icon.glyph} badge={icon.badge} accent={surface === 'emergency' ? 'white' : icon.accent} className="absolute top-3 left-3" />
      {(mode !== 'arranging' || look.figure) && <TileCorner look={look} />}
      {flag ? <Text type="captionStrong" tone={weak === 'muted' ? 'heat' : weak}>{flag}</Text> : null}
      {room ? <Text type="caption" tone={weak} numberOfLines={1}>{room}</Text> : null}
      <TileName name={name} tone={strong} />
      <TileState look={look} inset={!Quick} />
    </TileFrame>
  );
}

export function AccessoryTile(props: TileProps): ReactNode {
  const Tile = accessoryTypes[props.accessory.category].WideTile ?? UsualTile;
  return <Tile {...props} />;
}
