import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useDeferredParts, usePartsArrived } from './deferred-parts';
import { TouchRoot } from './touch/touch-root';

function Keyboard(): ReactNode {
  const parts = useDeferredParts();
  return parts && <parts.KeyboardWatch />;
}

/** What the kit needs around the whole app. */
export function KitRoot({ children }: { children: ReactNode }): ReactNode {
  const partsArrived = usePartsArrived();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <TouchRoot>{children}</TouchRoot>
      {partsArrived && <Keyboard />}
    </SafeAreaProvider>
  );
}
