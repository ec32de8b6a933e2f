import type { ReactNode } from 'react';
import { useFonts } from 'expo-font';
import { useLayoutEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';
import { fonts, KitRoot, SheetHost, ToastHost } from '@/components/ui';
import { CameraViewer } from '@/features/accessories/types/camera/camera-viewer';
import { EmergencyBanner } from '@/features/glance/emergency-banner';
import { StatusScreen } from '@/features/onboarding/status-screen';
import { recordFault } from '@/lib/faults';
import { useConnection } from '@/stores/connection-store';
import { DeviceEffects } from './device-effects';
import { Screens } from './screens';
import { start } from './start';
import { Surface } from './surface';
import '../global.css';

export function App(): ReactNode {
  useLayoutEffect(start, []);
  const started = useConnection(({ status }) => status !== 'stopped');
  const [fontsLoaded, fontError] = useFonts(fonts);
  // A browser swaps a font in when it arrives; iOS keeps the one that text was first drawn in.
  if (!started || (!fontsLoaded && !fontError && Platform.OS !== 'web'))
    return null;

  return (
    <KitRoot>
      <DeviceEffects />
      <EmergencyBanner>
        <ErrorBoundary
          onError={error => recordFault('draw', error)}
          fallbackRender={({ resetErrorBoundary }) => <Surface><StatusScreen status="crashed" onRetry={resetErrorBoundary} /></Surface>}
        >
          <SheetHost><Screens /></SheetHost>
          <CameraViewer />
        </ErrorBoundary>
        <ToastHost />
      </EmergencyBanner>
    </KitRoot>
  );
}
