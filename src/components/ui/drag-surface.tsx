import type { ReactNode } from 'react';
import type { DragAreaProps } from './deferred/drag-area';
import { useDeferredParts } from './deferred-parts';

/** Tells where a finger is in its child. It is used in sheets, which have loaded what it needs. */
export function DragSurface(props: DragAreaProps): ReactNode {
  const parts = useDeferredParts();
  return parts && <parts.DragArea {...props} />;
}
