import type { ReactNode } from 'react';
import type { Tone } from '@/components/ui';
import { Text } from '@/components/ui';
import { longestWordWidth, withTailTied } from '@/lib/fit-words';

/** Inside the narrowest tile. Larger text gets wider tiles, so the share stays the same. */
const LINE_WIDTH = 146;

const sizes = [{ type: 'name', size: 15 }, { type: 'smallStrong', size: 13 }] as const;
const smallest = { type: 'captionStrong', size: 12 } as const;

/** A tile's name, set smaller where a word would otherwise break. A third line fits, for the name whose last word two would cut off. */
export function TileName({ name, tone }: { name: string; tone: Tone }): ReactNode {
  const { type, size } = sizes.find(each => longestWordWidth(name, each.size) <= LINE_WIDTH) ?? smallest;
  return <Text type={type} tone={tone} numberOfLines={3}>{withTailTied(name, size, LINE_WIDTH)}</Text>;
}
