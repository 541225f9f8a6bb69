import type { Db } from '@/db/database';
import { notFound } from '@/services/app-error';
import { applyEdits, assumeWelcome, type VenueEdits } from './edits';
import { venueNumberOf, type StoredVenue } from './stored-venue';
import { readVenueRows, type VenueRange } from './venue-columns';

/** Small enough that reading a page holds the event loop for a few milliseconds. */
export const VENUE_PAGE_SIZE = 1000;

export async function readVenuesByNumber(
  db: Db,
  numbers: readonly number[] | VenueRange,
): Promise<StoredVenue[]> {
  const rows = await readVenueRows(db, numbers, 'edits');
  return rows.map(({ venue, extra }) =>
    assumeWelcome(extra ? applyEdits(venue, extra as VenueEdits) : venue),
  );
}

/**
 * The venues that exist among these, whatever their status, by the id asked for. The id of a
 * merged venue gives the one that it became, which has another `id`.
 */
export async function readVenues(
  db: Db,
  ids: readonly string[],
): Promise<Map<string, StoredVenue>> {
  const numbers = ids.flatMap((id) => venueNumberOf(id) ?? []);
  const venues = await readVenuesByNumber(db, numbers);
  const keptIds = venues.flatMap(({ mergedInto }) => mergedInto ?? []);
  const kept = keptIds.length > 0 ? await readVenues(db, keptIds) : undefined;
  return new Map(venues.map((venue) => [venue.id, kept?.get(venue.mergedInto ?? '') ?? venue]));
}

/** Write with the `id` of the result, which differs from the one asked for after a merge. */
export async function requireVenue(db: Db, id: string): Promise<StoredVenue> {
  const venue = (await readVenues(db, [id])).get(id);
  if (!venue) throw notFound('place');
  return venue;
}

/** Reads every venue number, a page at a time. The next page is read while one is in use. */
export async function* readInPages<Page>(
  db: Db,
  read: (range: VenueRange) => Promise<Page>,
): AsyncGenerator<Page> {
  const state = await db.selectFrom('venueState').select('lastNumber').executeTakeFirstOrThrow();
  let ahead: Promise<Page> | undefined;
  for (let first = 1; first <= state.lastNumber; first += VENUE_PAGE_SIZE) {
    const current = ahead;
    ahead = read({ first, last: first + VENUE_PAGE_SIZE - 1 });
    // Its failure is thrown when the page is wanted, which may be never.
    ahead.catch(() => undefined);
    if (current) yield await current;
  }
  if (ahead) yield await ahead;
}

/**
 * Every active venue, a page at a time. Writes go on meanwhile: read the revision first, and the
 * changes since it afterwards.
 */
export function readActiveVenues(db: Db): AsyncGenerator<StoredVenue[]> {
  return readInPages(db, async (range) =>
    (await readVenuesByNumber(db, range)).filter(({ status }) => status === 'active'),
  );
}

export interface LastImport {
  /** The source's name, which is usually a file's. */
  name: string;
  importedAt: number;
  /** How many venues it listed. */
  venueCount: number;
}

/** Undefined while no file has been imported. Samples do not count. */
export function readLastImport(db: Db): Promise<LastImport | undefined> {
  return db
    .selectFrom('venueSources')
    .selectAll()
    .orderBy('importedAt', 'desc')
    .orderBy('venueCount', 'desc')
    .limit(1)
    .executeTakeFirst();
}
