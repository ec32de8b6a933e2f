import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { closeAllSheets, withdrawUndos } from '@/components/ui';
import { closeCameraViewer } from '@/features/accessories/types/camera/viewer-store';
import { HomePickerScreen } from '@/features/onboarding/home-picker-screen';
import { StatusScreen } from '@/features/onboarding/status-screen';
import { WelcomeScreen } from '@/features/onboarding/welcome-screen';
import { useConnection } from '@/stores/connection-store';
import { useLaunch } from '@/stores/launch-store';
import { Navigator } from './navigator';
import { Surface } from './surface';

function WithoutHome(): ReactNode {
  const { onboarded, activeHomeId } = useLaunch();
  const { status, homes } = useConnection();
  if (status === 'noDriver' || status === 'stopped')
    return <StatusScreen status="noDriver" />;
  if (!onboarded)
    return <WelcomeScreen />;
  if (status === 'ready')
    return homes.length > 0 ? <HomePickerScreen /> : <StatusScreen status="noHomes" />;
  // Having chosen a home shows that access was once given.
  return <StatusScreen status={status === 'denied' && activeHomeId ? 'withdrawn' : status} />;
}

function closeOverlays(): void {
  closeAllSheets();
  closeCameraViewer();
  withdrawUndos();
}

/** The active home's screens, or the step that leads to them. */
export function Screens(): ReactNode {
  const homeId = useConnection(({ home }) => home?.homeId);
  const denied = useConnection(({ status }) => status === 'denied');
  // HomeKit's list of homes can be empty for a moment, which must not cost the user what they were typing.
  const activeHomeId = useLaunch(launch => launch.activeHomeId);
  useEffect(() => closeOverlays, [activeHomeId, denied]);
  return homeId === undefined ? <Surface><WithoutHome /></Surface> : <Navigator key={homeId} />;
}
