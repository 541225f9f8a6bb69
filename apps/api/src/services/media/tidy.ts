import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@pet-friends/core/time';
import type { Context } from '@/services/context';
import { measureFiles, pathsOf } from './files';
import { incomingFolder } from './paths';
import { purgeDeletedMedia } from './purge';

const UNUSED_LIFE_MS = 7 * DAY_MS;
const MEASURED_AT_ONCE = 100;
/** An hour's share, so that a shutdown never waits long for it. */
const MEASURED_AN_HOUR = 5000;

export async function tidyMedia(context: Context): Promise<void> {
  await removeAbandonedUploads(incomingFolder(context.settings.dataDir));
  await context.db
    .updateTable('media')
    .set({ state: 'deleted' })
    .where('state', '=', 'unused')
    .where('createdAt', '<', context.now() - UNUSED_LIFE_MS)
    .execute();
  await purgeDeletedMedia(context);
  await measureEarlierFiles(context);
}

/** Releases before the quotas stored no sizes. */
async function measureEarlierFiles({ db, settings }: Context): Promise<void> {
  for (let measured = 0; measured < MEASURED_AN_HOUR; measured += MEASURED_AT_ONCE) {
    const rows = await db
      .selectFrom('media')
      .select('key')
      .where('bytes', 'is', null)
      .limit(MEASURED_AT_ONCE)
      .execute();
    if (rows.length === 0) return;
    const sizes = new Map<string, number>();
    for (const { key } of rows) sizes.set(key, await measureFiles(pathsOf(settings.dataDir, key)));
    await db.transaction().execute(async (trx) => {
      for (const [key, bytes] of sizes)
        await trx.updateTable('media').set({ bytes }).where('key', '=', key).execute();
    });
  }
}

/** Clears what a crash left half done. Younger uploads may belong to another server process. */
async function removeAbandonedUploads(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true });
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    // An upload that has just finished is gone already.
    const changedAt = (await stat(path).catch(() => undefined))?.mtimeMs ?? Infinity;
    // A file's time is by the system's clock, not the context's.
    if (changedAt < Date.now() - DAY_MS) await rm(path, { recursive: true, force: true });
  }
}
