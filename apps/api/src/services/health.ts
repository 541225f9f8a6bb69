import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@pet-friends/core/time';
import { sql } from 'kysely';
import { unavailable } from './app-error';
import type { Context } from './context';

const PATIENCE_MS = 5 * SECOND_MS;

/** The returned check fails while the database does not answer. Calls at one time share a query. */
export function createHealthCheck({ db }: Context): () => Promise<void> {
  let asking: Promise<boolean> | undefined;
  return async () => {
    asking ??= sql`select 1`
      .execute(db)
      .then(Boolean, () => false)
      .finally(() => (asking = undefined));
    if (!(await Promise.race([asking, sleep(PATIENCE_MS, false, { ref: false })])))
      throw unavailable();
  };
}
