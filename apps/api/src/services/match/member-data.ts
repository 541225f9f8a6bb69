import type { matchRecords } from '@pet-friends/contracts/match';
import { toIso } from '@pet-friends/core/time';
import type { z } from 'zod';
import type { MemberData } from '@/services/account/member-data';
import { endFriendship } from '@/services/chat/write-friendships';
import { readDogRows } from '@/services/dogs/read-dogs';
import { notBlocked } from '@/services/member-filters';
import { everyPage } from '@/services/paging';
import { blocksBy, toBlock } from './blocks';

type MatchRecords = z.output<typeof matchRecords>;

export const matchData: MemberData<MatchRecords> = {
  tables: ['likes', 'blocks'],
  async export({ db }, memberId) {
    async function* likes(): AsyncGenerator<MatchRecords['likes']> {
      for (const { id } of await readDogRows(db, memberId)) {
        const given = db
          .selectFrom('likes')
          .select(['fromDogId', 'toDogId', 'kind', 'createdAt'])
          .where('fromDogId', '=', id);
        yield* everyPage(given, ['createdAt', 'toDogId'], (like) => ({
          ...like,
          createdAt: toIso(like.createdAt),
        }));
      }
    }
    return {
      likes: likes(),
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
