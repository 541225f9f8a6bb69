import { setImmediate } from 'node:timers/promises';
import type { Db } from '@/db/database';
import { readInPages } from '@/services/venues/read-venues';
import { readVenueRows, type VenueRange } from '@/services/venues/venue-columns';
import { decodeListings } from '../listings';
import type { Version } from './stage';

/** Venues as the imports left them, without members' or moderators' edits. */
export async function readVersions(db: Db, numbers: number[] | VenueRange): Promise<Version[]> {
  const rows = await readVenueRows(db, numbers, 'listings');
  // SQLite answers at once, and the lease's heartbeat needs the event loop.
  await setImmediate();
  return rows.map(({ venue, extra }) => ({
    number: venue.number,
    venue,
    listings: decodeListings(extra, venue),
    isNew: false,
  }));
}

export function readAllVersions(db: Db): AsyncGenerator<Version[]> {
  return readInPages(db, (range) => readVersions(db, range));
}
