import type { Context } from '@/services/context';
import { removeFiles } from './files';

/** Rows go after their files, so that a crash in between leaves work to redo and no stray file. */
export async function purgeDeletedMedia({ db, settings }: Context): Promise<void> {
  for (;;) {
    const deleted = await db
      .selectFrom('media')
      .select('key')
      .where('state', '=', 'deleted')
      .limit(100)
      .execute();
    if (deleted.length === 0) return;
    const keys = deleted.map(({ key }) => key);
    for (const key of keys) await removeFiles(settings.dataDir, key);
    await db.deleteFrom('media').where('key', 'in', keys).execute();
  }
}
