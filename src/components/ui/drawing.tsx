import type { ReactNode } from 'react';
import type { DrawingProps } from './deferred/skia-drawing';
import { useDeferredParts } from './deferred-parts';
import { useSkiaReady } from './use-skia-ready';

/** Draws with Skia, and shows `fallback` until that is ready. */
export function Drawing({ fallback, ...props }: DrawingProps & { fallback?: ReactNode }): ReactNode {
  const parts = useDeferredParts();
  return useSkiaReady() && parts ? <parts.SkiaDrawing {...props} /> : fallback;
}
