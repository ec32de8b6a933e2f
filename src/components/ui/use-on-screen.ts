import type { RefObject } from 'react';
import type { View } from 'react-native';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, useState } from 'react';
import { Dimensions } from 'react-native';

const CHECK_EVERY_MS = 1000;

/** Whether the view is on the screen in front and not scrolled away. It is measured, as iOS has no event for that. */
export function useOnScreen(): [RefObject<View | null>, boolean] {
  const ref = useRef<View>(null);
  const navigation = use(NavigationContext);
  const [onScreen, setOnScreen] = useState(false);

  useEffect(() => {
    const check = (): void => ref.current?.measureInWindow((_x, y, _width, height) =>
      setOnScreen(navigation?.isFocused() !== false && height > 0 && y + height > 0 && y < Dimensions.get('window').height));
    check();
    const timer = setInterval(check, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [navigation]);

  return [ref, onScreen];
}
