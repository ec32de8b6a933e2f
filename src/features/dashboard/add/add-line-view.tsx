import type { ReactNode } from 'react';
import type { AddLine } from './add-lines';
import type { Accessory } from '@/types/accessory';
import { memo } from 'react';
import { View } from 'react-native';
import { Button, Heading, Row, Text } from '@/components/ui';
import { accessoryTypes } from '@/features/accessories/accessory-types';
import { glyphFor, joined } from '@/features/accessories/common/look';
import { autoIcon } from '@/features/widget-editor/auto-icon';
import { useIconLibrary } from '@/features/widget-editor/icon-library';
import { useWording } from '@/lib/i18n';
import { keptForWidget } from '@/stores/layout/widget-store';
import { parentLabel } from '@/types/accessory';
import { hasPickedIcon } from '@/types/layout';

type Picking = { picked: boolean; onPick: (keys: string[], picked: boolean) => void };

/** It has the icon that its tile will start with. Under Security that would claim a state, so the type's emblem stays. */
function AccessoryChoice({ accessory, picked, onPick }: Picking & { accessory: Accessory }): ReactNode {
  const { t } = useWording();
  const library = useIconLibrary();
  const { emblem, section } = accessoryTypes[accessory.category];
  const kept = keptForWidget(accessory.id) ?? {};
  const iconKey = kept.iconKey ?? (library && !hasPickedIcon(kept) ? autoIcon(library, accessory) : undefined);
  return (
    <Row
      role="checkbox"
      title={accessory.name}
      detail={joined(parentLabel(accessory), kept.customName && t('add.keptName', { name: kept.customName }))}
      icon={section === 'security' ? emblem : { ...emblem, glyph: glyphFor(iconKey, true, emblem.glyph) }}
      checked={picked}
      onPress={() => onPick([accessory.id], !picked)}
    />
  );
}

export const AddLineView = memo(({ line, picked, onPick }: Picking & { line: AddLine }): ReactNode => {
  const { t } = useWording();
  switch (line.type) {
    case 'accessory':
      return <AccessoryChoice accessory={line.accessory} picked={picked} onPick={onPick} />;
    case 'room': {
      const label = t(picked ? 'add.clearRoom' : 'add.selectRoom');
      return (
        <View className="flex-row items-center gap-2 pt-1 pr-1 pl-4">
          <Heading className="flex-1">{line.title}</Heading>
          <Button kind="link" label={label} aria-label={`${label}, ${line.title}`} onPress={() => onPick(line.ids, !picked)} />
        </View>
      );
    }
    case 'unsupportedHeading':
      return <Heading>{t('add.unsupported')}</Heading>;
    case 'unsupported':
      return <Text tone="muted" className="px-4 py-1.5">{joined(line.unsupported.name, line.unsupported.roomName)}</Text>;
  }
});
