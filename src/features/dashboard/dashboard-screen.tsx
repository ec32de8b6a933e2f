import type { ReactNode } from 'react';
import type { Filter } from './widget-kinds';
import { useDeferredValue, useState } from 'react';
import { Button, DiscButton, Message, openSheet, Page, PageScroll } from '@/components/ui';
import { HomeHeader } from '@/features/home-header/home-header';
import { WeatherUpdates } from '@/features/info/weather-updates';
import { useWording } from '@/lib/i18n';
import { useWidgets } from '@/stores/layout/widget-store';
import { useWatch } from '@/stores/live';
import { AddSheet } from './components/add-sheet';
import { ArrangeGrid } from './components/arrange-grid';
import { FilterChips } from './components/filter-chips';
import { TileGrid } from './components/tile-grid';
import { isUnder } from './widget-kinds';

export function DashboardScreen(): ReactNode {
  const { t } = useWording();
  const widgets = useWidgets();
  const [chip, setChip] = useState<Filter>('overview');
  // The chip answers the tap at once, and the grid follows.
  const filter = useDeferredValue(chip);
  const [arranging, setArranging] = useState(false);
  const visible = widgets.filter(widget => isUnder(filter, widget));
  useWatch(widgets.flatMap(widget => widget.accessoryId ?? []));

  // New widgets are pinned, so Overview is where all of them can be seen.
  function showNewWidgets(): void {
    if (!useWidgets.getState().every(widget => widgets.includes(widget) || isUnder(filter, widget)))
      setChip('overview');
  }

  const add = { label: t('add.title'), onPress: () => openSheet(<AddSheet onAdded={showNewWidgets} />) };
  const emptiness = widgets.length === 0 ? 'all' : filter === 'overview' ? 'overview' : 'section';

  return (
    <Page wide>
      <HomeHeader>
        {visible.length > 0 && <DiscButton kind="raised" glyph="plus" {...add} />}
        {arranging
          ? <Button tight kind="primary" label={t('common.done')} onPress={() => setArranging(false)} className="min-w-20" />
          : <DiscButton kind="raised" glyph="pencil-outline" label={t('common.edit')} onPress={() => setArranging(true)} />}
      </HomeHeader>
      <FilterChips value={chip} onChange={setChip} />
      {visible.length === 0 && (
        <PageScroll>
          <Message glyph={emptiness === 'overview' ? 'pin-outline' : 'view-grid-plus-outline'} title={t(`dashboard.empty.${emptiness}.title`, { section: t(`section.${filter}`) })} text={t(`dashboard.empty.${emptiness}.text`)} action={add} />
        </PageScroll>
      )}
      {visible.length > 0 && (arranging ? <ArrangeGrid key={filter} widgets={visible} filter={filter} /> : <TileGrid widgets={visible} listKey={filter} />)}
      {widgets.some(({ kind }) => kind === 'weather' || kind === 'rain') && <WeatherUpdates />}
    </Page>
  );
}
