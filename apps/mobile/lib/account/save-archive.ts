import { Directory } from 'expo-file-system';

const CANCELLED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** Streams a ZIP to a folder that the member picks, so the app keeps no copy. False if they cancel. */
export async function saveArchive(
  name: string,
  download: () => Promise<Response>,
): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code: string }) => {
    if (!CANCELLED.includes(error.code)) throw error;
  });
  if (!folder) return false;
  const { body } = await download();
  const file = folder.createFile(name, 'application/zip');
  await body?.pipeTo(file.writableStream()).catch((error: unknown) => {
    // Half an archive could be mistaken for the copy that makes deleting the account safe.
    file.delete();
    throw error;
  });
  return true;
}
