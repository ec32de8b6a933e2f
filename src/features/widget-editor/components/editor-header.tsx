import type { ReactNode } from 'react';
import type { Walk } from '../use-walk';
import type { Accessory } from '@/types/accessory';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { PowerButton } from './power-button';

type Props = { description: string; accessory?: Accessory; walk?: Walk; children?: ReactNode };

export function EditorHeader({ description, accessory, walk, children }: Props): ReactNode {
  const { t } = useWording();
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text role="heading" aria-level={2} type="headline">{t('editor.title')}</Text>
          {walk && <Text type="small" tone="muted">{t('editor.place', { place: walk.place, total: walk.total })}</Text>}
        </View>
        <Text testID="editor-subject" type="small" tone="muted" numberOfLines={2}>{description}</Text>
      </View>
      {accessory && <PowerButton id={accessory.id} />}
      {children}
    </View>
  );
}
