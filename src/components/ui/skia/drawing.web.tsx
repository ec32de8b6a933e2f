import type { ReactNode } from 'react';
import type { DrawingProps } from './drawings';
import { lazy, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

const SkiaDrawing = lazy(async () => {
  // Without WebGL, Skia throws where no error boundary can catch it.
  if (!document.createElement('canvas').getContext('webgl2'))
    throw new Error('Skia needs WebGL');
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: file => `/${file}` });
  return import('./drawings');
});

export function Drawing({ fallback, ...props }: DrawingProps & { fallback: ReactNode }): ReactNode {
  return (
    <ErrorBoundary fallbackRender={() => fallback}>
      <Suspense fallback={fallback}><SkiaDrawing {...props} /></Suspense>
    </ErrorBoundary>
  );
}
