import type { ReactNode } from 'react';
import type { Filter } from '../widget-kinds';
import type { Action } from '@/components/ui';
import { Message, PageScroll } from '@/components/ui';
import { useWording } from '@/lib/i18n';

/** Says why a chip has no tiles, and what to do about it. */
export function EmptyGrid({ filter, hasWidgets, add }: { filter: Filter; hasWidgets: boolean; add: Action }): ReactNode {
  const { t } = useWording();
  const part = filter === 'overview' ? 'overview' : 'section';
  const empty = hasWidgets ? part : 'all';
  return (
    <PageScroll>
      <Message
        glyph={empty === 'overview' ? 'pin-outline' : 'view-grid-plus-outline'}
        title={t(`dashboard.empty.${empty}.title`, { section: t(`section.${filter}`) })}
        text={t(`dashboard.empty.${empty}.text`)}
        action={add}
      />
    </PageScroll>
  );
}
