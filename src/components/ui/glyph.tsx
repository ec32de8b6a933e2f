import type { ReactNode } from 'react';
import type { Tone } from './tones';
import type { GlyphName } from '@/lib/icons/glyphs';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Text } from 'react-native';
import { toneClass } from './tones';

type Props = { name: GlyphName; size?: number; tone?: Tone; className?: string };

/** Draws from the icon font directly: a dashboard has hundreds, and their colour comes from the theme's classes. */
export function Glyph({ name, size = 24, tone = 'ink', className = '' }: Props): ReactNode {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      className={`text-center select-none ${toneClass[tone]} ${className}`}
      style={{ fontFamily: MaterialCommunityIcons.getFontFamily(), fontSize: size, lineHeight: size }}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}
