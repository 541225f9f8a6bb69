import type { Tally } from '@pet-friends/core/votes';
import type { DogFact } from '@pet-friends/core/venue-kinds';
import type { Db } from '@/db/database';

export interface TallyRow extends Tally {
  venueId: string;
  fact: DogFact;
  latestAt: number;
}

/** How many members say what about these venues, most voices first. */
export function readTallies(db: Db, venueIds: string[]): Promise<TallyRow[]> {
  return db
    .selectFrom('venueVoices')
    .select(({ fn }) => [
      'venueId',
      'fact',
      'value',
      fn.countAll<number>().as('voices'),
      fn.max('saidAt').as('latestAt'),
    ])
    .where('venueId', 'in', venueIds)
    .groupBy(['venueId', 'fact', 'value'])
    .orderBy('voices', 'desc')
    .orderBy('value')
    .execute();
}
