import type { CatalogueIcon } from './catalogue';
import type { RankedIcon } from './rank';
import { catalogueIcon } from './catalogue';
import { isMeaningful, queryWords, rankIcons } from './rank';
import { fieldWeights } from './word-index';
import { wordsOf } from './words';

/** `usual` holds the keys that suit the widget's type, the likeliest first. */
export type IconHints = { name: string; room: string; usual: string[] };

const suggestionCount = 8;
const mostFromName = 5;
const mostForRoom = 3;
/** An icon that suits the subject counts this many times: on a light, "Kitchen" means the kitchen's lights. */
const subjectBoost = 2;
/** Matches under this share of the best one are noise, such as every machine for "Coffee machine". */
const weakestShare = 0.25;

// A name is not a search: "Bo" is a person, not the start of "boiler", and "Peter" is no slip for "meter".
const strict = { shortestPrefix: 4, guess: false };

function rankHint(words: string[]): RankedIcon[] {
  if (!words.some(isMeaningful))
    return [];
  // Whole words go first: "Hall" is a hall, not the start of "Halloween".
  const whole = rankIcons(words, { ...strict, shortestPrefix: Infinity });
  return whole.length > 0 && words.length === 1 ? whole : rankIcons(words, strict);
}

/** The icon that the words name outright, such as the sofa for "lounge". */
function namedBy(words: string[]): CatalogueIcon[] {
  const [best] = rankHint(words);
  return best && best.score >= fieldWeights.alias ? [best.icon] : [];
}

function fromName(name: string, suited: CatalogueIcon[]): CatalogueIcon[] {
  const words = queryWords(name);
  const [best, ...others] = rankHint(words)
    .map(({ icon, score }) => ({ icon, score: suited.includes(icon) ? score * subjectBoost : score }))
    .sort((a, b) => b.score - a.score);
  if (!best)
    return [];

  // A word that the best icon leaves out gets its own, or the lamps would crowd the sofa out of "Sofa Lamp".
  const covered = [best.icon.label, ...best.icon.aliases].flatMap(wordsOf);
  const leftOut = words.filter(word => !covered.includes(word)).flatMap(word => namedBy([word]));
  const cutOff = Math.max(best.score * weakestShare, fieldWeights.alias);
  const strong = others.filter(({ score }) => score >= cutOff).map(({ icon }) => icon);
  return [...new Set([best.icon, ...leftOut, ...strong])].slice(0, mostFromName);
}

/** Eight icons for a widget: those that its name calls for, then those that suit its kind and its room. */
export function suggestIcons({ name, room, usual }: IconHints): CatalogueIcon[] {
  const suited = usual.flatMap(key => catalogueIcon(key) ?? []);
  const roomWords = queryWords(room);
  const inRoom = new Set(rankHint(roomWords).map(({ icon }) => icon));

  return [...new Set([
    // A thermostat called "Hall" is named for its room, not for a coat rack.
    ...queryWords(name).join() === roomWords.join() ? [] : fromName(name, suited),
    ...suited.slice(0, 1),
    ...namedBy(roomWords),
    ...suited.filter(icon => inRoom.has(icon)).slice(0, mostForRoom),
    ...suited,
  ])].slice(0, suggestionCount);
}
