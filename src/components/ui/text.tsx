import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import type { Tone } from './tones';
import { Text as NativeText } from 'react-native';
import { toneClass } from './tones';

const typeClass = {
  caption: 'font-medium text-caption',
  captionStrong: 'font-semibold text-caption',
  overline: 'font-semibold text-caption tracking-wide uppercase',
  note: 'font-regular text-small',
  small: 'font-medium text-small',
  smallStrong: 'font-semibold text-small',
  body: 'font-regular text-body',
  label: 'font-medium text-body',
  name: 'font-semibold text-body',
  headline: 'font-semibold text-headline',
  subtitle: 'font-semibold text-subtitle',
  alert: 'font-bold text-subtitle',
  title: 'font-bold text-title',
  display: 'font-bold text-display tracking-tight',
  numeral: 'font-semibold text-numeral tracking-tighter',
};

type Props = TextProps & { type?: keyof typeof typeClass; tone?: Tone };

export function Text({ type = 'body', tone = 'ink', className = '', ...props }: Props): ReactNode {
  // Text that is large already needn't triple with the system's setting.
  const limit = type === 'numeral' || type === 'display' ? 1.2 : 2;
  return <NativeText maxFontSizeMultiplier={limit} className={`${typeClass[type]} ${toneClass[tone]} ${className}`} {...props} />;
}
