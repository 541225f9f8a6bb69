import { randomBytes } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { PhotoSize } from '@pet-friends/contracts/media';
import { notFound } from '@/services/app-error';
import type { Caller } from '@/services/auth/access';
import type { Context } from '@/services/context';
import { mediaFileName, mediaPath, SMALLER_SIZES } from './paths';
import { renderPhoto } from './photos';

export async function storeUpload(
  { db, now, settings }: Context,
  caller: Caller,
  content: Readable,
): Promise<{ key: string }> {
  const photo = await renderPhoto(await buffer(content));
  const key = `${randomBytes(16).toString('base64url')}.jpg`;
  await mkdir(dirname(mediaPath(settings.dataDir, key)), { recursive: true });
  await writeFile(mediaPath(settings.dataDir, key), photo, { flush: true });
  for (const size of SMALLER_SIZES) {
    await writeFile(mediaPath(settings.dataDir, key, size), await renderPhoto(photo, size), {
      flush: true,
    });
  }
  await db
    .insertInto('media')
    .values({ key, ownerId: caller.id, type: 'photo', state: 'unused', createdAt: now() })
    .execute();
  return { key };
}

/** The path within the media folder of a file that may be served. */
export async function locateMedia({ db }: Context, key: string, size?: PhotoSize): Promise<string> {
  const file = await db
    .selectFrom('media')
    .select('type')
    .where('key', '=', key)
    .where('state', '!=', 'deleted')
    .executeTakeFirst();
  if (!file) throw notFound('file');
  return mediaFileName(key, file.type === 'photo' ? size : undefined);
}
