import { onDemand } from '@/lib/on-demand';

export const { useLoaded: useDeferredParts, load: loadDeferredParts } = onDemand(async () => {
  const parts = await import('./deferred');
  // A module is evaluated when it is first used. This use spares the first sheet that wait.
  void parts.SheetPanel;
  return parts;
});
