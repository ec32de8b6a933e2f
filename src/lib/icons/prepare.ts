import { english, iconLanguage } from './languages';
import { lexicons } from './name-terms';
import { wordIndex } from './word-index';

const prepared = new Set<string>();

/** Builds the indexes before the first keystroke needs them. Each has a task of its own, so that a tap can come between. */
export function prepareIcons(language: string): void {
  if (prepared.has(language))
    return;
  prepared.add(language);
  for (const build of [lexicons, () => wordIndex(english), () => wordIndex(iconLanguage(language))])
    setTimeout(build);
}
