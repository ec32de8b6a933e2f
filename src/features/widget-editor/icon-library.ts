import type * as Library from '@/lib/icons/library';
import { useWording } from '@/lib/i18n';
import { onDemand } from '@/lib/on-demand';

export type IconLibrary = typeof Library;

/** For code outside React. */
export function fetchIconLibrary(): Promise<IconLibrary> {
  return import('@/lib/icons/library');
}

export const { useLoaded: useIconLibrary, load: loadIconLibrary } = onDemand(async () => {
  const library = await fetchIconLibrary();
  library.prepareIcons(useWording.getState().language);
  return library;
});
