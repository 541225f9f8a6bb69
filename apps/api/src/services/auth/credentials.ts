import { addressFinder, addressInUsername } from '@pet-friends/core/own-address';
import type { Updateable } from 'kysely';
import type { Db, Trx } from '@/db/database';
import { rewriteTable } from '@/db/rewrite-table';
import type { Tables } from '@/db/schema';
import type { MemberData } from '@/services/account/member-data';

// The only module that may name this table; the linter sees to that. Addresses go in, and come
// out only through `addressData`, for the member's own export.

type Row = Tables['credentials'];
export type Secrets = Omit<Row, 'email'>;

/** Given an address alone, it finds any one of the accounts there. */
export function findSecrets(
  db: Db,
  by: { email: string; passwordHash?: string; recoveryHash?: string } | { userId: string },
): Promise<Secrets | undefined> {
  return db
    .selectFrom('credentials')
    .select(['userId', 'passwordHash', 'recoveryHash'])
    .where((where) => where.and(by))
    .limit(1)
    .executeTakeFirst();
}

export async function addCredentials(trx: Trx, row: Omit<Row, 'recoveryHash'>): Promise<void> {
  await trx.insertInto('credentials').values(row).execute();
}

export async function updateCredentials(
  db: Db,
  userId: string,
  changes: Updateable<Row>,
): Promise<void> {
  await db.updateTable('credentials').set(changes).where('userId', '=', userId).execute();
}

export async function eraseCredentials(trx: Trx, userId: string): Promise<void> {
  await trx.deleteFrom('credentials').where('userId', '=', userId).execute();
}

async function addressOf(db: Db, userId: string): Promise<string | null> {
  const row = await db
    .selectFrom('credentials')
    .select('email')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.email ?? null;
}

export async function compareWithAddress(
  db: Db,
  userId: string,
  username: string,
): Promise<ReturnType<typeof addressInUsername>> {
  const address = await addressOf(db, userId);
  return address === null ? 'none' : addressInUsername(username, address);
}

/** A test of whether a text spells the member's address, in whatever way. */
export async function ownAddressFinder(db: Db, userId: string): Promise<(text: string) => boolean> {
  const address = await addressOf(db, userId);
  return address === null ? () => false : addressFinder(address);
}

export async function countCredentials(db: Db): Promise<number> {
  const { count } = await db
    .selectFrom('credentials')
    .select((select) => select.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export function rewriteCredentials(db: Db): Promise<void> {
  return rewriteTable(db, { name: 'credentials', key: 'user_id' });
}

export const addressData: MemberData<{ email: string | null }> = {
  tables: ['credentials'],
  export: async ({ db }, memberId) => ({ email: await addressOf(db, memberId) }),
  erase: eraseCredentials,
};
