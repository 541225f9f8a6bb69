import type { Tally } from '@pet-friends/core/votes';
import type { DogFact } from '@pet-friends/core/venue-kinds';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';
import { notSuspended } from '@/services/member-filters';

export interface TallyRow extends Tally {
  venueId: string;
  fact: DogFact;
  latestAt: number;
}

export type VoteQuery = SelectQueryBuilder<Tables, 'venueVoices', object>;

/** Votes on these venues, but for those that lapsed, were set aside or are a suspended member's. */
export function votesInForce(db: Db, venueIds: string[]): VoteQuery {
  return db
    .selectFrom('venueVoices')
    .where('venueId', 'in', venueIds)
    .where('saidAt', '>=', db.selectFrom('voteState').select('countedFrom'))
    .where('dismissedAt', 'is', null)
    .where(notSuspended('venueVoices.userId'));
}

/** How many members say what, most votes first. */
export function tallyVotes(votes: VoteQuery): Promise<TallyRow[]> {
  return votes
    .select(({ fn }) => [
      'venueId',
      'fact',
      'value',
      fn.countAll<number>().as('voices'),
      fn.max('saidAt').as('latestAt'),
    ])
    .groupBy(['venueId', 'fact', 'value'])
    .orderBy('voices', 'desc')
    .orderBy('value')
    .execute();
}
