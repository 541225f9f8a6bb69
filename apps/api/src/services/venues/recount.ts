import { DOG_FACTS, leadingTally, type LeadingFacts } from '@pet-friends/core/votes';
import type { Trx } from '@/db/database';
import { notSuspended } from '@/services/member-filters';
import { isOutranked, reportDispute } from './disputes';
import { readVenues } from './read-venues';
import type { StoredVenue } from './stored-venue';
import { tallyVotes, votesInForce } from './tallies';
import { nextRevision, setContributions } from './write-venues';

async function readLeadingFacts(trx: Trx, venue: StoredVenue): Promise<LeadingFacts> {
  const tallies = await tallyVotes(
    votesInForce(trx, [venue.id]).where((eb) => eb.not(isOutranked(venue))),
  );
  const entries = DOG_FACTS.flatMap((fact) => {
    const leading = leadingTally(
      fact,
      tallies.filter((tally) => tally.fact === fact),
    );
    return leading ? [[fact, leading]] : [];
  });
  return Object.fromEntries(entries) as LeadingFacts;
}

async function recount(trx: Trx, venue: StoredVenue): Promise<void> {
  const ratings = await trx
    .selectFrom('venueRatings')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.sum<number | null>('stars').as('sum'),
    ])
    .where('venueId', '=', venue.id)
    .where(notSuspended('venueRatings.userId'))
    .executeTakeFirstOrThrow();
  const cover = await trx
    .selectFrom('venuePhotos')
    .select('key')
    .where('venueId', '=', venue.id)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .execute();
  const community = {
    facts: await readLeadingFacts(trx, venue),
    ratingSum: ratings.sum ?? 0,
    ratingCount: ratings.count,
    photoKeys: cover.map(({ key }) => key),
  };
  await setContributions(trx, venue.id, community);
  await reportDispute(trx, { ...venue, community });
}

/** Hands the venue store what members now say of the venues in these rows. Call it last. */
export async function recountVenues(trx: Trx, rows: { venueId: string }[]): Promise<void> {
  if (rows.length === 0) return;
  // Takes the store's lock before counting, so that no other member's write is missed.
  await nextRevision(trx);
  for (const id of new Set(rows.map((row) => row.venueId))) {
    for (const venue of (await readVenues(trx, [id])).values()) await recount(trx, venue);
  }
}
