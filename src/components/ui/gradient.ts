import type { ViewStyle } from 'react-native';
import { Platform } from 'react-native';

/** A CSS gradient as a style. It needs no view of its own and no measuring. */
export function gradient(css: string): ViewStyle {
  return { [Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage']: css };
}
