import type { CardPage, CardQuery } from '@pet-friends/contracts/match';
import { metresBetween } from '@pet-friends/core/distance';
import { distanceBand } from '@pet-friends/core/match';
import { TIER_LIMITS } from '@pet-friends/core/tiers';
import { AppError } from '@/services/app-error';
import type { Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { cutPage, readCursor } from '@/services/paging';
import { candidatesFor, requireOwnDogInMatch, toCard, unansweredBy } from './candidates';
import { positionOf, readMatchArea } from './whereabouts';

/** "Who liked my dog", at any distance. */
export async function listAdmirers(
  { db, now }: Context,
  caller: Caller,
  { dogId, limit, cursor }: CardQuery,
): Promise<CardPage> {
  if (!TIER_LIMITS[caller.tier].seesWhoLiked)
    throw new AppError('premium_only', 'Seeing who liked your dog is part of Premium.');
  const from = readCursor(cursor);
  await requireOwnDogInMatch(db, caller, dogId);
  let query = candidatesFor(db, caller.id, now())
    .innerJoin('likes', 'likes.fromDogId', 'dogs.id')
    .select(['likes.createdAt as likedAt', 'users.lat', 'users.lon'])
    .where('likes.toDogId', '=', dogId)
    .where('likes.kind', '=', 'like')
    .where('likes.lapsed', '=', 0)
    .where(unansweredBy(dogId))
    .orderBy('likes.createdAt', 'desc')
    .orderBy('likes.fromDogId', 'desc')
    .limit(limit + 1);
  if (from)
    query = query.where((eb) =>
      eb(eb.refTuple('likes.createdAt', 'likes.fromDogId'), '<', eb.tuple(...from)),
    );
  const { rows, nextCursor } = cutPage(await query.execute(), limit, (row) => [
    row.likedAt,
    row.id,
  ]);

  const { centre } = await readMatchArea(db, caller.id);
  const dogs = rows.map((row) => {
    const theirs = positionOf(row);
    return toCard(row, centre && theirs ? distanceBand(metresBetween(centre, theirs)) : null);
  });
  return { dogs, nextCursor };
}
