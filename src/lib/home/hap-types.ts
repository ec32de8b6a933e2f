// HomeKit's standard types, by the short form of their UUID.

export const serviceType = {
  information: '3E',
  fan: '40',
  garageDoor: '41',
  lightbulb: '43',
  lock: '45',
  outlet: '47',
  switch: '49',
  thermostat: '4A',
  securitySystem: '7E',
  door: '81',
  humiditySensor: '82',
  temperatureSensor: '8A',
  window: '8B',
  windowCovering: '8C',
  battery: '96',
  fanV2: 'B7',
  heaterCooler: 'BC',
  faucet: 'D7',
  cameraStream: '110',
} as const;

export const characteristicType = {
  brightness: '8',
  coolThreshold: 'D',
  thermostatActivity: 'F',
  humidity: '10',
  temperature: '11',
  heatThreshold: '12',
  hue: '13',
  lockState: '1D',
  lockTarget: '1E',
  name: '23',
  on: '25',
  speed: '29',
  saturation: '2F',
  doorTarget: '32',
  thermostatMode: '33',
  targetTemperature: '35',
  alarmState: '66',
  alarmTarget: '67',
  batteryLevel: '68',
  tilt: '6C',
  position: '6D',
  hold: '6F',
  movement: '72',
  statusActive: '75',
  statusFault: '77',
  batteryLow: '79',
  targetTilt: '7B',
  targetPosition: '7C',
  active: 'B0',
  heaterCoolerActivity: 'B1',
  heaterCoolerMode: 'B2',
  colorTemperature: 'CE',
} as const;

const APPLE_SUFFIX = '-0000-1000-8000-0026BB765291';

/** A vendor's UUID stays long, because it can share its first eight digits with a standard one. */
export function shortType(uuid: string): string {
  const type = uuid.toUpperCase().replace(APPLE_SUFFIX, '');
  return type.length <= 8 ? type.replace(/^0+/, '') : type;
}

export function isIntegerFormat(format: string | undefined): boolean {
  return format !== undefined && format.includes('int');
}
