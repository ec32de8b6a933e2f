import type { Wording } from '@/lib/i18n';
import type { LiveAccessory } from '@/types/accessory';
import type { Widget } from '@/types/layout';
import { accessoryTypes } from '@/features/accessories/accessory-types';
import { attentionOf, isCertain, isSilent, lookOf } from '@/features/accessories/look-of';
import { estimatedWidth } from '@/lib/fit-words';
import { useWording } from '@/lib/i18n';
import { categories } from '@/types/accessory';

export const concerns = ['emergency', 'exposed', 'silent', 'unsure', 'lit'] as const;

export type Concern = (typeof concerns)[number];

function judge(accessory: LiveAccessory): Concern | undefined {
  const attention = attentionOf(accessory);
  if (attention === 'emergency')
    return 'emergency';
  if (isSilent(accessory))
    return 'silent';
  const guardsHome = accessoryTypes[accessory.category].section === 'security';
  if (!isCertain(accessory))
    return guardsHome || accessory.updating ? 'unsure' : undefined;
  if (attention)
    return attention === 'lit' ? 'lit' : 'exposed';
  return guardsHome && lookOf(accessory, useWording.getState()).security === 'unsure' ? 'unsure' : undefined;
}

// The whole house is asked at each change, and only what changed is a new object.
const judged = new WeakMap<LiveAccessory, Concern | undefined>();

/** What an accessory asks of the household, if anything. One whose state is in doubt claims none. */
export function concernOf(accessory: LiveAccessory, pictureFailed = false): Concern | undefined {
  if (!judged.has(accessory))
    judged.set(accessory, judge(accessory));
  return pictureFailed ? 'silent' : judged.get(accessory);
}

/** What each accessory is called in a phrase. The room goes in front of a name that another has too. */
export function phraseNames(widgets: Widget[]): Map<string, string> {
  const named = widgets.flatMap(({ accessoryId, customName, lastKnown }) =>
    accessoryId && lastKnown ? [{ accessoryId, name: customName || lastKnown.name, room: lastKnown.roomName }] : []);
  const counts = new Map<string, number>();
  named.forEach(({ name }) => counts.set(name, (counts.get(name) ?? 0) + 1));
  return new Map(named.map(({ accessoryId, name, room }) => [accessoryId, counts.get(name) === 1 ? name : `${room} ${name}`.trim()]));
}

export type StatusWords = { exposed: string[]; counts: string[] };

type Sources = { names: Map<string, string>; wording: Wording; failedCameras: string[] };

/** The status line's words: one phrase for each thing that is unlocked, open or stuck, and the counts. */
export function statusWords(accessories: Record<string, LiveAccessory>, { names, wording, failedCameras }: Sources): StatusWords {
  const { t } = wording;
  const by: Record<Concern, LiveAccessory[]> = { emergency: [], exposed: [], silent: [], unsure: [], lit: [] };
  let missing = false;
  for (const id of names.keys()) {
    const accessory = accessories[id];
    const concern = accessory && concernOf(accessory, failedCameras.includes(id));
    missing ||= !accessory;
    if (concern)
      by[concern].push(accessory);
  }

  // Where not all fit, a lock goes before a garage door, and that before a window.
  by.exposed.sort((a, b) => categories.indexOf(a.category) - categories.indexOf(b.category));
  const exposed = by.exposed.map((accessory) => {
    const [state = ''] = lookOf(accessory, wording).status.split(' · ');
    return `${names.get(accessory.id)} ${state.toLowerCase()}`;
  });
  const counts = (['silent', 'lit'] as const).flatMap(concern => by[concern].length > 0 ? t(`glance.${concern}`, { count: by[concern].length }) : []);
  if (exposed.length + counts.length > 0)
    return { exposed, counts };
  return { exposed, counts: [t(by.emergency.length > 0 ? 'glance.emergency' : by.unsure.length > 0 || missing ? 'glance.unsure' : 'glance.calm')] };
}

/** As many of the phrases as fit in this width, and at least one. `more` counts the others. */
export function fitPhrases(phrases: string[], fontSize: number, width: number): { text: string; more: number } {
  const textOf = (count: number): string => phrases.slice(0, count).join(' · ');
  let count = 1;
  while (count < phrases.length && estimatedWidth(textOf(count + 1), fontSize) <= width)
    count++;
  return { text: textOf(count), more: Math.max(0, phrases.length - count) };
}
