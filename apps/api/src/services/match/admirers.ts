import type { CardPage, CardQuery } from '@pet-friends/contracts/match';
import { metresBetween } from '@pet-friends/core/distance';
import { distanceBand } from '@pet-friends/core/match';
import { TIER_LIMITS } from '@pet-friends/core/tiers';
import { AppError } from '@/services/app-error';
import type { Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { readPage } from '@/services/paging';
import { toCard, unansweredFor } from './candidates';
import { requireOwnDogInMatch } from './own-dog';
import { positionOf, readMatchArea } from './whereabouts';

/** "Who liked my dog", at any distance. */
export async function listAdmirers(
  { db, now }: Context,
  caller: Caller,
  { dogId, ...page }: CardQuery,
): Promise<CardPage> {
  if (!TIER_LIMITS[caller.tier].seesWhoLiked)
    throw new AppError('premium_only', 'Seeing who liked your dog is part of Premium.');
  await requireOwnDogInMatch(db, caller, dogId);
  const query = unansweredFor(db, caller.id, dogId, now())
    .innerJoin('likes', 'likes.fromDogId', 'dogs.id')
    .select(['users.lat', 'users.lon'])
    .where('likes.toDogId', '=', dogId)
    .where('likes.kind', '=', 'like')
    .where('likes.lapsed', '=', 0);
  const { rows, nextCursor } = await readPage(
    query,
    ['likes.createdAt', 'likes.fromDogId'],
    'desc',
    page,
  );

  const { centre } = await readMatchArea(db, caller.id);
  const dogs = rows.map((row) => {
    const theirs = positionOf(row);
    return toCard(row, centre && theirs ? distanceBand(metresBetween(centre, theirs)) : null);
  });
  return { dogs, nextCursor };
}
