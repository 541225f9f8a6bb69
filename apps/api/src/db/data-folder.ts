import { accessSync, constants, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { codeOf } from '@/system-error';

export function prepareDataFolder(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  } catch (cause) {
    throw new Error(`cannot write to ${dataDir} (${codeOf(cause)}): check DATA_DIR`, { cause });
  }
}

/**
 * Makes this the folder's only server, until the returned function is called. SQLite takes the
 * system's own file lock, which a killed process cannot leave behind.
 */
export function lockDataFolder(dataDir: string): () => void {
  const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = memory; begin exclusive');
    return () => void lock.close();
  } catch (cause) {
    lock.close();
    if (codeOf(cause) !== 'SQLITE_BUSY') throw cause;
    throw new Error(
      `another server is already running on ${dataDir}: stop it, or set DATABASE_URL to share PostgreSQL between several`,
      { cause },
    );
  }
}
