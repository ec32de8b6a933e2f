import type { ReactNode } from 'react';
import type { Draft } from './editor-sheet';
import type { Accessory, LiveAccessory } from '@/types/accessory';
import { accessoryTypes } from '@/features/accessories/accessory-types';
import { posed } from '@/features/accessories/look-of';
import { EditorSheet } from './editor-sheet';

type Props = {
  accessory: Accessory;
  initial: Draft;
  /** Draws the accessory in its active and its resting state, as a tile or a row does. */
  renderStates: (states: LiveAccessory[], name: string, iconKey: string | undefined) => ReactNode;
  onSave: (draft: Draft) => void;
};

export function AccessoryEditor({ accessory, initial, renderStates, onSave }: Props): ReactNode {
  const { name, roomName, category, variant } = accessory;
  const states = accessoryTypes[category].samples.map(values => posed(accessory, values));
  return (
    <EditorSheet
      inHomeApp
      initial={initial}
      ownName={name}
      usualIcons={accessoryTypes[category].icons(variant)}
      room={roomName}
      renderPreview={draft => renderStates(states, draft.customName ?? name, draft.iconKey)}
      onSave={onSave}
    />
  );
}
