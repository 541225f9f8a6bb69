import { join } from 'node:path';
import { CamelCasePlugin, Kysely, PostgresDialect, type Dialect, type Transaction } from 'kysely';
import type { Pool } from 'pg';
import type { Settings } from '@/settings';
import { prepareDataFolder } from './data-folder';
import { migrate } from './migrate';
import { checkConnection, openPool } from './postgres';
import type { Tables } from './schema';
import { SQLITE_FILE_NAME, sqliteDialect } from './sqlite';

export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;

export interface Database {
  db: Db;
  /** Present on PostgreSQL, where several server processes can share the data. */
  pool?: Pool;
}

export async function connect(dialect: Dialect): Promise<Db> {
  const db = new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

/** Opens the database that the settings name, brought up to this release's format. */
export async function openDatabase({
  dataDir,
  databaseUrl,
}: Pick<Settings, 'dataDir' | 'databaseUrl'>): Promise<Database> {
  prepareDataFolder(dataDir);
  if (!databaseUrl) return { db: await connect(sqliteDialect(join(dataDir, SQLITE_FILE_NAME))) };
  const pool = openPool(databaseUrl);
  await checkConnection(pool);
  return { db: await connect(new PostgresDialect({ pool })), pool };
}
