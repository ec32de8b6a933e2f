import type { Operation } from '@/lib/faults';
import type { SceneRisk } from '@/lib/home/scene-risk';
import type { Risk } from '@/lib/home/type-rules';
import type { Accessory, LiveAccessory, Value } from '@/types/accessory';
import type { Scene, Snapshot } from '@/types/home';

export type Question = { accessory: Accessory; risk: Risk } | { scene: Scene; risks: SceneRisk[] };

/** Only the first answer counts. */
export type Confirmation = { question: Question; answer: (confirmed: boolean) => void };

/** What the user has to be told. */
export type Outcome
  = | { type: 'writeFailed'; accessory: Accessory }
    | { type: 'missedTarget'; accessory: LiveAccessory; sentTo: Value }
    | { type: 'sceneNotSent' | 'sceneIncomplete'; scene: Scene }
    /** What an open question was about has left the home. */
    | { type: 'questionWithdrawn'; subject: Accessory | Scene };

/** A camera's last good snapshot, whether the request after it failed, and whether one is under way. */
export type CameraState = { snapshot?: Snapshot; failed?: boolean; asking?: boolean };

/** All that the engine says to the outside. */
export type EngineOutput = {
  listed: (accessories: LiveAccessory[]) => void;
  changed: (accessories: LiveAccessory[]) => void;
  camera: (id: string, state: CameraState) => void;
  confirmation: (open: Confirmation | null) => void;
  outcome: (outcome: Outcome) => void;
  fault: (operation: Operation, error: unknown, subject: Accessory | Scene) => void;
};
