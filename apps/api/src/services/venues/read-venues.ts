import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';
import { notFound } from '@/services/app-error';
import { applyEdits, assumeWelcome, type VenueEdits } from './edits';
import { decodePlace } from './place-format';
import { venueNumberOf, type StoredVenue } from './stored-venue';

/** Small enough that reading a page holds the event loop for a few milliseconds. */
export const VENUE_PAGE_SIZE = 2000;

interface VenueRow {
  number: number;
  place: string;
  edits: string | null;
}

function selectVenues(db: Db): SelectQueryBuilder<Tables, 'venues', VenueRow> {
  return db
    .selectFrom('venues')
    .leftJoin('venueEdits', 'venueEdits.number', 'venues.number')
    .select(['venues.number', 'place', 'edits']) as SelectQueryBuilder<Tables, 'venues', VenueRow>;
}

function toStoredVenue({ number, place, edits }: VenueRow): StoredVenue {
  const imported = decodePlace(number, place);
  return assumeWelcome(edits ? applyEdits(imported, JSON.parse(edits) as VenueEdits) : imported);
}

export async function readVenuesByNumber(db: Db, numbers: number[]): Promise<StoredVenue[]> {
  if (numbers.length === 0) return [];
  const rows = await selectVenues(db).where('venues.number', 'in', numbers).execute();
  return rows.map(toStoredVenue);
}

/** The venues that exist among these, whatever their status, by id. */
export async function readVenues(
  db: Db,
  ids: readonly string[],
): Promise<Map<string, StoredVenue>> {
  const numbers = ids.flatMap((id) => venueNumberOf(id) ?? []);
  const venues = await readVenuesByNumber(db, numbers);
  return new Map(venues.map((venue) => [venue.id, venue]));
}

export async function requireVenue(db: Db, id: string): Promise<StoredVenue> {
  const venue = (await readVenues(db, [id])).get(id);
  if (!venue) throw notFound('place');
  return venue;
}

/** Ranges of venue numbers, a page each, that cover every venue. */
export async function* numberRanges(db: Db): AsyncGenerator<[first: number, last: number]> {
  const state = await db.selectFrom('venueState').select('lastNumber').executeTakeFirstOrThrow();
  for (let first = 1; first <= state.lastNumber; first += VENUE_PAGE_SIZE) {
    yield [first, first + VENUE_PAGE_SIZE - 1];
  }
}

/**
 * Every active venue, a page at a time. Writes go on meanwhile: read the revision first, and the
 * changes since it afterwards.
 */
export async function* readActiveVenues(db: Db): AsyncGenerator<StoredVenue[]> {
  for await (const [first, last] of numberRanges(db)) {
    const rows = await selectVenues(db)
      .where((eb) => eb.between('venues.number', first, last))
      .execute();
    yield rows.map(toStoredVenue).filter(({ status }) => status === 'active');
  }
}
