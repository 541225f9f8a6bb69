import { existsSync } from 'node:fs';
import { copyFile, cp, mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { mapFolder } from '@/city-map/map-file';
import { prepareDataFolder } from '@/db/data-folder';
import { openDatabase } from '@/db/database';
import { SQLITE_FILE_NAME } from '@/db/sqlite';
import { mediaFolder } from '@/services/media/paths';
import { codeOf } from '@/system-error';
import { backupFolderFor, copyMaps, type DataSettings } from './folders';

/** Present data is touched only once the backup has been copied beside it and found sound. */
export async function restoreBackup(
  settings: DataSettings,
  from: string,
  { force = false } = {},
): Promise<void> {
  const { dataDir } = settings;
  const folder = backupFolderFor(settings, from);
  const file = join(dataDir, SQLITE_FILE_NAME);
  if (!existsSync(join(folder, SQLITE_FILE_NAME)))
    throw new Error(`${folder} holds no finished backup`);
  if (!force && [file, mediaFolder(dataDir), mapFolder(dataDir)].some(existsSync))
    throw new Error(`${dataDir} already holds data: add --force to replace it`);

  prepareDataFolder(dataDir);
  const staged = await mkdtemp(join(dataDir, 'restoring-'));
  try {
    await copyFile(join(folder, SQLITE_FILE_NAME), join(staged, SQLITE_FILE_NAME));
    await checkDatabase(staged);
    await mkdir(mediaFolder(staged));
    if (existsSync(mediaFolder(folder)))
      await cp(mediaFolder(folder), mediaFolder(staged), { recursive: true });
    await mkdir(mapFolder(staged));
    await copyMaps(folder, staged);

    if (isInUse(file)) throw new Error(`${dataDir} is in use: stop the server first`);
    for (const path of [`${file}-wal`, `${file}-shm`, mediaFolder(dataDir), mapFolder(dataDir)])
      await rm(path, { recursive: true, force: true });
    await rename(mediaFolder(staged), mediaFolder(dataDir));
    await rename(mapFolder(staged), mapFolder(dataDir));
    await rename(join(staged, SQLITE_FILE_NAME), file);
  } finally {
    await rm(staged, { recursive: true, force: true });
  }
}

async function checkDatabase(dataDir: string): Promise<void> {
  const { db } = await openDatabase({ dataDir, databaseUrl: undefined });
  const { rows } = await sql<{ quickCheck: string }>`pragma quick_check`
    .execute(db)
    .finally(() => db.destroy());
  if (rows[0]?.quickCheck !== 'ok') throw new Error("the backup's database is damaged");
}

/** Every open connection in WAL mode holds a shared lock, even an idle one. */
function isInUse(file: string): boolean {
  if (!existsSync(file)) return false;
  const sqlite = new Sqlite(file, { timeout: 0 });
  try {
    sqlite.exec('pragma locking_mode = exclusive; begin exclusive; rollback');
    return false;
  } catch (error) {
    // Any other failure is a damaged database, which is what a restore is for.
    return codeOf(error) === 'SQLITE_BUSY';
  } finally {
    sqlite.close();
  }
}
