import type { ReactNode } from 'react';
import type { Tone } from '@/components/ui';
import type { GlyphName } from '@/lib/icons/glyphs';
import { View } from 'react-native';
import { Glyph, Text } from '@/components/ui';

/** The small name and icon on tiles whose content is a picture or a figure. */
export function TileCaption({ name, glyph, tone = 'muted' }: { name?: string; glyph?: GlyphName; tone?: Tone }): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      {glyph && <Glyph name={glyph} size={18} tone={tone} />}
      {name ? <Text type={tone === 'muted' ? 'smallStrong' : 'name'} tone={tone} numberOfLines={2} className="shrink">{name}</Text> : null}
    </View>
  );
}
