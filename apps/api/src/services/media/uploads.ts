import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import type { MediaType } from '@pet-friends/contracts/media';
import { notFound } from '@/services/app-error';
import type { Context } from '@/services/context';
import { withMembersLocked } from '@/services/member-lock';
import { mediaTypeOf, type CleanedMedia } from './file-types';
import { flushFolder, measureFiles, removeFiles } from './files';
import { incomingFolder, mediaPath } from './paths';
import { cleanPhoto } from './photos';
import { readQuotas } from './quotas';
import { receiveThen } from './receive';
import { brokenUpload } from './refusals';
import { cleanVideo } from './video/clean-video';

/** Keeps a cleaned copy of a photo or video. Whatever fails, nothing else stays on the disk. */
export async function storeUpload(
  context: Context,
  { id: memberId }: { id: string },
  content: Readable,
  signal = new AbortController().signal,
): Promise<{ key: string }> {
  const incoming = incomingFolder(context.settings.dataDir);
  let workFolder: string | undefined;
  try {
    await mkdir(incoming, { recursive: true });
    workFolder = await mkdtemp(join(incoming, 'upload-'));
    const path = join(workFolder, 'file');
    return await receiveThen(context, { memberId, content, path }, async () => {
      const type = await mediaTypeOf(path);
      const cleaned = await (type === 'photo' ? cleanPhoto : cleanVideo)(path, {
        memberId,
        signal,
      });
      signal.throwIfAborted();
      return { key: await keep(context, memberId, type, cleaned) };
    });
  } catch (error) {
    throw signal.aborted ? brokenUpload() : error;
  } finally {
    content.destroy();
    if (workFolder) await rm(workFolder, { recursive: true, force: true });
  }
}

/** The row comes before its files, so that the sweep finds whatever a crash leaves. */
async function keep(
  { db, now, settings }: Context,
  ownerId: string,
  type: MediaType,
  { aspectRatio, files }: CleanedMedia,
): Promise<string> {
  const { dataDir } = settings;
  const key = `${randomBytes(16).toString('base64url')}.${type === 'photo' ? 'jpg' : 'mp4'}`;
  const bytes = await measureFiles(files.map(({ path }) => path));
  await withMembersLocked(db, [ownerId], async (trx) => {
    const requireQuota = await readQuotas(trx, settings, ownerId);
    requireQuota(bytes);
    await trx
      .insertInto('media')
      .values({ key, ownerId, type, aspectRatio, bytes, state: 'unused', createdAt: now() })
      .execute();
  });
  try {
    const folder = dirname(mediaPath(dataDir, key));
    const created = await mkdir(folder, { recursive: true });
    for (const { path, size } of files) await rename(path, mediaPath(dataDir, key, size));
    await flushFolder(folder);
    if (created) await flushFolder(dirname(folder));
    // The account may have been deleted while the upload ran.
    await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', ownerId)
      .where('status', '!=', 'deleted')
      .executeTakeFirstOrThrow(() => notFound('member'));
    return key;
  } catch (error) {
    await removeFiles(dataDir, key);
    await db.deleteFrom('media').where('key', '=', key).execute();
    throw error;
  }
}
