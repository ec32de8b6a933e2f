import type { ReactNode } from 'react';
import type { IconLibrary } from '../icon-library';
import type { IconChoice } from './icon-grid';
import type { IconHints } from '@/lib/icons/suggest';
import { useDeferredValue, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button, SearchField, Text, useAnnouncement } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { iconForms } from '@/lib/icons/icon-forms';
import { useIconLibrary } from '../icon-library';
import { IconCatalogue } from './icon-catalogue';
import { IconGrid } from './icon-grid';

const EIGHT_COLUMN_WIDTH = 640;

/** Nobody looks further than this for a match, and one letter has hundreds. */
const MAX_RESULTS = 16;

type Props = { hints: IconHints; value: string | undefined; onChange: (key: string | undefined) => void };
type PartProps = { library: IconLibrary; choice: IconChoice };

function Suggestions({ library, choice, hints: { name, room, usual } }: PartProps & Pick<Props, 'hints'>): ReactNode {
  const { t, language } = useWording();
  const typed = useDeferredValue(name);
  const suggested = library.suggestIcons({ name: typed, room, usual }, language);
  // The icon in use when the editor opened stays at hand in the last place, and picking another moves nothing.
  const [opening] = useState(choice.selectedKey);
  const keys = opening && iconForms(opening) && !suggested.includes(opening) ? [...suggested.slice(0, -1), opening] : suggested;
  return <IconGrid title={t('icons.suggested')} keys={keys} choice={choice} />;
}

type QueryProps = { query: string; onClear: () => void };

function NoResults({ query, onClear }: QueryProps): ReactNode {
  const { t } = useWording();
  const message = t('icons.none', { query });
  // Spoken once, or each further letter would queue it again.
  const [firstMessage] = useState(message);
  useAnnouncement(firstMessage);
  return (
    <View className="items-center pt-3">
      <Text tone="muted" className="text-center">{message}</Text>
      <Button kind="link" label={t('common.clear')} onPress={onClear} />
    </View>
  );
}

function Results({ library, choice, query, onClear }: PartProps & QueryProps): ReactNode {
  const { t, language } = useWording();
  const inWholeRows = MAX_RESULTS - MAX_RESULTS % choice.columns;
  const keys = library.searchIcons(query, language).slice(0, inWholeRows);
  return keys.length > 0 ? <IconGrid title={t('icons.results')} keys={keys} choice={choice} /> : <NoResults query={query} onClear={onClear} />;
}

/** Keeps its identity while the name or the query is typed, so that a keystroke redraws no catalogue row. */
function useIconChoice(library: IconLibrary | undefined, selectedKey: string | undefined, onChange: Props['onChange']): IconChoice {
  const language = useWording(wording => wording.language);
  const columns = useWindowDimensions().width >= EIGHT_COLUMN_WIDTH ? 8 : 5;
  const onChangeRef = useRef(onChange);
  useLayoutEffect(() => {
    onChangeRef.current = onChange;
  });
  const onPick = (key: string): void => onChangeRef.current(key);
  return { columns, selectedKey, onPick, labelOf: key => library?.iconLabel(key, language) ?? key };
}

export function IconPicker({ hints, value, onChange }: Props): ReactNode {
  const { t } = useWording();
  const library = useIconLibrary();
  const choice = useIconChoice(library, value, onChange);
  const [text, setText] = useState('');
  const query = text.trim();
  const searching = query !== '';

  return (
    <View className="flex-1 gap-1">
      <View className="flex-row items-center gap-1">
        <SearchField label={t('icons.search')} value={text} onChangeText={setText} className="flex-1" />
        <Button kind="link" label={t('editor.defaultIcon')} onPress={() => onChange(undefined)} className="max-w-2/5" />
      </View>
      {library && (
        <View className="-mx-1 flex-1">
          {/* The catalogue keeps its scroll position under the results. Only a real view hides it from VoiceOver, and a scroll view doesn't. */}
          <View aria-hidden={searching} collapsable={false} className={`flex-1 ${searching ? 'web:invisible' : ''}`}>
            <IconCatalogue groups={library.iconGroups} choice={choice}>
              <Suggestions library={library} choice={choice} hints={hints} />
            </IconCatalogue>
          </View>
          {searching && (
            <ScrollView keyboardShouldPersistTaps="handled" showsVerticalScrollIndicator={false} className="absolute inset-0 bg-sheet">
              <Results library={library} choice={choice} query={query} onClear={() => setText('')} />
            </ScrollView>
          )}
        </View>
      )}
    </View>
  );
}
