import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Db, Trx } from '@/db/database';
import { isPostgres } from '@/db/dialect';
import type { Tables } from '@/db/schema';
import { countCredentials, rewriteCredentials } from './credentials';

/** A larger table is rewritten by the hourly chore, as the member would wait too long. */
const QUICK_REWRITE_ROWS = 5000;
const CHECKPOINT_TRIES = 20;

const oneAtATime = pLimit(1);

/** Call it in the transaction that removes an address, so that a crash cannot skip the scrub. */
export async function markScrubDue(trx: Trx): Promise<void> {
  if (isPostgres<Tables>(trx)) return;
  const value = randomUUID();
  await trx
    .insertInto('serverValues')
    .values({ name: 'scrubDue', value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** False when another process, such as a backup, is still reading from the log. */
async function emptyWriteAheadLog(db: Db): Promise<boolean> {
  // Each try holds the writer only briefly, and other writes get in between.
  for (let tries = 0; tries < CHECKPOINT_TRIES; tries += 1) {
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
    if (rows[0]?.busy === 0) return true;
  }
  return false;
}

function readDue(db: Db): Promise<Tables['serverValues'] | undefined> {
  return db
    .selectFrom('serverValues')
    .selectAll()
    .where('name', '=', 'scrubDue')
    .executeTakeFirst();
}

async function rewriteIfDue(db: Db): Promise<void> {
  const due = await readDue(db);
  if (!due) return;
  await rewriteCredentials(db);
  if (!(await emptyWriteAheadLog(db))) return;
  await db
    .deleteFrom('serverValues')
    .where((where) => where.and(due))
    .execute();
}

/**
 * Takes removed addresses out of SQLite's files. `secure_delete` zeroes a deleted row, but neither
 * its older versions in the write-ahead log nor the copies that a page split can leave behind.
 */
export async function scrubAddresses(db: Db, effort: 'quick' | 'full'): Promise<void> {
  if (!(await readDue(db))) return;
  if (effort === 'full' || (await countCredentials(db)) <= QUICK_REWRITE_ROWS)
    await oneAtATime(rewriteIfDue, db);
  else await emptyWriteAheadLog(db);
}
