import { expressionBuilder } from 'kysely';
import { deleteBatch } from '@/db/batches';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';

const like = expressionBuilder<Tables, 'likes'>();

type DogBatch = (db: Db, ownerId: string, dogId?: string) => Promise<number>;

function likesBy(side: 'fromDogId' | 'toDogId'): DogBatch {
  return (db, ownerId, dogId) => {
    const dogs = db
      .selectFrom('dogs')
      .select('id')
      .where((eb) => eb.and({ ownerId, ...(dogId && { id: dogId }) }));
    return deleteBatch(db, ['likes', 'fromDogId', 'toDogId'], like(side, 'in', dogs));
  };
}

/**
 * Each deletes one batch of the likes to or from a member's dogs, or one of them. They would go with
 * the dog anyway, but all in one transaction.
 */
export const LIKE_BATCHES: DogBatch[] = [likesBy('toDogId'), likesBy('fromDogId')];
