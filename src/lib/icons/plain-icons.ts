import type { PlainWidgetKind } from '@/types/layout';

/** The keys that suit each widget without an accessory, the likeliest first. Each list can fill a row of suggestions alone. */
export const plainIcons: Record<PlainWidgetKind, string[]> = {
  scenes: ['sparkles', 'star', 'play', 'sunrise', 'night', 'film', 'party', 'automation'],
  weather: ['partly-cloudy', 'sun', 'cloud', 'outdoor-temperature', 'rain', 'wind', 'snow', 'rainbow'],
  rain: ['rain', 'umbrella', 'heavy-rain', 'water-drop', 'storm', 'cloud', 'snow', 'rainbow'],
  clock: ['clock', 'digital-clock', 'alarm-clock', 'timer', 'hourglass', 'world', 'day-and-night', 'schedule'],
  date: ['calendar', 'today', 'schedule', 'sun', 'cake', 'star', 'briefcase', 'school'],
};
