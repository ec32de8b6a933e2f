import type { ReactNode } from 'react';
import { View } from 'react-native';
import { accents, Glyph, openSheet, Page, PageHeader, PageScroll, Row, RowGroup, Segmented } from '@/components/ui';
import { UnsavedNotice } from '@/features/home-header/storage-notices';
import { CitySheet } from '@/features/info/city-sheet';
import { useLocationDenied } from '@/features/info/use-location-denied';
import { useFaults } from '@/lib/faults';
import { isTablet } from '@/lib/form-factor';
import { languages, useWording } from '@/lib/i18n';
import { useNavigator } from '@/lib/navigation';
import { useConnection } from '@/stores/connection-store';
import { updateSettings, useSettings } from '@/stores/settings-store';
import { BackgroundSettings } from './components/background-settings';

const chevron = <Glyph name="chevron-right" tone="muted" />;

export function SettingsScreen(): ReactNode {
  const { t } = useWording();
  const navigator = useNavigator();
  const homeName = useConnection(({ home }) => home?.name);
  const { keepAwake, locale, temperatureUnit, locationMode, manualCityName } = useSettings();
  const faultCount = useFaults(faults => faults.length);
  const deviceLocation = useLocationDenied() ? t('weather.denied') : t('settings.deviceLocation');
  const system = { value: 'system', label: t('settings.system') } as const;

  return (
    <Page>
      <PageHeader title={t('settings.title')} onBack={navigator.goBack} />
      <UnsavedNotice />
      <PageScroll>
        <RowGroup>
          <Row title={t('settings.switchHome')} detail={homeName} icon={{ glyph: 'home-switch-outline', accent: accents.lime }} accessory={chevron} onPress={() => navigator.navigate('Homes')} />
          <Row
            title={t('settings.location')}
            detail={locationMode === 'manual' ? manualCityName : deviceLocation}
            icon={{ glyph: 'map-marker-outline', accent: accents.blue }}
            accessory={chevron}
            onPress={() => openSheet(<CitySheet />)}
          />
          {isTablet && <Row role="switch" title={t('settings.keepAwake')} icon={{ glyph: 'tablet', accent: accents.amber }} checked={keepAwake} onPress={() => updateSettings({ keepAwake: !keepAwake })} />}
        </RowGroup>
        <BackgroundSettings />
        <RowGroup title={t('settings.unit')}>
          <View className="p-4">
            <Segmented label={t('settings.unit')} segments={[system, { value: 'celsius', label: '°C' }, { value: 'fahrenheit', label: '°F' }]} value={temperatureUnit} onChange={unit => updateSettings({ temperatureUnit: unit })} />
          </View>
        </RowGroup>
        <RowGroup title={t('settings.language')}>
          <View className="p-4">
            <Segmented<string> label={t('settings.language')} segments={[system, ...Object.entries(languages).map(([value, label]) => ({ value, label }))]} value={locale} onChange={choice => updateSettings({ locale: choice })} />
          </View>
        </RowGroup>
        <View className="pt-4">
          <RowGroup>
            <Row
              title={t('faults.title')}
              detail={faultCount > 0 ? t('faults.count', { count: faultCount }) : t('faults.none')}
              icon={{ glyph: 'text-box-search-outline', accent: accents.violet }}
              accessory={chevron}
              onPress={() => navigator.navigate('Faults')}
            />
          </RowGroup>
        </View>
      </PageScroll>
    </Page>
  );
}
