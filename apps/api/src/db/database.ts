import { join } from 'node:path';
import { CamelCasePlugin, Kysely, PostgresDialect, type Dialect, type Transaction } from 'kysely';
import type { Settings } from '@/settings';
import { prepareDataFolder } from './data-folder';
import { migrate } from './migrate';
import { checkConnection, openPool } from './postgres';
import type { Tables } from './schema';
import { SQLITE_FILE_NAME, sqliteDialect } from './sqlite';

export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;

export type Store = Pick<Settings, 'dataDir' | 'databaseUrl'>;

export function dbOn(dialect: Dialect): Db {
  return new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
}

export async function connect(dialect: Dialect): Promise<Db> {
  const db = dbOn(dialect);
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

/** Opens the database for a command, brought up to this release's format. */
export async function openDatabase({ dataDir, databaseUrl }: Store): Promise<{ db: Db }> {
  prepareDataFolder(dataDir);
  if (!databaseUrl) return { db: await connect(sqliteDialect(join(dataDir, SQLITE_FILE_NAME))) };
  const pool = openPool(databaseUrl);
  await checkConnection(pool);
  return { db: await connect(new PostgresDialect({ pool })) };
}
