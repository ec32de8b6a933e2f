import { queryWords, rankIcons } from './rank';

/** Icon keys, best match first, by words of `language` or English. A query with no words finds nothing. */
export function searchIcons(query: string, language: string): string[] {
  return rankIcons(queryWords(query), { shortestPrefix: 1, guess: true }, language).map(({ key }) => key);
}
