import type { ReactNode } from 'react';
import type { StatusWords } from './home-status';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Glyph, openSheet, Text, Touchable } from '@/components/ui';
import { estimatedWidth } from '@/lib/fit-words';
import { useWording } from '@/lib/i18n';
import { useWidgets } from '@/stores/layout/widget-store';
import { useLiveAccessories, useSnapshots } from '@/stores/live';
import { fitPhrases, phraseNames, statusWords } from './home-status';
import { StatusSheet } from './status-sheet';

/** Running text is narrower than the long words that the estimate is made for. */
const AVERAGE_SIZE = 14;
const PADDING = 100;

/** The words pass as one string, so that the line renders only when they change. */
function useStatusWords(): StatusWords | undefined {
  const wording = useWording();
  const names = phraseNames(useWidgets());
  const failedCameras = useSnapshots(useShallow(cameras => Object.keys(cameras).filter(id => cameras[id]?.failed)));
  const words = useLiveAccessories(accessories => JSON.stringify(statusWords(accessories, { names, wording, failedCameras })));
  return names.size > 0 ? JSON.parse(words) : undefined;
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
  const showsCounts = summary !== '' && (text === '' || width === 0 || estimatedWidth(text + summary, size) + PADDING <= width);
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
