import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import pg from 'pg';
import { connect, openDatabase } from '@/db/database';
import { openServedDatabase } from '@/db/served-database';
import { SQLITE_FILE_NAME, sqliteDialect } from '@/db/sqlite';

const postgresUrl = process.env.TEST_DATABASE_URL;

export const HAS_POSTGRES = Boolean(postgresUrl);

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    databaseUrl: new URL(`/${name}`, postgresUrl).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

/** As a command opens it: in-memory SQLite or, with TEST_DATABASE_URL, a new database there. */
export async function openTestDatabase(dataDir: string) {
  if (!HAS_POSTGRES)
    return { db: await connect(sqliteDialect(':memory:')), drop: async () => undefined };
  const { databaseUrl, drop } = await createPostgresDatabase();
  return { ...(await openDatabase({ dataDir, databaseUrl })), drop };
}

let emptyDatabase: Buffer | undefined;

/** Migrating on the disk would sync it once for each statement. */
async function writeEmptyDatabase(file: string) {
  if (emptyDatabase) return writeFile(file, emptyDatabase);
  const db = await connect(sqliteDialect(':memory:'));
  await sql`vacuum into ${file}`.execute(db).finally(() => db.destroy());
  emptyDatabase = await readFile(file);
}

/** As a server opens it: a SQLite file or, with TEST_DATABASE_URL, a new database there. */
export async function serveTestDatabase(dataDir: string) {
  const created = HAS_POSTGRES ? await createPostgresDatabase() : undefined;
  if (!created) await writeEmptyDatabase(join(dataDir, SQLITE_FILE_NAME));
  const databaseUrl = created?.databaseUrl;
  const database = await openServedDatabase({ dataDir, databaseUrl });
  return { ...database, databaseUrl, drop: async () => created?.drop() };
}
