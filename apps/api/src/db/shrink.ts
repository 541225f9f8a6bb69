import { sql } from 'kysely';
import { measureDisk, type DataDisk } from '@/disk-space';
import type { Db, Trx } from './database';

// SQLite keeps the room of deleted rows for later ones. These hand it back to the disk.

const PAGES_AT_ONCE = 500;
const emptyLog = sql`pragma wal_checkpoint(truncate)`;

interface Usage {
  usedBytes: number;
  unusedPages: number;
  isShrinkable: number;
}

async function readUsage(db: Db): Promise<Usage> {
  const usage = sql<Usage>`
    select (page_count - freelist_count) * page_size as used_bytes,
      freelist_count as unused_pages, auto_vacuum as is_shrinkable
    from pragma_page_count, pragma_freelist_count, pragma_page_size, pragma_auto_vacuum`;
  return (await usage.execute(db)).rows[0] as Usage;
}

/** An earlier release's file cannot shrink in steps until it is rewritten, which stops all writes. */
export async function makeShrinkable(db: Db, disk?: DataDisk): Promise<void> {
  const { usedBytes, isShrinkable } = await readUsage(db);
  // It is copied twice: to a temporary file and to its log.
  if (isShrinkable || (disk && measureDisk(disk).freeBytes < 2 * usedBytes)) return;
  await sql`pragma auto_vacuum = incremental`.execute(db);
  await sql`vacuum`.execute(db);
  await emptyLog.execute(db);
}

/** `write` runs each of its short transactions. */
export async function shrinkSqlite(
  db: Db,
  write: (step: (trx: Trx) => Promise<void>) => Promise<void>,
  disk?: DataDisk,
): Promise<void> {
  await emptyLog.execute(db);
  await makeShrinkable(db, disk);
  const { unusedPages, isShrinkable } = await readUsage(db);
  for (let left = isShrinkable ? unusedPages : 0; left > 0; left -= PAGES_AT_ONCE) {
    await write(async (trx) => {
      for (let page = 0; page < PAGES_AT_ONCE; page += 1)
        await sql`pragma incremental_vacuum(1)`.execute(trx);
    });
  }
  await emptyLog.execute(db);
}
