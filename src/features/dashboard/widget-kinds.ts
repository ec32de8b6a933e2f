import type { ComponentType } from 'react';
import type { Section } from '@/features/accessories/accessory-types';
import type { PlainTileProps } from '@/features/accessories/common/plain-tile';
import type { GlyphName } from '@/lib/icons/glyphs';
import type { PlainWidgetKind, Widget } from '@/types/layout';
import { accessoryTypes } from '@/features/accessories/accessory-types';
import { ClockTile } from '@/features/info/clock-tile';
import { DateTile } from '@/features/info/date-tile';
import { RainTile } from '@/features/info/rain-tile';
import { WeatherTile } from '@/features/info/weather-tile';
import { ScenesTile } from '@/features/scenes/scenes-tile';
import { categoryOf } from '@/types/layout';

export type Filter = 'overview' | Section;

type PlainKind = { Tile: ComponentType<PlainTileProps>; glyph: GlyphName; section: Section; wide?: boolean; repeats?: boolean };

/** The widgets that stand for no accessory. */
export const plainKinds: Record<PlainWidgetKind, PlainKind> = {
  weather: { Tile: WeatherTile, glyph: 'weather-partly-cloudy', section: 'info' },
  rain: { Tile: RainTile, glyph: 'weather-rainy', section: 'info', wide: true },
  clock: { Tile: ClockTile, glyph: 'clock-outline', section: 'info', wide: true, repeats: true },
  date: { Tile: DateTile, glyph: 'calendar-blank-outline', section: 'info' },
  scenes: { Tile: ScenesTile, glyph: 'creation', section: 'scenes', wide: true, repeats: true },
};

// A widget's last-known category is its accessory's present one, and outlasts the accessory.
function typeOf({ lastKnown }: Widget) {
  const category = categoryOf(lastKnown);
  return category && accessoryTypes[category];
}

export function sectionOf(widget: Widget): Section {
  return widget.kind === 'accessory' ? typeOf(widget)?.section ?? 'info' : plainKinds[widget.kind].section;
}

export function isUnder(filter: Filter, widget: Widget): boolean {
  return filter === 'overview' ? widget.pinned : filter === sectionOf(widget);
}

export function isWide(widget: Widget): boolean {
  return widget.kind === 'accessory' ? typeOf(widget)?.WideTile !== undefined : plainKinds[widget.kind].wide === true && widget.clockStyle !== 'analogue';
}
