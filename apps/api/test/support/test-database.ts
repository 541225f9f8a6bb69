import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { connect, openDatabase, type Database } from '@/db/database';
import { sqliteDialect } from '@/db/sqlite';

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

/** In-memory SQLite or, with TEST_DATABASE_URL, a new database on that PostgreSQL. */
export async function openTestDatabase(
  dataDir: string,
): Promise<Database & { drop(): Promise<void> }> {
  if (!HAS_POSTGRES)
    return { db: await connect(sqliteDialect(':memory:')), drop: async () => undefined };
  const { databaseUrl, drop } = await createPostgresDatabase();
  return { ...(await openDatabase({ dataDir, databaseUrl })), drop };
}
