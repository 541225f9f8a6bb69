import { chatServerEvents, type ReadMark } from '@pet-friends/contracts/chat';
import { notFound } from '@/services/app-error';
import type { Context } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import { openChats, requireFriendId } from './chats';

/** The mark only moves forward, and never past the chat's last message. */
export async function markRead(
  { db, live, now }: Context,
  readerId: string,
  { friendshipId, seq: wanted }: ReadMark,
): Promise<void> {
  const pair: [string, string] = [readerId, await requireFriendId(db, readerId, friendshipId)];
  const seq = await withMembersLocked(db, pair, async (trx) => {
    const chat = await openChats(trx, readerId)
      .innerJoin('friendships', 'friendships.id', 'chats.friendshipId')
      .select(['readSeq', 'unread', 'lastSeq'])
      .where('friendshipId', '=', friendshipId)
      .executeTakeFirst();
    if (!chat) throw notFound('friendship');
    const readSeq = Math.min(wanted, chat.lastSeq);
    if (chat.readSeq !== null && readSeq <= chat.readSeq) return undefined;

    const { numUpdatedRows } = await trx
      .updateTable('messages')
      .set({ readAt: now() })
      .where('friendshipId', '=', friendshipId)
      .where('seq', '>', chat.readSeq ?? 0)
      .where('seq', '<=', readSeq)
      .where('senderId', '!=', readerId)
      .executeTakeFirstOrThrow();
    await trx
      .updateTable('chats')
      .set({ readSeq, unread: chat.unread - Number(numUpdatedRows) })
      .where('friendshipId', '=', friendshipId)
      .where('userId', '=', readerId)
      .execute();
    return readSeq;
  });
  if (seq !== undefined)
    live.send(pair, chatServerEvents.messageRead, { friendshipId, seq, readerId });
}
