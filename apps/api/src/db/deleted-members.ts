import { sql, type Transaction } from 'kysely';
import { codeOf } from '@/system-error';
import { isPostgres } from './dialect';

/** What the triggers of migrations/support/member-guards.ts raise on PostgreSQL. */
const POSTGRES_CODE = 'PF001';

/** Waits for the writes in progress that name a member, and makes later ones wait for the commit. */
export async function lockMember<T>(trx: Transaction<T>, id: string): Promise<void> {
  if (isPostgres(trx)) await sql`select from users where id = ${id} for update`.execute(trx);
}

export function namesDeletedMember(error: unknown): boolean {
  return [POSTGRES_CODE, 'SQLITE_CONSTRAINT_TRIGGER'].includes(codeOf(error));
}
