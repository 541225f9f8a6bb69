import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@pet-friends/core/time';
import type { Db, Trx } from '@/db/database';
import { isPostgres } from '@/db/dialect';

const HEARTBEAT_MS = 2 * SECOND_MS;
/** An import that has been silent for this long was killed, and the next takes over. */
export const SILENCE_MS = 10 * SECOND_MS;
const RETRY_MS = 250;

/** The right to import, which one process holds at a time. */
export interface ImportLease {
  importId: number;
  /** One short transaction. It fails if another import has taken over. */
  write<T>(work: (trx: Trx) => Promise<T>): Promise<T>;
  end(): Promise<void>;
}

function claim(db: Db): Promise<{ lastImport: number } | undefined> {
  const now = Date.now();
  return db
    .updateTable('venueState')
    .set((eb) => ({ lastImport: eb('lastImport', '+', 1), importSeenAt: now }))
    .where((eb) =>
      // A sign of life from the future was given under a wrong clock.
      eb('importSeenAt', 'is', null).or(
        eb.not(eb.between('importSeenAt', now - SILENCE_MS, now + SILENCE_MS)),
      ),
    )
    .returning('lastImport')
    .executeTakeFirst();
}

export async function acquireImportLease(db: Db, onWait: () => void): Promise<ImportLease> {
  let claimed;
  while (!(claimed = await claim(db))) {
    onWait();
    await sleep(RETRY_MS);
  }
  const importId = claimed.lastImport;

  async function signal(executor: Db, importSeenAt: number | null): Promise<boolean> {
    const { numUpdatedRows } = await executor
      .updateTable('venueState')
      .set({ importSeenAt })
      .where('lastImport', '=', importId)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  }

  // A failed beat is not fatal: the next write finds out whether the lease was lost.
  let lastBeat = Promise.resolve(true);
  const heartbeat = setInterval(() => {
    lastBeat = lastBeat.then(() => signal(db, Date.now())).catch(() => false);
  }, HEARTBEAT_MS);
  let restUntil = 0;

  return {
    importId,
    async write(work) {
      // SQLite does not queue writers, so leave it free for at least as long as it was held.
      const rest = restUntil - performance.now();
      await (rest > 0 ? sleep(rest) : setImmediate());
      const startedAt = performance.now();
      const result = await db.transaction().execute(async (trx) => {
        const done = await work(trx);
        // Last, because on PostgreSQL this locks the row that members' edits need too.
        if (await signal(trx, Date.now())) return done;
        throw new Error('This import stalled, and another took over. Run it again.');
      });
      if (!isPostgres(db)) restUntil = 2 * performance.now() - startedAt;
      return result;
    },
    async end() {
      clearInterval(heartbeat);
      await lastBeat;
      await signal(db, null);
    },
  };
}
