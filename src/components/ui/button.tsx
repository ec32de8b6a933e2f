import type { ReactNode } from 'react';
import type { Tone } from './tones';
import type { TouchableProps } from './touchable';
import type { GlyphName } from '@/lib/icons/glyphs';
import { tv } from 'tailwind-variants/lite';
import { Glyph } from './glyph';
import { Text } from './text';
import { useArmed } from './touch/use-armed';
import { Touchable } from './touchable';

const surface = tv({
  base: 'flex-row items-center justify-center gap-2 rounded-full active:opacity-60',
  variants: {
    kind: { primary: 'bg-lime', secondary: 'bg-well', raised: 'bg-tile', danger: 'bg-well', link: '' },
    shape: { pill: 'min-h-12 px-5 py-1', tight: 'min-h-11 min-w-11 px-3 py-1', disc: 'size-11', bigDisc: 'size-16' },
    disabled: { true: 'opacity-40' },
  },
});

const toneOf = { primary: 'onAccent', secondary: 'ink', raised: 'ink', danger: 'danger', link: 'go' } satisfies Record<string, Tone>;

type Props = Omit<TouchableProps, 'children' | 'disabled'> & { label: string; kind?: keyof typeof toneOf; disabled?: boolean };

type ButtonProps = Props & { glyph?: GlyphName; tight?: boolean };

export function Button({ label, glyph, kind = 'secondary', tight, disabled, className, ...props }: ButtonProps): ReactNode {
  const shape = tight ?? kind === 'link' ? 'tight' : 'pill';
  return (
    <Touchable role="button" disabled={disabled} className={surface({ kind, shape, disabled, className })} {...props}>
      {glyph && <Glyph name={glyph} size={20} tone={toneOf[kind]} />}
      <Text type="name" tone={toneOf[kind]} className="shrink text-center">{label}</Text>
    </Touchable>
  );
}

/** For what must not happen by accident. It is disabled until the screen has been left alone, and a touch from before that doesn't press it. */
export function ArmingButton({ disabled, ...props }: ButtonProps): ReactNode {
  const armed = useArmed();
  return <Button {...props} disabled={disabled || !armed} />;
}

/** A round button whose label is only spoken. */
export function DiscButton({ label, glyph, kind = 'secondary', big, disabled, className, ...props }: Props & { glyph: GlyphName; big?: boolean }): ReactNode {
  const shape = big ? 'bigDisc' : 'disc';
  return (
    <Touchable role="button" aria-label={label} disabled={disabled} className={surface({ kind, shape, disabled, className })} {...props}>
      <Glyph name={glyph} size={big ? 32 : 22} tone={kind === 'link' ? 'ink' : toneOf[kind]} />
    </Touchable>
  );
}
