import type { Gate } from './gate';
import type { EngineOutput } from './output';
import type { HomeGateway, SceneAction } from '@/lib/home/home-gateway';
import type { Timers } from '@/lib/time/timers';
import type { Scene } from '@/types/home';
import { SILENCE_MS } from './write-queue';

/** One dead device holds a scene's answer back, while the others have long acted. */
const READ_EARLY_MS = 1200;

/** `partly`: it was sent, and failed or answered late. `failed`: it was never sent. */
export type SceneResult = 'ran' | 'partly' | 'failed' | 'cancelled';

type Parts = {
  gateway: HomeGateway;
  gate: Gate;
  timers: Timers;
  output: Pick<EngineOutput, 'outcome' | 'fault'>;
  suspect: (ids: string[]) => void;
  read: (ids: string[]) => void;
};

const riskKeys = (actions: SceneAction[]): string[] => actions.flatMap(({ accessoryId, risk }) => risk ? `${risk} ${accessoryId}` : []);

/** The scene's actions, once the user has confirmed every risk in them. The Home app can add a lock to a scene at any time. */
async function confirmedActions(scene: Scene, parts: Parts, confirmed: string[] = []): Promise<SceneAction[] | undefined> {
  const { gateway, gate, timers } = parts;
  const actions = await timers.limit(gateway.getSceneActions(scene), SILENCE_MS);
  const keys = riskKeys(actions);
  if (keys.length <= confirmed.length && keys.every(key => confirmed.includes(key)))
    return actions;
  const risks = [...new Set(actions.flatMap(({ risk }) => risk ?? []))];
  return await gate.ask({ scene, risks }) ? confirmedActions(scene, parts, keys) : undefined;
}

/** `onStart` is called once the scene is past its confirmation. */
export async function runScene(scene: Scene, parts: Parts, onStart?: () => void): Promise<SceneResult> {
  const { gateway, timers, output } = parts;
  let sent = false;
  try {
    const actions = await confirmedActions(scene, parts);
    if (!actions)
      return 'cancelled';
    sent = true;
    onStart?.();

    // A scene's writes raise no events, so its devices are read.
    const ids = [...new Set(actions.flatMap(({ accessoryId }) => accessoryId ?? []))];
    const early = Symbol('early read');
    parts.suspect(ids);
    timers.set(early, READ_EARLY_MS, () => {
      parts.read(ids);
      timers.set(early, SILENCE_MS - READ_EARLY_MS, () => parts.read(ids));
    });
    await timers.limit(gateway.runScene(scene.id).finally(() => {
      timers.clear(early);
      parts.read(ids);
    }), SILENCE_MS);
    return 'ran';
  }
  catch (error) {
    output.fault('scene', error, scene);
    output.outcome({ type: sent ? 'sceneIncomplete' : 'sceneNotSent', scene });
    return sent ? 'partly' : 'failed';
  }
}
