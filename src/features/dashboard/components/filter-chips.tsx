import type { ReactNode } from 'react';
import type { Filter } from '../widget-kinds';
import { useEffect, useRef } from 'react';
import { Dimensions, ScrollView, View } from 'react-native';
import { Chip, usePageMetrics } from '@/components/ui';
import { sections } from '@/features/accessories/accessory-types';
import { useWording } from '@/lib/i18n';

const filters: Filter[] = ['overview', ...sections];

export function FilterChips({ value, onChange }: { value: Filter; onChange: (filter: Filter) => void }): ReactNode {
  const { t } = useWording();
  const { side } = usePageMetrics();
  const scrollRef = useRef<ScrollView>(null);
  const contentWidthRef = useRef(0);
  const inViewRef = useRef(value);

  // In a narrow window, a chip that the app selects by itself may be scrolled away.
  useEffect(() => {
    if (value === inViewRef.current)
      return;
    inViewRef.current = value;
    const hidden = Math.max(0, contentWidthRef.current - Dimensions.get('window').width);
    scrollRef.current?.scrollTo({ x: hidden * filters.indexOf(value) / (filters.length - 1), animated: false });
  }, [value]);

  function choose(filter: Filter): void {
    inViewRef.current = filter;
    onChange(filter);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={width => contentWidthRef.current = width}
      className="mb-3.5"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -side }}
    >
      <View role="tablist" className="flex-row gap-2" style={{ paddingHorizontal: side }}>
        {filters.map(filter => <Chip key={filter} role="tab" label={t(`section.${filter}`)} selected={filter === value} onPress={() => choose(filter)} />)}
      </View>
    </ScrollView>
  );
}
