import { localeAt } from '@/services/venues/locale';
import type { Word } from './intake';
import { combine, updateListings, type Listing } from './listings';
import type { Version } from './staging/stage';

/** What OpenStreetMap last said of an element or, failing that, what a file did. */
function lastDetailsOf(id: string, listings: Listing[]): Listing['details'] | undefined {
  const own = listings.findLast(({ origin }) => origin === id);
  return (own ?? listings.findLast(({ osmId }) => osmId === id))?.details;
}

/** The last word of each origin. A place that is gone keeps the details that it had. */
function lastListings(words: Word[], known: Listing[]): Listing[] {
  const byOrigin = new Map<string, Listing>();
  for (const word of words) {
    const details = word.details ?? lastDetailsOf(word.origin, [...known, ...byOrigin.values()]);
    byOrigin.delete(word.origin);
    if (details) byOrigin.set(word.origin, { ...word, details });
  }
  return [...byOrigin.values()];
}

/** The venue after the files' words on it, or undefined if they change nothing. */
export function nextVersion(
  number: number,
  live: Version | undefined,
  words: Word[],
  now: number,
): Version | undefined {
  const known = live?.listings ?? [];
  const listings = updateListings(known, lastListings(words, known));
  if (!listings) return undefined;
  const combined = combine(listings);
  const venue = { ...combined, ...localeAt(combined), fetchedAt: now };
  return { number, venue, listings, isNew: !live };
}
