import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import type { GlyphName } from '@/lib/icons/glyphs';
import { TextInput, View } from 'react-native';
import { useWording } from '@/lib/i18n';
import { DiscButton } from './button';
import { Glyph } from './glyph';

const MAX_QUERY_LENGTH = 100;

type Props = TextInputProps & { label: string; glyph?: GlyphName; trailing?: ReactNode; onPage?: boolean };

export function Field({ label, glyph, trailing, onPage, className = '', ...props }: Props): ReactNode {
  return (
    <View className={`min-h-12 flex-row flex-wrap items-center justify-end gap-x-2 rounded-xl pr-1 pl-3.5 web:focus-within:outline-2 web:focus-within:outline-outline ${onPage ? 'bg-tile' : 'bg-well'} ${className}`}>
      {glyph && <Glyph name={glyph} size={22} tone="muted" />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColorClassName="accent-muted"
        className={`min-h-12 grow font-regular text-[17px] text-ink web:outline-none ${glyph ? 'w-10' : 'w-32'}`}
        {...props}
      />
      {trailing}
    </View>
  );
}

export function SearchField(props: Omit<Props, 'value' | 'onChangeText'> & { value: string; onChangeText: (text: string) => void }): ReactNode {
  const { t } = useWording();
  const { label, value, onChangeText } = props;
  return (
    <Field
      glyph="magnify"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      trailing={value !== '' && <DiscButton kind="link" glyph="close-circle" label={t('common.erase')} onPress={() => onChangeText('')} />}
      {...props}
    />
  );
}
