import { createContext } from 'react';

/** The width of the tiles within, which spares each a view around it. Without one, a tile fills its parent. */
export const TileWidthContext = createContext<number | undefined>(undefined);
