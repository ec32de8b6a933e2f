import type { ReactNode } from 'react';
import type { Position } from 'react-native-flash-message';
import type { Toast } from './toast';
import { useLayoutEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFloor } from './floor';
import { Text } from './text';
import { hideToast } from './toast';
import { Touchable } from './touchable';

const MESSAGE_MS = 5000;
const ACTION_MS = 8000;
const GAP = 8;

/** Of the window's height. More toasts than fit in it scroll. */
const MAX_SHARE = 0.3;

// The library takes any style as a position, though its types name only offsets.
const inFlow = { position: 'relative' } as Position;

function Pill({ message: { key, message, action } }: { message: Toast }): ReactNode {
  function act(): void {
    hideToast(key);
    action?.onPress();
  }
  return (
    <View role="alert" aria-live="off" className="min-h-12 flex-row items-center justify-between gap-3 rounded-3xl bg-ink px-5">
      <Text type="label" tone="onInk" className="shrink py-3">{message}</Text>
      {action && (
        <Touchable role="button" onPress={act} className="min-h-11 min-w-11 justify-center active:opacity-60">
          <Text type="name" tone="onInk" className="underline">{action.label}</Text>
        </Touchable>
      )}
    </View>
  );
}

/** A `FlashMessage` shows and times one message, so each toast has its own. */
function TimedToast({ toast }: { toast: Toast }): ReactNode {
  const ref = useRef<FlashMessage>(null);
  useLayoutEffect(() => ref.current?.showMessage({ ...toast, duration: toast.action ? ACTION_MS : MESSAGE_MS }), [toast]);
  return <FlashMessage ref={ref} canRegisterAsDefault={false} animated={false} position={inFlow} MessageComponent={Pill} onHide={() => hideToast(toast.key)} />;
}

/** Toasts stand on the window's lower edge, the keyboard or the open sheet, the newest on top. */
export function ToastStack({ toasts }: { toasts: Toast[] }): ReactNode {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const floor = useFloor(({ keyboard, sheet }) => Math.max(keyboard + sheet, insets.bottom));
  useLayoutEffect(() => () => useFloor.setState({ toasts: 0 }), []);

  // A toast takes the touches on it: a near miss of Undo must not switch a tile that it hides.
  return (
    <View pointerEvents="box-none" className="absolute inset-x-4 items-center" style={{ bottom: floor + GAP }}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        onLayout={event => useFloor.setState({ toasts: event.nativeEvent.layout.height + GAP })}
        className="max-w-full rounded-3xl sm:max-w-140"
        style={{ flexGrow: 0, maxHeight: height * MAX_SHARE }}
        contentContainerStyle={{ gap: GAP }}
      >
        {[...toasts].reverse().map(toast => <TimedToast key={toast.key} toast={toast} />)}
      </ScrollView>
    </View>
  );
}
