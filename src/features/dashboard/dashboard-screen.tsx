import type { ReactNode } from 'react';
import type { Widget } from '@/types/layout';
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
import { FilterContext } from './filter-context';
import { useDashboardView } from './use-dashboard-view';
import { useReturnToOverview } from './use-return-to-overview';
import { isUnder, sectionOf } from './widget-kinds';

export function DashboardScreen(): ReactNode {
  const { t } = useWording();
  const widgets = useWidgets();
  const { view, show, setArranging, reset, onPlace } = useDashboardView();
  // A chip answers the tap at once, and the grid follows. Edit mode can't lag so, since a tile that was still live would act on a touch.
  const lagging = useDeferredValue(view);
  const { visit, filter, arranging, startAt } = lagging.arranging === view.arranging ? lagging : view;
  const visible = widgets.filter(widget => isUnder(filter, widget));
  useWatch(widgets.flatMap(widget => widget.accessoryId ?? []));
  useReturnToOverview(reset);

  function showFirstNewWidget([added]: Widget[]): void {
    if (!added)
      return;
    const chip = [view.filter, 'overview' as const].find(each => isUnder(each, added)) ?? sectionOf(added);
    const leadsChip = useWidgets.getState().find(widget => isUnder(chip, widget))?.id === added.id;
    show(chip, leadsChip ? undefined : added.id);
  }

  const add = { label: t('add.title'), onPress: () => openSheet(<AddSheet onAdded={showFirstNewWidget} />) };
  const Grid = arranging ? ArrangeGrid : TileGrid;

  return (
    <Page wide>
      <HomeHeader>
        {visible.length > 0 && <DiscButton kind="raised" glyph="plus" {...add} />}
        {arranging
          ? <Button tight kind="primary" label={t('common.done')} onPress={() => setArranging(false)} className="min-w-20" />
          : <DiscButton kind="raised" glyph="pencil-outline" label={t('common.edit')} onPress={() => setArranging(true)} />}
      </HomeHeader>
      <FilterChips value={view.filter} onChange={show} />
      {visible.length > 0
        ? <FilterContext value={filter}><Grid key={visit} widgets={visible} startAt={startAt} onPlace={onPlace} /></FilterContext>
        : <EmptyGrid filter={filter} hasWidgets={widgets.length > 0} add={add} />}
      {widgets.some(({ kind }) => kind === 'weather' || kind === 'rain') && <WeatherUpdates />}
    </Page>
  );
}
