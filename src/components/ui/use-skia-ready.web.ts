import { useEffect, useState } from 'react';

/** Starting WebGL blocks the page for several frames, so it waits until a sheet has slid in. */
const WAIT_MS = 500;

let loading: Promise<boolean> | undefined;

async function loadSkia(): Promise<boolean> {
  // Without WebGL, Skia throws where no error boundary can catch it.
  if (!document.createElement('canvas').getContext('webgl2'))
    return false;
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: file => `/${file}` });
  return true;
}

/** In a browser, Skia is 8 MB of WebAssembly, fetched when something first draws with it. */
export function useSkiaReady(): boolean {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => void (loading ??= loadSkia().catch(() => false)).then(setReady), WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return ready;
}
