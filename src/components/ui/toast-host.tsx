import type { ReactNode } from 'react';
import type { Toast } from './toast';
import { View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './text';
import { Touchable } from './touchable';

function ToastPill({ message: { message, action } }: { message: Toast }): ReactNode {
  const { top } = useSafeAreaInsets();
  function act(): void {
    hideMessage();
    action?.onPress();
  }
  // Only its button takes touches, so that a toast never stands between a finger and a tile.
  return (
    <View pointerEvents="box-none" className="items-center px-4" style={{ paddingTop: Math.max(top + 6, 18) }}>
      <View role="alert" pointerEvents="box-none" className="min-h-12 max-w-full flex-row items-center gap-3 rounded-3xl bg-ink px-5 shadow-lg">
        <Text type="label" tone="onInk" className="pointer-events-none shrink py-3">{message}</Text>
        {action && (
          <Touchable role="button" onPress={act} className="min-h-11 min-w-11 justify-center active:opacity-60">
            <Text type="name" tone="onInk" className="underline">{action.label}</Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

export function ToastHost(): ReactNode {
  return <FlashMessage position="top" animated={false} MessageComponent={ToastPill} />;
}
