import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@pet-friends/core/time';
import type { Context } from '@/services/context';
import { incomingFolder } from './paths';
import { purgeDeletedMedia } from './purge';

const UNUSED_LIFE_MS = 7 * DAY_MS;

export async function tidyMedia(context: Context): Promise<void> {
  await removeAbandonedUploads(incomingFolder(context.settings.dataDir));
  await context.db
    .updateTable('media')
    .set({ state: 'deleted' })
    .where('state', '=', 'unused')
    .where('createdAt', '<', context.now() - UNUSED_LIFE_MS)
    .execute();
  await purgeDeletedMedia(context);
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
