import type { IconHints } from './suggest';
import { allIcons } from './catalogue';
import { wordsOf } from './words';

const iconsByLabel = new Map(allIcons.map(icon => [wordsOf(icon.label).join(' '), icon]));

/** The icon that a newly added accessory starts with. In doubt there is none, and it keeps its type's. */
export function iconForName({ name, room, usual }: IconHints): string | undefined {
  const phrase = wordsOf(name).join(' ');
  const icon = phrase === wordsOf(room).join(' ') ? undefined : iconsByLabel.get(phrase);
  if (!icon || icon.key === usual[0])
    return undefined;
  const powersAnything = usual.includes('plug') && icon.group !== 'rooms';
  return powersAnything || usual.includes(icon.key) ? icon.key : undefined;
}
