import type { chatRecords } from '@pet-friends/contracts/chat';
import { toIso } from '@pet-friends/core/time';
import type { ExpressionBuilder, ExpressionWrapper, SqlBool } from 'kysely';
import type { z } from 'zod';
import type { Tables } from '@/db/schema';
import type { MemberData } from '@/services/account/member-data';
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
    const messages = await db
      .selectFrom('messages')
      .selectAll()
      .where('senderId', '=', memberId)
      .orderBy('friendshipId')
      .orderBy('seq')
      .execute();
    return {
      friendships: friendships.map(({ id, firstUserId, secondUserId, status, createdAt }) => ({
        id,
        friendId: firstUserId === memberId ? secondUserId : firstUserId,
        status,
        createdAt: toIso(createdAt),
      })),
      sentMessages: messages.map((row) => ({ ...toMessage(row), body: row.body })),
    };
  },
  batches: CHAT_ERASURE,
};
