import type { ReactNode } from 'react';
import type { GlyphName } from '@/lib/icons/glyphs';
import { View } from 'react-native';
import { Glyph } from './glyph';
import { Text } from './text';
import { Touchable } from './touchable';

export type Segment<T> = { value: T; label: string; glyph?: GlyphName };

type Props<T> = {
  label: string;
  segments: Segment<T>[];
  value: T | undefined;
  /** A segment that has been asked for, and doesn't hold yet. */
  coming?: { value: T | undefined; note: string };
  onChange: (value: T) => void;
  /** Segments that send a command are buttons, as pressing one may not select it. */
  commands?: boolean;
  onPage?: boolean;
};

export function Segmented<T extends string>({ label, segments, value, coming, onChange, commands, onPage }: Props<T>): ReactNode {
  return (
    <View role={commands ? 'group' : 'radiogroup'} aria-label={label} className={`flex-row flex-wrap rounded-2xl p-1 ${onPage ? 'bg-tile' : 'bg-well'}`}>
      {segments.map((segment) => {
        const selected = segment.value === value;
        const isComing = segment.value === coming?.value;
        const tone = selected ? 'onInk' : isComing ? 'ink' : 'muted';
        const surface = selected ? 'bg-ink' : isComing ? 'border-2 border-dashed border-ink' : '';
        return (
          <Touchable
            key={segment.value}
            {...commands ? { 'role': 'button', 'aria-current': selected, 'accessibilityState': { selected } } : { 'role': 'radio', 'aria-checked': selected }}
            aria-busy={isComing}
            onPress={() => onChange(segment.value)}
            className={`min-h-11 min-w-16 grow items-center justify-center gap-1 rounded-xl px-2 py-2 active:opacity-60 ${surface}`}
          >
            {segment.glyph && <Glyph name={segment.glyph} tone={tone} />}
            <Text type={segment.glyph ? 'smallStrong' : 'name'} tone={tone} className="text-center">{segment.label}</Text>
            {isComing && <Text aria-hidden type="caption" tone={tone}>{coming.note}</Text>}
          </Touchable>
        );
      })}
    </View>
  );
}
