import { sql } from 'kysely';
import type { Db } from '@/db/database';
import { isPostgres } from '@/db/dialect';
import { shrinkSqlite } from '@/db/shrink';
import type { DataDisk } from '@/disk-space';
import type { ImportLease } from './lease';

const BATCH_SIZE = 500;

/** Deletes, or restores, the versions that compare so with the live import, a batch at a time. */
async function sweep(
  lease: ImportLease,
  action: 'delete' | 'restore',
  column: 'addedBy' | 'replacedBy',
  comparison: '>' | '<=',
): Promise<void> {
  let count;
  do {
    count = await lease.write(async (trx) => {
      const batch = trx
        .selectFrom('venueVersions')
        .select(['number', 'addedBy'])
        .where(column, comparison, trx.selectFrom('venueState').select('liveImport'))
        .limit(BATCH_SIZE);
      const isInBatch = sql<boolean>`(number, added_by) in ${batch}`;
      if (action === 'delete') {
        const query = trx.deleteFrom('venueVersions').where(isInBatch);
        return (await query.executeTakeFirstOrThrow()).numDeletedRows;
      }
      const query = trx.updateTable('venueVersions').set({ replacedBy: null }).where(isInBatch);
      return (await query.executeTakeFirstOrThrow()).numUpdatedRows;
    });
  } while (count >= BATCH_SIZE);
}

/** Undoes what failed or killed imports staged, which would otherwise go live with the next. */
export async function discardUnfinished(lease: ImportLease): Promise<void> {
  await sweep(lease, 'delete', 'addedBy', '>');
  await sweep(lease, 'restore', 'replacedBy', '>');
}

/** Frees the versions that live imports have replaced. */
export function discardReplaced(lease: ImportLease): Promise<void> {
  return sweep(lease, 'delete', 'replacedBy', '<=');
}

/** Hands the space of deleted rows back to the disk. Both databases would keep it for later. */
export async function shrinkDatabase(db: Db, lease: ImportLease, disk?: DataDisk): Promise<void> {
  if (isPostgres(db)) await sql`vacuum venue_versions`.execute(db);
  else await shrinkSqlite(db, lease.write, disk);
}
