import type { ReactNode, Ref } from 'react';
import type { BlurEvent, FocusEvent, TextInputChangeEvent, TextInputProps } from 'react-native';
import type { GlyphName } from '@/lib/icons/glyphs';
import { Keyboard, TextInput, View } from 'react-native';
import { useWording } from '@/lib/i18n';
import { DiscButton } from './button';
import { Glyph } from './glyph';
import { reportActivity } from './touch/activity';
import { useGuardedTouch } from './touch/use-guarded-touch';

const MAX_QUERY_LENGTH = 100;

const frame = 'min-h-12 flex-row flex-wrap items-center justify-end gap-x-2 rounded-xl pr-1 pl-3.5 web:focus-within:outline-2 web:focus-within:outline-outline';

type Props = TextInputProps & { ref?: Ref<TextInput>; label: string; glyph?: GlyphName; trailing?: ReactNode; onPage?: boolean };

export function Field({ label, glyph, trailing, onPage, className = '', onFocus, onBlur, onChange, ...props }: Props): ReactNode {
  const { ref, claim, spend } = useGuardedTouch({ repeats: true });

  // The system focuses a field without asking, so the second half of a double tap can only be taken back.
  function focus(event: FocusEvent): void {
    if (spend()?.dropped)
      Keyboard.dismiss();
    else
      onFocus?.(event);
  }

  function blur(event: BlurEvent): void {
    spend();
    onBlur?.(event);
  }

  function change(event: TextInputChangeEvent): void {
    reportActivity('key');
    onChange?.(event);
  }

  return (
    <View className={`${frame} ${onPage ? 'bg-tile' : 'bg-well'} ${className}`}>
      {glyph && <Glyph name={glyph} size={22} tone="muted" />}
      <View ref={ref} collapsable={false} onStartShouldSetResponderCapture={claim} className={`grow ${glyph ? 'w-10' : 'w-32'}`}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColorClassName="accent-muted"
          className="min-h-12 w-full font-regular text-[17px] text-ink web:outline-none"
          onFocus={focus}
          onBlur={blur}
          onChange={change}
          {...props}
        />
      </View>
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
