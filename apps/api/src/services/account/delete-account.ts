import { chatServerEvents } from '@pet-friends/contracts/chat';
import { inBatches } from '@/db/batches';
import type { Trx } from '@/db/database';
import { lockMember } from '@/db/deleted-members';
import { eraseCredentials } from '@/services/auth/credentials';
import { markScrubDue, scrubAddresses } from '@/services/auth/scrub';
import { endSessions } from '@/services/auth/sessions';
import { withPassword, type ProvenCall } from '@/services/auth/with-password';
import { openChats } from '@/services/chat/chats';
import type { Context } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import { announceFeedChange } from '@/services/feed/announce';
import { purgeDeletedMedia } from '@/services/media/purge';
import { MEMBER_DATA } from './features';

// An account goes in two steps. Once it is closed, the database refuses new rows that name the
// member, so erasing cannot miss a write that raced it.

/** Call it with the member locked. Returns the ended sessions, for `live.dropSessions`. */
export async function closeAccount(trx: Trx, id: string): Promise<string[]> {
  await lockMember(trx, id);
  await trx.insertInto('erasures').values({ userId: id }).execute();
  await trx
    .updateTable('users')
    .set({
      status: 'deleted',
      username: null,
      city: null,
      lat: null,
      lon: null,
      timeZone: 'UTC',
      matchRadius: 0,
      tier: 'free',
      tierExpiresAt: null,
      tierRenews: 0,
      role: 'member',
    })
    .where('id', '=', id)
    .execute();
  await eraseCredentials(trx, id);
  await markScrubDue(trx);
  return endSessions(trx, id);
}

/** Erases a closed account's data. If it is cut short, the hourly chore runs it again. */
export async function eraseClosedAccount({ db, now }: Context, id: string): Promise<void> {
  for (const { batches = [], erase } of MEMBER_DATA) {
    for (const batch of batches)
      await inBatches(() => withMembersLocked(db, [id], (trx) => batch(trx, id)));
    if (erase) await withMembersLocked(db, [id], (trx) => erase(trx, id, now()));
  }
  await db.deleteFrom('erasures').where('userId', '=', id).execute();
}

export async function deleteOwnAccount(context: Context, call: ProvenCall): Promise<void> {
  const { id } = call.caller;
  const ended = await withPassword(context, call, (trx) => closeAccount(trx, id));
  context.live.dropSessions(ended);
  const chats = await openChats(context.db, id).select(['friendId', 'friendshipId']).execute();
  await eraseClosedAccount(context, id);
  for (const { friendId, friendshipId } of chats) {
    context.live.send([friendId], chatServerEvents.friendshipChanged, { friendshipId });
  }
  announceFeedChange(context, { goneAuthorId: id });
  await purgeDeletedMedia(context, id);
  await scrubAddresses(context.db, 'quick');
  // Their ratings and facts leave search at once.
  await context.venueSearch.catchUp();
}
