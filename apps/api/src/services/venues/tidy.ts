import { setImmediate } from 'node:timers/promises';
import { votesCountFrom } from '@pet-friends/core/votes';
import type { Context } from '@/services/context';
import { recountVenues } from './recount';

/** Deletes lapsed voices, one venue at a time so that members' writes never wait long. */
export async function tidyVenueFacts({ db, now, venueSearch }: Context): Promise<void> {
  const from = votesCountFrom(now());
  const venues = await db
    .selectFrom('venueVoices')
    .select('venueId')
    .where('saidAt', '<', from)
    .execute();
  for (const venueId of new Set(venues.map((row) => row.venueId))) {
    await db.transaction().execute(async (trx) => {
      const lapsed = await trx
        .deleteFrom('venueVoices')
        .where('venueId', '=', venueId)
        .where('saidAt', '<', from)
        .returning('venueId')
        .execute();
      await recountVenues(trx, lapsed);
    });
    await setImmediate();
  }
  if (venues.length > 0) await venueSearch.catchUp();
}
