import { hash, randomBytes } from 'node:crypto';
import type { Db } from '@/db/database';
import type { Context } from '@/services/context';

/** Only this hash of a token is stored. It also names the session. */
export function sessionIdOf(token: string): string {
  return hash('sha256', token, 'base64url');
}

export async function openSession(db: Db, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: sessionIdOf(token), userId, createdAt: now })
    .execute();
  return token;
}

export async function closeSession({ db, live }: Context, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', sessionId).execute();
  live.dropSessions([sessionId]);
}

/** Returns the ended sessions, for `live.dropSessions` after the commit. */
export async function endSessions(db: Db, userId: string, { except = '' } = {}): Promise<string[]> {
  const ended = await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', except)
    .returning('tokenHash')
    .execute();
  return ended.map(({ tokenHash }) => tokenHash);
}
