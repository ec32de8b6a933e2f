import type { ReactNode } from 'react';
import type { TextInputChangeEvent } from 'react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Field, Text } from '@/components/ui';
import { useWording } from '@/lib/i18n';
import { MAX_NAME_INPUT, MAX_NAME_LENGTH, nameLength } from '@/lib/text/name';

type Props = { value: string; onChange: (text: string) => void; placeholder: string; hint?: string; error?: string; resettable?: boolean; onSubmit?: () => void };

/**
 * A character typed into a full name is refused. Text that arrives too long in one go, by paste or
 * from an input method, is kept for the user to shorten, and the caller holds back Save meanwhile.
 */
export function NameField({ value, onChange, placeholder, hint, error, resettable, onSubmit }: Props): ReactNode {
  const { t } = useWording();
  const [refused, setRefused] = useState(false);
  const length = nameLength(value);
  const tooLong = refused || length > MAX_NAME_LENGTH;

  function onInput({ nativeEvent }: TextInputChangeEvent): void {
    const { text } = nativeEvent;
    const composing = 'isComposing' in nativeEvent && nativeEvent.isComposing === true;
    const refuse = text.length > MAX_NAME_INPUT || (length === MAX_NAME_LENGTH && !composing && nameLength(text) > MAX_NAME_LENGTH);
    setRefused(refuse);
    if (!refuse)
      onChange(text);
  }

  function reset(): void {
    setRefused(false);
    onChange('');
  }

  const problem = tooLong ? t('editor.tooLong', { limit: MAX_NAME_LENGTH }) : error;
  return (
    <View className="gap-1">
      <Field
        label={t('editor.name')}
        value={value}
        placeholder={placeholder}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onChange={onInput}
        onSubmitEditing={onSubmit}
        trailing={(
          <View className="flex-row items-center">
            <Text type="small" tone={tooLong ? 'danger' : 'muted'} className={resettable ? '' : 'pr-3'}>{`${length}/${MAX_NAME_LENGTH}`}</Text>
            {resettable && <Button kind="link" label={t('editor.reset')} onPress={reset} />}
          </View>
        )}
      />
      <Text aria-live="polite" type="note" tone={problem ? 'danger' : 'muted'} numberOfLines={2} className="min-h-4.5 px-0.5">{problem ?? hint}</Text>
    </View>
  );
}
