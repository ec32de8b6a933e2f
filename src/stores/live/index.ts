// All that screens may know of the live home.
export type { Gesture } from './engine/commands';
export type { Confirmation, Outcome } from './engine/output';
export {
  pollSnapshots,
  runScene,
  sendCommand,
  takeSnapshot,
  useConfirmation,
  useLiveAccessories,
  useLiveAccessory,
  useSnapshots,
  useWatch,
} from './live-store';
