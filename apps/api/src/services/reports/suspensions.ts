import type { PageQuery } from '@pet-friends/contracts/fields';
import type { PublicMember } from '@pet-friends/contracts/members';
import { sql } from 'kysely';
import type { Db } from '@/db/database';
import type { Context } from '@/services/context';
import { readPage } from '@/services/paging';

/** Every call and socket event reads the status afresh, so this holds at once. */
export async function setSuspended(db: Db, memberId: string, suspended: boolean): Promise<void> {
  await db
    .updateTable('users')
    .set({ status: suspended ? 'suspended' : 'active' })
    .where('id', '=', memberId)
    .where('status', '!=', 'deleted')
    .execute();
}

export function liftSuspension({ db }: Context, memberId: string): Promise<void> {
  return setSuspended(db, memberId, false);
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
