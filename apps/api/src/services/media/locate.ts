import type { PhotoSize } from '@pet-friends/contracts/media';
import { notFound } from '@/services/app-error';
import type { Context } from '@/services/context';
import { mediaFileName } from './paths';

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
