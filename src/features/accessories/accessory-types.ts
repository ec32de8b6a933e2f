import type { AccessoryType } from './common/look';
import type { HomeRules } from '@/lib/home/type-rules';
import type { Category } from '@/types/accessory';
import { alarmType } from './types/alarm';
import { cameraType } from './types/camera';
import { sensorType, thermostatType } from './types/climate';
import { curtainType } from './types/curtain';
import { doorRules } from './types/curtain/curtain-rules';
import { carbonMonoxideType, contactType, leakType, motionType, occupancyType, smokeType } from './types/detector';
import { fanType } from './types/fan';
import { garageType } from './types/garage';
import { lightType } from './types/light';
import { lockType } from './types/lock';
import { switchType } from './types/switch';

/** The tablet's chips after Overview, and the phone's category headings, in their order. */
export const sections = ['lights', 'climate', 'curtains', 'cameras', 'switches', 'scenes', 'security', 'info'] as const;

export type Section = (typeof sections)[number];

/** Every tile, row, sheet and preview draws from this table. */
export const accessoryTypes: Record<Category, AccessoryType & { section: Section }> = {
  light: { ...lightType, section: 'lights' },
  thermostat: { ...thermostatType, section: 'climate' },
  sensor: { ...sensorType, section: 'climate' },
  curtain: { ...curtainType, section: 'curtains' },
  camera: { ...cameraType, section: 'cameras' },
  switch: { ...switchType, section: 'switches' },
  fan: { ...fanType, section: 'switches' },
  lock: { ...lockType, section: 'security' },
  alarm: { ...alarmType, section: 'security' },
  garage: { ...garageType, section: 'security' },
  contact: { ...contactType, section: 'security' },
  motion: { ...motionType, section: 'security' },
  occupancy: { ...occupancyType, section: 'security' },
  leak: { ...leakType, section: 'security' },
  smoke: { ...smokeType, section: 'security' },
  carbonMonoxide: { ...carbonMonoxideType, section: 'security' },
};

/** What start-up hands to the gateway and the engine, which name no type themselves. */
export const homeRules: HomeRules = { types: accessoryTypes, untiled: [doorRules] };
