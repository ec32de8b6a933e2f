import type { ReactNode } from 'react';
import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { longestWordWidth } from '@/lib/fit-words';
import { useWording } from '@/lib/i18n';
import { DiscButton } from './button';
import { usePageMetrics } from './page-metrics';
import { Text } from './text';

const READING_WIDTH = 640;
const BACK_WIDTH = 56;

/** From this width on, the status shares the title's line. */
const ONE_LINE_WIDTH = 900;

const titleSizes = [{ type: 'display', size: 32 }, { type: 'title', size: 24 }] as const;
const smallestTitle = { type: 'headline', size: 17 } as const;

type HeaderProps = { title: string; badge?: string; status?: ReactNode; onBack?: () => void; children?: ReactNode };

/** A title's word never breaks while it could fit: the buttons move to a line of their own, and then the title shrinks. */
export function PageHeader({ title, badge, status, onBack, children }: HeaderProps): ReactNode {
  const { t } = useWording();
  const { width, fontScale } = useWindowDimensions();
  const room = usePageMetrics().contentWidth - (onBack ? BACK_WIDTH : 0);
  const wordWidth = (size: number): number => longestWordWidth(title, size * Math.min(fontScale, size === 32 ? 1.2 : 2));
  const { type, size } = titleSizes.slice(width < READING_WIDTH ? 1 : 0).find(each => wordWidth(each.size) <= room) ?? smallestTitle;
  const inline = status !== undefined && width / fontScale >= ONE_LINE_WIDTH;
  return (
    <View className="gap-2 pb-3">
      <View className="min-h-11 flex-row flex-wrap items-center gap-2">
        {onBack && <DiscButton kind="raised" glyph="chevron-left" label={t('common.back')} onPress={onBack} className="mr-1" />}
        <View
          className={`flex-row flex-wrap items-center gap-x-2 ${inline ? 'max-w-2/5' : 'grow'}`}
          style={inline ? undefined : { flexBasis: Math.min(room, wordWidth(size)) }}
        >
          <Text role="heading" aria-level={1} type={type} numberOfLines={2} className="shrink">{title}</Text>
          {badge ? <Text type="caption" tone="muted" className="overflow-hidden rounded-full bg-tile px-2.5 py-1">{badge}</Text> : null}
        </View>
        {inline && <View className="ml-2 flex-1">{status}</View>}
        <View className="ml-auto flex-row items-center gap-2">{children}</View>
      </View>
      {!inline && status}
    </View>
  );
}

/** A screen's frame, clear of the status bar and the notch. A page that isn't `wide` is a centred column. */
export function Page({ wide, children }: { wide?: boolean; children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  const { side } = usePageMetrics();
  return (
    <View role="main" className="w-full flex-1 self-center" style={{ paddingTop: Math.max(top + 8, 20), paddingHorizontal: side, maxWidth: wide ? undefined : READING_WIDTH + 2 * side }}>
      {children}
    </View>
  );
}

/** A new `listKey` scrolls back to the top. */
export function PageScroll({ listKey, children }: { listKey?: string; children: ReactNode }): ReactNode {
  const ref = useRef<ScrollView>(null);
  useEffect(() => ref.current?.scrollTo({ y: 0, animated: false }), [listKey]);
  const { bottom } = usePageMetrics();
  return (
    <ScrollView ref={ref} showsVerticalScrollIndicator={false} keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}>
      {children}
    </ScrollView>
  );
}
