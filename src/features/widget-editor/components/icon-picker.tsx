import type { ReactNode } from 'react';
import type { IconLibrary } from '../icon-library';
import type { IconHints } from '@/lib/icons/suggest';
import { useDeferredValue, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, SearchField, Text, useGrowingCount } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { useIconLibrary } from '../icon-library';
import { IconGrid } from './icon-grid';

const SUGGESTIONS = 8;

/** Nobody looks further than this for a match, and one letter has hundreds. */
const MAX_RESULTS = 24;

type Props = { hints: IconHints; value: string | undefined; onChange: (key: string | undefined) => void };
type ListProps = Props & { library: IconLibrary };

function Catalogue({ library, hints: { name, room, usual }, value, onChange }: ListProps): ReactNode {
  const { t } = useWording();
  // The icon in use when the editor opened leads, and picking another moves nothing.
  const [current] = useState(() => library.catalogueIcon(value));
  const typed = useDeferredValue(name);
  const suggested = [...new Set([current ?? [], library.suggestIcons({ name: typed, room, usual })].flat())].slice(0, SUGGESTIONS);
  const groups = library.iconGroups.slice(0, useGrowingCount(library.iconGroups.length, 0, 1));
  return (
    <>
      <IconGrid title={t('icons.suggested')} icons={suggested} selectedKey={value} onPick={onChange} />
      {groups.map(({ group, icons }) => <IconGrid key={group} title={t(`icons.group.${group}`)} icons={icons.filter(icon => !suggested.includes(icon))} selectedKey={value} onPick={onChange} />)}
    </>
  );
}

function Results({ library, query, value, onChange, onClear }: Omit<ListProps, 'hints'> & { query: string; onClear: () => void }): ReactNode {
  const { t } = useWording();
  const icons = library.searchIcons(query).slice(0, MAX_RESULTS);
  if (icons.length > 0)
    return <IconGrid title={t('icons.results')} icons={icons} selectedKey={value} onPick={onChange} />;
  return (
    <View className="items-center pt-3">
      <Text role="status" tone="muted" className="text-center">{t('icons.none', { query: query.trim() })}</Text>
      <Button kind="link" label={t('common.clear')} onPress={onClear} />
    </View>
  );
}

export function IconPicker({ hints, value, onChange }: Props): ReactNode {
  const { t } = useWording();
  const library = useIconLibrary();
  const [query, setQuery] = useState('');
  const searching = query.trim() !== '';

  return (
    <View className="flex-1 gap-1">
      <View className="flex-row items-center gap-1">
        <SearchField label={t('icons.search')} value={query} onChangeText={setQuery} className="flex-1" />
        <Button kind="link" label={t('editor.defaultIcon')} onPress={() => onChange(undefined)} className="max-w-2/5" />
      </View>
      {/* The catalogue stays in place under the results, so a search neither rebuilds it nor loses its scroll position. */}
      <View className="-mx-1 flex-1">
        <ScrollView aria-hidden={searching} keyboardShouldPersistTaps="handled" showsVerticalScrollIndicator={false}>
          {library && <Catalogue library={library} hints={hints} value={value} onChange={onChange} />}
        </ScrollView>
        {library && searching && (
          <ScrollView keyboardShouldPersistTaps="handled" showsVerticalScrollIndicator={false} className="absolute inset-0 bg-sheet">
            <Results library={library} query={query} value={value} onChange={onChange} onClear={() => setQuery('')} />
          </ScrollView>
        )}
      </View>
    </View>
  );
}
