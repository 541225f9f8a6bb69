import type { chatRecords, Message } from '@pet-friends/contracts/chat';
import { toIso } from '@pet-friends/core/time';
import type { ExpressionBuilder, ExpressionWrapper, SqlBool } from 'kysely';
import type { z } from 'zod';
import type { Tables } from '@/db/schema';
import type { MemberData } from '@/services/account/member-data';
import { everyPage } from '@/services/paging';
import { CHAT_ERASURE } from './erasure';
import { toMessage } from './message-rows';

function includes(
  memberId: string,
): (
  eb: ExpressionBuilder<Tables, 'friendships'>,
) => ExpressionWrapper<Tables, 'friendships', SqlBool> {
  return (eb) => eb.or([eb('firstUserId', '=', memberId), eb('secondUserId', '=', memberId)]);
}

export const chatData: MemberData<z.output<typeof chatRecords>> = {
  tables: ['friendships', 'chats', 'messages'],
  async export({ db }, memberId) {
    const friendships = await db
      .selectFrom('friendships')
      .selectAll()
      .where(includes(memberId))
      .orderBy('createdAt')
      .execute();
    async function* sentMessages(): AsyncGenerator<Message[]> {
      for (const friendshipId of friendships.map(({ id }) => id).sort()) {
        const sent = db
          .selectFrom('messages')
          .selectAll()
          .where((where) => where.and({ friendshipId, senderId: memberId }));
        yield* everyPage(sent, ['seq', 'id'], (row) => ({ ...toMessage(row), body: row.body }));
      }
    }
    return {
      friendships: friendships.map(({ id, firstUserId, secondUserId, status, createdAt }) => ({
        id,
        friendId: firstUserId === memberId ? secondUserId : firstUserId,
        status,
        createdAt: toIso(createdAt),
      })),
      sentMessages: sentMessages(),
    };
  },
  batches: CHAT_ERASURE,
};
