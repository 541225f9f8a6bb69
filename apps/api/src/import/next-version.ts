import { isDeepStrictEqual } from 'node:util';
import type { LatLon } from '@pet-friends/core/distance';
import { localeAt } from '@/services/venues/locale';
import type { News } from './intake';
import { combine, osmIdOf, type Listing } from './listings';
import { poolOf } from './lists';
import type { Version } from './staging/stage';

/** "Street, District", where a map knows the position. */
export type NearOf = (position: LatLon) => string | null;

export interface Change {
  outcome: 'added' | 'updated' | 'retired' | 'dropped' | 'unchanged';
  /** Absent if there is nothing to store. */
  version?: Version;
}

/** What OpenStreetMap last said of an element or, failing that, what a file did. */
function lastDetailsOf(id: string, listings: Listing[]): Listing['details'] | undefined {
  const own = listings.findLast(({ origin }) => origin === id);
  return (own ?? listings.findLast((listing) => osmIdOf(listing) === id))?.details;
}

/** The last listing of each origin. An element that is gone keeps the details that it had. */
function lastListings({ listings }: News, known: Listing[]): Listing[] {
  const byOrigin = new Map<string, Listing>();
  for (const listing of listings) {
    const { origin } = listing;
    const details = listing.details ?? lastDetailsOf(origin, [...known, ...byOrigin.values()]);
    const lists = [...(byOrigin.get(origin)?.lists ?? []), ...(listing.lists ?? [])];
    byOrigin.delete(origin);
    if (details) byOrigin.set(origin, { ...listing, lists, details });
  }
  return [...byOrigin.values()];
}

function saysTheSame(a: Listing, b: Listing): boolean {
  return isDeepStrictEqual({ ...a, lists: undefined }, { ...b, lists: undefined });
}

/** A listing that says something new goes to the end, where it wins. Others keep their place. */
function updateListings(known: Listing[], news: News): Listing[] {
  const incoming = lastListings(news, known);
  const renewed = new Set([...news.droppedFrom, ...incoming.flatMap(({ lists = [] }) => lists)]);
  const updated = known.map((old): Listing => {
    if (old.lists) return { ...old, lists: old.lists.filter((list) => !renewed.has(list)) };
    const pool = poolOf(old);
    return pool && renewed.has(pool) ? { ...old, lists: [] } : old;
  });
  for (const listing of incoming) {
    const at = updated.findIndex(({ origin }) => origin === listing.origin);
    const old = updated[at];
    const next = { ...listing, lists: [...(old?.lists ?? []), ...(listing.lists ?? [])].sort() };
    if (old && saysTheSame(old, listing)) {
      updated[at] = next;
      continue;
    }
    if (old) updated.splice(at, 1);
    updated.push(next);
  }
  return updated;
}

/** What the files' news makes of a venue. */
export function nextVersion(
  number: number,
  live: Version | undefined,
  news: News,
  { now, nearOf }: { now: number; nearOf: NearOf },
): Change {
  const listings = live ? updateListings(live.listings, news) : lastListings(news, []);
  const combined = combine(listings);
  const before = live?.venue;
  const hasStayed = before?.lat === combined.lat && before.lon === combined.lon;
  const near = combined.address ? null : (nearOf(combined) ?? (hasStayed ? before.near : null));
  const versionAt = (fetchedAt: number): Version => {
    const venue = Object.assign(combined, localeAt(combined), { near, fetchedAt });
    return { number, venue, listings, isNew: !live };
  };
  if (!live || !before) return { outcome: 'added', version: versionAt(now) };

  const hasSameListings = isDeepStrictEqual(listings, live.listings);
  if (hasSameListings && near === before.near) return { outcome: 'unchanged' };
  if (hasSameListings || isDeepStrictEqual(combined, combine(live.listings))) {
    return { outcome: 'unchanged', version: versionAt(before.fetchedAt) };
  }
  if (combined.status === 'active' || before.status === 'retired') {
    return { outcome: 'updated', version: versionAt(now) };
  }
  const isGone = news.listings.some((listing) => listing.isGone);
  return { outcome: isGone ? 'retired' : 'dropped', version: versionAt(now) };
}
