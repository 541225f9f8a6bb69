import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import pLimit from 'p-limit';
import { SQLITE_FILE_NAME } from '@/db/sqlite';
import { mediaPath, SMALLER_SIZES } from '@/services/media/paths';
import { removeFiles } from '@/services/media/files';
import { codeOf } from '@/system-error';
import { backupFolderFor, copyMaps, type DataSettings } from './folders';

// A copy in several steps starts over whenever the server writes, and so might never end.
const ALL_PAGES = 2 ** 31 - 1;
const COPIES_AT_ONCE = 8;

/** Copies the database as of one instant, the media that it names and the map, while a server may run. */
export async function makeBackup(settings: DataSettings, into: string): Promise<void> {
  const { dataDir } = settings;
  const folder = backupFolderFor(settings, into);
  const liveFile = join(dataDir, SQLITE_FILE_NAME);
  if (!existsSync(liveFile)) throw new Error(`there is no database in ${dataDir}`);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0)
    throw new Error(`${folder} is not empty: name a new folder`);

  // Media goes before the database, as members delete some meanwhile, and after, as they add some.
  const earlyKeys = mediaKeysIn(liveFile);
  await copyMedia(earlyKeys, dataDir, folder);
  const unfinished = join(folder, 'unfinished.sqlite');
  const live = new Sqlite(liveFile);
  await live.backup(unfinished, { progress: () => ALL_PAGES }).finally(() => live.close());
  const keys = mediaKeysIn(unfinished);
  await copyMedia(keys, dataDir, folder);
  for (const key of earlyKeys) if (!keys.has(key)) await removeFiles(folder, key);
  await copyMaps(dataDir, folder);

  // Last, so that an interrupted backup cannot be restored.
  await rename(unfinished, join(folder, SQLITE_FILE_NAME));
}

function mediaKeysIn(file: string): Set<string> {
  const sqlite = new Sqlite(file);
  try {
    const keys = sqlite.prepare<[], string>("select key from media where state != 'deleted'");
    return new Set(keys.pluck().all());
  } finally {
    sqlite.close();
  }
}

async function copyMedia(keys: Set<string>, from: string, to: string): Promise<void> {
  await pLimit(COPIES_AT_ONCE).map(keys, async (key) => {
    await mkdir(dirname(mediaPath(to, key)), { recursive: true });
    for (const size of [undefined, ...SMALLER_SIZES]) {
      const copy = mediaPath(to, key, size);
      if (existsSync(copy)) continue;
      await copyFile(mediaPath(from, key, size), copy).catch((error: unknown) => {
        // A video has no smaller sizes, and a file may have just been deleted.
        if (codeOf(error) !== 'ENOENT') throw error;
      });
    }
  });
}
