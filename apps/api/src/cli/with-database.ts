import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase, type Db } from '@/db/database';
import { SQLITE_FILE_NAME } from '@/db/sqlite';
import { readSettings, type Settings } from '@/settings';

/** Runs a command's work on the operator's database, which a server may be using too. */
export async function withDatabase<Result>(
  work: (db: Db, settings: Settings) => Promise<Result>,
  { mayCreate = false, createIn }: { mayCreate?: boolean; createIn?: string } = {},
): Promise<Result> {
  const settings = readSettings(process.env);
  const { dataDir, databaseUrl } = settings;
  if (!databaseUrl && !existsSync(join(dataDir, SQLITE_FILE_NAME))) {
    if (!mayCreate) throw new Error(`there is no database in ${dataDir}: check DATA_DIR`);
    settings.dataDir = createIn ?? dataDir;
  }
  const { db } = await openDatabase(settings);
  try {
    return await work(db, settings);
  } finally {
    await db.destroy();
  }
}
