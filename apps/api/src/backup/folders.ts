import { isAbsolute, relative, resolve, sep } from 'node:path';
import type { Settings } from '@/settings';

export type DataSettings = Pick<Settings, 'dataDir' | 'databaseUrl'>;

/** The backup's absolute path, once it is known that these settings can work with it. */
export function backupFolderFor({ dataDir, databaseUrl }: DataSettings, folder: string): string {
  if (databaseUrl) {
    throw new Error(
      'DATABASE_URL is set: use pg_dump and pg_restore, and copy DATA_DIR/media yourself',
    );
  }
  const fromData = relative(dataDir, folder);
  if (fromData.split(sep)[0] !== '..' && !isAbsolute(fromData))
    throw new Error(`a backup must be outside the data folder, ${dataDir}`);
  return resolve(folder);
}
