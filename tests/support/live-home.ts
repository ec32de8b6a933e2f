import { homeRules } from '@/features/accessories/accessory-types';
import { lookOf } from '@/features/accessories/look-of';
import { presentOutcome } from '@/features/accessories/present-outcome';
import { useFaults } from '@/lib/faults';
import { useForeground } from '@/lib/foreground';
import { createHomeGateway } from '@/lib/home/home-gateway';
import { createStandIn } from '@/lib/home/stand-in/stand-in';
import { useWording } from '@/lib/i18n';
import { systemClock } from '@/lib/time/timers';
import { chooseHome, finishOnboarding, startConnection } from '@/stores/connection-store';
import { sendCommand, useLiveAccessories } from '@/stores/live';
import { useEngine } from '@/stores/live/live-store';

jest.useFakeTimers();

// Each home has a stand-in of its own. These two lead to the present one.
export const driver = {};
export const controls = {};

/** What the engine has reported since the home was entered. */
export const outcomes = [];

let stop;

export const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
export const live = (id: string) => useLiveAccessories.getState()[id];
export const look = (id: string) => lookOf(live(id), useWording.getState());
export const statusOf = (id: string) => look(id).status;
export const writes = () => controls.writes();
export const valuesWritten = () => writes().map(({ value }) => value);
export const watch = (ids: string[]) => useEngine.getState().watch(ids);

export function leaveHome() {
  stop?.();
  stop = undefined;
}

/** Starts the app's stores on a home of these devices, all of them watched and read. */
export async function enterHome(accessories, scenes = [], { latencyMs = 60 } = {}) {
  leaveHome();
  jest.clearAllTimers();
  const standIn = createStandIn({ latencyMs, homes: [{ id: 'home', name: 'Home', accessories, scenes }] });
  Object.assign(driver, standIn.driver);
  Object.assign(controls, standIn.controls);
  outcomes.length = 0;
  useFaults.setState([], true);
  useForeground.setState(true);

  function onOutcome(outcome) {
    outcomes.push(outcome);
    presentOutcome(outcome);
  }
  stop = startConnection({ gateway: createHomeGateway(driver, homeRules, String), rules: homeRules, clock: systemClock, onOutcome });
  await finishOnboarding();
  await chooseHome('home');
  watch(Object.keys(useLiveAccessories.getState()));
  await pass(2000);
}

export function returnFromBackground() {
  useForeground.setState(false);
  useForeground.setState(true);
}

/** What a finger on the tile does. */
export function tapTile(id: string) {
  const { action } = look(id);
  if (action)
    sendCommand(id, action.changes);
}
