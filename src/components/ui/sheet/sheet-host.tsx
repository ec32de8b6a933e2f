import type { ReactNode } from 'react';
import type { StackedSheet } from './sheet-store';
import { useEffect, useLayoutEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Dimensions, View } from 'react-native';
import { useDeferredParts } from '../deferred-parts';
import { Coverable } from './coverable';
import { rememberFocus } from './focus';
import { closeAllSheets, SLIDE_MS, useSheetStack } from './sheet-store';
import { useDialogs } from './use-dialog-focus';

/** One panel serves a run of sheets. After the last, it slides out with its content. */
type Panel = { run: number; sheets: StackedSheet[]; leaving: boolean };

export type Frame = { width: number; height: number };

function LoadedPanel({ sheets, leaving, frame }: Panel & { frame: Frame }): ReactNode {
  const parts = useDeferredParts();
  return parts && <parts.SheetPanel sheets={sheets} leaving={leaving} frame={frame} />;
}

function usePanel(): Panel | undefined {
  const sheets = useSheetStack();
  const [panel, setPanel] = useState<Panel>();

  const top = sheets.at(-1);
  if (top && sheets !== panel?.sheets)
    setPanel({ run: panel && !panel.leaving ? panel.run : top.key, sheets, leaving: false });
  else if (!top && panel && !panel.leaving)
    setPanel({ ...panel, leaving: true });

  useEffect(() => {
    if (!panel?.leaving)
      return;
    const timer = setTimeout(setPanel, SLIDE_MS, undefined);
    return () => clearTimeout(timer);
  }, [panel]);

  return panel;
}

/** Shows the sheets over `children` and within its own frame. What lies outside it, such as a banner or a toast, stays in reach. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const panel = usePanel();
  const covered = useDialogs(dialogs => dialogs.length > 0);
  const [frame, setFrame] = useState<Frame>(() => Dimensions.get('window'));
  useLayoutEffect(() => covered ? rememberFocus() : undefined, [covered]);

  return (
    <View testID="sheet-host" collapsable={false} className="flex-1 overflow-hidden" onLayout={event => setFrame(event.nativeEvent.layout)}>
      <Coverable covered={covered} className="flex-1">{children}</Coverable>
      {panel && (
        <ErrorBoundary key={panel.run} fallback={null} onError={closeAllSheets}>
          <LoadedPanel {...panel} frame={frame} />
        </ErrorBoundary>
      )}
    </View>
  );
}
