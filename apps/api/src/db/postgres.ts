import pg from 'pg';
import { causeOf } from '@/system-error';

/** A server would rather refuse a call than hold a connection that others need. */
export const SERVER_TIME_OUTS: pg.PoolConfig = {
  connectionTimeoutMillis: 5000,
  onConnect: (client) => client.query("set lock_timeout = '3s'; set statement_timeout = '15s'"),
  // For a PostgreSQL that has frozen, and enforces nothing.
  query_timeout: 20_000,
};

export function openPool(connectionString: string, timeOuts: pg.PoolConfig = {}): pg.Pool {
  const types = new pg.TypeOverrides();
  // Instants, counts and sums all fit a double, and SQLite returns them as numbers.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    // A connection that only listens would never notice that the other end has vanished.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    ...timeOuts,
  });
  // A lost connection fails its query and leaves the pool. Unheard, it would also end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return pool;
}

export async function checkConnection(pool: pg.Pool): Promise<void> {
  try {
    await pool.query('select 1');
  } catch (cause) {
    await pool.end();
    throw new Error(`cannot connect to PostgreSQL (${causeOf(cause)}): check DATABASE_URL`, {
      cause,
    });
  }
}
