import type { Trx } from '@/db/database';
import type { CorrectableField, CorrectedFacts, VenueEdits } from './edits';
import { localeAt } from './locale';
import { BLANK_DETAILS, encodePlace } from './place-format';
import { requireVenue } from './read-venues';
import { venueIdOf, type Contributions, type PlaceDetails } from './stored-venue';

// Each write locks the one row of venueState until its transaction ends, so take other locks first.
// After the commit, `venueSearch.catchUp()` brings the change into this process's search at once.

export type VenueCorrection = Partial<Pick<PlaceDetails, CorrectableField>> & {
  facts?: CorrectedFacts;
};
export type NewVenue = Pick<PlaceDetails, 'name' | 'category' | 'lat' | 'lon'> &
  Partial<PlaceDetails>;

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

function givenOnly<T extends object>(fields: T): T {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)) as T;
}

async function edit(
  trx: Trx,
  id: string,
  change: (edits: VenueEdits) => VenueEdits,
): Promise<void> {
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
}

export function setContributions(trx: Trx, id: string, community: Contributions): Promise<void> {
  return edit(trx, id, () => ({ community }));
}

export function closeVenue(trx: Trx, id: string, isClosed = true): Promise<void> {
  return edit(trx, id, () => ({ isClosed }));
}

/** A moderator's correction. It adds to earlier ones, and outlasts every import. */
export function correctVenue(
  trx: Trx,
  id: string,
  correction: VenueCorrection,
  now: number,
): Promise<void> {
  const { facts: givenFacts = {}, ...fields } = givenOnly(correction);
  const facts = givenOnly(givenFacts);
  const { lat, lon } = fields;
  const locale = lat !== undefined && lon !== undefined ? localeAt({ lat, lon }) : {};
  const origins = Object.keys(facts).map((fact) => [fact, { source: 'moderator', at: now }]);
  return edit(trx, id, (before) => ({
    corrections: { ...before.corrections, ...fields, ...locale },
    facts: { ...before.facts, ...facts },
    factOrigins: { ...before.factOrigins, ...Object.fromEntries(origins) },
  }));
}

/** Adds a place on a moderator's word, and returns its id. */
export async function addVenue(trx: Trx, venue: NewVenue, now: number): Promise<string> {
  const number = await reserveNumbers(trx, 1);
  const place = encodePlace({
    ...BLANK_DETAILS,
    ...givenOnly(venue),
    ...localeAt(venue),
    source: 'moderator',
    status: 'active',
    fetchedAt: now,
  });
  const listings = JSON.stringify([{ origin: 'moderator' }]);
  await trx.insertInto('venueVersions').values({ number, addedBy: 0, place, listings }).execute();
  const id = venueIdOf(number);
  // An empty edit is what tells running servers of it.
  await edit(trx, id, () => ({}));
  return id;
}
