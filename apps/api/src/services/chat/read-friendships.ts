import type { Friendship, FriendshipPage, MatchedDog } from '@pet-friends/contracts/chat';
import type { PageQuery } from '@pet-friends/contracts/fields';
import { toIso } from '@pet-friends/core/time';
import { sql } from 'kysely';
import type { Db } from '@/db/database';
import { notFound } from '@/services/app-error';
import type { Context } from '@/services/context';
import { toPublicDog } from '@/services/dogs/read-dogs';
import { readPage } from '@/services/paging';
import { openChats } from './chats';
import { toMessage } from './message-rows';

/** Describes a member's friendships, in the order of `ids`, with three queries for any number. */
async function describe(db: Db, memberId: string, ids: string[]): Promise<Friendship[]> {
  if (ids.length === 0) return [];
  const rows = await openChats(db, memberId)
    .innerJoin('friendships', 'friendships.id', 'chats.friendshipId')
    .innerJoin('users', 'users.id', 'chats.friendId')
    .leftJoin('chats as theirs', (join) =>
      join
        .onRef('theirs.friendshipId', '=', 'chats.friendshipId')
        .onRef('theirs.userId', '=', 'chats.friendId'),
    )
    .select([
      'friendships.id',
      'friendships.createdAt',
      'firstUserId',
      'firstDogId',
      'secondDogId',
      'username',
    ])
    .select(['chats.friendId', 'chats.readSeq', 'chats.unread', 'theirs.readSeq as friendReadSeq'])
    .where('chats.friendshipId', 'in', ids)
    .execute();
  if (rows.length === 0) return [];
  const dogQuery = db
    .selectFrom('dogs')
    .selectAll()
    .where(
      'id',
      'in',
      rows.flatMap((row) => [row.firstDogId ?? '', row.secondDogId ?? '']),
    );
  const lastMessageQuery = db
    .selectFrom('friendships')
    .innerJoin('messages', (join) =>
      join.onRef('friendshipId', '=', 'friendships.id').onRef('seq', '=', 'lastSeq'),
    )
    .selectAll('messages')
    .where('friendships.id', 'in', ids);
  const [dogs, lastMessages] = await Promise.all([dogQuery.execute(), lastMessageQuery.execute()]);

  const dogsById = new Map<string | null, MatchedDog>(
    dogs.map((dog) => [dog.id, toPublicDog(dog)]),
  );
  const lastById = new Map(lastMessages.map((row) => [row.friendshipId, toMessage(row)]));
  return rows
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((row) => {
      const isFirst = row.firstUserId === memberId;
      return {
        id: row.id,
        friend: { id: row.friendId, username: row.username },
        friendDog: dogsById.get(isFirst ? row.secondDogId : row.firstDogId) ?? null,
        ownDog: dogsById.get(isFirst ? row.firstDogId : row.secondDogId) ?? null,
        createdAt: toIso(row.createdAt),
        isNew: row.readSeq === null,
        lastMessage: lastById.get(row.id) ?? null,
        unread: row.unread,
        friendReadSeq: row.friendReadSeq ?? 0,
      };
    });
}

export async function readFriendship(db: Db, memberId: string, id: string): Promise<Friendship> {
  const [friendship] = await describe(db, memberId, [id]);
  if (!friendship) throw notFound('friendship');
  return friendship;
}

export async function listFriendships(
  { db }: Context,
  memberId: string,
  page: PageQuery,
): Promise<FriendshipPage> {
  const query = openChats(db, memberId).select('friendshipId');
  const { rows, nextCursor } = await readPage(query, ['activeAt', 'friendshipId'], 'desc', page);
  const unreadQuery = openChats(db, memberId)
    .select((eb) => eb.fn.sum<number | null>('unread').as('unread'))
    // A literal, since a parameter would not match the partial index.
    .where('unread', '>', sql.lit(0));
  const ids = rows.map((row) => row.friendshipId);
  const [friendships, { unread }] = await Promise.all([
    describe(db, memberId, ids),
    unreadQuery.executeTakeFirstOrThrow(),
  ]);
  return { friendships, unread: unread ?? 0, nextCursor };
}
