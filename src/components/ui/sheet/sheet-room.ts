import { createContext, use } from 'react';

/** What the host tells a sheet: its key in the stack, whether it is the one that shows, and the height that it may take. */
export const SheetContext = createContext({ key: -1, showing: true, room: 0 });

/** The height that a sheet's content may take, above the keyboard. */
export function useSheetRoom(): number {
  return use(SheetContext).room;
}
