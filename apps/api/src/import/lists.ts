import type { LatLon } from '@pet-friends/core/distance';
import type { Bounds } from '@pet-friends/core/map-tiles';
import type { VenueKind } from '@pet-friends/core/venue-kinds';
import { encloses } from '@/city-map/geometry';
import { isOsmId, listOfRow, type Listing } from './listings';

// A list is what one file holds, through all of its updates. It is known by its source's name.
// Unrelated downloads often share a name, so a second list of one name adds a tab and a number.

function sourceOfList(list: string): string {
  return list.split('\t')[0] as string;
}

// Releases before 0.3.0 recorded no lists. What they imported lies in pools, each of which may mix
// several files: one pool for each file name, and one for each kind of OpenStreetMap venue.

const poolOfSource = (source: string): string => `${source}\tpool`;
const poolOfKind = (kind: VenueKind): string => `\t${kind}`;

export function poolOf(listing: Listing): string | undefined {
  if (listing.lists || listing.isGone) return undefined;
  if (isOsmId(listing.origin)) return poolOfKind(listing.details.kind);
  const source = listOfRow(listing);
  return source === undefined ? undefined : poolOfSource(source);
}

/** What a file can speak for. */
export interface FileScope {
  /** The box around its venues. */
  bounds?: Bounds;
  osmKinds: Set<VenueKind>;
}

function poolsFor(source: string, { osmKinds }: FileScope): string[] {
  // Pubs were stored as restaurants, so a file without pubs says nothing of that pool.
  const kinds = [...osmKinds].filter((kind) => kind !== 'restaurant' || osmKinds.has('pub'));
  return [poolOfSource(source), ...kinds.map(poolOfKind)];
}

export interface ListChoice {
  list: string;
  /** The earlier lists that the file takes the place of, with their venues. */
  replaced: Map<string, number[]>;
}

export interface Lists {
  /** Whether a file of this import could be an update of a list. */
  isAtStake(list: string): boolean;
  remember(listings: Listing[], number: number): void;
  /**
   * A file updates each list of its source's name that it still holds at least half of. The part of
   * a pool that is within its scope counts as such a list.
   */
  choose(
    source: string,
    scope: FileScope,
    holds: (number: number, list: string) => boolean,
  ): ListChoice;
}

export function createLists(sources: string[]): Lists {
  const members = new Map<string, number[]>();
  const pools = new Map<string, (LatLon & { number: number })[]>();
  const isAtStake = (list: string): boolean => sources.includes(sourceOfList(list));

  function newList(source: string, replaced: ListChoice['replaced']): string {
    // Pooled rows have the bare name as their origin, so it is kept for a file that updates them.
    const isReserved = pools.has(poolOfSource(source)) && !replaced.has(poolOfSource(source));
    const isTaken = (list: string): boolean => members.has(list) || (isReserved && list === source);
    let list = source;
    for (let count = 2; isTaken(list); count += 1) list = `${source}\t${count}`;
    return list;
  }

  function addToPool(listing: Listing, number: number): void {
    const pool = poolOf(listing);
    if (pool === undefined) return;
    const venues = pools.get(pool) ?? [];
    const { lat, lon } = listing.details;
    if (venues.at(-1)?.number !== number) venues.push({ number, lat, lon });
    pools.set(pool, venues);
  }

  function pooledWithin(pool: string, { bounds }: FileScope): number[] {
    return (pools.get(pool) ?? [])
      .filter(({ lat, lon }) => bounds && encloses(bounds, [lon, lat, lon, lat]))
      .map(({ number }) => number);
  }

  return {
    isAtStake,
    remember(listings, number) {
      for (const listing of listings) addToPool(listing, number);
      for (const { lists = [], isGone } of listings) {
        for (const list of isGone ? [] : lists.filter(isAtStake)) {
          const numbers = members.get(list) ?? [];
          if (numbers.at(-1) !== number) numbers.push(number);
          members.set(list, numbers);
        }
      }
    },
    choose(source, scope, holds) {
      const namesakes = [...members].filter(([list]) => sourceOfList(list) === source);
      const pooled = poolsFor(source, scope).map(
        (pool) => [pool, pooledWithin(pool, scope)] as const,
      );
      const updated = [...namesakes, ...pooled]
        .map(([list, numbers]) => {
          const held = numbers.reduce((sum, number) => sum + Number(holds(number, list)), 0);
          return { list, numbers, held };
        })
        .filter(({ numbers, held }) => held > 0 && 2 * held >= numbers.length)
        .sort((a, b) => b.held - a.held);
      const replaced = new Map(updated.map((other) => [other.list, other.numbers]));
      const earlier = [...replaced.keys()].filter((other) => members.has(other));
      const list = earlier[0] ?? newList(source, replaced);
      // No later file of this import can update them too.
      for (const taken of [list, ...earlier]) members.set(taken, []);
      return { list, replaced };
    },
  };
}
