import type { PageQuery } from '@pet-friends/contracts/fields';
import type { PublicMember } from '@pet-friends/contracts/members';
import { sql } from 'kysely';
import { fieldError, notFound } from '@/services/app-error';
import type { Context } from '@/services/context';
import { readPage } from '@/services/paging';
import { queueRecountsFor, runRecounts } from '@/services/venues/recount-queue';
import { reviewPostsReportedBy } from './hiding';
import { moderate, type Moderation } from './moderate';

/**
 * Says whether that changed anything. Every call and socket event reads the status afresh, and the
 * member's votes, ratings and reports stop counting, or count again.
 */
export async function setSuspended(
  moderation: Moderation,
  memberId: string,
  isSuspended: boolean,
): Promise<boolean> {
  const { numUpdatedRows } = await moderation.trx
    .updateTable('users')
    .set({ status: isSuspended ? 'suspended' : 'active' })
    .where('id', '=', memberId)
    .where('status', '=', isSuspended ? 'active' : 'suspended')
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return false;
  await reviewPostsReportedBy(moderation, [memberId]);
  await queueRecountsFor(moderation.trx, memberId);
  moderation.afterwards(runRecounts);
  return true;
}

export function refuseOwnSuspension(moderatorId: string, memberId: string | null): void {
  if (memberId === moderatorId) throw fieldError('action', 'You cannot suspend yourself.');
}

export async function suspendMember(
  context: Context,
  moderatorId: string,
  memberId: string,
): Promise<void> {
  refuseOwnSuspension(moderatorId, memberId);
  await context.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', memberId)
    .where('status', '!=', 'deleted')
    .executeTakeFirstOrThrow(() => notFound('member'));
  await moderate(context, memberId, (moderation) => setSuspended(moderation, memberId, true));
}

export async function liftSuspension(context: Context, memberId: string): Promise<void> {
  await moderate(context, memberId, (moderation) => setSuspended(moderation, memberId, false));
}

export async function listSuspended(
  { db }: Context,
  page: PageQuery,
): Promise<{ members: PublicMember[]; nextCursor: string | null }> {
  const query = db
    .selectFrom('users')
    .select(['id', 'username'])
    // A literal, since a parameter would not match the partial index.
    .where('status', '=', sql.lit('suspended' as const));
  const { rows, nextCursor } = await readPage(query, ['createdAt', 'id'], 'asc', page);
  return { members: rows.map(({ id, username }) => ({ id, username })), nextCursor };
}
