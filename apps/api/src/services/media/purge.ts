import { BATCH_ROWS } from '@/db/batches';
import type { Context } from '@/services/context';
import { removeFiles } from './files';

/**
 * Rows go after their files, so that a crash in between leaves work to redo and no stray file. A
 * member's call names the owner, so that it never waits for the thousands that another has deleted.
 */
export async function purgeDeletedMedia(
  { db, settings }: Context,
  ownerId?: string,
): Promise<void> {
  for (;;) {
    const deleted = await db
      .selectFrom('media')
      .select('key')
      .where((eb) => eb.and({ state: 'deleted', ...(ownerId && { ownerId }) }))
      .limit(BATCH_ROWS)
      .execute();
    if (deleted.length === 0) return;
    const keys = deleted.map(({ key }) => key);
    for (const key of keys) await removeFiles(settings.dataDir, key);
    await db.deleteFrom('media').where('key', 'in', keys).execute();
  }
}
