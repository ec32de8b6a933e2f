// All of the icon set that only the picker needs, as one module to load on demand.
export { catalogueIcon, iconGroups } from './catalogue';
export { iconForName } from './icon-for-name';
export { prepareIconSearch, searchIcons } from './search';
export { suggestIcons } from './suggest';
