import type { LinkingOptions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Routes } from '@/lib/navigation';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DashboardScreen } from '@/features/dashboard/dashboard-screen';
import { HomePickerScreen } from '@/features/onboarding/home-picker-screen';
import { BrowseScreen } from '@/features/phone/browse-screen';
import { PhoneHomeScreen } from '@/features/phone/phone-home-screen';
import { SearchScreen } from '@/features/phone/search-screen';
import { FaultsScreen } from '@/features/settings/faults-screen';
import { SettingsScreen } from '@/features/settings/settings-screen';
import { isTablet } from '@/lib/form-factor';
import { Surface } from './surface';
import { usePreloading } from './use-preloading';

const Stack = createNativeStackNavigator<Routes>();

// The picker has no URL to return to, so that the navigator of the home chosen there starts at Home.
const linking: LinkingOptions<Routes> = {
  prefixes: [],
  config: { initialRouteName: 'Home', screens: { Home: '', Settings: 'settings', Faults: 'faults', Browse: 'browse', Add: 'add', Search: 'search' } },
};

export function Navigator(): ReactNode {
  usePreloading();
  return (
    <NavigationContainer linking={linking} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={({ children }) => <Surface>{children}</Surface>}>
        <Stack.Screen name="Home" component={isTablet ? DashboardScreen : PhoneHomeScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Faults" component={FaultsScreen} />
        <Stack.Screen name="Homes">{({ navigation }) => <HomePickerScreen onBack={navigation.goBack} onStay={navigation.popToTop} />}</Stack.Screen>
        {!isTablet && (
          <>
            <Stack.Screen name="Browse">{() => <BrowseScreen />}</Stack.Screen>
            <Stack.Screen name="Add">{() => <BrowseScreen adding />}</Stack.Screen>
            <Stack.Screen name="Search" component={SearchScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
