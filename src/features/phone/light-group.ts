import type { Look } from '@/features/accessories/common/look';
import type { Wording } from '@/lib/i18n';
import type { Gesture } from '@/stores/live';
import type { LiveAccessory, Values } from '@/types/accessory';
import type { LightGroup } from '@/types/layout';
import { useShallow } from 'zustand/react/shallow';
import { accents } from '@/components/ui';
import { glyphFor, joined } from '@/features/accessories/common/look';
import { powerLook } from '@/features/accessories/common/power-look';
import { isSilent } from '@/features/accessories/look-of';
import { sendCommand, useLiveAccessories } from '@/stores/live';

/** The members that the home has now. The stored ones stay, in case they return. */
export function useMembers(group: LightGroup | undefined): LiveAccessory[] {
  return useLiveAccessories(useShallow(accessories => group?.memberIds.flatMap(id => accessories[id] ?? []) ?? []));
}

export const litMembers = (members: LiveAccessory[]): LiveAccessory[] => members.filter(member => !isSilent(member) && member.characteristics.on);

export const canDim = ({ limits }: LiveAccessory): boolean => limits.brightness?.writable === true;

/** A group is on if any member that responds is on. */
export function describeGroup(members: LiveAccessory[], wording: Wording, iconKey?: string): Look {
  const { t } = wording;
  const silentCount = members.filter(isSilent).length;
  const on = litMembers(members).length > 0;
  const known = on || members.some(member => !isSilent(member) && member.characteristics.on === false);
  const look = powerLook(
    { characteristics: { on: known ? on : undefined }, limits: { on: members.find(member => member.limits.on?.writable)?.limits.on } },
    wording,
    { accent: accents.amber, on: glyphFor(iconKey, true, 'lightbulb-group'), off: glyphFor(iconKey, false, 'lightbulb-group-outline') },
  );
  return { ...look, spoken: undefined, status: joined(look.status, silentCount > 0 && t('group.silent', { total: silentCount })) };
}

/** Each member gets its own command, so one that fails reverts alone. */
export function commandAll(members: LiveAccessory[], changes: Values, gesture?: Gesture): void {
  members.forEach(({ id }) => sendCommand(id, changes, gesture));
}

/** A light that can't dim follows too: off at 0, and on at any other level. */
export function dimAll(members: LiveAccessory[], brightness: number, gesture: Gesture): void {
  const on = brightness > 0;
  const toSwitch = members.filter(member => !canDim(member) && (isSilent(member) || member.characteristics.on !== on));
  commandAll(members.filter(canDim), { brightness }, gesture);
  commandAll(toSwitch, { on }, gesture);
}
