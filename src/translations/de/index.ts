import grid from './grid.json';
import home from './home.json';
import kit from './kit.json';
import layout from './layout.json';
import plain from './plain.json';

export const de = { ...grid, ...home, ...kit, ...layout, ...plain };
