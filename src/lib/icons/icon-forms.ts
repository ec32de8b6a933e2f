import type { GlyphName } from './glyphs';
import forms from './data/forms.json';

export type IconForms = {
  /** On, open or filled. */
  active: GlyphName;
  /** Off, closed or outlined. */
  resting: GlyphName;
  /** `resting` draws a closed padlock and `active` doesn't, so only a locked door may show `resting`. */
  padlock?: boolean;
};

// JSON widens glyph names to strings; a test checks them against the font.
const formsByKey = forms as Record<string, IconForms>;

export function iconForms(key: string | undefined): IconForms | undefined {
  return key !== undefined && Object.hasOwn(formsByKey, key) ? formsByKey[key] : undefined;
}
