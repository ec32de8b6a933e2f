import { iconForms } from './icon-forms';
import { sceneIconKey, scenePhrases } from './scene-icon';

it.each([
  ['Good morning', 'sunrise'],
  ['Film', 'film'],
  ['Good night', 'night'],
  ['Movie night', 'film'],
  ['Leaving', 'leaving'],
  ['Leave Home', 'leaving'],
  ['I’m home', 'arriving'],
  ['Home office', 'desk'],
  ['Workout', 'dumbbell'],
  ['All off', 'power'],
  ['Gute Nacht', 'night'],
  ['Guten Morgen', 'sunrise'],
  ['FRÜHSTÜCK', 'coffee-cup'],
  ['Filmabend', 'film'],
  ['Abendessen', 'dining'],
  ['Außer Haus', 'leaving'],
])('gives the scene "%s" the icon %s', (name, key) => {
  expect(sceneIconKey(name)).toBe(key);
});

it.each(['', 'Scene 4', 'Ready', 'Hello', 'Office', '🎉'])('has no icon for "%s"', (name) => {
  expect(sceneIconKey(name)).toBeUndefined();
});

it('names only icons that exist', () => {
  expect(Object.keys(scenePhrases).filter(key => !iconForms(key))).toEqual([]);
});
