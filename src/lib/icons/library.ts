// All of the icon set that only the picker needs, as one module to load on demand.
export { catalogueIcon, iconGroups } from './catalogue';
export { prepareIconSearch, searchIcons } from './search';
export { suggestIcons } from './suggest';
