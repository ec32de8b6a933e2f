import type { ReactNode } from 'react';
import type { DrawingProps } from './drawings';
import SkiaDrawing from './drawings';

/** `fallback` shows in a browser, until Skia has loaded or where it can't run. */
export function Drawing({ fallback: _fallback, ...props }: DrawingProps & { fallback: ReactNode }): ReactNode {
  return <SkiaDrawing {...props} />;
}
