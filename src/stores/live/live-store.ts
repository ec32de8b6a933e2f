import type { Gesture } from './engine/commands';
import type { Engine } from './engine/engine';
import type { CameraState, Confirmation, Outcome } from './engine/output';
import type { SceneResult } from './engine/scenes';
import type { HomeGateway } from '@/lib/home/home-gateway';
import type { HomeRules } from '@/lib/home/type-rules';
import type { Clock } from '@/lib/time/timers';
import type { LiveAccessory, Values } from '@/types/accessory';
import type { Scene } from '@/types/home';
import { useEffect } from 'react';
import { create } from 'zustand';
import { recordFault } from '@/lib/faults';
import { displayName } from '../layout/customization';
import { createEngine } from './engine/engine';

/** The active home's accessories as screens show them. Never stored. */
export const useLiveAccessories = create<Record<string, LiveAccessory>>(() => ({}));
export const useSnapshots = create<Record<string, CameraState>>(() => ({}));
export const useConfirmation = create<Confirmation | null>(() => null);

export const useEngine = create<Engine | null>(() => null);

const byId = (accessories: LiveAccessory[]): Record<string, LiveAccessory> => Object.fromEntries(accessories.map(live => [live.id, live]));

/** Starts an engine that feeds these stores, and that the functions below command. */
export function startEngine(gateway: HomeGateway, rules: HomeRules, clock: Clock, onOutcome: (outcome: Outcome) => void): Engine {
  const engine = createEngine(gateway, rules, clock, {
    listed: accessories => useLiveAccessories.setState(byId(accessories), true),
    changed: accessories => useLiveAccessories.setState(byId(accessories)),
    camera: (id, state) => useSnapshots.setState({ [id]: state }),
    confirmation: open => useConfirmation.setState(open, true),
    outcome: onOutcome,
    fault: (operation, error, subject) => recordFault(operation, error, [displayName(subject), 'roomName' in subject && subject.roomName].filter(Boolean).join(', ')),
  });
  useSnapshots.setState({}, true);
  useEngine.setState(engine, true);
  return engine;
}

export function useLiveAccessory(id: string | undefined): LiveAccessory | undefined {
  return useLiveAccessories(accessories => accessories[id ?? '']);
}

/** Keeps these accessories up to date while the component is mounted. */
export function useWatch(ids: string[]): void {
  const engine = useEngine();
  const key = ids.join('\n');
  useEffect(() => key ? engine?.watch(key.split('\n')) : undefined, [engine, key]);
}

export function sendCommand(id: string, changes: Values, gesture: Gesture = 'tap'): void {
  useEngine.getState()?.command(id, changes, gesture);
}

/** `onStart` is called once the scene is past its confirmation. */
export async function runScene(scene: Scene, onStart?: () => void): Promise<SceneResult> {
  return await useEngine.getState()?.runScene(scene, onStart) ?? 'cancelled';
}

export async function takeSnapshot(id: string): Promise<void> {
  await useEngine.getState()?.takeSnapshot(id);
}

/** Takes a snapshot now and every 10 s, until the result is called. */
export function pollSnapshots(id: string): (() => void) | undefined {
  return useEngine.getState()?.pollSnapshots(id);
}
