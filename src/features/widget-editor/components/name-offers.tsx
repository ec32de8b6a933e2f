import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { useWording } from '@/lib/i18n';

type Props = { names: string[]; wrap: boolean; onTake: (name: string) => void };

/** Names that a tap puts into the field. */
export function NameOffers({ names, wrap, onTake }: Props): ReactNode {
  const { t } = useWording();
  const pills = names.map(name => (
    <Touchable
      key={name}
      role="button"
      aria-label={t('editor.useName', { name })}
      onPress={() => onTake(name)}
      className={`min-h-11 min-w-11 justify-center active:opacity-60 ${wrap ? 'max-w-full' : 'max-w-72'}`}
    >
      <View className="rounded-full border border-outline px-3 py-1.5">
        <Text type="small" numberOfLines={1}>{name}</Text>
      </View>
    </Touchable>
  ));
  if (wrap)
    return <View className="flex-row flex-wrap gap-x-2">{pills}</View>;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2" style={{ flexGrow: 0 }}>
      {pills}
    </ScrollView>
  );
}
