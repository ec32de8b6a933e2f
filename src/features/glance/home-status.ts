import type { Wording } from '@/lib/i18n';
import type { LiveAccessory } from '@/types/accessory';
import { accessoryTypes } from '@/features/accessories/accessory-types';
import { attentionOf, isCertain, isSilent, lookOf } from '@/features/accessories/look-of';
import { estimatedWidth } from '@/lib/fit-words';
import { displayName } from '@/stores/layout/customization';
import { categories } from '@/types/accessory';

export const concerns = ['emergency', 'exposed', 'silent', 'unsure', 'lit'] as const;

export type Concern = (typeof concerns)[number];

/** What an accessory asks of the household, if anything. One whose state is in doubt claims none. */
export function concernOf(accessory: LiveAccessory, wording: Wording, pictureFailed = false): Concern | undefined {
  const attention = attentionOf(accessory);
  if (attention === 'emergency')
    return 'emergency';
  if (isSilent(accessory) || pictureFailed)
    return 'silent';
  const guardsHome = accessoryTypes[accessory.category].section === 'security';
  if (!isCertain(accessory))
    return guardsHome || accessory.updating ? 'unsure' : undefined;
  if (attention)
    return attention === 'lit' ? 'lit' : 'exposed';
  return guardsHome && lookOf(accessory, wording).security === 'unsure' ? 'unsure' : undefined;
}

/** "Back Door unlocked". The room goes in front of a name that another accessory has too. */
function phraseFor(accessory: LiveAccessory, all: LiveAccessory[], wording: Wording): string {
  const name = displayName(accessory);
  const shared = all.some(other => other !== accessory && displayName(other) === name);
  const [state = ''] = lookOf(accessory, wording).status.split(' · ');
  return [shared && accessory.roomName, name, state.toLowerCase()].filter(Boolean).join(' ');
}

/** The status line's words: one phrase for each thing that is unlocked, open or stuck, and the counts. */
export function statusWords(all: LiveAccessory[], wording: Wording, pictureFailed: (id: string) => boolean): { exposed: string[]; counts: string[] } {
  const { t } = wording;
  const by: Record<Concern, LiveAccessory[]> = { emergency: [], exposed: [], silent: [], unsure: [], lit: [] };
  for (const accessory of all) {
    const concern = concernOf(accessory, wording, pictureFailed(accessory.id));
    if (concern)
      by[concern].push(accessory);
  }

  // Where not all fit, a lock goes before a garage door, and that before a window.
  by.exposed.sort((a, b) => categories.indexOf(a.category) - categories.indexOf(b.category));
  const exposed = by.exposed.map(accessory => phraseFor(accessory, all, wording));
  const counts = (['silent', 'lit'] as const).flatMap(concern => by[concern].length > 0 ? t(`glance.${concern}`, { count: by[concern].length }) : []);
  if (exposed.length + counts.length > 0)
    return { exposed, counts };
  return { exposed, counts: [t(by.emergency.length > 0 ? 'glance.emergency' : by.unsure.length > 0 ? 'glance.unsure' : 'glance.calm')] };
}

/** As many of the phrases as fit in this width, and at least one. `more` counts the others. */
export function fitPhrases(phrases: string[], fontSize: number, width: number): { text: string; more: number } {
  const textOf = (count: number): string => phrases.slice(0, count).join(' · ');
  let count = 1;
  while (count < phrases.length && estimatedWidth(textOf(count + 1), fontSize) <= width)
    count++;
  return { text: textOf(count), more: Math.max(0, phrases.length - count) };
}
