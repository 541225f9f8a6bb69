import type { HistoryPage, HistoryQuery } from '@pet-friends/contracts/chat';
import { sql } from 'kysely';
import { notFound } from '@/services/app-error';
import type { Context } from '@/services/context';
import { cutPage, readCursor } from '@/services/cursors';
import { openChats } from './chats';
import { toMessage } from './message-rows';

export async function readHistory(
  { db }: Context,
  memberId: string,
  friendshipId: string,
  { limit, cursor, after = 0, before = Infinity }: HistoryQuery,
): Promise<HistoryPage> {
  const [cursorSeq = Infinity] = readCursor(cursor) ?? [];
  const chat = await openChats(db, memberId)
    .innerJoin('friendships', 'friendships.id', 'chats.friendshipId')
    .select('lastSeq')
    .where('friendshipId', '=', friendshipId)
    .executeTakeFirst();
  if (!chat) throw notFound('friendship');

  // Sequence numbers have no gaps, so a page is a range of them, however long the chat.
  const newest = Math.max(0, Math.min(chat.lastSeq, before - 1, cursorSeq - 1));
  const inChat = db.selectFrom('messages').where('friendshipId', '=', friendshipId);
  const fetched = await inChat
    .selectAll()
    .where('seq', '<=', newest)
    .where('seq', '>', Math.max(after, newest - limit - 1))
    .orderBy('seq', 'desc')
    .execute();
  // A literal, unlike a parameter, lets both databases use the index of removed messages.
  const removed = await inChat.select('seq').where('removed', '=', sql.lit(1)).execute();
  const { rows, nextCursor } = cutPage(fetched, limit, (row) => [row.seq, row.id]);
  return { messages: rows.map(toMessage), removedSeqs: removed.map((row) => row.seq), nextCursor };
}
