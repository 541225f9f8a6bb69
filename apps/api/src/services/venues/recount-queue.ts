import { setImmediate } from 'node:timers/promises';
import { votesCountFrom } from '@pet-friends/core/votes';
import type { Expression } from 'kysely';
import type { Trx } from '@/db/database';
import type { Context } from '@/services/context';
import { recountVenues } from './recount';
import { nextRevision } from './write-venues';

// For a change that reaches any number of venues. The queue is stored with the change, so that a
// crash loses nothing, and is worked off in small steps, so that other writes never wait long.

const VENUES_AT_ONCE = 5;

async function queueRecounts(trx: Trx, venues: Expression<{ venueId: string }>): Promise<void> {
  // Without the store's lock, a recount under way could take a venue off the queue too early.
  await nextRevision(trx);
  await trx
    .insertInto('venueRecounts')
    .columns(['venueId'])
    .expression(venues)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Call `runRecounts` after the commit. */
export async function queueRecountsFor(trx: Trx, memberId: string): Promise<void> {
  for (const table of ['venueVoices', 'venueRatings'] as const) {
    await queueRecounts(
      trx,
      trx.selectFrom(table).select('venueId').where('userId', '=', memberId),
    );
  }
}

export async function runRecounts({ db, venueSearch }: Context): Promise<void> {
  const next = db.selectFrom('venueRecounts').select('venueId').limit(VENUES_AT_ONCE);
  while (await next.executeTakeFirst()) {
    await db.transaction().execute(async (trx) => {
      await nextRevision(trx);
      const taken = trx.deleteFrom('venueRecounts').where('venueId', 'in', next);
      await recountVenues(trx, await taken.returning('venueId').execute());
    });
    await setImmediate();
  }
  await venueSearch.catchUp();
}

/** Old votes are ignored, never deleted, so they count again once a wrong clock is put right. */
export async function lapseOldVotes(context: Context): Promise<void> {
  const countedFrom = votesCountFrom(context.now());
  await context.db.transaction().execute(async (trx) => {
    const before = await trx.selectFrom('voteState').selectAll().executeTakeFirstOrThrow();
    await trx.updateTable('voteState').set({ countedFrom }).execute();
    const crossed = trx
      .selectFrom('venueVoices')
      .select('venueId')
      .where('saidAt', '>=', Math.min(before.countedFrom, countedFrom))
      .where('saidAt', '<', Math.max(before.countedFrom, countedFrom));
    if (await crossed.limit(1).executeTakeFirst()) await queueRecounts(trx, crossed);
  });
  await runRecounts(context);
}
