import { matchServerEvents, type LikeFields, type LikeResult } from '@pet-friends/contracts/match';
import type { Selectable } from 'kysely';
import type { Db, Trx } from '@/db/database';
import type { Tables } from '@/db/schema';
import { AppError, fieldError, notFound } from '@/services/app-error';
import type { Caller } from '@/services/auth/access';
import { findOpenFriendshipId } from '@/services/chat/chats';
import { readFriendship } from '@/services/chat/read-friendships';
import { beginFriendship } from '@/services/chat/write-friendships';
import type { Context, Live } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import { allowanceLeft, spendAllowance } from '@/services/usage/allowance';
import { candidatesFor } from './candidates';
import { advanceMark } from './deck-marks';
import { requireOwnDogInMatch } from './own-dog';

type LikeRow = Selectable<Tables['likes']>;

interface Swipe extends LikeFields {
  caller: Caller;
  otherOwnerId: string;
  now: number;
}

interface Outcome extends LikeResult {
  announce?: (live: Live) => void;
}

function findLike(db: Db, fromDogId: string, toDogId: string): Promise<LikeRow | undefined> {
  return db
    .selectFrom('likes')
    .selectAll()
    .where('fromDogId', '=', fromDogId)
    .where('toDogId', '=', toDogId)
    .executeTakeFirst();
}

async function requireOtherOwner(db: Db, caller: Caller, fields: LikeFields): Promise<string> {
  const dogs = await db
    .selectFrom('dogs')
    .select(['id', 'ownerId'])
    .where('id', 'in', [fields.fromDogId, fields.toDogId])
    .execute();
  const ownerOf = (id: string): string | undefined => dogs.find((dog) => dog.id === id)?.ownerId;
  const otherOwnerId = ownerOf(fields.toDogId);
  if (ownerOf(fields.fromDogId) !== caller.id || !otherOwnerId) throw notFound('dog');
  if (otherOwnerId === caller.id) throw fieldError('toDogId', "Choose another member's dog.");
  return otherOwnerId;
}

/** The first answer again, less a friendship that has ended since. */
async function replay(trx: Trx, swipe: Swipe, first: LikeRow): Promise<Outcome> {
  if (first.kind !== swipe.kind)
    throw new AppError('conflict', 'Your dog has already answered this one.');
  const id = await findOpenFriendshipId(trx, swipe.caller.id, swipe.otherOwnerId);
  return {
    friendship: id === first.friendshipId ? { id } : null,
    likesLeft: await allowanceLeft(trx, swipe.caller, 'likes', swipe.now),
  };
}

async function befriendIfMutual(trx: Trx, swipe: Swipe): Promise<Omit<Outcome, 'likesLeft'>> {
  const { caller, otherOwnerId, fromDogId, toDogId, now } = swipe;
  const theirs = swipe.kind === 'like' ? await findLike(trx, toDogId, fromDogId) : undefined;
  if (theirs?.kind !== 'like' || theirs.lapsed) return { friendship: null };
  const existingId = await findOpenFriendshipId(trx, caller.id, otherOwnerId);
  if (existingId) return { friendship: { id: existingId } };

  const id = await beginFriendship(
    trx,
    { ownerId: otherOwnerId, dogId: toDogId },
    { ownerId: caller.id, dogId: fromDogId },
    now,
  );
  const forCaller = await readFriendship(trx, caller.id, id);
  const forOther = await readFriendship(trx, otherOwnerId, id);
  return {
    friendship: { id },
    announce(live) {
      live.send([caller.id], matchServerEvents.friendshipNew, forCaller);
      live.send([otherOwnerId], matchServerEvents.friendshipNew, forOther);
    },
  };
}

async function record(trx: Trx, swipe: Swipe): Promise<Outcome> {
  const { caller, fromDogId, toDogId, kind, now } = swipe;
  await requireOwnDogInMatch(trx, caller, fromDogId);
  await candidatesFor(trx, caller.id, now)
    .where('dogs.id', '=', toDogId)
    .executeTakeFirstOrThrow(() => notFound('dog'));
  const charge = kind === 'like' ? spendAllowance : allowanceLeft;
  const likesLeft = await charge(trx, caller, 'likes', now);
  const match = await befriendIfMutual(trx, swipe);
  await trx
    .insertInto('likes')
    .values({ fromDogId, toDogId, kind, friendshipId: match.friendship?.id, createdAt: now })
    .execute();
  await advanceMark(trx, { memberId: caller.id, dogId: fromDogId, now }, toDogId);
  return { ...match, likesLeft };
}

export async function likeOrPass(
  { db, live, now }: Context,
  caller: Caller,
  fields: LikeFields,
): Promise<LikeResult> {
  const otherOwnerId = await requireOtherOwner(db, caller, fields);
  const { announce, ...result } = await withMembersLocked(
    db,
    [caller.id, otherOwnerId],
    async (trx) => {
      const swipe = { ...fields, caller, otherOwnerId, now: now() };
      const first = await findLike(trx, fields.fromDogId, fields.toDogId);
      return first ? replay(trx, swipe, first) : record(trx, swipe);
    },
  );
  announce?.(live);
  return result;
}
