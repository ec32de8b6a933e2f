import { wordsOf } from './words';

// Folded phrases in English and German. The first row that matches wins, so "Movie night" is a film.
// A phrase matches whole words; with * it also matches the start of one, as German compounds need.
export const scenePhrases: Record<string, string[]> = {
  'film': ['film*', 'movie*', 'cinema', 'netflix', 'theater', 'theatre', 'kino*', 'heimkino'],
  'television': ['tv', 'telly', 'television', 'fernseh*'],
  'game-controller': ['game*', 'gaming', 'spiel*', 'zocken'],
  'party': ['party*', 'celebrat*', 'birthday', 'disco', 'feier', 'feiern', 'geburtstag*'],
  'christmas-tree': ['christmas', 'xmas', 'weihnacht*', 'advent'],
  'heart': ['romantic', 'romance', 'date night', 'romanti*'],
  'dining': ['dinner', 'dining', 'lunch', 'supper', 'meal*', 'essen', 'abendessen', 'mittagessen'],
  'coffee-cup': ['breakfast', 'coffee', 'fruhstuck*', 'kaffee*'],
  'chef-hat': ['cook*', 'baking', 'kochen', 'backen'],
  'reading': ['read', 'reading', 'story*', 'lesen', 'lese*'],
  'desk': ['work', 'working', 'focus', 'study*', 'homework', 'concentrate', 'home office', 'arbeit*', 'homeoffice'],
  'dumbbell': ['workout', 'exercise', 'gym', 'training', 'sport'],
  'relax': ['relax*', 'chill*', 'calm', 'cosy', 'cozy', 'unwind', 'yoga', 'meditat*', 'entspann*', 'gemutlich*', 'feierabend'],
  'bath': ['bath', 'bathtime', 'baden'],
  'music': ['music', 'musik*'],
  'broom': ['clean*', 'putzen'],
  'suitcase': ['holiday*', 'vacation', 'travel*', 'urlaub*', 'ferien'],
  'leaving': ['leav*', 'away', 'goodbye', 'bye', 'going out', 'not home', 'abwesend', 'verlass*', 'tschuss', 'unterwegs', 'gehen', 'ich gehe', 'ausser haus'],
  'sunrise': ['morning', 'wake*', 'sunrise', 'dawn', 'morgen*', 'aufstehen', 'aufwachen', 'sonnenaufgang'],
  'night': ['night*', 'goodnight', 'bedtime', 'bed', 'sleep*', 'nacht*', 'schlafen*'],
  'sunset': ['evening', 'sunset', 'dusk', 'abend*', 'sonnenuntergang'],
  'power': ['off', 'aus'],
  'arriving': ['home', 'arriv*', 'welcome', 'im back', 'zuhause', 'zu hause', 'daheim', 'ankommen', 'ankunft', 'willkommen'],
  'bright': ['bright', 'energi*', 'all on', 'lights on', 'hell', 'alles an'],
  'dim': ['dim', 'dimmed', 'gedimmt'],
};

/** The icon that a scene's name calls for, if any. */
export function sceneIconKey(name: string): string | undefined {
  const text = ` ${wordsOf(name).join(' ')} `;
  const isInName = (phrase: string) => text.includes(phrase.endsWith('*') ? ` ${phrase.slice(0, -1)}` : ` ${phrase} `);
  return Object.entries(scenePhrases).find(([, phrases]) => phrases.some(isInName))?.[0];
}
