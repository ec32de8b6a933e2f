import type { ComponentType } from 'react';
import type { IconSquareProps, Tone } from '@/components/ui';
import type { TypeRules } from '@/lib/home/type-rules';
import type { Wording } from '@/lib/i18n';
import type { GlyphName } from '@/lib/icons/glyphs';
import type { LiveAccessory, Values, Variant } from '@/types/accessory';
import { iconForms } from '@/lib/icons/icon-forms';

/** What a tile or row shows for an accessory's state. */
export type Look = {
  status: string;
  /** For screen readers, where `status` doesn't say it all. */
  spoken?: string;
  tone?: Tone;
  /** The colour of the icon's square and the tile's wash. */
  accent?: string;
  /** Whether a custom icon takes its active form. Without this, it does where there is an accent. */
  active?: boolean;
  glyph: GlyphName;
  /** A reading that a tile shows in large numerals, with `note` in place of `status`. */
  figure?: { value: string; note: string; place: 'corner' | 'line' };
  /** What a tap does. Without it, a tap opens the details. Without a glyph, its button shows the label. */
  action?: { changes: Values; label: string; glyph?: GlyphName; lit?: boolean; repeats?: boolean };
  /** What a type under Security says of the home. It keeps its state beside a custom icon. */
  security?: 'secure' | 'open' | 'unsure';
};

export type ControlProps = { accessory: LiveAccessory };

export type TileProps = ControlProps & { name: string; iconKey?: string; testID?: string; onCustomize?: () => void };

export type AccessoryType = {
  rules: TypeRules;
  /** "Inactive" or "Fault" stands beside its state, not in its place. */
  keepsStateInTrouble?: boolean;
  /** Its look when it responds and isn't in doubt. */
  describe: (accessory: LiveAccessory, wording: Wording) => Look;
  /** Stands for the type in lists that show no state, and so claims none. */
  emblem: IconSquareProps;
  /** The icon keys that suit it, the likeliest first: at least eight, to fill a row of suggestions. */
  icons: (variant?: Variant) => string[];
  /** The controls in the detail sheet. */
  Details: ComponentType<ControlProps>;
  /** Controls on the tile or row itself, for the states in which one tap isn't enough. */
  quick?: { applies: (accessory: LiveAccessory) => boolean; Controls: ComponentType<ControlProps & { name: string }> };
  /** Takes the place of the usual tile, and is two columns wide. */
  WideTile?: ComponentType<TileProps>;
  /** An active and a resting state, for the editor's preview. */
  samples: Values[];
};

/** A custom icon in its active or resting form, or else the default one. */
export function glyphFor(iconKey: string | undefined, active: boolean, fallback: GlyphName): GlyphName {
  return iconForms(iconKey)?.[active ? 'active' : 'resting'] ?? fallback;
}

/** The look of a type under Security that can't say how things stand. */
export const unsureLook = (status: string): Look => ({ status, glyph: 'progress-question', security: 'unsure' });

export function percent(value: number | undefined): string {
  return value === undefined ? '—' : `${Math.round(value)}%`;
}

export const joined = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ');
