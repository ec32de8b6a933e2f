import cleaning from './data/cleaning.json';
import climate from './data/climate.json';
import family from './data/family.json';
import garden from './data/garden.json';
import kitchen from './data/kitchen.json';
import lighting from './data/lighting.json';
import media from './data/media.json';
import openings from './data/openings.json';
import rooms from './data/rooms.json';
import scenes from './data/scenes.json';
import security from './data/security.json';
import weather from './data/weather.json';

const entriesByGroup = { lighting, climate, openings, security, kitchen, cleaning, media, rooms, garden, family, scenes, weather };

export type IconGroup = keyof typeof entriesByGroup;

export type CatalogueIcon = {
  /** Stored with widgets, so it never changes. */
  key: string;
  /** What a screen reader says. */
  label: string;
  group: IconGroup;
  /** Other names for the thing itself. */
  aliases: string[];
  /** Rooms, activities and things that go with it. */
  related: string[];
};

export const iconGroups: { group: IconGroup; icons: CatalogueIcon[] }[] = (Object.keys(entriesByGroup) as IconGroup[])
  .map(group => ({ group, icons: entriesByGroup[group].map(entry => ({ ...entry, group })) }));

export const allIcons: CatalogueIcon[] = iconGroups.flatMap(({ icons }) => icons);

const iconsByKey = new Map(allIcons.map(icon => [icon.key, icon]));

export function catalogueIcon(key: string | undefined): CatalogueIcon | undefined {
  return key === undefined ? undefined : iconsByKey.get(key);
}
