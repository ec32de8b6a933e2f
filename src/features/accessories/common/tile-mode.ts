import { createContext, use } from 'react';

/** Only a `live` tile takes touches. A `preview` draws its controls, and one that is `arranging` leaves them out. */
export type TileMode = 'live' | 'preview' | 'arranging';

export const TileModeContext = createContext<TileMode>('live');

export const useTileMode = (): TileMode => use(TileModeContext);
