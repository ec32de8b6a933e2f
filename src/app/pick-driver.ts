import type { HomeDriver } from '@/lib/home/driver';
import { createNativeDriver } from '@/lib/home/native/native-driver';

/** A release build has only HomeKit: the stand-in is cut from its bundle, so it can never show a demo home. */
export function pickDriver(): HomeDriver | undefined {
  const native = createNativeDriver();
  if (__DEV__ && (!native || process.env.EXPO_PUBLIC_DEMO === '1'))
    // eslint-disable-next-line ts/no-require-imports -- the bundler drops a require in a dead branch, but not an import
    return (require('@/lib/home/stand-in/start-stand-in') as typeof import('@/lib/home/stand-in/start-stand-in')).startStandIn();
  return native;
}
