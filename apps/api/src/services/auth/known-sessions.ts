import { SECOND_MS } from '@pet-friends/core/time';
import { LRUCache } from 'lru-cache';

/**
 * Sessions lately found valid, which spares venue search a database read per request. Sign-outs
 * are announced to every process; the short life covers an announcement that was lost.
 */
export class KnownSessions {
  private readonly valid = new LRUCache<string, true>({ max: 100_000, ttl: 10 * SECOND_MS });
  private signOuts = 0;

  has(sessionId: string): boolean {
    return this.valid.has(sessionId);
  }

  /** Remembers a session that passes `check`, unless a sign-out came in between. */
  async learn(sessionId: string, check: () => Promise<unknown>): Promise<void> {
    const signOutsBefore = this.signOuts;
    await check();
    if (this.signOuts === signOutsBefore) this.valid.set(sessionId, true);
  }

  forget(sessionIds: string[]): void {
    this.signOuts += 1;
    for (const sessionId of sessionIds) this.valid.delete(sessionId);
  }

  forgetAll(): void {
    this.signOuts += 1;
    this.valid.clear();
  }
}
