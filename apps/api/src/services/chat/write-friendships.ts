import { randomUUID } from 'node:crypto';
import { chatServerEvents } from '@pet-friends/contracts/chat';
import type { Trx } from '@/db/database';
import type { Context } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import { requireFriendId } from './chats';

interface Side {
  ownerId: string;
  dogId: string;
}

/** Only a mutual like leads here. */
export async function beginFriendship(trx: Trx, a: Side, b: Side, now: number): Promise<string> {
  const id = randomUUID();
  await trx
    .insertInto('friendships')
    .values({
      id,
      firstUserId: a.ownerId,
      secondUserId: b.ownerId,
      firstDogId: a.dogId,
      secondDogId: b.dogId,
      createdAt: now,
    })
    .execute();
  await trx
    .insertInto('chats')
    .values([
      { friendshipId: id, userId: a.ownerId, friendId: b.ownerId, activeAt: now },
      { friendshipId: id, userId: b.ownerId, friendId: a.ownerId, activeAt: now },
    ])
    .execute();
  return id;
}

/** Hides the chat from both sides, and keeps its messages for reports. False if it had ended. */
export async function endFriendship(trx: Trx, id: string): Promise<boolean> {
  await trx.deleteFrom('chats').where('friendshipId', '=', id).execute();
  const { numUpdatedRows } = await trx
    .updateTable('friendships')
    .set({ status: 'ended' })
    .where('id', '=', id)
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** An earlier like between any of their dogs must not let one of them start over alone. */
async function lapseLikes(trx: Trx, ownerIds: string[]): Promise<void> {
  const dogs = trx.selectFrom('dogs').select('id').where('ownerId', 'in', ownerIds);
  await trx
    .updateTable('likes')
    .set({ lapsed: 1 })
    .where('fromDogId', 'in', dogs)
    .where('toDogId', 'in', dogs)
    .execute();
}

export async function unfriend(
  { db, live }: Context,
  memberId: string,
  friendshipId: string,
): Promise<void> {
  const pair: [string, string] = [memberId, await requireFriendId(db, memberId, friendshipId)];
  const hasEnded = await withMembersLocked(db, pair, async (trx) => {
    if (!(await endFriendship(trx, friendshipId))) return false;
    await lapseLikes(trx, pair);
    return true;
  });
  if (hasEnded) live.send(pair, chatServerEvents.friendshipEnded, { friendshipId });
}
