import type { ReactNode } from 'react';
import type { Tone } from './tones';
import type { GlyphName } from '@/lib/icons/glyphs';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Text } from 'react-native';
import { toneClass } from './tones';

type Props = { name: GlyphName; size?: number; tone?: Tone; fill?: string; className?: string; testID?: string };

/** Draws from the icon font directly: a dashboard has hundreds, and their colour comes from the theme's classes. */
export function Glyph({ name, size = 24, tone = 'ink', fill, className = '', testID }: Props): ReactNode {
  return (
    <Text
      aria-hidden
      testID={testID}
      allowFontScaling={false}
      className={`shrink-0 text-center select-none ${toneClass[tone]} ${className}`}
      style={{ fontFamily: MaterialCommunityIcons.getFontFamily(), fontSize: size, lineHeight: size, ...fill && { backgroundColor: fill } }}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}
