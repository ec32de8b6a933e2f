import type { CatalogueIcon } from './catalogue';
import { queryWords, rankIcons } from './rank';
import { wordIndex } from './word-index';

/** Best match first. A query with no words finds nothing. */
export function searchIcons(query: string): CatalogueIcon[] {
  return rankIcons(queryWords(query), { shortestPrefix: 1, guess: true }).map(({ icon }) => icon);
}

/** Builds the index now, so that the first search or suggestion doesn't have to. */
export function prepareIconSearch(): void {
  wordIndex();
}
