import type { ReactNode } from 'react';
import type { GlyphName } from '@/lib/icons/glyphs';
import { View } from 'react-native';
import { Glyph } from './glyph';
import { accents } from './palette';

export type IconSquareProps = {
  glyph: GlyphName;
  /** Fills the square. Without it the square is plain, so that two states differ in greyscale too. */
  accent?: string;
  badge?: GlyphName;
  small?: boolean;
};

/** The square is the glyph's own background, which spares every tile and row a view. */
export function IconSquare({ glyph, accent, badge, small, className = '' }: IconSquareProps & { className?: string }): ReactNode {
  const square = (
    <Glyph
      testID="icon"
      name={glyph}
      size={small ? 22 : 28}
      tone={accent === accents.alert ? 'onPicture' : accent ? 'onAccent' : 'muted'}
      fill={accent}
      className={`rounded-xl bg-well native:overflow-hidden ${small ? 'w-9 py-1.75' : 'w-11 py-2'} ${badge ? '' : className}`}
    />
  );
  if (!badge)
    return square;
  return (
    <View className={`${small ? 'w-9' : 'w-11'} ${className}`}>
      {square}
      <Glyph testID={`badge:${badge}`} name={badge} size={14} tone="ink" className="absolute -right-1.5 -bottom-1.5 w-5.5 rounded-full border border-outline bg-tile py-0.75 native:overflow-hidden" />
    </View>
  );
}
