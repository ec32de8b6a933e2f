import type { FlashListRef } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import type { PhoneEntry } from '../phone-entries';
import type { EntryRowProps } from './row-mode';
import type { Titled } from '@/features/accessories/by-room';
import { FlashList } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { Heading, Row, usePageMetrics } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { ListCell } from '@/lib/list-cell';
import { entryKey } from '../phone-entries';
import { AccessoryRow } from './accessory-row';
import { GroupRow } from './group-row';
import { SceneRow } from './scene-row';

const rowsByType = { accessory: AccessoryRow, group: GroupRow, scene: SceneRow };

type Line = { entry: PhoneEntry; heading?: string; last: boolean };

const EntryLine = memo(({ heading, last, ...props }: Line & EntryRowProps): ReactNode => {
  const { t } = useWording();
  const { entry } = props;
  const EntryRow = rowsByType[entry.targetType];
  return (
    <>
      {heading ? <Heading>{heading}</Heading> : null}
      <View className={`bg-tile ${heading ? 'rounded-t-2xl' : ''} ${last ? 'rounded-b-2xl' : ''}`}>
        <ErrorBoundary resetKeys={[entry]} fallback={<Row title={entry.title} detail={t('state.unknown')} />}>
          <EntryRow {...props} />
        </ErrorBoundary>
      </View>
    </>
  );
});

function linesOf({ title, entries }: Titled<PhoneEntry>): Line[] {
  return entries.map((entry, index) => ({ entry, heading: index === 0 ? title : undefined, last: index === entries.length - 1 }));
}

type Props = Omit<EntryRowProps, 'entry'> & { lists: Titled<PhoneEntry>[]; listKey?: string };

/** Only the rows in sight are drawn, and so only their accessories are kept up to date. A new `listKey` scrolls back to the top. */
export function EntryList({ lists, listKey, mode, showRoom }: Props): ReactNode {
  const { bottom } = usePageMetrics();
  const ref = useRef<FlashListRef<Line>>(null);
  useLayoutEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [listKey]);
  // The gap lies outside the list, so that rows scroll away short of the field above.
  return (
    <View testID="entry-list" className="mt-2 flex-1">
      <FlashList
        ref={ref}
        data={lists.flatMap(linesOf)}
        keyExtractor={({ entry }) => entryKey(entry)}
        getItemType={({ entry }) => entry.targetType}
        renderItem={({ item }) => <EntryLine {...item} mode={mode} showRoom={showRoom} />}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={{ disabled: true }}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: bottom }}
      />
    </View>
  );
}
