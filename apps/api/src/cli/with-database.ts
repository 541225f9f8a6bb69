import { openDatabase, type Db } from '@/db/database';
import { readSettings, type Settings } from '@/settings';

/** Runs a command's work on the operator's database, which a server may be using too. */
export async function withDatabase(
  work: (db: Db, settings: Settings) => Promise<void>,
): Promise<void> {
  const settings = readSettings(process.env);
  const { db } = await openDatabase(settings);
  try {
    await work(db, settings);
  } finally {
    await db.destroy();
  }
}
