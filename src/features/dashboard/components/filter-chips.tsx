import type { ReactNode } from 'react';
import type { Filter } from '../widget-kinds';
import { ScrollView, View } from 'react-native';
import { Chip, usePageMetrics } from '@/components/ui';
import { sections } from '@/features/accessories/accessory-types';
import { useWording } from '@/lib/i18n';

const filters: Filter[] = ['overview', ...sections];

export function FilterChips({ value, onChange }: { value: Filter; onChange: (filter: Filter) => void }): ReactNode {
  const { t } = useWording();
  const { side } = usePageMetrics();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="mb-3.5" style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -side }}>
      <View role="tablist" className="flex-row gap-2" style={{ paddingHorizontal: side }}>
        {filters.map(filter => <Chip key={filter} role="tab" label={t(`section.${filter}`)} selected={filter === value} onPress={() => onChange(filter)} />)}
      </View>
    </ScrollView>
  );
}
