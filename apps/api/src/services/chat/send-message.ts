import { chatServerEvents, type Message, type NewMessage } from '@pet-friends/contracts/chat';
import { sql } from 'kysely';
import type { Trx } from '@/db/database';
import { AppError, fieldError } from '@/services/app-error';
import type { Context } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import { openChats, requireFriendId } from './chats';
import { toMessage, type MessageRow } from './message-rows';

/** A block is answered like an ending, so that the blocked member cannot tell them apart. */
async function requireListener(trx: Trx, senderId: string, friendshipId: string): Promise<void> {
  const friend = await openChats(trx, senderId)
    .innerJoin('users', 'users.id', 'chats.friendId')
    .select('users.status')
    .where('friendshipId', '=', friendshipId)
    .executeTakeFirst();
  if (!friend) throw new AppError('friendship_ended', 'This friendship has ended.');
  if (friend.status === 'deleted')
    throw new AppError('friendship_ended', 'Your friend has deleted their account.');
}

async function append(
  trx: Trx,
  senderId: string,
  fields: NewMessage,
  now: number,
): Promise<MessageRow> {
  const { seq } = await trx
    .updateTable('friendships')
    .set((eb) => ({ lastSeq: eb('lastSeq', '+', 1) }))
    .where('id', '=', fields.friendshipId)
    .returning('lastSeq as seq')
    .executeTakeFirstOrThrow();
  await trx
    .updateTable('chats')
    .set({ activeAt: now, unread: sql`unread + case when user_id = ${senderId} then 0 else 1 end` })
    .where('friendshipId', '=', fields.friendshipId)
    .execute();
  return trx
    .insertInto('messages')
    .values({ ...fields, seq, senderId, sentAt: now })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => fieldError('id', 'Another message has this id.', 'conflict'));
}

export async function sendMessage(
  { db, live, now }: Context,
  senderId: string,
  fields: NewMessage,
): Promise<{ message: Message }> {
  const { id, friendshipId } = fields;
  const pair: [string, string] = [senderId, await requireFriendId(db, senderId, friendshipId)];
  const { row, isReplay } = await withMembersLocked(db, pair, async (trx) => {
    const first = await trx
      .selectFrom('messages')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (first?.senderId === senderId && first.friendshipId === friendshipId)
      return { row: first, isReplay: true };
    await requireListener(trx, senderId, friendshipId);
    return { row: await append(trx, senderId, fields, now()), isReplay: false };
  });
  const message = toMessage(row);
  if (!isReplay) live.send(pair, chatServerEvents.messageNew, message);
  return { message };
}
