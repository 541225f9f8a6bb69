import type { PhotoSize } from '@pet-friends/contracts/media';
import type { Db } from '@/db/database';
import { notFound } from '@/services/app-error';
import { SESSION_LIFE_MS, sessionIdOf } from '@/services/auth/sessions';
import type { Context } from '@/services/context';
import { EVIDENCE_HOLDER } from '@/services/reports/evidence';
import { sessionOfPass } from './pass';
import { mediaFileName } from './paths';
import { holderOf } from './uses';

const POST_HOLDER = holderOf('post', '');

interface FileRequest {
  key: string;
  size?: PhotoSize;
  token?: string;
  pass?: string;
}

/** Whether all that holds the file is out of members' sight: a report, or a hidden post. */
async function isOutOfSight(db: Db, key: string): Promise<boolean> {
  const uses = await db.selectFrom('mediaUses').select('holderId').where('key', '=', key).execute();
  if (uses.length === 0) return false;
  const holders = uses.map((use) => use.holderId).filter((id) => !id.startsWith(EVIDENCE_HOLDER));
  if (holders.some((id) => !id.startsWith(POST_HOLDER))) return false;
  if (holders.length === 0) return true;
  const postIds = holders.map((id) => id.slice(POST_HOLDER.length));
  const published = await db
    .selectFrom('posts')
    .select('id')
    .where('id', 'in', postIds)
    .where('status', '=', 'published')
    .executeTakeFirst();
  return !published;
}

async function requireOwnerOrModerator(
  context: Context,
  ownerId: string,
  { token, pass = '' }: FileRequest,
): Promise<void> {
  const sessionId = token ? sessionIdOf(token) : await sessionOfPass(context, pass);
  await context.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select('id')
    .where('tokenHash', '=', sessionId ?? '')
    .where('lastUsedAt', '>', context.now() - SESSION_LIFE_MS)
    .where((eb) => eb('id', '=', ownerId).or(eb.and({ role: 'moderator', status: 'active' })))
    .executeTakeFirstOrThrow(() => notFound('file'));
}

/** The path within the media folder of a file that may be served to whoever asks. */
export async function locateMedia(
  context: Context,
  request: FileRequest,
): Promise<{ name: string; isRestricted: boolean }> {
  const { key, size } = request;
  const { type, ownerId } = await context.db
    .selectFrom('media')
    .select(['type', 'ownerId'])
    .where('key', '=', key)
    .where('state', '!=', 'deleted')
    .executeTakeFirstOrThrow(() => notFound('file'));
  const isRestricted = await isOutOfSight(context.db, key);
  if (isRestricted) await requireOwnerOrModerator(context, ownerId, request);
  return { name: mediaFileName(key, type === 'photo' ? size : undefined), isRestricted };
}
