import { copyFile, mkdir } from 'node:fs/promises';
import { basename, isAbsolute, join, relative, resolve, sep } from 'node:path';
import { mapFilesIn, mapFolder } from '@/city-map/map-file';
import type { Settings } from '@/settings';

export type DataSettings = Pick<Settings, 'dataDir' | 'databaseUrl'>;

/** The backup's absolute path, once it is known that these settings can work with it. */
export function backupFolderFor({ dataDir, databaseUrl }: DataSettings, folder: string): string {
  if (databaseUrl) {
    throw new Error(
      'DATABASE_URL is set: use pg_dump and pg_restore, and copy DATA_DIR/media and DATA_DIR/maps yourself',
    );
  }
  const fromData = relative(dataDir, folder);
  if (fromData.split(sep)[0] !== '..' && !isAbsolute(fromData))
    throw new Error(`a backup must be outside the data folder, ${dataDir}`);
  return resolve(folder);
}

/** An import replaces a map's file whole and never changes it, so a plain copy is sound. */
export async function copyMaps(from: string, to: string): Promise<void> {
  for (const path of mapFilesIn(mapFolder(from))) {
    await mkdir(mapFolder(to), { recursive: true });
    await copyFile(path, join(mapFolder(to), basename(path)));
  }
}
