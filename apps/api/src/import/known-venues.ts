import type { LatLon } from '@pet-friends/core/distance';
import type Sqlite from 'better-sqlite3';
import type { Db } from '@/db/database';
import { venueIdOf, venueNumberOf } from '@/services/venues/stored-venue';
import { readEdits } from '@/services/venues/write-venues';
import { listOfRow, osmIdOf, TWIN_ORIGIN } from './listings';
import { createLists, poolOf, type Lists } from './lists';
import { createSampleRetirement, type SampleRetirement } from './samples/retirement';
import { readAllVersions } from './staging/live-versions';
import type { Version } from './staging/stage';
import { createVenueMatcher, EARLIER_IMPORTS, markOf, type VenueMatcher } from './venue-matcher';

/** What an import needs to know of the venues from before it. */
export interface KnownVenues {
  highestNumber: number;
  matcher: VenueMatcher;
  lists: Lists;
  samples: SampleRetirement;
  /** For each venue that a moderator merged into another, the number of that other. */
  twins: Map<number, number>;
  /** The venues with neither an address nor a street nearby. */
  unplaced(): Iterable<LatLon & { number: number }>;
}

async function readTwins(db: Db): Promise<Map<number, number>> {
  const merged = await readEdits(db, 'mergedInto');
  const lastOf = (id: string): string => {
    const next = merged.get(id)?.mergedInto;
    return next ? lastOf(next) : id;
  };
  const numberOf = (id: string): number => venueNumberOf(id) as number;
  return new Map([...merged.keys()].map((id) => [numberOf(id), numberOf(lastOf(id))]));
}

export async function learnKnownVenues(
  db: Db,
  scratch: Sqlite.Database,
  sources: string[],
  onProgress: (count: number) => void,
): Promise<KnownVenues> {
  const matcher = createVenueMatcher(scratch);
  const lists = createLists(sources);
  const samples = createSampleRetirement();
  const corrected = await readEdits(db, 'corrections');
  scratch.exec('create table unplaced (number, lat, lon)');
  const addUnplaced = scratch.prepare('insert into unplaced values (?, ?, ?)');

  function learn({ number, venue, listings }: Version): void {
    const match = { number, file: EARLIER_IMPORTS };
    lists.remember(listings, number);
    for (const listing of listings) {
      // A twin's rows are matched with the twin itself.
      if (listing.origin.startsWith(TWIN_ORIGIN)) continue;
      const mark = markOf(listing.details, osmIdOf(listing));
      matcher.remember(mark, match);
      const list = poolOf(listing) ?? listOfRow(listing);
      if (listing.rowId !== undefined && list !== undefined && lists.isAtStake(list)) {
        matcher.rememberRow(mark, number, list, listing.rowId);
      }
    }
    // The next file may agree with the last one, or with the moderator.
    const corrections = corrected.get(venueIdOf(number))?.corrections;
    if (corrections) matcher.remember(markOf({ ...venue, ...corrections }), match);
    if (!venue.address && !venue.near) addUnplaced.run(number, venue.lat, venue.lon);
  }

  let count = 0;
  let highestNumber = 0;
  for await (const versions of readAllVersions(db)) {
    for (const version of versions) {
      highestNumber = Math.max(highestNumber, version.number);
      if (version.venue.source !== 'sample') learn(version);
      else if (version.venue.status === 'active') samples.watch(version);
    }
    onProgress((count += versions.length));
  }
  const unplaced = scratch.prepare<[], LatLon & { number: number }>('select * from unplaced');
  const twins = await readTwins(db);
  return { highestNumber, matcher, lists, samples, twins, unplaced: () => unplaced.iterate() };
}
