import type { ReactNode } from 'react';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Glyph, openSheet, Text, Touchable } from '@/components/ui';
import { estimatedWidth } from '@/lib/fit-words';
import { useWording } from '@/lib/i18n';
import { useWidgets } from '@/stores/layout/widget-store';
import { useLiveAccessories, useSnapshots } from '@/stores/live';
import { fitPhrases, statusWords } from './home-status';
import { StatusSheet } from './status-sheet';

/** Running text is narrower than the long words that the estimate is made for. */
const AVERAGE_SIZE = 14;
const PADDING = 100;

/** The words as one string, so that the line renders only when they change. */
function useStatusWords(): ReturnType<typeof statusWords> | undefined {
  const wording = useWording();
  const widgets = useWidgets();
  const failed = useSnapshots(cameras => Object.keys(cameras).filter(id => cameras[id]?.failed).join('\n'));
  const words = useLiveAccessories((accessories) => {
    const placed = widgets.flatMap(({ accessoryId }) => accessories[accessoryId ?? ''] ?? []);
    const failedIds = new Set(failed.split('\n'));
    return placed.length > 0 ? JSON.stringify(statusWords(placed, wording, id => failedIds.has(id))) : undefined;
  });
  return words === undefined ? undefined : JSON.parse(words);
}

/** What needs attention under any chip. A tap lists it. */
export function StatusLine(): ReactNode {
  const words = useStatusWords();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  if (!words)
    return null;

  const { exposed, counts } = words;
  const size = AVERAGE_SIZE * Math.min(2, fontScale);
  const summary = counts.join(' · ');
  const { text, more } = fitPhrases(exposed, size, width - PADDING - estimatedWidth(summary, size));
  // What is open comes first. The counts give way where both don't fit.
  const showsCounts = summary !== '' && (text === '' || width === 0 || estimatedWidth(text + summary, size) + PADDING / 2 <= width);
  return (
    <View className="items-start" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Touchable
        testID="home-status"
        role="button"
        aria-label={[...exposed, ...counts].join(', ')}
        onPress={() => openSheet(<StatusSheet />)}
        className="min-h-11 max-w-full flex-row items-center rounded-full bg-tile p-1.5 active:opacity-60"
      >
        {text !== '' && (
          <View className="min-h-8 shrink flex-row items-center gap-1.5 rounded-full bg-ink px-3">
            <Glyph name="alert-circle" size={16} tone="onInk" />
            <Text type="name" tone="onInk" numberOfLines={1} className="shrink">{text}</Text>
            {more > 0 && <Text type="name" tone="onInk">{`+${more}`}</Text>}
          </View>
        )}
        {showsCounts && <Text type="label" tone="muted" numberOfLines={1} className="shrink px-3">{summary}</Text>}
      </Touchable>
    </View>
  );
}
