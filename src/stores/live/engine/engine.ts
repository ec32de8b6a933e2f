import type { Gesture } from './commands';
import type { EngineOutput } from './output';
import type { SceneResult } from './scenes';
import type { Surroundings } from './tracked-accessory';
import type { HomeGateway } from '@/lib/home/home-gateway';
import type { HomeRules } from '@/lib/home/type-rules';
import type { Clock } from '@/lib/time/timers';
import type { Accessory, Values } from '@/types/accessory';
import type { Scene } from '@/types/home';
import { Timers } from '@/lib/time/timers';
import { Cameras } from './cameras';
import { createCommands } from './commands';
import { Gate } from './gate';
import { Publisher } from './publisher';
import { ReadQueue } from './read-queue';
import { runScene } from './scenes';
import { DOUBT_AFTER_MS, TrackedAccessory } from './tracked-accessory';

/** A bridged device comes back unannounced. */
const RETRY_MS = 60_000;

/** Subscriptions lapse silently when a hub restarts. */
const REFRESH_MS = 10 * 60_000;

export type Engine = {
  /** Takes the active home's contents, and reads what is watched of them again. */
  load: (accessories: Accessory[], scenes: Scene[]) => void;
  /** Every tile shows doubt until it is read again. */
  doubtAll: () => void;
  /** HomeKit sends no events in the background, and doesn't queue the missed ones. */
  setForeground: (foreground: boolean) => void;
  setReachable: (ids: string[], reachable: boolean) => void;
  /** Keeps accessories up to date until the result is called. Watchers may overlap. */
  watch: (ids: string[]) => () => void;
  command: (id: string, changes: Values, gesture: Gesture) => void;
  runScene: (scene: Scene, onStart?: () => void) => Promise<SceneResult>;
  takeSnapshot: (id: string) => Promise<void>;
  pollSnapshots: (id: string) => () => void;
  /** Ends every timer and subscription. Nothing is sent afterwards. */
  stop: () => void;
};

/** Keeps one home's accessories true, and carries every command to them. */
export function createEngine(gateway: HomeGateway, rules: HomeRules, clock: Clock, output: EngineOutput): Engine {
  let accessories = new Map<string, TrackedAccessory>();
  const watcherCounts = new Map<string, number>();
  const isWatched = (id: string): boolean => watcherCounts.has(id);
  const find = (ids: Iterable<string>): TrackedAccessory[] => [...ids].flatMap(id => accessories.get(id) ?? []);
  const watched = (): TrackedAccessory[] => find(watcherCounts.keys());

  const timers = new Timers(clock);
  const publisher = new Publisher(output, timers);
  const reads = new ReadQueue(timers, isWatched);
  const gate = new Gate(output, timers);
  const cameras = new Cameras(gateway, output, timers, id => accessories.get(id));
  const command = createCommands(gate);
  const show: Surroundings['show'] = (tracked, atOnce) => atOnce ? publisher.now([tracked]) : publisher.soon(tracked);
  const surroundings: Surroundings = { gateway, clock, output, isWatched, show };

  function showDoubt(all: TrackedAccessory[]): void {
    const present = all.filter(tracked => accessories.get(tracked.id) === tracked && isWatched(tracked.id));
    present.forEach(({ state }) => state.showDoubt());
    publisher.now(present);
  }

  /** Each of them is right again in a moment, or shows that it is in doubt. */
  function suspect(all: TrackedAccessory[], graceMs = DOUBT_AFTER_MS): void {
    if (all.length === 0)
      return;
    all.forEach(({ state }) => state.suspect());
    publisher.now(all.filter(({ state }) => state.isCritical));
    timers.after(graceMs, () => showDoubt(all));
  }

  function refresh(all: TrackedAccessory[]): void {
    suspect(all);
    reads.add(all, 'routine');
  }

  function unsubscribe(id: string): void {
    const accessory = accessories.get(id)?.state.accessory;
    gateway.unsubscribe(id).catch((error: unknown) => accessory?.reachable && output.fault('subscribe', error, accessory));
  }

  function release(id: string): void {
    const remaining = (watcherCounts.get(id) ?? 0) - 1;
    if (remaining > 0)
      return void watcherCounts.set(id, remaining);
    watcherCounts.delete(id);
    unsubscribe(id);
    const tracked = accessories.get(id);
    if (tracked) {
      tracked.state.suspect();
      publisher.soon(tracked);
    }
  }

  function track(listed: Accessory): TrackedAccessory {
    const known = accessories.get(listed.id);
    const typeRules = rules.types[listed.category].rules;
    if (known?.rules !== typeRules)
      return new TrackedAccessory(listed, typeRules, surroundings);
    known.state.relist(listed);
    return known;
  }

  function replaceAll(next: TrackedAccessory[]): void {
    const previous = [...accessories.values()];
    accessories = new Map(next.map(tracked => [tracked.id, tracked]));
    previous.filter(tracked => accessories.get(tracked.id) !== tracked).forEach(tracked => tracked.end());
    publisher.list(next);
  }

  timers.every('retry', RETRY_MS, () => reads.add(watched().filter(tracked => tracked.isTroubled), 'routine'));
  timers.every('refresh', REFRESH_MS, () => reads.add(watched(), 'routine'));

  return {
    load(listed, scenes) {
      replaceAll(listed.map(track));
      gate.withdrawUnless(id => accessories.has(id) || scenes.some(scene => scene.id === id));
      refresh(watched());
    },

    doubtAll: () => suspect(watched(), 0),

    setForeground(foreground) {
      gate.cancel();
      if (foreground)
        return suspect(watched());
      // A press that is still being gathered must not wait for the app's return.
      accessories.forEach(tracked => tracked.flushWrites());
      suspect(watched().filter(({ state }) => state.isCritical));
    },

    setReachable(ids, reachable) {
      const all = find(ids);
      all.forEach(({ state }) => reachable ? state.regain() : state.lose(true));
      publisher.now(all);
      if (reachable)
        reads.add(all, 'returned');
    },

    watch(ids) {
      const fresh = ids.filter(id => !isWatched(id));
      ids.forEach(id => watcherCounts.set(id, (watcherCounts.get(id) ?? 0) + 1));
      refresh(find(fresh));
      // A second watcher is a sheet or row in sight, which shouldn't wait for the rest of the house.
      if (ids.length === 1 && fresh.length === 0)
        reads.add(find(ids).filter(({ state }) => state.inDoubt), 'urgent');
      // One watcher often ends just before the next begins. Letting go late keeps what both of them watch.
      return () => void Promise.resolve().then(() => ids.forEach(release));
    },

    command(id, changes, gesture) {
      find([id]).forEach(tracked => command(tracked, changes, gesture));
    },

    runScene: (scene, onStart) => runScene(scene, {
      gateway,
      gate,
      timers,
      output,
      suspect: ids => suspect(find(ids)),
      read: ids => reads.add(find(ids), 'urgent'),
    }, onStart),

    takeSnapshot: id => cameras.take(id),
    pollSnapshots: id => cameras.poll(id),

    stop() {
      gate.cancel();
      [...watcherCounts.keys()].forEach(unsubscribe);
      watcherCounts.clear();
      replaceAll([]);
      reads.stop();
      timers.stop();
    },
  };
}
