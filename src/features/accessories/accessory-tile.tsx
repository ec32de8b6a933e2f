import type { ReactNode } from 'react';
import type { TileProps } from './common/look';
import { View } from 'react-native';
import { Glyph, IconSquare, openSheet, Text, Touchable } from '@/components/ui';
import { tick } from '@/lib/haptics';
import { useWording } from '@/lib/i18n';
import { sendCommand } from '@/stores/live';
import { accessoryTypes } from './accessory-types';
import { TileFrame } from './common/tile-frame';
import { useTileMode } from './common/tile-mode';
import { DetailSheet } from './detail-sheet';
import { lookOf, spokenLabel } from './look-of';

function DetailsButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const { t } = useWording();
  return (
    <Touchable role="button" aria-label={t('action.details', { name })} onPress={onPress} className="absolute right-0 bottom-0 size-11 items-center justify-center active:opacity-60 web:-outline-offset-2">
      <Glyph name="chevron-up" size={20} tone="muted" />
    </Touchable>
  );
}

function UsualTile({ accessory, name, iconKey, testID, onCustomize }: TileProps): ReactNode {
  const wording = useWording();
  const mode = useTileMode();
  const { id } = accessory;
  const look = lookOf(accessory, wording, iconKey);
  const { action } = look;
  const { quick } = accessoryTypes[accessory.category];
  const Quick = mode === 'live' && quick?.applies(accessory) ? quick.Controls : undefined;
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
      label={spokenLabel(name, look)}
      surface={look.silent ? 'dormant' : look.loud ? 'loud' : 'normal'}
      wash={look.accent}
      onPress={onPress}
      hold={{ label: wording.t('action.showDetails'), onPress: showDetails }}
      buttons={Quick
        ? <View className="absolute top-2 right-2 flex-row gap-1"><Quick accessory={accessory} name={name} /></View>
        : mode === 'live' && <DetailsButton name={name} onPress={showDetails} />}
    >
      <IconSquare {...look.icon} />
      {action && mode !== 'arranging' && (
        <Glyph
          name={action.glyph}
          size={22}
          tone={action.lit ? 'onAccent' : look.silent ? 'muted' : 'ink'}
          className={`absolute top-3 right-3 w-9 rounded-full py-1.75 native:overflow-hidden ${action.lit ? 'bg-lime' : look.silent ? '' : 'bg-well'}`}
        />
      )}
      {/* A third line fits, for the rare name whose last word two would cut off. */}
      <Text type="name" tone={look.silent ? 'muted' : 'ink'} numberOfLines={3} className="mt-auto -mb-0.5">{name}</Text>
      <Text type={look.loud ? 'name' : 'small'} tone={look.tone ?? 'muted'} className={Quick ? '' : 'pr-5'}>{look.status}</Text>
    </TileFrame>
  );
}

export function AccessoryTile(props: TileProps): ReactNode {
  const Tile = accessoryTypes[props.accessory.category].WideTile ?? UsualTile;
  return <Tile {...props} />;
}
