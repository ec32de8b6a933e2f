import type * as Library from '@/lib/icons/library';
import { onDemand } from '@/lib/on-demand';

export type IconLibrary = typeof Library;

export const { useLoaded: useIconLibrary, load: loadIconLibrary } = onDemand(async (): Promise<IconLibrary> => {
  const library = await import('@/lib/icons/library');
  library.prepareIconSearch();
  return library;
});
