import type { ReactNode } from 'react';
import { useDeferredValue } from 'react';
import { Button, DiscButton, openSheet, Page } from '@/components/ui';
import { HomeHeader } from '@/features/home-header/home-header';
import { WeatherUpdates } from '@/features/info/weather-updates';
import { useWording } from '@/lib/i18n';
import { useWidgets } from '@/stores/layout/widget-store';
import { useWatch } from '@/stores/live';
import { AddSheet } from './components/add-sheet';
import { ArrangeGrid } from './components/arrange-grid';
import { EmptyGrid } from './components/empty-grid';
import { FilterChips } from './components/filter-chips';
import { TileGrid } from './components/tile-grid';
import { useDashboardView } from './use-dashboard-view';
import { isUnder, sectionOf } from './widget-kinds';

export function DashboardScreen(): ReactNode {
  const { t } = useWording();
  const widgets = useWidgets();
  const { view, show, setArranging, onPlace } = useDashboardView();
  // The chip or button answers the tap at once, and the grid follows.
  const { visit, filter, arranging, startAt } = useDeferredValue(view);
  const visible = widgets.filter(widget => isUnder(filter, widget));
  useWatch(widgets.flatMap(widget => widget.accessoryId ?? []));

  function showFirstNewWidget(): void {
    const earlier = new Set(widgets.map(({ id }) => id));
    const all = useWidgets.getState();
    const added = all.find(({ id }) => !earlier.has(id));
    if (!added)
      return;
    const chip = [view.filter, 'overview' as const].find(each => isUnder(each, added)) ?? sectionOf(added);
    const leadsChip = all.find(widget => isUnder(chip, widget)) === added;
    show(chip, leadsChip ? undefined : added.id);
  }

  const add = { label: t('add.title'), onPress: () => openSheet(<AddSheet onAdded={showFirstNewWidget} />) };
  const Grid = arranging ? ArrangeGrid : TileGrid;

  return (
    <Page wide>
      <HomeHeader>
        {visible.length > 0 && <DiscButton kind="raised" glyph="plus" {...add} />}
        {view.arranging
          ? <Button tight kind="primary" label={t('common.done')} onPress={() => setArranging(false)} className="min-w-20" />
          : <DiscButton kind="raised" glyph="pencil-outline" label={t('common.edit')} onPress={() => setArranging(true)} />}
      </HomeHeader>
      <FilterChips value={view.filter} onChange={show} />
      {visible.length > 0
        ? <Grid key={visit} widgets={visible} startAt={startAt} onPlace={onPlace} />
        : <EmptyGrid filter={filter} hasWidgets={widgets.length > 0} add={add} />}
      {widgets.some(({ kind }) => kind === 'weather' || kind === 'rain') && <WeatherUpdates />}
    </Page>
  );
}
