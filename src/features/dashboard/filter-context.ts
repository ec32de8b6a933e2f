import type { Filter } from './widget-kinds';
import { createContext } from 'react';

/** The chip that the tiles are under. The editor's Next walks through it. */
export const FilterContext = createContext<Filter>('overview');
