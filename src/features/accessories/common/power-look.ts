import type { Look } from './look';
import type { Wording } from '@/lib/i18n';
import type { GlyphName } from '@/lib/icons/glyphs';
import type { Accessory } from '@/types/accessory';
import { percent } from './look';

type Style = { accent: string; on: GlyphName; off: GlyphName; level?: number };

/** The look of anything that is on or off, with its level in percent while it is on. */
export function powerLook({ characteristics: { on }, limits }: Pick<Accessory, 'characteristics' | 'limits'>, { t }: Wording, style: Style): Look {
  const action = limits.on?.writable ? { changes: { on: !on }, label: t(on ? 'action.turnOff' : 'action.turnOn'), glyph: 'power' as const, lit: on, repeats: true } : undefined;
  if (!on)
    return { status: t(on === false ? 'state.off' : 'state.unknown'), spoken: t(on === false ? 'spoken.off' : 'state.unknown'), glyph: style.off, action };
  return {
    status: style.level ? percent(style.level) : t('state.on'),
    spoken: style.level ? t('spoken.onAt', { percent: Math.round(style.level) }) : t('spoken.on'),
    accent: style.accent,
    glyph: style.on,
    action,
  };
}
