import type { Category, Variant } from '@/types/accessory';
import { characteristicType as hap, serviceType } from './hap-types';

export type ServiceKind = { category: Category; variant?: Variant; characteristics: string[] };

const climate = [hap.temperature, hap.humidity, hap.heatThreshold, hap.coolThreshold];
const covering = [hap.position, hap.targetPosition, hap.movement, hap.hold];

/** The services that become an accessory, and the characteristics that we take from each. */
export const serviceKinds: Record<string, ServiceKind> = {
  [serviceType.lightbulb]: { category: 'light', characteristics: [hap.on, hap.brightness, hap.hue, hap.saturation, hap.colorTemperature] },
  [serviceType.switch]: { category: 'switch', characteristics: [hap.on] },
  [serviceType.outlet]: { category: 'switch', variant: 'outlet', characteristics: [hap.on] },
  [serviceType.fan]: { category: 'fan', characteristics: [hap.on, hap.speed] },
  [serviceType.fanV2]: { category: 'fan', characteristics: [hap.active, hap.speed] },
  [serviceType.thermostat]: { category: 'thermostat', characteristics: [...climate, hap.targetTemperature, hap.thermostatMode, hap.thermostatActivity] },
  [serviceType.heaterCooler]: { category: 'thermostat', variant: 'heaterCooler', characteristics: [...climate, hap.active, hap.heaterCoolerMode, hap.heaterCoolerActivity] },
  [serviceType.temperatureSensor]: { category: 'sensor', characteristics: [hap.temperature] },
  [serviceType.humiditySensor]: { category: 'sensor', characteristics: [hap.humidity] },
  [serviceType.windowCovering]: { category: 'curtain', characteristics: covering },
  [serviceType.window]: { category: 'curtain', variant: 'window', characteristics: covering },
  [serviceType.lock]: { category: 'lock', characteristics: [hap.lockState, hap.lockTarget] },
  [serviceType.securitySystem]: { category: 'alarm', characteristics: [hap.alarmState, hap.alarmTarget] },
};

/** Services that people would look for and not find. Batteries, firmware and the like are not among them. */
export const unsupportedTypes = new Set<string>([
  serviceType.garageDoor,
  serviceType.door,
  serviceType.faucet,
  ...['7F', '80', '83', '84', '85', '86', '87', '8D', '97'], // gas, contact, leak, light, motion, occupancy, smoke and air sensors
  ...['B9', 'BA', 'BB', 'BD'], // slats, filter, air purifier, humidifier
  ...['CF', 'D0'], // irrigation, valve
  ...['89', 'D8', '113', '121', '228'], // button, television, speaker, doorbell, smart speaker
]);
