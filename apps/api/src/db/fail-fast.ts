import { SECOND_MS } from '@pet-friends/core/time';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import { codeOf } from '@/system-error';
import { DatabaseUnavailable } from './unavailable';

const LOCK_TIMED_OUT = '55P03';
/** A lost connection, a want of memory or connections, a shutdown, a time-out or a deadlock. */
const PASSING_FAILURE = /^(08|53[^1]|57|55P03|40P01)/;

function isPassing(error: unknown): boolean {
  // What PostgreSQL itself did not send is the connection's failure, unless a value was unfit.
  if (!(error instanceof pg.DatabaseError)) return !(error instanceof TypeError);
  return PASSING_FAILURE.test(codeOf(error));
}

/**
 * Reports outages as `DatabaseUnavailable`, and keeps a locked table from using up the pool: once a
 * statement has timed out on a lock, one call at a time tries it, and the others fail at once.
 */
export function failFast(pool: pg.Pool): PostgresPool {
  const lockedOut = new LRUCache<string, { isTried: boolean }>({ max: 500, ttl: 30 * SECOND_MS });

  async function run(client: pg.PoolClient, text: string, values: unknown[]): Promise<unknown> {
    // One member's lock says nothing of another's.
    const key = text.includes('pg_advisory') ? `${text} ${String(values)}` : text;
    const earlier = lockedOut.get(key);
    if (earlier?.isTried) throw new DatabaseUnavailable('A table or row in PostgreSQL is locked');
    if (earlier) earlier.isTried = true;
    try {
      const result = await client.query(text, values);
      lockedOut.delete(key);
      return result;
    } catch (cause) {
      if (codeOf(cause) === LOCK_TIMED_OUT) lockedOut.set(key, { isTried: false });
      else lockedOut.delete(key);
      if (!isPassing(cause)) throw cause;
      throw new DatabaseUnavailable('PostgreSQL did not finish a query', { cause });
    }
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect().catch((cause: unknown) => {
        throw new DatabaseUnavailable('PostgreSQL gave no connection', { cause });
      });
      return {
        query: (text: string, values: unknown[]) => run(client, text, values),
        release: client.release,
      } as PostgresPoolClient;
    },
  };
}
