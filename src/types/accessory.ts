const detectors = ['contact', 'motion', 'occupancy', 'leak', 'smoke', 'carbonMonoxide'] as const;

export const categories = ['light', 'thermostat', 'sensor', 'curtain', 'camera', 'switch', 'fan', 'lock', 'alarm', 'garage', ...detectors] as const;

export type Category = (typeof categories)[number];

/** Services that share a category with another, but look or behave differently. */
export type Variant = 'outlet' | 'window' | 'heaterCooler';

export type ClimateMode = 'off' | 'heat' | 'cool' | 'auto';
export type AlarmMode = 'home' | 'away' | 'night' | 'disarmed';

/** Temperatures are Celsius; colour temperature is in mired. */
export type CharacteristicValues = {
  on: boolean;
  brightness: number;
  hue: number;
  saturation: number;
  colorTemperature: number;
  /** Which of the two a lamp with colour and warmth shows. HomeKit doesn't say, so it is worked out. */
  lampMode: 'colour' | 'warmth';
  speed: number;
  temperature: number;
  humidity: number;
  targetTemperature: number;
  heatThreshold: number;
  coolThreshold: number;
  mode: ClimateMode;
  activity: 'idle' | 'heating' | 'cooling';
  position: number;
  targetPosition: number;
  movement: 'closing' | 'opening' | 'stopped';
  hold: boolean;
  tilt: number;
  targetTilt: number;
  lockState: 'unlocked' | 'locked' | 'jammed' | 'unknown';
  lockTarget: 'unlocked' | 'locked';
  alarmState: AlarmMode | 'triggered';
  alarmTarget: AlarmMode;
  doorState: 'open' | 'closed' | 'opening' | 'closing' | 'stopped';
  doorTarget: 'open' | 'closed';
  obstructed: boolean;
  /** A two-state sensor's state. For a contact, true is open. */
  detected: boolean;
  inactive: boolean;
  faulty: boolean;
  batteryLow: boolean;
  batteryLevel: number;
};

export type Characteristic = keyof CharacteristicValues;
export type Value = CharacteristicValues[Characteristic];

/** A value that is missing or malformed is `undefined`, never 0. */
export type Values = Partial<CharacteristicValues>;

export type Limits = {
  writable: boolean;
  min: number;
  max: number;
  step: number;
  /** Where the device takes only some values: its modes, for example. */
  allowed?: Value[];
};

/** One HomeKit service, as in Apple's Home app: a five-outlet strip is five accessories. */
export type Accessory = {
  id: string;
  homeId: string;
  /** Numbered where two accessories would look the same. */
  name: string;
  /** As the Home app has it. */
  plainName: string;
  parentName: string;
  /** Empty where the device has no room. */
  roomName: string;
  category: Category;
  variant?: Variant;
  reachable: boolean;
  characteristics: Values;
  /** Has an entry for each characteristic that the device has. */
  limits: Partial<Record<Characteristic, Limits>>;
};

/** A service that people would look for, and that has no tile. */
export type Unsupported = Pick<Accessory, 'id' | 'name' | 'roomName'>;

/** An accessory as screens show it: the confirmed values with the pending ones laid over them. */
export type LiveAccessory = Accessory & {
  /** A command awaits the framework's answer. */
  pending: boolean;
  /** It is on its way to the target that `characteristics` holds. */
  travelling: boolean;
  /** Its values may be stale, until it is read again. */
  updating: boolean;
};

export function characteristicsOf(record: Partial<Record<Characteristic, unknown>>): Characteristic[] {
  return Object.keys(record) as Characteristic[];
}

/** The device's name, which lists show beneath the accessory's where it differs. */
export function parentLabel({ plainName, parentName }: Accessory): string | undefined {
  return parentName && parentName !== plainName ? parentName : undefined;
}
