import type { ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import { accents, Row, Text } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { toggled } from '@/lib/toggled';
import { useConnection } from '@/stores/connection-store';
import { MAX_SCENES } from '@/types/layout';
import { sceneGlyph } from './use-scene-run';

type Props = { value: string[]; knownNames?: Record<string, string>; onChange: (sceneIds: string[]) => void };

/** Every scene of the home, after the picked ones that it no longer has, so that their places can be freed. */
export function SceneChoices({ value, knownNames, onChange }: Props): ReactNode {
  const { t } = useWording();
  const scenes = useConnection(connection => connection.scenes);
  // An unticked one stays listed, or the next row would slide under the finger.
  const [firstPicked] = useState(value);
  const removedIds = [...new Set([...firstPicked, ...value])].filter(id => !scenes.some(scene => scene.id === id));

  const choices = [
    ...removedIds.map(id => ({ id, title: knownNames?.[id] ?? t('category.scene'), detail: t('state.removed'), icon: { glyph: 'link-variant-off' } as const })),
    ...scenes.map(({ id, name }) => ({ id, title: name, icon: { glyph: sceneGlyph(name), accent: accents.green } })),
  ];
  return (
    <View>
      <Text type="small" tone="muted">{scenes.length > 0 ? t('scenes.pick', { limit: MAX_SCENES }) : t('scenes.none')}</Text>
      <View className="-mx-4">
        {choices.map(({ id, ...row }) => {
          const picked = value.includes(id);
          const full = !picked && value.length >= MAX_SCENES;
          return (
            <View key={id} className={full ? 'opacity-40' : ''}>
              <Row {...row} role="checkbox" checked={picked} disabled={full} onPress={() => onChange(toggled(value, id))} />
            </View>
          );
        })}
      </View>
    </View>
  );
}
