import type { ReactNode } from 'react';
import type { StackedSheet } from './sheet-store';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useDeferredParts } from '../deferred-parts';
import { closeAllSheets, SLIDE_MS, useSheetStack } from './sheet-store';

/** One panel serves a run of sheets. After the last, it slides out with its content. */
type Panel = { run: number; sheet: StackedSheet; leaving: boolean };

function LoadedPanel({ sheet, leaving }: Panel): ReactNode {
  const parts = useDeferredParts();
  return parts && <parts.SheetPanel sheet={sheet} leaving={leaving} />;
}

/** The app's one sheet, over `children`, which screen readers skip while it is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const top = useSheetStack(stack => stack.at(-1));
  const [panel, setPanel] = useState<Panel>();

  if (top && top !== panel?.sheet)
    setPanel({ run: panel && !panel.leaving ? panel.run : top.key, sheet: top, leaving: false });
  else if (!top && panel && !panel.leaving)
    setPanel({ ...panel, leaving: true });

  useEffect(() => {
    if (!panel?.leaving)
      return;
    const timer = setTimeout(setPanel, SLIDE_MS, undefined);
    return () => clearTimeout(timer);
  }, [panel]);

  return (
    <>
      <View aria-hidden={top !== undefined} className="flex-1">{children}</View>
      {panel && (
        <ErrorBoundary key={panel.run} fallback={null} onError={closeAllSheets}>
          <LoadedPanel {...panel} />
        </ErrorBoundary>
      )}
    </>
  );
}
