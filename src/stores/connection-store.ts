import type { HomeChange, HomeGateway } from '@/lib/home/home-gateway';
import type { Accessory, Unsupported } from '@/types/accessory';
import type { HomeRef, Scene } from '@/types/home';
import { create } from 'zustand';
import { useForeground } from '@/lib/foreground';
import { isTablet } from '@/lib/form-factor';
import { gateway, provideGateway } from './gateway';
import { activeHomeId, openLaunch, updateLaunch, useLaunch } from './launch-store';
import { openPhoneLayout, rememberInPhoneItems } from './layout/phone-store';
import { openWidgets, rememberInWidgets } from './layout/widget-store';
import { cancelConfirmation } from './live/confirmation-store';
import { loadAccessories } from './live/live-store';
import { observeReports } from './live/reports';
import { doubtWatched, onReachability, refreshWatched, retryTroubled } from './live/sync';
import { travelAfterReport } from './live/travel';
import { useStorageProblems } from './persisted';
import { openSettings } from './settings-store';
import { openWeather } from './weather-store';

const RETRY_MS = 60_000;
const REFRESH_ALL_MS = 10 * 60_000;

/** What the active home holds. The accessories' values here are the cache's: screens take live ones. */
type Contents = { home?: HomeRef; accessories: Accessory[]; scenes: Scene[]; unsupported: Unsupported[] };

type Connection = Contents & { status: 'loading' | 'denied' | 'failed' | 'ready'; homes: HomeRef[] } & Partial<Pick<HomeGateway, 'isDemo' | 'Picture'>>;

const nothing: Contents = { home: undefined, accessories: [], scenes: [], unsupported: [] };

export const useConnection = create<Connection>(() => ({ ...nothing, status: 'loading', homes: [] }));

let latestLoad = 0;

function present(next: Partial<Connection>): void {
  const { home, accessories } = { ...nothing, ...next };
  if (!home)
    cancelConfirmation();
  loadAccessories(accessories);
  const byId = new Map(accessories.map(accessory => [accessory.id, accessory]));
  rememberInWidgets(byId);
  rememberInPhoneItems(byId);
  useConnection.setState({ ...nothing, ...next });
  doubtWatched();
  refreshWatched();
}

async function fetchConnection(): Promise<Partial<Connection>> {
  if (await gateway().connect() === 'denied')
    return { status: 'denied', homes: [] };
  const homes = await gateway().getHomes();
  const home = homes.find(({ homeId }) => homeId === activeHomeId());
  if (!home)
    return { status: 'ready', homes };
  const [contents, scenes] = await Promise.all([gateway().getAccessories(home.homeId), gateway().getScenes(home.homeId)]);
  return { status: 'ready', homes, home, scenes, ...contents };
}

/** Loads the homes and the active home's contents. The first call raises the permission prompt. */
async function load(): Promise<void> {
  const thisLoad = ++latestLoad;
  const next = await fetchConnection().catch((): Partial<Connection> => ({ status: 'failed' }));
  if (thisLoad === latestLoad)
    present(next);
}

export function reconnect(): Promise<void> {
  present({ status: 'loading' });
  return load();
}

export function finishOnboarding(): Promise<void> {
  updateLaunch({ onboarded: true });
  return load();
}

function openStoredHome(homeId: string): void {
  useStorageProblems.setState([], true);
  openSettings(homeId);
  openWeather(homeId);
  (isTablet ? openWidgets : openPhoneLayout)(homeId);
}

export function chooseHome(homeId: string): Promise<void> {
  present({ status: 'loading' });
  updateLaunch({ activeHomeId: homeId });
  openStoredHome(homeId);
  return load();
}

function loadIfOnboarded(): void {
  if (useLaunch.getState().onboarded)
    void load();
}

function onHomeChange(change: HomeChange): void {
  if (change.type === 'reachability')
    change.accessoryIds.forEach(id => onReachability(id, change.reachable));
  else
    loadIfOnboarded();
}

/** Opens what is stored, connects once onboarding is done, and keeps the home true from then on. */
export function startConnection(homeGateway: HomeGateway): void {
  provideGateway(homeGateway);
  useConnection.setState({ isDemo: homeGateway.isDemo, Picture: homeGateway.Picture });
  observeReports(travelAfterReport);
  openLaunch();
  if (activeHomeId())
    openStoredHome(activeHomeId());

  homeGateway.onChange(onHomeChange);
  // HomeKit sends no events in the background, and doesn't queue the missed ones.
  useForeground.subscribe((foreground) => {
    doubtWatched();
    if (foreground)
      loadIfOnboarded();
  });
  // Subscriptions lapse silently when a hub restarts.
  setInterval(refreshWatched, REFRESH_ALL_MS);
  setInterval(retryTroubled, RETRY_MS);
  loadIfOnboarded();
}
