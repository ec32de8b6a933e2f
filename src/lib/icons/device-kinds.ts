import keysByGroup from './data/groups.json';

export type DeviceKind = 'light' | 'power' | 'fan' | 'thermostat' | 'sensor' | 'covering' | 'camera';

// A type is told by its own icon. Windows and everything under Security are missing, since they keep theirs.
const kindsByOwnIcon: Record<string, DeviceKind> = {
  'light-bulb': 'light',
  'plug': 'power',
  'light-switch': 'power',
  'fan': 'fan',
  'thermostat': 'thermostat',
  'thermometer': 'sensor',
  'curtains': 'covering',
  'security-camera': 'camera',
};

export function deviceKind(ownIcon: string | undefined): DeviceKind | undefined {
  return ownIcon === undefined ? undefined : kindsByOwnIcon[ownIcon];
}

const notFixtures = ['light-bulb', 'glowing-bulb', 'torch', 'light-switch', 'dimmer', 'colour-palette'];
const fixtures = keysByGroup.lighting.filter(key => !notFixtures.includes(key));
const litThings = ['tv-backlight', 'ceiling-fan-light', 'christmas-tree', 'star', 'bauble', 'pumpkin', 'aquarium', 'seedling', 'pool', 'picture'];
const airMovers = ['fan', 'ceiling-fan', 'vent', 'air-purifier', 'humidifier', 'diffuser', 'air-conditioner'];
const heaters = ['radiator', 'floor-heating', 'heat-pump', 'boiler', 'fireplace', 'heat-waves', 'patio-heater', 'pool-heater', 'hot-tub'];
const coldStores = ['fridge', 'freezer', 'double-fridge'];
const appliances = [
  ...['coffee-maker', 'kettle', 'oven', 'hob', 'microwave', 'toaster', 'toaster-oven', 'dishwasher', 'blender', 'pot'],
  ...['washing-machine', 'tumble-dryer', 'robot-vacuum', 'vacuum', 'iron', 'hair-dryer', 'toothbrush', 'soldering-iron'],
  ...['television', 'speaker', 'smart-speaker', 'soundbar', 'amplifier', 'record-player', 'radio', 'projector', 'set-top-box', 'disc-player', 'piano'],
  ...['game-controller', 'arcade', 'computer', 'monitor', 'laptop', 'tablet', 'phone', 'printer', '3d-printer', 'router', 'server'],
  ...['cable', 'charger', 'car-charger', 'electric-car', 'electric-bike', 'solar-panel', 'home-battery', 'generator'],
  ...['pump', 'valve', 'sprinkler', 'fountain', 'lawn-mower', 'robot-mower', 'barbecue'],
];

/**
 * What a device of each kind can be, or be wired to. A blind is no window and a relay no gate:
 * their open and closed glyphs would claim a state that the device doesn't know.
 */
export const plausibleIcons: Record<DeviceKind, string[]> = {
  light: [...fixtures, ...litThings],
  power: [...fixtures, ...litThings, ...airMovers, ...heaters, ...coldStores, ...appliances],
  fan: airMovers,
  thermostat: [...heaters, 'air-conditioner'],
  sensor: [...coldStores, 'humidity', 'outdoor-temperature', 'indoor-temperature', 'water-temperature', 'pool-heater', 'hot-tub', 'aquarium'],
  covering: ['roller-blind', 'venetian-blinds', 'vertical-blinds', 'pull-blind', 'shutter', 'awning', 'projector-screen'],
  camera: ['video-doorbell', 'webcam'],
};
