import type { ReactNode } from 'react';
import { View } from 'react-native';
import { closeSheet, Row, Sheet, Text } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import cities from '@/lib/weather/cities.json';
import { updateSettings, useSettings } from '@/stores/settings-store';

export function CitySheet(): ReactNode {
  const { t } = useWording();
  const { locationMode, manualCityName } = useSettings();

  function choose(change: Parameters<typeof updateSettings>[0]): void {
    updateSettings(change);
    closeSheet();
  }

  return (
    <Sheet title={t('settings.location')}>
      <Text tone="muted">{t('weather.cityHelp')}</Text>
      <View role="radiogroup" aria-label={t('settings.location')} className="-mx-4">
        <Row role="radio" title={t('settings.deviceLocation')} checked={locationMode === 'device'} onPress={() => choose({ locationMode: 'device' })} />
        {cities.map(({ name, lat, lon }) => (
          <Row key={name} role="radio" title={name} checked={locationMode === 'manual' && manualCityName === name} onPress={() => choose({ locationMode: 'manual', manualCityName: name, manualLat: lat, manualLon: lon })} />
        ))}
      </View>
    </Sheet>
  );
}
