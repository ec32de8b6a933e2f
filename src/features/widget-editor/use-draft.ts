import type { Accessory } from '@/types/accessory';
import type { Customization, Widget } from '@/types/layout';
import { useState } from 'react';
import { cleanName, MAX_NAME_LENGTH, nameLength } from '@/lib/text/name';
import { hasPickedIcon } from '@/types/layout';
import { autoIcon } from './auto-icon';
import { useIconLibrary } from './icon-library';

/** The pin toggle shows where `pinned` is given. */
export type Draft = Customization & Partial<Pick<Widget, 'pinned' | 'sceneIds' | 'clockStyle'>>;

export type Drafting = {
  /** The name as it was typed. */
  text: string;
  setText: (text: string) => void;
  draft: Draft;
  change: (change: Draft) => void;
  renamed: boolean;
  changed: boolean;
  tooLong: boolean;
};

type Edits = { place?: number; text?: string; choices?: Draft };

/** What the person has made of `initial`. It starts afresh at each `place` of a walk. */
export function useDraft(place: number | undefined, initial: Draft, accessory: Accessory | undefined): Drafting {
  const library = useIconLibrary();
  const [edits, setEdits] = useState<Edits>({ place });
  const edit = (change: (current: Edits) => Edits): void => setEdits(current => change(current.place === place ? current : { place }));
  const { text = initial.customName ?? '', choices } = edits.place === place ? edits : {} as Edits;

  const customName = cleanName(text) || undefined;
  const renamed = customName !== (initial.customName || undefined);
  const chosen = { ...initial, ...choices, customName };
  // Until the person picks an icon, it follows the name that they type.
  const follows = renamed && customName !== undefined && !hasPickedIcon(chosen);
  const iconKey = follows && library && accessory ? autoIcon(library, accessory, customName) : undefined;

  return {
    text,
    setText: typed => edit(current => ({ ...current, text: typed })),
    draft: iconKey ? { ...chosen, iconKey, iconPicked: false } : chosen,
    change: change => edit(current => ({ ...current, choices: { ...current.choices, ...change } })),
    renamed,
    changed: renamed || choices !== undefined,
    tooLong: nameLength(text) > MAX_NAME_LENGTH,
  };
}
