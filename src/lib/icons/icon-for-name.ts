import type { DeviceKind } from './device-kinds';
import type { Term } from './name-terms';
import type { IconHints } from './suggest';
import { deviceKind, plausibleIcons } from './device-kinds';
import { nameRoles } from './languages';
import { hasRole, termsOf } from './name-terms';

/** The terms that speak of the device itself, and not of where it is. */
function subjectTerms(name: string, room: string): Term[] {
  const terms = termsOf(name);
  const roomText = termsOf(room).map(({ text }) => text).join('');
  if (terms.map(({ text }) => text).join('') === roomText)
    return [];

  const link = terms.findIndex(term => hasRole(term, 'links'));
  const subject = link < 0 ? terms : terms.slice(0, link);
  return subject.filter((term, at) => {
    const next = subject[at + 1];
    return term.text !== roomText && !(next && hasRole(next, 'placeEndings'));
  });
}

/** The icons of the things that a term can mean. */
function thingsNamedBy(term: Term): string[] {
  return hasRole(term, ...nameRoles) ? [] : term.meanings.flatMap(({ keys }) => keys);
}

function plausibleIcon(term: Term, kind: DeviceKind): string | undefined {
  return thingsNamedBy(term).find(key => plausibleIcons[kind].includes(key));
}

function kindIcon(terms: Term[], kind: DeviceKind): string | undefined {
  const icons = terms.flatMap(({ meanings }) => meanings.flatMap(({ byKind }) => byKind[kind] ?? []));
  return icons.sort((a, b) => a.row - b.row)[0]?.key;
}

/** The type says what the device is, so other things in its name say only where: "Office Window Blind", "Rollo Terrassentür". */
function iconForDevice(terms: Term[], kind: DeviceKind, ownIcon: string): string | undefined {
  const specific = terms.filter(term => !thingsNamedBy(term).includes(ownIcon));
  return specific.flatMap(term => plausibleIcon(term, kind) ?? []).at(-1) ?? kindIcon(terms, kind);
}

/** Anything can be plugged in, so the last thing named decides: a "TV Cabinet" is no television. */
function iconForLoad(terms: Term[]): string | undefined {
  if (terms.some(term => hasRole(term, 'lights')))
    return iconForDevice(terms, 'light', 'light-bulb') ?? 'light-bulb';

  for (const term of [...terms].reverse()) {
    const key = kindIcon([term], 'power') ?? plausibleIcon(term, 'power');
    // A language with compounds would have joined the two words, so there a later one is only the place: "Radio Regal".
    const isAnotherThing = thingsNamedBy(term).length > 0 && !term.meanings.some(({ language }) => language.grammar.compounds);
    if (key || isAnotherThing)
      return key;
  }
  return undefined;
}

/** The icon that a newly added accessory starts with, whatever its name's language. In doubt there is none, and it keeps its type's. */
export function iconForName({ name, room, usual: [ownIcon] }: IconHints): string | undefined {
  const kind = deviceKind(ownIcon);
  if (!kind || !ownIcon)
    return undefined;
  const terms = subjectTerms(name, room);
  const key = kind === 'power' ? iconForLoad(terms) : iconForDevice(terms, kind, ownIcon);
  return key === ownIcon ? undefined : key;
}
