import { DOG_FACTS, leadingTally, type LeadingFacts } from '@pet-friends/core/votes';
import type { Trx } from '@/db/database';
import { nextRevision, setContributions } from '@/services/venues/write-venues';
import { readTallies } from './tallies';

async function readLeadingFacts(trx: Trx, venueId: string): Promise<LeadingFacts> {
  const tallies = await readTallies(trx, [venueId]);
  const entries = DOG_FACTS.flatMap((fact) => {
    const leading = leadingTally(
      fact,
      tallies.filter((tally) => tally.fact === fact),
    );
    return leading ? [[fact, leading]] : [];
  });
  return Object.fromEntries(entries) as LeadingFacts;
}

async function recount(trx: Trx, venueId: string): Promise<void> {
  const ratings = await trx
    .selectFrom('venueRatings')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.sum<number | null>('stars').as('sum'),
    ])
    .where('venueId', '=', venueId)
    .executeTakeFirstOrThrow();
  const cover = await trx
    .selectFrom('venuePhotos')
    .select('key')
    .where('venueId', '=', venueId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .execute();
  await setContributions(trx, venueId, {
    facts: await readLeadingFacts(trx, venueId),
    ratingSum: ratings.sum ?? 0,
    ratingCount: ratings.count,
    photoKeys: cover.map(({ key }) => key),
  });
}

/** Hands the venue store what members now say of the venues in these rows. Call it last. */
export async function recountVenues(trx: Trx, rows: { venueId: string }[]): Promise<void> {
  if (rows.length === 0) return;
  // Takes the store's lock before counting, so that no other member's write is missed.
  await nextRevision(trx);
  for (const venueId of new Set(rows.map((row) => row.venueId))) await recount(trx, venueId);
}
