import type { ReactNode } from 'react';
import type { Draft } from './use-draft';
import type { Accessory } from '@/types/accessory';
import { accessorySubject } from './accessory-subject';
import { EditorSheet } from './editor-sheet';

type Props = { accessory: Accessory; initial: Draft; renderStates: Parameters<typeof accessorySubject>[1]; onSave: (draft: Draft) => void };

export function AccessoryEditor({ accessory, renderStates, ...props }: Props): ReactNode {
  return <EditorSheet {...accessorySubject(accessory, renderStates)} {...props} />;
}
