import { useEffect } from 'react';
import { create } from 'zustand';

type OnDemand<T> = {
  /** `undefined` until it has loaded. Unlike `lazy`, it never suspends for what is loaded already. */
  useLoaded: () => T | undefined;
  load: () => void;
};

/** Code that the first tiles don't need, and that a browser fetches as a file of its own. */
export function onDemand<T>(fetch: () => Promise<T>): OnDemand<T> {
  const useStore = create<{ loaded?: T }>(() => ({}));
  const load = (): void => void fetch().then(loaded => useStore.setState({ loaded }));
  function useLoaded(): T | undefined {
    useEffect(load, []);
    return useStore(({ loaded }) => loaded);
  }
  return { useLoaded, load };
}
