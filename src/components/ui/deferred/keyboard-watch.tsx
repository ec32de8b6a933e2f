import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { KeyboardProvider, useKeyboardState } from 'react-native-keyboard-controller';
import { clamp } from '@/lib/home/limits';
import { useFloor } from '../floor';

/**
 * Keeps `useFloor` told how much of the window the keyboard covers. In a browser the window itself shrinks, and that stays 0.
 * It is mounted for good, as the library hears only of what happens while its provider is there.
 */
export function KeyboardWatch(): ReactNode {
  const window = useWindowDimensions();
  const height = useKeyboardState(keyboard => keyboard.height);
  // The library gives the whole keyboard's height, though an iPad's window may end above the screen's edge. React Native gives its place in the window.
  const [top, setTop] = useState<number>();

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', event => setTop(event.endCoordinates.screenY)),
      Keyboard.addListener('keyboardWillHide', () => setTop(Infinity)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  const covered = top === undefined ? height : clamp(window.height - top, 0, height);
  useEffect(() => useFloor.setState({ keyboard: covered }), [covered]);

  return <View className="absolute size-0"><KeyboardProvider preload={false}>{null}</KeyboardProvider></View>;
}
