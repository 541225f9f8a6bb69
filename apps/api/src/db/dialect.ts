import { sql, type Transaction } from 'kysely';
import { codeOf } from '@/system-error';
import { isPostgres } from './migrations/support/dialect';

// Both databases hold instants as epoch milliseconds, flags as 0 or 1, and JSON as text.
// What still differs between them is in this file.

export type Flag = 0 | 1;

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

export { isPostgres };

/**
 * Locks each name until the transaction ends, so that a check and the write that
 * rests on it are atomic. Name all things in one call: they are taken in an order that cannot
 * deadlock. SQLite locks the whole database as it is.
 */
export async function lockNames<T>(trx: Transaction<T>, ...things: string[]): Promise<void> {
  if (!isPostgres(trx)) return;
  for (const thing of things.toSorted()) {
    await sql`select pg_advisory_xact_lock(hashtextextended(${thing}, 0))`.execute(trx);
  }
}

export function isUniqueViolation(error: unknown): boolean {
  return ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'].includes(
    codeOf(error),
  );
}
