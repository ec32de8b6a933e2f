import type { ReactNode } from 'react';
import type { Subject } from './editor-sheet';
import type { Accessory, LiveAccessory } from '@/types/accessory';
import { accessoryTypes } from '@/features/accessories/accessory-types';
import { posed } from '@/features/accessories/look-of';

/** Draws the accessory in its active and its resting state, as a tile or a row does. */
type RenderStates = (states: LiveAccessory[], name: string, iconKey: string | undefined) => ReactNode;

/** An accessory as the editor needs it, on the tablet and the phone. */
export function accessorySubject(accessory: Accessory, renderStates: RenderStates): Subject {
  const { samples, icons } = accessoryTypes[accessory.category];
  const states = samples.map(values => posed(accessory, values));
  return {
    accessory,
    inHomeApp: true,
    ownName: accessory.name,
    usualIcons: icons(accessory.variant),
    renderPreview: draft => renderStates(states, draft.customName ?? accessory.name, draft.iconKey),
  };
}
