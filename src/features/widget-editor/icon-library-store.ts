import type * as Library from '@/lib/icons/library';
import { create } from 'zustand';

export type IconLibrary = typeof Library;

export const useIconLibrary = create<{ library?: IconLibrary }>(() => ({}));

/** Loads the catalogue and builds its search index. Neither is needed to draw a tile. */
export async function loadIconLibrary(): Promise<void> {
  const library = await import('@/lib/icons/library');
  library.prepareIconSearch();
  useIconLibrary.setState({ library });
}
