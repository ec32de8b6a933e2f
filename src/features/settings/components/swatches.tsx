import type { ReactNode } from 'react';
import type { BackgroundKey } from '@/components/ui';
import { View } from 'react-native';
import { Backdrop, backgrounds, Text, Touchable } from '@/components/ui';
import { useWording } from '@/lib/i18n';

type Props = { label: string; keys: BackgroundKey[]; value: string; onChange: (key: BackgroundKey) => void };

export function Swatches({ label, keys, value, onChange }: Props): ReactNode {
  const { t } = useWording();
  return (
    <View className="gap-1">
      <Text type="small" tone="muted">{label}</Text>
      <View role="radiogroup" aria-label={label} className="-mx-1 flex-row flex-wrap">
        {keys.map(key => (
          <Touchable key={key} role="radio" aria-checked={key === value} onPress={() => onChange(key)} className="w-1/3 items-center gap-1 p-1 active:opacity-60">
            <View className={`h-14 w-full overflow-hidden rounded-xl ${key === value ? 'border-3 border-good' : 'border border-line'}`}>
              <Backdrop background={backgrounds[key]} />
            </View>
            <Text type={key === value ? 'smallStrong' : 'small'} tone={key === value ? 'good' : 'muted'}>{t(`background.${key}`)}</Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
