import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';
import { notFound } from '@/services/app-error';
import { notBlocked } from '@/services/member-filters';

/** A member's sides of the friendships that have not ended and that no block hides. */
export function openChats(db: Db, memberId: string): SelectQueryBuilder<Tables, 'chats', object> {
  return db
    .selectFrom('chats')
    .where('chats.userId', '=', memberId)
    .where(notBlocked(memberId, 'chats.friendId'));
}

/** The other member of one of this member's friendships, ended or not. */
export async function requireFriendId(
  db: Db,
  memberId: string,
  friendshipId: string,
): Promise<string> {
  const pair = await db
    .selectFrom('friendships')
    .select(['firstUserId', 'secondUserId'])
    .where('id', '=', friendshipId)
    .executeTakeFirst();
  if (pair?.firstUserId === memberId) return pair.secondUserId;
  if (pair?.secondUserId === memberId) return pair.firstUserId;
  throw notFound('friendship');
}

export async function findOpenFriendshipId(
  db: Db,
  memberId: string,
  friendId: string,
): Promise<string | undefined> {
  const side = await openChats(db, memberId)
    .select('friendshipId')
    .where('friendId', '=', friendId)
    .executeTakeFirst();
  return side?.friendshipId;
}
