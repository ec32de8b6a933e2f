import keysByGroup from './data/groups.json';

export type IconGroup = keyof typeof keysByGroup;

/** In the picker's order. Keys are stored with widgets, so they never change. */
export const iconGroups = Object.entries(keysByGroup).map(([group, keys]) => ({ group: group as IconGroup, keys }));

export const allIcons = iconGroups.flatMap(({ group, keys }) => keys.map(key => ({ key, group })));
