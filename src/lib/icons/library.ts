// All of the icon set that only the picker and new widgets need, as one module to load on demand.
export { iconGroups } from './catalogue';
export { iconForName } from './icon-for-name';
export { iconLabel } from './languages';
export { prepareIcons } from './prepare';
export { searchIcons } from './search';
export { suggestIcons } from './suggest';
