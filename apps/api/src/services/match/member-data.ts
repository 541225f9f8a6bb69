import type { matchRecords } from '@pet-friends/contracts/match';
import { toIso } from '@pet-friends/core/time';
import type { z } from 'zod';
import type { MemberData } from '@/services/account/member-data';
import { endFriendship } from '@/services/chat/write-friendships';
import { notBlocked } from '@/services/not-blocked';
import { blocksBy, toBlock } from './blocks';

export const matchData: MemberData<z.output<typeof matchRecords>> = {
  tables: ['likes', 'blocks'],
  async export({ db }, memberId) {
    const likes = await db
      .selectFrom('likes')
      .innerJoin('dogs', 'dogs.id', 'likes.fromDogId')
      .select(['fromDogId', 'toDogId', 'kind', 'likes.createdAt'])
      .where('ownerId', '=', memberId)
      .orderBy('likes.createdAt')
      .execute();
    return {
      likes: likes.map((like) => ({ ...like, createdAt: toIso(like.createdAt) })),
      blocks: (await blocksBy(db, memberId).orderBy('blocks.createdAt', 'desc').execute()).map(
        toBlock,
      ),
    };
  },
  /** Likes go with the member's dogs. */
  async erase(trx, memberId) {
    // Without its block, a hidden chat would come back to the friend.
    const hidden = await trx
      .selectFrom('chats')
      .select('friendshipId')
      .where('friendId', '=', memberId)
      .where((eb) => eb.not(eb.parens(notBlocked(memberId, 'chats.userId'))))
      .execute();
    for (const { friendshipId } of hidden) await endFriendship(trx, friendshipId);
    await trx
      .deleteFrom('blocks')
      .where((eb) => eb('blockerId', '=', memberId).or('blockedId', '=', memberId))
      .execute();
  },
};
