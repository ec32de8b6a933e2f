import type { Look } from './common/look';
import type { IconSquareProps } from '@/components/ui';
import type { Wording } from '@/lib/i18n';
import type { Accessory, LiveAccessory, Values } from '@/types/accessory';
import { iconForms } from '@/lib/icons/icon-forms';
import { accessoryTypes } from './accessory-types';
import { glyphFor } from './common/look';

export type FullLook = Look & { icon: IconSquareProps; silent: boolean };

/** "No response". Such a tile stays tappable, and shows the tap, because HomeKit's flag errs both ways. */
export const isSilent = ({ reachable, pending }: LiveAccessory): boolean => !reachable && !pending;

function iconOf({ glyph, accent, security }: Look, iconKey: string | undefined): IconSquareProps {
  const forms = iconForms(iconKey);
  if (!forms || !security)
    return { glyph: glyphFor(iconKey, accent !== undefined, glyph), accent };
  // A padlock is itself a claim about the door, so it follows the lock and nothing else.
  if (forms.padlock)
    return security === 'unsure' ? { glyph, accent } : { glyph: security === 'secure' ? forms.resting : forms.active, accent, badge: glyph };
  return { glyph: glyphFor(iconKey, accent !== undefined, glyph), accent, badge: glyph };
}

/** The type's look, under the rules that hold for every type: "No response", and the custom icon. */
export function lookOf(accessory: LiveAccessory, wording: Wording, iconKey?: string): FullLook {
  const described = accessoryTypes[accessory.category].describe(accessory, wording);
  const silent = isSilent(accessory);
  const { glyph, security, action } = described;
  const look = silent ? { status: wording.t('state.noResponse'), glyph, security, action: action && { ...action, lit: false } } : described;
  return { ...look, silent, icon: iconOf(look, iconKey) };
}

/** An accessory at rest in the given state, for the editor's preview. */
export function posed(accessory: Accessory, values: Values): LiveAccessory {
  return { ...accessory, characteristics: { ...accessory.characteristics, ...values }, reachable: true, pending: false, travelling: false, updating: false };
}

export const spokenLabel = (name: string, { spoken, status }: Pick<Look, 'spoken' | 'status'>): string => `${name}, ${spoken ?? status}`;
