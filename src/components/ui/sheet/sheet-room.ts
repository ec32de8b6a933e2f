import { createContext, use } from 'react';

export const SheetRoomContext = createContext(0);

/** The height that a sheet's content may take, above the keyboard. */
export function useSheetRoom(): number {
  return use(SheetRoomContext);
}
