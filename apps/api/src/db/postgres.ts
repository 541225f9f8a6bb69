import pg from 'pg';
import { causeOf } from '@/system-error';

export function openPool(connectionString: string): pg.Pool {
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
