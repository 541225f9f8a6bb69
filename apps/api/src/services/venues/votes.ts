import type { FactValue } from '@pet-friends/core/votes';
import { DOG_FACT_VALUES, type DogFact } from '@pet-friends/core/venue-kinds';
import type { RawBuilder, SqlBool } from 'kysely';
import type { Trx } from '@/db/database';
import { fieldError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { contribute } from './contribute';

export async function castVote(
  context: Context,
  userId: string,
  askedId: string,
  fact: DogFact,
  value: FactValue,
): Promise<void> {
  const choices: readonly FactValue[] = DOG_FACT_VALUES[fact];
  if (!choices.includes(value)) throw fieldError('value', `Choose one of: ${choices.join(', ')}.`);
  const said = { value, saidAt: context.now(), dismissedAt: null };
  await contribute(context, userId, askedId, (trx, venueId) =>
    trx
      .insertInto('venueVoices')
      .values({ userId, venueId, fact, ...said })
      .onConflict((conflict) => conflict.columns(['userId', 'venueId', 'fact']).doUpdateSet(said))
      .execute(),
  );
}

export async function withdrawVote(
  context: Context,
  userId: string,
  askedId: string,
  fact: DogFact,
): Promise<void> {
  await contribute(context, userId, askedId, (trx, venueId) =>
    trx
      .deleteFrom('venueVoices')
      .where((eb) => eb.and({ userId, venueId, fact }))
      .execute(),
  );
}

/** Sets aside, for a moderator, the votes on a venue that meet a condition. Then recount. */
export async function dismissVotes(
  trx: Trx,
  venueId: string,
  which: RawBuilder<SqlBool>,
  now: number,
): Promise<void> {
  await trx
    .updateTable('venueVoices')
    .set({ dismissedAt: now })
    .where((eb) => eb.and({ venueId, dismissedAt: null }))
    .where(which)
    .execute();
}

export async function restoreVotes(trx: Trx, venueId: string, dismissedAt: number): Promise<void> {
  await trx
    .updateTable('venueVoices')
    .set({ dismissedAt: null })
    .where((eb) => eb.and({ venueId, dismissedAt }))
    .execute();
}
