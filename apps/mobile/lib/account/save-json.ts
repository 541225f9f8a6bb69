import { Directory } from 'expo-file-system';

const CANCELLED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** Writes straight to a folder that the member picks, so the app keeps no copy. False if they cancel. */
export async function saveJson(name: string, json: string): Promise<boolean> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    folder.createFile(name, 'application/json').write(json);
    return true;
  } catch (error) {
    if (CANCELLED.includes((error as { code: string }).code)) return false;
    throw error;
  }
}
