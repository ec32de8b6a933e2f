import type { Listing } from './home-loader';
import type { Outcome } from './live';
import type { Engine } from './live/engine/engine';
import type { HomeGateway } from '@/lib/home/home-gateway';
import type { HomeRules } from '@/lib/home/type-rules';
import type { Clock } from '@/lib/time/timers';
import { create } from 'zustand';
import { recordFault } from '@/lib/faults';
import { useForeground } from '@/lib/foreground';
import { HomeLoader, noContents } from './home-loader';
import { activeHomeId, openLaunch, updateLaunch, useLaunch } from './launch-store';
import { openLayout, rememberAccessories } from './layout/open-layout';
import { startEngine } from './live/live-store';
import { closeStorage } from './persisted';
import { openSettings } from './settings-store';
import { openWeather } from './weather-store';

type Status = Listing['status'] | 'stopped' | 'noDriver' | 'loading' | 'failed';

type Connection = Omit<Listing, 'status'> & Partial<Pick<HomeGateway, 'isDemo' | 'Picture'>> & { status: Status };

export const useConnection = create<Connection>(() => ({ ...noContents, status: 'stopped', homes: [] }));

let running: { engine: Engine; loader: HomeLoader } | undefined;

function present(next: Partial<Connection>): void {
  const { accessories, scenes } = { ...noContents, ...next };
  running?.engine.load(accessories, scenes);
  rememberAccessories(accessories, scenes);
  useConnection.setState({ ...noContents, ...next });
}

/** A dashboard that is up stays up, in doubt. */
function onLoadFailed(error: unknown): void {
  recordFault('list', error);
  if (useConnection.getState().home)
    running?.engine.doubtAll();
  else
    present({ status: 'failed' });
}

export async function reconnect(): Promise<void> {
  present({ status: 'loading' });
  await running?.loader.load();
}

export async function finishOnboarding(): Promise<void> {
  updateLaunch({ onboarded: true });
  await running?.loader.load();
}

function openStoredHome(homeId: string): void {
  openSettings(homeId);
  openWeather(homeId);
  openLayout(homeId);
}

export async function chooseHome(homeId: string): Promise<void> {
  present({ status: 'loading' });
  updateLaunch({ activeHomeId: homeId });
  openStoredHome(homeId);
  await running?.loader.load();
}

type Parts = { gateway: HomeGateway; rules: HomeRules; clock: Clock; onOutcome: (outcome: Outcome) => void };

/** Opens what is stored, connects once onboarding is done, and keeps the home true until the result is called. */
export function startConnection({ gateway, rules, clock, onOutcome }: Parts): () => void {
  const engine = startEngine(gateway, rules, clock, onOutcome);
  const loader = new HomeLoader(gateway, clock, { activeHomeId, loaded: present, failed: onLoadFailed });
  const isOnboarded = (): boolean => useLaunch.getState().onboarded;
  running = { engine, loader };

  openLaunch();
  if (activeHomeId())
    openStoredHome(activeHomeId());
  useConnection.setState({ status: 'loading', isDemo: gateway.isDemo, Picture: gateway.Picture });

  const stopListening = gateway.onChange((change) => {
    if (change.type === 'reachability')
      engine.setReachable(change.accessoryIds, change.reachable);
    else if (isOnboarded())
      loader.onChange();
  });
  const stopFollowing = useForeground.subscribe((foreground) => {
    engine.setForeground(foreground);
    if (foreground && isOnboarded())
      void loader.load();
  });
  if (isOnboarded())
    void loader.load();

  return () => {
    stopListening();
    stopFollowing();
    loader.stop();
    engine.stop();
    running = undefined;
    useConnection.setState(useConnection.getInitialState(), true);
    closeStorage();
  };
}
