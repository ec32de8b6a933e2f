import type { Category } from '@/types/accessory';

export type IconSubject = Category | 'outlet' | 'window' | 'scenes' | 'weather' | 'rain' | 'clock' | 'date';

/** The keys that suit each kind of widget, the likeliest first. Each list can fill a row of suggestions alone. */
export const subjectIcons: Record<IconSubject, string[]> = {
  light: ['light-bulb', 'ceiling-light', 'floor-lamp', 'table-lamp', 'desk-lamp', 'wall-light', 'light-strip', 'downlight', 'pendant-lights', 'spotlight', 'string-lights', 'chandelier', 'night-light', 'porch-light', 'outdoor-light', 'post-light', 'floodlight', 'vanity-light', 'tube-light'],
  switch: ['light-switch', 'toggle', 'power', 'plug', 'light-bulb', 'fan', 'radiator', 'electricity', 'vent', 'boiler', 'sprinkler', 'fountain'],
  outlet: ['plug', 'socket-us', 'socket-uk', 'socket-eu', 'table-lamp', 'television', 'charger', 'fan', 'coffee-maker', 'kettle', 'toaster', 'computer', 'washing-machine', 'tumble-dryer', 'string-lights', 'hair-dryer', 'car-charger'],
  fan: ['fan', 'ceiling-fan', 'ceiling-fan-light', 'vent', 'air-purifier', 'air-conditioner', 'wind', 'air-filter'],
  thermostat: ['thermostat', 'radiator', 'air-conditioner', 'floor-heating', 'heat-pump', 'flame', 'snowflake', 'wall-thermostat', 'boiler', 'fireplace'],
  sensor: ['thermometer', 'humidity', 'indoor-temperature', 'outdoor-temperature', 'water-temperature', 'frost', 'gauge', 'water-drop'],
  curtain: ['curtains', 'roller-blind', 'venetian-blinds', 'vertical-blinds', 'pull-blind', 'shutter', 'awning', 'window'],
  window: ['window', 'sash-window', 'shutter', 'sliding-door', 'attic', 'wind', 'balcony', 'greenhouse'],
  lock: ['padlock', 'door-lock', 'smart-lock', 'door', 'key', 'house-lock', 'gate', 'sliding-door-lock', 'garage-lock'],
  alarm: ['home-shield', 'shield', 'alarm-panel', 'siren', 'shield-check', 'night-shield', 'bell', 'motion-sensor'],
  camera: ['security-camera', 'video-camera', 'webcam', 'video-doorbell', 'eye', 'door', 'car', 'tree', 'baby'],
  scenes: ['sparkles', 'star', 'play', 'sunrise', 'night', 'film', 'party', 'automation'],
  weather: ['partly-cloudy', 'sun', 'cloud', 'outdoor-temperature', 'rain', 'wind', 'snow', 'rainbow'],
  rain: ['rain', 'umbrella', 'heavy-rain', 'water-drop', 'storm', 'cloud', 'snow', 'rainbow'],
  clock: ['clock', 'digital-clock', 'alarm-clock', 'timer', 'hourglass', 'world', 'day-and-night', 'schedule'],
  date: ['calendar', 'today', 'schedule', 'sun', 'cake', 'star', 'briefcase', 'school'],
};
