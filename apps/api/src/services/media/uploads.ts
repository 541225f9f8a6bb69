import { randomBytes } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { MediaType } from '@pet-friends/contracts/media';
import { isDiskFull } from '@/disk-space';
import { AppError, notFound } from '@/services/app-error';
import type { Context } from '@/services/context';
import type { CleanedMedia } from './cleaned-media';
import { mediaTypeOf } from './file-types';
import { flushFolder } from './flush-folder';
import { incomingFolder, mediaPath } from './paths';
import { cleanPhoto } from './photos';
import { removeFiles } from './purge';
import { brokenUpload, storageFull } from './refusals';
import { cleanVideo } from './video/clean-video';

/** Keeps a cleaned copy of a photo or video. Whatever fails, nothing else stays on the disk. */
export async function storeUpload(
  context: Context,
  owner: { id: string },
  content: Readable,
): Promise<{ key: string }> {
  const incoming = incomingFolder(context.settings.dataDir);
  let workFolder: string | undefined;
  try {
    await mkdir(incoming, { recursive: true });
    workFolder = await mkdtemp(join(incoming, 'upload-'));
    const upload = join(workFolder, 'file');
    await receive(content, upload);
    const type = await mediaTypeOf(upload);
    const cleaned = await (type === 'photo' ? cleanPhoto(upload) : cleanVideo(upload));
    return { key: await keep(context, owner.id, type, cleaned) };
  } catch (error) {
    if (!isDiskFull(error)) throw error;
    context.log.error({ err: error, where: 'storeUpload' }, 'The disk is full');
    throw storageFull();
  } finally {
    content.destroy();
    if (workFolder) await rm(workFolder, { recursive: true, force: true });
  }
}

async function receive(content: Readable, path: string): Promise<void> {
  try {
    await pipeline(content, createWriteStream(path));
  } catch (error) {
    const isFromDisk = error instanceof Error && 'syscall' in error;
    throw error instanceof AppError || isFromDisk ? error : brokenUpload();
  }
}

/** The row comes before its files, so that the sweep finds whatever a crash leaves. */
async function keep(
  { db, now, settings: { dataDir } }: Context,
  ownerId: string,
  type: MediaType,
  { aspectRatio, files }: CleanedMedia,
): Promise<string> {
  const key = `${randomBytes(16).toString('base64url')}.${type === 'photo' ? 'jpg' : 'mp4'}`;
  await db
    .insertInto('media')
    .values({ key, ownerId, type, aspectRatio, state: 'unused', createdAt: now() })
    .execute();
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
