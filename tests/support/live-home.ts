import { lookOf } from '@/features/accessories/look-of';
import { createHomeGateway } from '@/lib/home/home-gateway';
import { createStandIn } from '@/lib/home/stand-in/stand-in';
import { useWording } from '@/lib/i18n';
import { chooseHome, finishOnboarding, startConnection } from '@/stores/connection-store';
import { sendCommand } from '@/stores/live/commands';
import { useLiveAccessories } from '@/stores/live/live-store';
import { watchAccessories } from '@/stores/live/sync';

jest.useFakeTimers();

export const { driver, controls } = createStandIn({ homes: [] });
startConnection(createHomeGateway(driver));

export const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
export const live = (id: string) => useLiveAccessories.getState()[id];
export const statusOf = (id: string) => lookOf(live(id), useWording.getState()).status;

let homes = 0;
let firstWrite = 0;
let stopWatching;

/** The writes since the home was entered. */
export const writes = () => controls.writes().slice(firstWrite);

/** Moves to a new home of these devices, all of them watched and read. */
export async function enterHome(accessories, scenes = []) {
  stopWatching?.();
  await pass(30_000);
  accessories.forEach(({ aid }) => controls.behave(aid, {}));
  const id = `home-${++homes}`;
  controls.setHomes([{ id, name: id, accessories, scenes }]);
  await finishOnboarding();
  await chooseHome(id);
  stopWatching = watchAccessories(Object.keys(useLiveAccessories.getState()));
  firstWrite = controls.writes().length;
  await pass(1000);
  return id;
}

/** What a finger on the tile does. */
export function tapTile(id: string) {
  const { action } = lookOf(live(id), useWording.getState());
  if (action)
    sendCommand(id, action.changes);
}
