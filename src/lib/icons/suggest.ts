import type { RankedIcon } from './rank';
import { iconForName } from './icon-for-name';
import { english, iconLanguage } from './languages';
import { isMeaningful, queryWords, rankIcons } from './rank';
import { fieldWeights } from './word-index';
import { wordsOf } from './words';

/** `usual` holds the keys that suit the widget's type, its own icon first. */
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

function rankHint(words: string[], language: string): RankedIcon[] {
  if (!words.some(word => isMeaningful(word, language)))
    return [];
  // Whole words go first: "Hall" is a hall, not the start of "Halloween".
  const whole = words.length === 1 ? rankIcons(words, { ...strict, shortestPrefix: Infinity }, language) : [];
  return whole.length > 0 ? whole : rankIcons(words, strict, language);
}

/** The icon that is named outright, such as the sofa for "lounge". */
function namedOutright([best]: RankedIcon[]): string[] {
  return best && best.score >= fieldWeights.alias ? [best.key] : [];
}

function namesOf(key: string, language: string): string[] {
  return [english.icons[key], iconLanguage(language).icons[key]].flatMap(words => words ? [words.label, ...words.aliases] : []);
}

function fromName(hints: IconHints, language: string): string[] {
  const words = queryWords(hints.name);
  const ranked = rankHint(words, language)
    .map(({ key, score }) => ({ key, score: hints.usual.includes(key) ? score * subjectBoost : score }))
    .sort((a, b) => b.score - a.score);
  const best = iconForName(hints) ?? ranked[0]?.key;
  if (!best)
    return [];

  // A word that the best icon leaves out gets its own, or the lamps would crowd the sofa out of "Sofa Lamp".
  const covered = namesOf(best, language).flatMap(wordsOf);
  const leftOut = words.filter(word => !covered.includes(word)).flatMap(word => namedOutright(rankHint([word], language)));
  const cutOff = Math.max((ranked[0]?.score ?? 0) * weakestShare, fieldWeights.alias);
  const strong = ranked.filter(({ score }) => score >= cutOff).map(({ key }) => key);
  return [...new Set([best, ...leftOut, ...strong])].slice(0, mostFromName);
}

/** Eight icon keys for a widget: those that its name calls for, then those that suit its kind and its room. */
export function suggestIcons(hints: IconHints, language: string): string[] {
  const { name, room, usual } = hints;
  const roomWords = queryWords(room);
  const forRoom = rankHint(roomWords, language);

  return [...new Set([
    // A thermostat called "Hall" is named for its room, not for a coat rack.
    ...queryWords(name).join() === roomWords.join() ? [] : fromName(hints, language),
    ...usual.slice(0, 1),
    ...namedOutright(forRoom),
    ...usual.filter(key => forRoom.some(icon => icon.key === key)).slice(0, mostForRoom),
    ...usual,
  ])].slice(0, suggestionCount);
}
