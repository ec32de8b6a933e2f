import type { ReactNode } from 'react';
import { Linking, Platform, View } from 'react-native';
import { Button, closeSheet, Row, Sheet, showToast, Text } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import cities from '@/lib/weather/cities.json';
import { useSettings } from '@/stores/settings-store';
import { chooseCity, chooseDeviceLocation } from '@/stores/weather-store';
import { useLocationDenied } from './use-location-denied';

function pick(city: (typeof cities)[number] | 'device'): void {
  if (city === 'device')
    chooseDeviceLocation();
  else
    chooseCity(city);
  closeSheet();
}

export function CitySheet(): ReactNode {
  const { t } = useWording();
  const { locationMode, manualCityName } = useSettings();
  const denied = useLocationDenied();
  const openSettings = (): void => Platform.OS === 'web' ? showToast(t('weather.allowInBrowser')) : void Linking.openSettings();

  return (
    <Sheet title={t('settings.location')}>
      <Text tone="muted">{t(denied ? 'weather.deniedHelp' : 'weather.cityHelp')}</Text>
      {denied && <Button label={t('status.openSettings')} onPress={openSettings} />}
      <View role="radiogroup" aria-label={t('settings.location')} className="-mx-4">
        <Row
          role="radio"
          title={t('settings.deviceLocation')}
          detail={denied ? t('weather.denied') : undefined}
          checked={locationMode === 'device' && !denied}
          onPress={denied ? openSettings : () => pick('device')}
        />
        {cities.map(city => (
          <Row key={city.name} role="radio" title={city.name} checked={locationMode === 'manual' && manualCityName === city.name} onPress={() => pick(city)} />
        ))}
      </View>
    </Sheet>
  );
}
