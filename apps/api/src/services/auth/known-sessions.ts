import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@pet-friends/core/time';
import { LRUCache } from 'lru-cache';
import type { Db } from '@/db/database';
import { AppError } from '@/services/app-error';

const MOST_SESSIONS = 100_000;
/** Sign-outs are announced to every process. This covers an announcement that was lost. */
const RECHECK_AFTER_MS = 10 * SECOND_MS;
const RECHECK_PATIENCE_MS = 15;

/**
 * Whose each valid session is. It spares venue search a database read per request, and keeps it
 * answering while the database is slow, locked or down.
 */
export class KnownSessions {
  private readonly known = new LRUCache<string, { memberId: string; recheckAt: number }>({
    max: MOST_SESSIONS,
  });
  private signOuts = 0;

  constructor(private readonly db: Db) {}

  /** The session's member, if that was checked in the last seconds. */
  memberOf(sessionId: string): string | undefined {
    const session = this.known.get(sessionId);
    return session && performance.now() < session.recheckAt ? session.memberId : undefined;
  }

  remember(sessionId: string, memberId: string): void {
    this.known.set(sessionId, { memberId, recheckAt: performance.now() + RECHECK_AFTER_MS });
  }

  /** Remembers a session that passes `check`, unless a sign-out came in between. */
  async learn<Member extends { id: string }>(
    sessionId: string,
    check: () => Promise<Member>,
  ): Promise<Member> {
    const signOutsBefore = this.signOuts;
    try {
      const member = await check();
      if (this.signOuts === signOutsBefore) this.remember(sessionId, member.id);
      return member;
    } catch (error) {
      if (error instanceof AppError && error.code === 'unauthenticated')
        this.known.delete(sessionId);
      throw error;
    }
  }

  /** The session's member. One that was valid before passes if the database does not answer at once. */
  async identify(sessionId: string, check: () => Promise<{ id: string }>): Promise<string> {
    const memberId = this.known.get(sessionId)?.memberId;
    if (!memberId) return (await this.learn(sessionId, check)).id;
    this.remember(sessionId, memberId);
    const recheck = this.learn(sessionId, check).catch((error: unknown) => {
      if (error instanceof AppError) throw error;
    });
    await Promise.race([recheck, sleep(RECHECK_PATIENCE_MS)]);
    return memberId;
  }

  forget(sessionIds: string[]): void {
    this.signOuts += 1;
    for (const sessionId of sessionIds) this.known.delete(sessionId);
  }

  /** Starts afresh from the database, so that an outage finds no member unknown. */
  async reload(): Promise<void> {
    const signOutsBefore = (this.signOuts += 1);
    this.known.clear();
    const latest = await this.db
      .selectFrom('sessions')
      .select(['tokenHash', 'userId'])
      .orderBy('lastUsedAt', 'desc')
      .limit(MOST_SESSIONS)
      .execute();
    if (this.signOuts !== signOutsBefore) return;
    for (const { tokenHash, userId } of latest.reverse())
      this.known.set(tokenHash, { memberId: userId, recheckAt: 0 });
  }
}
