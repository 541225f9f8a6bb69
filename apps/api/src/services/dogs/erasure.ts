import { expressionBuilder } from 'kysely';
import { deleteBatch } from '@/db/batches';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';

const like = expressionBuilder<Tables, 'likes'>();

/**
 * Deletes one batch of the likes to and from a member's dogs, or one of them. They would go with
 * the dog anyway, but all in one transaction.
 */
export async function deleteLikes(db: Db, ownerId: string, dogId?: string): Promise<number> {
  const dogs = db
    .selectFrom('dogs')
    .select('id')
    .where((eb) => eb.and({ ownerId, ...(dogId && { id: dogId }) }));
  const deleteBy = (side: 'fromDogId' | 'toDogId'): Promise<number> =>
    deleteBatch(db, ['likes', 'fromDogId', 'toDogId'], like(side, 'in', dogs));
  return (await deleteBy('toDogId')) || deleteBy('fromDogId');
}
