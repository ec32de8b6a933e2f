import type { Entry } from './live-store';
import type { Values } from '@/types/accessory';
import { characteristicsOf } from '@/types/accessory';
import { nextStamp, showSoon } from './live-store';

type Observer = (entry: Entry, news: Values) => void;

let observer: Observer | undefined;

/** The observer hears of new values before they are shown. */
export function observeReports(next: Observer): void {
  observer = next;
}

/**
 * Takes values that came from the device, which also proves that it responds.
 * `askedAt` is given for an answer to a request: whatever was learned since then is newer, and stays.
 */
export function confirmValues(entry: Entry, values: Values, askedAt?: number): void {
  const { accessory, stamps } = entry;
  entry.heardAt = nextStamp();
  const learnedAt = askedAt ?? entry.heardAt;
  const fresh = characteristicsOf(values).filter(key => (stamps[key] ?? 0) < learnedAt);
  // An event is news even when it repeats a value: a bolt can jam twice.
  const newsKeys = fresh.filter(key => askedAt === undefined || values[key] !== accessory.characteristics[key]);
  const news: Values = Object.fromEntries(newsKeys.map(key => [key, values[key]]));

  fresh.forEach(key => stamps[key] = learnedAt);
  entry.accessory = { ...accessory, reachable: true, characteristics: { ...accessory.characteristics, ...news } };
  observer?.(entry, news);
  showSoon(entry);
}
