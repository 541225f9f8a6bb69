import { join } from 'node:path';
import { PostgresDialect } from 'kysely';
import type { Pool } from 'pg';
import { lockDataFolder, prepareDataFolder } from './data-folder';
import { dbOn, openDatabase, type Db, type Store } from './database';
import { failFast } from './fail-fast';
import { openPool, SERVER_TIME_OUTS } from './postgres';
import { makeShrinkable } from './shrink';
import { dialectOn, SQLITE_FILE_NAME } from './sqlite';
import { ThreadedSqliteDriver } from './threads/driver';

/** The database as a server holds it: no query stalls the process, and every wait has an end. */
export interface ServedDatabase {
  db: Db;
  /** Present on PostgreSQL, where several server processes can share the data. */
  pool?: Pool;
  /** How many calls are waiting for a connection, by queue. */
  queues(): Record<string, number>;
  close(): Promise<void>;
}

/** Migrations may take long, so they run on a connection that has no time-outs. */
async function upgrade(store: Store): Promise<void> {
  const { db } = await openDatabase(store);
  // The server works without it, and the next start tries again.
  if (!store.databaseUrl) await makeShrinkable(db, store).catch(() => undefined);
  await db.destroy();
}

async function servePostgres(store: Store, databaseUrl: string): Promise<ServedDatabase> {
  await upgrade(store);
  const pool = openPool(databaseUrl, SERVER_TIME_OUTS);
  const db = dbOn(new PostgresDialect({ pool: failFast(pool) }));
  return { db, pool, queues: () => ({ database: pool.waitingCount }), close: () => db.destroy() };
}

async function serveSqlite(store: Store): Promise<ServedDatabase> {
  prepareDataFolder(store.dataDir);
  const unlock = lockDataFolder(store.dataDir);
  await upgrade(store).catch((error: unknown) => {
    unlock();
    throw error;
  });
  const driver = new ThreadedSqliteDriver(join(store.dataDir, SQLITE_FILE_NAME));
  const db = dbOn(dialectOn(driver));
  return {
    db,
    queues: () => ({ reads: driver.readers.waiting, writes: driver.writer.waiting }),
    close: () => db.destroy().finally(unlock),
  };
}

export function openServedDatabase(store: Store): Promise<ServedDatabase> {
  return store.databaseUrl ? servePostgres(store, store.databaseUrl) : serveSqlite(store);
}
