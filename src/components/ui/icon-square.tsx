import type { ReactNode } from 'react';
import type { GlyphName } from '@/lib/icons/glyphs';
import { View } from 'react-native';
import { Glyph } from './glyph';

export type IconSquareProps = {
  glyph: GlyphName;
  /** Fills the square. Without it the square is plain, so that two states differ in greyscale too. */
  accent?: string;
  badge?: GlyphName;
  small?: boolean;
};

export function IconSquare({ glyph, accent, badge, small }: IconSquareProps): ReactNode {
  return (
    <View testID="icon" className={`items-center justify-center rounded-xl bg-well ${small ? 'size-9' : 'size-11'}`} style={accent ? { backgroundColor: accent } : undefined}>
      <Glyph name={glyph} size={small ? 22 : 28} tone={accent ? 'onAccent' : 'muted'} />
      {badge && (
        <View testID={`badge:${badge}`} className="absolute -right-1.5 -bottom-1.5 size-5 items-center justify-center rounded-full bg-ink">
          <Glyph name={badge} size={13} tone="onInk" />
        </View>
      )}
    </View>
  );
}
