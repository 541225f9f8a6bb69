import { CATEGORY_OF_KIND, type VenueKind } from '@pet-friends/core/venue-kinds';
import type { Db, Trx } from '@/db/database';
import type { VenueEdits } from './edits';
import { localeAt } from './locale';
import { requireVenue } from './read-venues';
import {
  BLANK_DETAILS,
  venueIdOf,
  type Contributions,
  type Essential,
  type VenueDetails,
} from './stored-venue';
import { toColumns } from './venue-columns';

// Each write locks the one row of venueState until its transaction ends, so take other locks first.
// After the commit, `venueSearch.catchUp()` brings the change into this process's search at once.

export type NewVenue = Pick<VenueDetails, Exclude<Essential, 'kind'>> & Partial<VenueDetails>;

export async function nextRevision(trx: Trx): Promise<number> {
  const { revision } = await trx
    .updateTable('venueState')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}

/** Reserves a run of venue numbers, and returns the first. */
export async function reserveNumbers(trx: Trx, count: number): Promise<number> {
  const { lastNumber } = await trx
    .updateTable('venueState')
    .set((eb) => ({ lastNumber: eb('lastNumber', '+', count) }))
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return lastNumber - count + 1;
}

export function givenOnly<T extends object>(fields: T): T {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as T;
}

/** The edits that have a field of some name, by venue id. */
export async function readEdits(db: Db, field: string): Promise<Map<string, VenueEdits>> {
  const rows = await db
    .selectFrom('venueEdits')
    .select(['number', 'edits'])
    .where('edits', 'like', `%"${field}":%`)
    .execute();
  return new Map(rows.map((row) => [venueIdOf(row.number), JSON.parse(row.edits) as VenueEdits]));
}

/** Changes some of a venue's edits, and returns them all as they were. */
export async function editVenue(
  trx: Trx,
  id: string,
  change: (edits: VenueEdits) => VenueEdits,
): Promise<VenueEdits> {
  const revision = await nextRevision(trx);
  const { number } = await requireVenue(trx, id);
  const row = await trx
    .selectFrom('venueEdits')
    .select('edits')
    .where('number', '=', number)
    .executeTakeFirst();
  const before = JSON.parse(row?.edits ?? '{}') as VenueEdits;
  const edits = JSON.stringify({ ...before, ...change(before) });
  await trx
    .insertInto('venueEdits')
    .values({ number, revision, edits })
    .onConflict((conflict) => conflict.column('number').doUpdateSet({ revision, edits }))
    .execute();
  return before;
}

export async function setContributions(
  trx: Trx,
  id: string,
  community: Contributions,
): Promise<void> {
  await editVenue(trx, id, () => ({ community }));
}

/** Marks a venue as closed down or, with `false`, reopens it. */
export async function closeVenue(trx: Trx, id: string, isClosed = true): Promise<void> {
  await editVenue(trx, id, () => ({ isClosed }));
}

/** Adds a venue for a moderator, and returns its id. A kind overrules the category. */
export async function addVenue(trx: Trx, venue: NewVenue, now: number): Promise<string> {
  const number = await reserveNumbers(trx, 1);
  const kind: VenueKind = venue.kind ?? venue.category;
  const columns = toColumns({
    ...BLANK_DETAILS,
    ...givenOnly(venue),
    ...localeAt(venue),
    kind,
    category: CATEGORY_OF_KIND[kind],
    near: null,
    source: 'moderator',
    status: 'active',
    fetchedAt: now,
  });
  const listings = JSON.stringify([{ origin: 'moderator' }]);
  await trx
    .insertInto('venueVersions')
    .values({ number, addedBy: 0, ...columns, listings })
    .execute();
  const id = venueIdOf(number);
  // An empty edit is what tells running servers of it.
  await editVenue(trx, id, () => ({}));
  return id;
}
