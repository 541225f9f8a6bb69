import { chatServerEvents } from '@pet-friends/contracts/chat';
import type { Trx } from '@/db/database';
import { toFlag } from '@/db/dialect';
import type { Live } from '@/services/context';

/** The text is kept for its reports. Call the returned function after the commit. */
export async function setMessageRemoved(
  trx: Trx,
  id: string,
  isRemoved: boolean,
): Promise<(live: Live) => void> {
  await trx
    .updateTable('messages')
    .set({ removed: toFlag(isRemoved) })
    .where('id', '=', id)
    .execute();
  const sides = await trx
    .selectFrom('messages')
    .innerJoin('chats', 'chats.friendshipId', 'messages.friendshipId')
    .select(['chats.userId', 'chats.friendshipId'])
    .where('messages.id', '=', id)
    .execute();
  return (live) => {
    for (const { userId, friendshipId } of sides)
      live.send([userId], chatServerEvents.friendshipChanged, { friendshipId });
  };
}
