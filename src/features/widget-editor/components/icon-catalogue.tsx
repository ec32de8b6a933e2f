import type { ReactNode } from 'react';
import type { IconLibrary } from '../icon-library';
import type { IconChoice } from './icon-grid';
import type { IconGroup } from '@/lib/icons/catalogue';
import { FlashList } from '@shopify/flash-list';
import { createContext, memo, use } from 'react';
import { useWording } from '@/lib/i18n';
import { ListCell } from '@/lib/list-cell';
import { IconGrid } from './icon-grid';

type IconRow = { group: IconGroup; continued: boolean; keys: string[] };

type Props = { groups: IconLibrary['iconGroups']; choice: IconChoice };

/** About one row: the editor opens without drawing icons that nobody sees. */
const DRAW_DISTANCE = 80;

// The header follows the name as it is typed. Passed by context, it redraws without the list.
const HeaderContext = createContext<ReactNode>(null);

function Header(): ReactNode {
  return use(HeaderContext);
}

function rowsOf(groups: Props['groups'], columns: number): IconRow[] {
  return groups.flatMap(({ group, keys }) => Array.from(
    { length: Math.ceil(keys.length / columns) },
    (_, row) => ({ group, continued: row > 0, keys: keys.slice(row * columns, (row + 1) * columns) }),
  ));
}

const Rows = memo(({ groups, choice }: Props): ReactNode => {
  const { t } = useWording();
  return (
    <FlashList
      data={rowsOf(groups, choice.columns)}
      keyExtractor={({ keys }) => keys.join()}
      getItemType={({ continued }) => continued ? 'row' : 'headed row'}
      renderItem={({ item }) => <IconGrid title={t(`icons.group.${item.group}`)} continued={item.continued} keys={item.keys} choice={choice} />}
      ListHeaderComponent={Header}
      CellRendererComponent={ListCell}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
});

/** Every icon, by group, under `children`. Only the rows in sight are drawn. */
export function IconCatalogue({ children, ...props }: Props & { children: ReactNode }): ReactNode {
  return <HeaderContext value={children}><Rows {...props} /></HeaderContext>;
}
