import type * as Library from '@/lib/icons/library';
import { onDemand } from '@/lib/on-demand';

export type IconLibrary = typeof Library;

/** For code outside React. It resolves at once when the library has loaded before. */
export async function fetchIconLibrary(): Promise<IconLibrary> {
  const library = await import('@/lib/icons/library');
  library.prepareIconSearch();
  return library;
}

export const { useLoaded: useIconLibrary, load: loadIconLibrary } = onDemand(fetchIconLibrary);
