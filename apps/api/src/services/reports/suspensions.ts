import type { PageQuery } from '@pet-friends/contracts/fields';
import type { PublicMember } from '@pet-friends/contracts/members';
import { sql } from 'kysely';
import type { Db } from '@/db/database';
import type { Context } from '@/services/context';
import { cutPage, readCursor } from '@/services/paging';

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
  { limit, cursor }: PageQuery,
): Promise<{ members: PublicMember[]; nextCursor: string | null }> {
  const from = readCursor(cursor);
  let query = db
    .selectFrom('users')
    .select(['id', 'username', 'createdAt'])
    // A literal, since a parameter would not match the partial index.
    .where('status', '=', sql.lit('suspended' as const))
    .orderBy('createdAt')
    .orderBy('id')
    .limit(limit + 1);
  if (from) query = query.where((eb) => eb(eb.refTuple('createdAt', 'id'), '>', eb.tuple(...from)));
  const { rows, nextCursor } = cutPage(await query.execute(), limit, (row) => [
    row.createdAt,
    row.id,
  ]);
  return { members: rows.map(({ id, username }) => ({ id, username })), nextCursor };
}
