import type { ComponentType } from 'react';
import type { HomeRef, Permission, Snapshot } from '@/types/home';

// The raw shape of a home, as HomeKit gives it. A driver reports it and decides nothing.

/** `null` where the framework has no value. Booleans may arrive as 0 and 1. */
export type RawValue = number | boolean | string | null;

export type RawCharacteristic = {
  id: string;
  /** A UUID, short or long, in either case. */
  type: string;
  /** `bool`, `int`, `float`, `uint8` and so on. */
  format?: string;
  /** The last value that the framework saw, which may be stale. */
  value: RawValue;
  readable: boolean;
  writable: boolean;
  notifies: boolean;
  min?: number;
  max?: number;
  step?: number;
  validValues?: number[];
};

export type RawService = {
  id: string;
  type: string;
  name?: string;
  /** The service type that the owner shows a switch or outlet as. */
  associatedType?: string;
  linkedIds: string[];
  characteristics: RawCharacteristic[];
};

/** What HomeKit calls an accessory: one physical device, holding any number of services. */
export type RawDevice = {
  id: string;
  name: string;
  room?: string;
  reachable: boolean;
  services: RawService[];
  cameraIds: string[];
};

/** An action that can't be read is kept, with none of its fields. */
export type RawAction = {
  serviceId?: string;
  serviceType?: string;
  characteristicType?: string;
  value?: RawValue;
};

export type RawScene = { id: string; name: string; actions: RawAction[] };

export type DriverEvent
  = | { type: 'value'; characteristicId: string; value: RawValue }
    | { type: 'reachability'; deviceId: string; reachable: boolean }
    | { type: 'permission'; permission: Permission }
    /** Homes, rooms, devices, services or scenes were added, removed, renamed or reloaded. */
    | { type: 'structure' };

/** Fills its parent with the camera's last good snapshot. `takenAt` changes with each new one. */
export type PictureProps = { cameraId: string; takenAt: number };

export type HomeDriver = {
  isDemo: boolean;
  /**
   * Raises the system prompt the first time. Answers `granted` once the homes are loaded, or `denied`.
   * Rejects when access is granted but the homes don't load in time; it can then be called again.
   */
  connect: () => Promise<Permission>;
  listHomes: () => Promise<HomeRef[]>;
  /** Answers from the framework's cache. An unknown home rejects. */
  listDevices: (homeId: string) => Promise<RawDevice[]>;
  listScenes: (homeId: string) => Promise<RawScene[]>;
  /** Asks the device. Like the calls below it, it may never settle: callers set their own timeouts. */
  read: (characteristicId: string) => Promise<RawValue>;
  /** Resolves on acceptance. Our own writes raise no event. */
  write: (characteristicId: string, value: number | boolean) => Promise<void>;
  /** Enabling twice leaves one subscription. */
  setNotifications: (characteristicId: string, enabled: boolean) => Promise<void>;
  runScene: (sceneId: string) => Promise<void>;
  takeSnapshot: (cameraId: string) => Promise<Snapshot>;
  listen: (listener: (event: DriverEvent) => void) => () => void;
  Picture: ComponentType<PictureProps>;
};

/** Every rejection of a driver. `unreachable` greys the tile; `refused` covers all other causes. */
export class DriverError extends Error {
  constructor(readonly kind: 'unreachable' | 'refused', message: string) {
    super(message);
  }
}
