import { create } from 'zustand';
import { onDemand } from '@/lib/on-demand';

/** For what needs the parts, but must not be the reason that they load. */
export const usePartsArrived = create(() => false);

export const { useLoaded: useDeferredParts, load: loadDeferredParts } = onDemand(async () => {
  const parts = await import('./deferred');
  // A module is evaluated when it is first used. This use spares the first sheet that wait.
  void parts.SheetPanel;
  usePartsArrived.setState(true, true);
  return parts;
});
