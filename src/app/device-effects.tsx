import type { ReactNode } from 'react';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { Uniwind } from 'uniwind';
import { backgrounds } from '@/components/ui';
import { useForeground } from '@/lib/foreground';
import { isTablet } from '@/lib/form-factor';
import { useWording } from '@/lib/i18n';
import { useSettings } from '@/stores/settings-store';
import { useBackground } from './use-background';

// A browser may refuse a wake lock, and nothing can be done about that.
function ignore(): void {}

/** Carries the settings to the device: light or dark, the status bar, the screen's sleep and the page's language. */
export function DeviceEffects(): ReactNode {
  const { theme } = backgrounds[useBackground()];
  const { language } = useWording();
  const keepAwake = useSettings(settings => settings.keepAwake);
  const awake = useForeground() && isTablet && keepAwake;

  useLayoutEffect(() => Uniwind.setTheme(theme), [theme]);

  useEffect(() => {
    if (!awake)
      return;
    const activated = activateKeepAwakeAsync();
    activated.catch(ignore);
    return () => void activated.then(() => deactivateKeepAwake()).catch(ignore);
  }, [awake]);

  useEffect(() => {
    if (Platform.OS === 'web')
      document.documentElement.lang = language;
  }, [language]);

  return <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />;
}
