import type { FactValue } from '@pet-friends/core/votes';
import { DOG_FACT_VALUES, type DogFact } from '@pet-friends/core/venue-kinds';
import type { Trx } from '@/db/database';
import { fieldError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { contribute } from './contribute';
import { recountVenues } from './recount';

export async function giveVoice(
  context: Context,
  userId: string,
  venueId: string,
  fact: DogFact,
  value: FactValue,
): Promise<void> {
  const choices: readonly FactValue[] = DOG_FACT_VALUES[fact];
  if (!choices.includes(value)) throw fieldError('value', `Choose one of: ${choices.join(', ')}.`);
  const said = { value, saidAt: context.now() };
  await contribute(context, userId, venueId, (trx) =>
    trx
      .insertInto('venueVoices')
      .values({ userId, venueId, fact, ...said })
      .onConflict((conflict) => conflict.columns(['userId', 'venueId', 'fact']).doUpdateSet(said))
      .execute(),
  );
}

export async function withdrawVoice(
  context: Context,
  userId: string,
  venueId: string,
  fact: DogFact,
): Promise<void> {
  await contribute(context, userId, venueId, (trx) =>
    trx
      .deleteFrom('venueVoices')
      .where((eb) => eb.and({ userId, venueId, fact }))
      .execute(),
  );
}

/** Call before a moderator corrects a fact, which the voices so far would otherwise overturn. */
export async function clearVoices(trx: Trx, venueId: string, fact: DogFact): Promise<void> {
  const cleared = await trx
    .deleteFrom('venueVoices')
    .where((eb) => eb.and({ venueId, fact }))
    .returning('venueId')
    .execute();
  await recountVenues(trx, cleared);
}
