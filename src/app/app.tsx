import type { ReactNode } from 'react';
import { useFonts } from 'expo-font';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform } from 'react-native';
import { fonts, KitRoot, SheetHost, ToastHost } from '@/components/ui';
import { CameraViewer } from '@/features/accessories/types/camera/camera-viewer';
import { StatusScreen } from '@/features/onboarding/status-screen';
import { DeviceEffects } from './device-effects';
import { Screens } from './screens';
import { start } from './start';
import { Surface } from './surface';
import '../global.css';

const started = start();

export function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(fonts);
  // A browser swaps a font in when it arrives; iOS keeps the one that text was first drawn in.
  if (!fontsLoaded && !fontError && Platform.OS !== 'web')
    return null;

  return (
    <KitRoot>
      <DeviceEffects />
      <ErrorBoundary fallbackRender={({ resetErrorBoundary }) => <Surface><StatusScreen status="crashed" onRetry={resetErrorBoundary} /></Surface>}>
        <SheetHost>{started ? <Screens /> : <Surface><StatusScreen status="noDriver" /></Surface>}</SheetHost>
        <CameraViewer />
      </ErrorBoundary>
      <ToastHost />
    </KitRoot>
  );
}
