import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, Text } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { toggled } from '@/lib/toggled';
import { useConnection } from '@/stores/connection-store';
import { MAX_SCENES } from '@/types/layout';

export function SceneChoices({ value, onChange }: { value: string[]; onChange: (sceneIds: string[]) => void }): ReactNode {
  const { t } = useWording();
  const scenes = useConnection(connection => connection.scenes);
  // A removed scene is listed while it is picked, so that its place can be freed.
  const removed = value.filter(id => !scenes.some(scene => scene.id === id)).map(id => ({ id, name: t('state.removed') }));
  return (
    <View>
      <Text type="small" tone="muted">{scenes.length > 0 ? t('scenes.pick', { limit: MAX_SCENES }) : t('scenes.none')}</Text>
      <View className="flex-row flex-wrap gap-x-2">
        {[...scenes, ...removed].map(({ id, name }) => {
          const picked = value.includes(id);
          return <Chip key={id} role="checkbox" label={name} selected={picked} disabled={!picked && value.length >= MAX_SCENES} onPress={() => onChange(toggled(value, id))} />;
        })}
      </View>
    </View>
  );
}
