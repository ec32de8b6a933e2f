import type { AccessoryType, Look } from './common/look';
import type { IconSquareProps } from '@/components/ui';
import type { Attention } from '@/lib/home/type-rules';
import type { Wording } from '@/lib/i18n';
import type { Accessory, LiveAccessory, Values } from '@/types/accessory';
import { iconForms } from '@/lib/icons/icon-forms';
import { accessoryTypes } from './accessory-types';
import { glyphFor, joined, unsureLook } from './common/look';

export type Surface = 'normal' | 'dormant' | 'open' | 'emergency';

export type FullLook = Look & {
  icon: IconSquareProps;
  surface: Surface;
  silent: boolean;
  /** A warning beside the state. */
  flag?: string;
};

const surfaces: Record<Attention, Surface> = { emergency: 'emergency', stuck: 'open', open: 'open', lit: 'normal' };

/** "No response". Such a tile stays tappable, and shows the tap, because HomeKit's flag errs both ways. */
export const isSilent = ({ reachable, pending }: LiveAccessory): boolean => !reachable && !pending;

/** Bridges go on serving a stale value, or 0, for a service that reports itself inactive or faulty. */
function troubleOf({ characteristics: { inactive, faulty } }: Accessory): 'inactive' | 'fault' | undefined {
  return inactive ? 'inactive' : faulty ? 'fault' : undefined;
}

export const attentionOf = ({ category, characteristics }: Accessory): Attention | undefined => accessoryTypes[category].rules.attention(characteristics);

/** Whether its values can be taken as the device's present state. */
export function isCertain(accessory: LiveAccessory): boolean {
  return accessory.reachable && !accessory.updating && (!troubleOf(accessory) || accessoryTypes[accessory.category].keepsStateInTrouble === true);
}

function iconOf({ glyph, accent, active = accent !== undefined, security }: Look, iconKey: string | undefined): IconSquareProps {
  // An open or closed form is itself a claim about the door, which an unsure state must not make.
  if (!iconForms(iconKey) || security === 'unsure')
    return { glyph, accent };
  return { glyph: glyphFor(iconKey, active, glyph), accent, badge: security && glyph };
}

/** A look that claims no state. It keeps the tap, except that a type under Security then opens its details. */
function withoutState({ emblem }: AccessoryType, { security, action }: Look, status: string, keepsAction = !security): Look {
  const plain = security ? unsureLook(status) : { status, glyph: emblem.glyph };
  return { ...plain, action: keepsAction && action ? { ...action, lit: false } : undefined };
}

function trueLook(accessory: LiveAccessory, wording: Wording): Look & { surface: Surface } {
  const { t } = wording;
  const type = accessoryTypes[accessory.category];
  const look = type.describe(accessory, wording);
  const attention = attentionOf(accessory);
  const surface = attention ? surfaces[attention] : 'normal';
  const trouble = troubleOf(accessory);
  const beside = (note: string): Look & { surface: Surface } => ({ ...look, surface, status: joined(look.status, note), spoken: undefined });

  if (isSilent(accessory))
    return attention === 'emergency' ? beside(t('state.noResponse')) : { ...withoutState(type, look, t('state.noResponse'), true), surface: 'dormant' };
  if (attention === 'emergency' || attention === 'stuck')
    return trouble ? beside(t(`state.${trouble}`)) : { ...look, surface };
  // A tap shows at once, but under Security only as travel: it says nothing of how things stand.
  const showsTap = look.security ? accessory.travelling : accessory.pending;
  if (accessory.updating && !showsTap)
    return { ...withoutState(type, look, t('state.updating')), surface: 'normal' };
  if (trouble)
    return type.keepsStateInTrouble ? beside(t(`state.${trouble}`)) : { ...withoutState(type, look, t(`state.${trouble}`)), surface: 'dormant' };
  return { ...look, surface };
}

/** The type's look, under the rules that hold for every type: silence, doubt, faults, the battery and the custom icon. */
export function lookOf(accessory: LiveAccessory, wording: Wording, iconKey?: string): FullLook {
  const look = trueLook(accessory, wording);
  const flag = accessory.characteristics.batteryLow ? wording.t('state.batteryLow') : undefined;
  return { ...look, flag, silent: isSilent(accessory), icon: iconOf(look, iconKey) };
}

/** A healthy accessory at rest in the given state, for the editor's preview. */
export function posed(accessory: Accessory, values: Values): LiveAccessory {
  const characteristics = { ...accessory.characteristics, inactive: false, faulty: false, ...values };
  return { ...accessory, characteristics, reachable: true, pending: false, travelling: false, updating: false };
}

export function spokenLabel(name: string, { spoken, status, flag }: Pick<FullLook, 'spoken' | 'status' | 'flag'>): string {
  return [name, spoken ?? status, flag].filter(Boolean).join(', ');
}
