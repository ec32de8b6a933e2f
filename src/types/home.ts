export type Permission = 'granted' | 'denied';

export type HomeRef = { homeId: string; name: string; isPrimary: boolean };

export type Scene = { id: string; homeId: string; name: string };

/** HomeKit hands an app no image bytes, so a snapshot is a time (epoch ms) and a shape. */
export type Snapshot = { takenAt: number; aspectRatio: number };
