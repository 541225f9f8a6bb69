import { sql } from 'kysely';
import { deleteBatch } from '@/db/batches';
import type { Trx } from '@/db/database';
import type { Tables } from '@/db/schema';

/** Erases a few of a member's rows, and says how many. It is run until it finds none. */
export type ErasureBatch = (trx: Trx, memberId: string) => Promise<number>;

/** Erases the rows whose `userId` is the member's. */
export function ownRows<Table extends keyof Tables>(
  tableAndKey: Parameters<typeof deleteBatch<Table>>[1],
  atOnce?: number,
): ErasureBatch {
  return (trx, memberId) => deleteBatch(trx, tableAndKey, sql`user_id = ${memberId}`, atOnce);
}
