// All that screens may know of the live home.
export { type Gesture, runScene, sendCommand } from './commands';
export { type Confirmation, useConfirmation } from './confirmation-store';
export { useLiveAccessories, useLiveAccessory } from './live-store';
export { pollSnapshots, takeSnapshot, useSnapshots } from './snapshot-store';
export { useWatch } from './use-watch';
