import type { ReactNode } from 'react';
import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '@/lib/i18n';
import { DiscButton } from './button';
import { usePageMetrics } from './page-metrics';
import { Text } from './text';

const READING_WIDTH = 640;

type HeaderProps = { title: string; badge?: string; onBack?: () => void; children?: ReactNode };

export function PageHeader({ title, badge, onBack, children }: HeaderProps): ReactNode {
  const { t } = useWording();
  const { width } = useWindowDimensions();
  return (
    <View className="min-h-11 flex-row items-center gap-2 pb-3">
      {onBack && <DiscButton kind="raised" glyph="chevron-left" label={t('common.back')} onPress={onBack} className="mr-1" />}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text role="heading" aria-level={1} type={width < READING_WIDTH ? 'title' : 'display'} numberOfLines={2} className="shrink">{title}</Text>
        {badge ? <Text type="caption" tone="muted" className="overflow-hidden rounded-full bg-tile px-2.5 py-1">{badge}</Text> : null}
      </View>
      {children}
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
