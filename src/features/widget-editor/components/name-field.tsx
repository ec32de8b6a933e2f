import type { ReactNode, Ref } from 'react';
import type { TextInput, TextInputChangeEvent } from 'react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Field, Text, useAnnouncement } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { MAX_NAME_INPUT, MAX_NAME_LENGTH, nameLength } from '@/lib/text/name';

type Props = {
  ref?: Ref<TextInput>;
  value: string;
  onChange: (text: string) => void;
  placeholder: string;
  hint?: string;
  error?: string;
  resettable?: boolean;
  /** When it changes, the field holds another thing's name, selected so that typing replaces it. */
  subjectKey?: number;
  returnKey?: 'done' | 'next';
  onSubmit?: () => void;
};

/**
 * A character typed into a full name is refused. Text that arrives too long in one go, by paste or
 * from an input method, is kept for the user to shorten, and the caller holds back Save meanwhile.
 */
export function NameField({ ref, value, onChange, placeholder, hint, error, resettable, subjectKey, returnKey = 'done', onSubmit }: Props): ReactNode {
  const { t } = useWording();
  const [refusedAt, setRefusedAt] = useState<string>();
  const [arrival, setArrival] = useState<{ subjectKey?: number; selected?: string }>({ subjectKey });
  if (arrival.subjectKey !== subjectKey)
    setArrival({ subjectKey, selected: value });
  const length = nameLength(value);
  const tooLong = refusedAt === value || length > MAX_NAME_LENGTH;
  const releaseSelection = (): void => setArrival(current => current.selected === undefined ? current : { subjectKey });

  function onInput({ nativeEvent }: TextInputChangeEvent): void {
    const { text } = nativeEvent;
    const composing = 'isComposing' in nativeEvent && nativeEvent.isComposing === true;
    const refuse = text.length > MAX_NAME_INPUT || (length === MAX_NAME_LENGTH && !composing && nameLength(text) > MAX_NAME_LENGTH);
    setRefusedAt(refuse ? value : undefined);
    releaseSelection();
    if (!refuse)
      onChange(text);
  }

  const problem = tooLong ? t('editor.tooLong', { limit: MAX_NAME_LENGTH }) : error;
  useAnnouncement(problem, { urgent: true });
  return (
    <View className="gap-1">
      <Field
        ref={ref}
        label={t('editor.name')}
        value={value}
        placeholder={placeholder}
        selection={value !== '' && arrival.selected === value ? { start: 0, end: value.length } : undefined}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint={returnKey}
        // React Native for Web doesn't know `submitBehavior`, which replaces this.
        blurOnSubmit={returnKey === 'done'}
        onChange={onInput}
        onSelectionChange={releaseSelection}
        onSubmitEditing={onSubmit}
        trailing={(
          <View className="flex-row items-center">
            <Text type="small" tone={tooLong ? 'danger' : 'muted'} className={resettable ? '' : 'pr-3'}>{`${length}/${MAX_NAME_LENGTH}`}</Text>
            {resettable && <Button kind="link" label={t('editor.reset')} onPress={() => onChange('')} />}
          </View>
        )}
      />
      <Text type="note" tone={problem ? 'danger' : 'muted'} numberOfLines={2} className="min-h-4.5 px-0.5">{problem ?? hint}</Text>
    </View>
  );
}
