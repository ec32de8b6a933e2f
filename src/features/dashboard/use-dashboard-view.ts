import type { Filter } from './widget-kinds';
import { useRef, useState } from 'react';

/** What the dashboard shows. Each `visit` is a new grid, which opens at the widget `startAt`. */
export type DashboardView = { visit: number; filter: Filter; arranging: boolean; startAt?: string };

type Controls = {
  view: DashboardView;
  /** Shows a chip's tiles, from the top or from the given widget. */
  show: (filter: Filter, startAt?: string) => void;
  /** Enters or leaves edit mode at the place that is showing. */
  setArranging: (arranging: boolean) => void;
  /** Leaves edit mode for the top of Overview. */
  reset: () => void;
  /** For the grid to say how far it is scrolled. */
  onPlace: (id: string | undefined) => void;
};

export function useDashboardView(): Controls {
  const [view, setView] = useState<DashboardView>({ visit: 0, filter: 'overview', arranging: false });
  const placeRef = useRef<string>(undefined);

  function go(next: Omit<DashboardView, 'visit'>): void {
    const isThere = next.filter === view.filter && next.arranging === view.arranging && next.startAt === placeRef.current;
    if (isThere)
      return;
    // A grid that opens anywhere but at the top scrolls there, and so reports its place.
    placeRef.current = undefined;
    setView({ ...next, visit: view.visit + 1 });
  }

  return {
    view,
    show: (filter, startAt) => go({ filter, arranging: view.arranging, startAt }),
    setArranging: arranging => go({ filter: view.filter, arranging, startAt: placeRef.current }),
    reset: () => go({ filter: 'overview', arranging: false }),
    onPlace: (id) => {
      placeRef.current = id;
    },
  };
}
