import type { ReactNode } from 'react';
import type { BackgroundKey } from '@/components/ui';
import { View } from 'react-native';
import { backgroundKeys, backgrounds, RowGroup, Segmented } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { updateSettings, useSettings } from '@/stores/settings-store';
import { Swatches } from './swatches';

const keysOf = (theme: 'light' | 'dark'): BackgroundKey[] => backgroundKeys.filter(key => backgrounds[key].theme === theme);

export function BackgroundSettings(): ReactNode {
  const { t } = useWording();
  const { backgroundMode, backgroundColor, dayColor, nightColor } = useSettings();
  const segments = (['auto', 'fixed'] as const).map(value => ({ value, label: t(`settings.${value}`) }));
  return (
    <RowGroup title={t('settings.background')}>
      <View className="gap-3 p-4">
        <Segmented label={t('settings.background')} segments={segments} value={backgroundMode} onChange={mode => updateSettings({ backgroundMode: mode })} />
        {backgroundMode === 'fixed'
          ? <Swatches label={t('settings.colour')} keys={backgroundKeys} value={backgroundColor} onChange={key => updateSettings({ backgroundColor: key })} />
          : (
              <>
                <Swatches label={t('settings.day')} keys={keysOf('light')} value={dayColor} onChange={key => updateSettings({ dayColor: key })} />
                <Swatches label={t('settings.night')} keys={keysOf('dark')} value={nightColor} onChange={key => updateSettings({ nightColor: key })} />
              </>
            )}
      </View>
    </RowGroup>
  );
}
