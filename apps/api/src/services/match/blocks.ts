import { chatServerEvents } from '@pet-friends/contracts/chat';
import { feedServerEvents } from '@pet-friends/contracts/feed';
import type { PageQuery } from '@pet-friends/contracts/fields';
import type { Block } from '@pet-friends/contracts/match';
import type { PublicMember } from '@pet-friends/contracts/members';
import { toIso } from '@pet-friends/core/time';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';
import { fieldError, notFound } from '@/services/app-error';
import { findOpenFriendshipId } from '@/services/chat/chats';
import type { Context } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import { readPage } from '@/services/paging';
import { forgetMarks } from './deck-marks';

type BlockRow = PublicMember & { createdAt: number };

export function blocksBy(
  db: Db,
  blockerId: string,
): SelectQueryBuilder<Tables, 'blocks' | 'users', BlockRow> {
  return db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id', 'users.username', 'blocks.createdAt'])
    .where('blockerId', '=', blockerId);
}

export function toBlock({ id, username, createdAt }: BlockRow): Block {
  return { member: { id, username }, createdAt: toIso(createdAt) };
}

export async function listBlocks(
  { db }: Context,
  blockerId: string,
  page: PageQuery,
): Promise<{ blocks: Block[]; nextCursor: string | null }> {
  const query = blocksBy(db, blockerId);
  const { rows, nextCursor } = await readPage(
    query,
    ['blocks.createdAt', 'blockedId'],
    'desc',
    page,
  );
  return { blocks: rows.map(toBlock), nextCursor };
}

export async function readBlock(
  { db }: Context,
  blockerId: string,
  blockedId: string,
): Promise<Block> {
  const block = blocksBy(db, blockerId).where('blockedId', '=', blockedId);
  return toBlock(await block.executeTakeFirstOrThrow(() => notFound('block')));
}

/** A friendship is hidden, not ended: to phones it looks ended until the block is lifted. */
export async function blockMember(
  { db, live, now }: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) throw fieldError('id', 'You cannot block yourself.');
  const friendshipId = await withMembersLocked(db, [blockerId, blockedId], async (trx) => {
    await trx
      .selectFrom('users')
      .select('id')
      .where('id', '=', blockedId)
      .where('status', '!=', 'deleted')
      .executeTakeFirstOrThrow(() => notFound('member'));
    const hidden = await findOpenFriendshipId(trx, blockerId, blockedId);
    await trx
      .insertInto('blocks')
      .values({ blockerId, blockedId, createdAt: now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return hidden;
  });
  live.send([blockerId], feedServerEvents.changed, { goneAuthorId: blockedId });
  live.send([blockedId], feedServerEvents.changed, { goneAuthorId: blockerId });
  if (friendshipId)
    live.send([blockerId, blockedId], chatServerEvents.friendshipEnded, { friendshipId });
}

export async function unblockMember(
  { db, live }: Context,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const wasBlocked = await withMembersLocked(db, [blockerId, blockedId], async (trx) => {
    const { numDeletedRows } = await trx
      .deleteFrom('blocks')
      .where((eb) => eb.and({ blockerId, blockedId }))
      .executeTakeFirst();
    if (numDeletedRows === 0n) return false;
    await forgetMarks(trx, blockerId, blockedId);
    await forgetMarks(trx, blockedId, blockerId);
    return true;
  });
  if (!wasBlocked) return;
  live.send([blockerId, blockedId], feedServerEvents.changed, {});
  const friendshipId = await findOpenFriendshipId(db, blockerId, blockedId);
  if (friendshipId)
    live.send([blockerId, blockedId], chatServerEvents.friendshipChanged, { friendshipId });
}
