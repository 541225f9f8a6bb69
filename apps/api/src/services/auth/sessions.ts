import { hash, randomBytes } from 'node:crypto';
import { LIMITS } from '@pet-friends/core/limits';
import { DAY_MS, HOUR_MS } from '@pet-friends/core/time';
import type { Db } from '@/db/database';
import type { Tables } from '@/db/schema';
import type { Context } from '@/services/context';

export const SESSION_LIFE_MS = LIMITS.unusedTokenDays * DAY_MS;
const USE_NOTED_EVERY_MS = HOUR_MS;

type Session = Tables['sessions'];

/** Only this hash of a token is stored. It also names the session. */
export function sessionIdOf(token: string): string {
  return hash('sha256', token, 'base64url');
}

export async function openSession(
  db: Db,
  device: Pick<Session, 'userId' | 'browser' | 'system'>,
  now: number,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ ...device, tokenHash: sessionIdOf(token), createdAt: now, lastUsedAt: now })
    .execute();
  return token;
}

/** The call does not wait for this write, so reading goes on while the database takes none. */
export function noteUse({ db, now, log }: Context, sessionId: string, lastUsedAt: number): void {
  if (now() - lastUsedAt < USE_NOTED_EVERY_MS) return;
  db.updateTable('sessions')
    .set({ lastUsedAt: now() })
    .where('tokenHash', '=', sessionId)
    .where('lastUsedAt', '=', lastUsedAt)
    .execute()
    .catch((err: unknown) => log.warn({ err }, "A token's use was not recorded"));
}

/** Returns the ended sessions, for `live.dropSessions` after the commit. */
export async function endSessions(
  db: Db,
  userId: string,
  { except = '', only }: { except?: string; only?: string } = {},
): Promise<string[]> {
  const ended = await db
    .deleteFrom('sessions')
    .where((where) => where.and({ userId, ...(only !== undefined && { tokenHash: only }) }))
    .where('tokenHash', '!=', except)
    .returning('tokenHash')
    .execute();
  return ended.map(({ tokenHash }) => tokenHash);
}

export async function sweepLapsedSessions({ db, now }: Context): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', now() - SESSION_LIFE_MS)
    .execute();
}
