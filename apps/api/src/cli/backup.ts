import { makeBackup } from '@/backup/make-backup';
import { readSettings } from '@/settings';

export async function backup(folder: string): Promise<void> {
  await makeBackup(readSettings(process.env), folder);
  console.log(`The database, the media and the map are backed up in ${folder}.`);
}
