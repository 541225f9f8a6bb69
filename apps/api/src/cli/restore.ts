import { restoreBackup } from '@/backup/restore-backup';
import { readSettings } from '@/settings';

export async function restore(folder: string, options: { force?: boolean }): Promise<void> {
  const settings = readSettings(process.env);
  await restoreBackup(settings, folder, options);
  console.log(`The database, the media and the map are restored in ${settings.dataDir}.`);
}
